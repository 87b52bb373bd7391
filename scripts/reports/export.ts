import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { bundledContent } from '../../src/content/bundledContent';
import { createCatalog } from '../../src/content/catalog';
import { formatReportsCsv, type ReportDocument } from './reportsCsv';

const USAGE = 'Usage: npm run reports:export -- --project <project id> [--output <file>]';

async function exportReports(): Promise<void> {
  const { project: projectId, output: outputPath } = parseArgs({
    options: { project: { type: 'string' }, output: { type: 'string', default: 'reports.csv' } },
  }).values;
  if (!projectId) throw new Error(`--project is required\n${USAGE}`);

  const firestore = getFirestore(initializeApp({ projectId }));
  const { docs } = await firestore.collectionGroup('reports').get();
  // firestore.rules validated each document when it was written.
  const reports = docs.map((snapshot) => snapshot.data() as ReportDocument);
  await writeFile(outputPath, formatReportsCsv(reports, createCatalog(bundledContent)));
  console.log(`Exported ${reports.length} report documents to ${outputPath}`);
}

exportReports().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
