import { createCatalog } from '../../src/content/catalog';
import { NOW } from '../../tests/support/builders';
import { buildContent } from '../../tests/support/testContent';
import { formatReportsCsv, type ReportDocument } from './reportsCsv';

const catalog = createCatalog(buildContent());

function formatCsv(...fieldsList: Partial<ReportDocument>[]) {
  const reports = fieldsList.map((fields, index): ReportDocument => ({
    id: `report-${index}`,
    questionId: 'q1-002',
    category: 'typo',
    comment: '色彩',
    contentVersion: 1,
    appVersion: '1.0.0',
    createdAt: NOW,
    ...fields,
  }));
  return formatReportsCsv(reports, catalog);
}

function formatRows(...fieldsList: Partial<ReportDocument>[]) {
  return formatCsv(...fieldsList)
    .split('\r\n')
    .slice(1, -1);
}

it('starts with a byte order mark and a header', () => {
  expect(formatCsv({})).toMatch(/^\uFEFF"questionId","reportCount",/);
});

it('writes a report with the stem in both languages', () => {
  expect(formatRows({})).toEqual([
    '"q1-002",1,"Stem q1-002 (ja)","Stem q1-002","typo","色彩",1,"1.0.0","2027-05-10T03:00:00.000Z"',
  ]);
});

it('groups by question, with the most reported first', () => {
  const rows = formatRows(
    { questionId: 'q2-001' },
    { questionId: 'q1-001' },
    { questionId: 'q2-001' },
  );

  expect(rows.map((row) => row.split(',', 2).join())).toEqual([
    '"q2-001",2',
    '"q2-001",2',
    '"q1-001",1',
  ]);
});

it('uses the front of a card as its stem', () => {
  expect(formatCsv({ questionId: 'c1-001' })).toContain('"Front c1-001"');
});

it('keeps a report on an id that is not in the bundle', () => {
  expect(formatCsv({ questionId: 'q9-999' })).toContain('"q9-999",1,,,"typo"');
});

it('writes a report that two users hold once', () => {
  expect(formatRows({ id: 'report-1' }, { id: 'report-1' })).toHaveLength(1);
});

it.each(['=1+1', '+1', '-1', '@A1', '＝1+1'])('keeps the comment %s as text', (comment) => {
  expect(formatCsv({ comment })).toContain(`"'${comment}"`);
});

it('keeps quotes, commas and line breaks within one cell', () => {
  expect(formatCsv({ comment: 'a,"b"\nc' })).toContain('"a,""b""\nc"');
});
