import { stringify } from 'csv-stringify/sync';
import { countBy, orderBy, uniqBy } from 'es-toolkit';

import type { Catalog } from '../../src/content/catalog';
import type { ErrorReport } from '../../src/domain/errorReport';
import type { LocalizedText } from '../../src/domain/language';

export type ReportDocument = Omit<ErrorReport, 'sent'>;

const COLUMNS = [
  'questionId',
  'reportCount',
  'stemJa',
  'stemEn',
  'category',
  'comment',
  'contentVersion',
  'appVersion',
  'createdAt',
];

/** Returns a question's stem or a card's front, or `undefined` for an id that is not in the bundle. */
function findStem(catalog: Catalog, itemId: string): LocalizedText | undefined {
  if (!catalog.hasItem(itemId)) return undefined;
  return catalog.findQuestion(itemId)?.stem ?? catalog.getFlashcard(itemId).front;
}

/** Returns one row per report, grouped by question, with the most reported question first. */
export function formatReportsCsv(documents: readonly ReportDocument[], catalog: Catalog): string {
  // A retry after a uid change stores the same report under a second user.
  const reports = uniqBy(documents, ({ id }) => id);
  const countByQuestionId = countBy(reports, ({ questionId }) => questionId);
  const rows = reports.map((report) => {
    const stem = findStem(catalog, report.questionId);
    return {
      ...report,
      reportCount: countByQuestionId[report.questionId],
      stemJa: stem?.ja,
      stemEn: stem?.en,
      createdAt: new Date(report.createdAt).toISOString(),
    };
  });

  return stringify(
    orderBy(rows, ['reportCount', 'questionId', 'createdAt'], ['desc', 'asc', 'asc']),
    {
      columns: COLUMNS,
      header: true,
      // Without a byte order mark, Japanese Excel reads the file as Shift_JIS.
      bom: true,
      record_delimiter: 'windows',
      quoted_string: true,
      escape_formulas: true,
    },
  );
}
