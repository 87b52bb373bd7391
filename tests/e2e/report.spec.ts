import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { test, type AppPage } from '../support/appPage';
import { serverFirestore } from '../support/emulatorServer';
import { startShortSession } from '../support/quizPage';

/** Cuts the browser's connections as well as switching the app's network status. */
async function setOnline(app: AppPage, online: boolean) {
  await app.page.context().setOffline(!online);
  await app.setDevControls(`network=${online ? 'online' : 'offline'}`);
}

/** Returns the report's unique comment. */
async function submitReport(app: AppPage) {
  const comment = randomUUID();
  await app.pressButton('Report an error');
  await app.page.getByRole('textbox', { name: 'Comment' }).fill(comment);
  await app.pressButton('Send');
  return comment;
}

/** MMKV's browser build keeps each record under a local storage key. */
function readSentFlags(app: AppPage) {
  return app.page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.includes('reports/'))
      .map(([, json]) => JSON.parse(json).sent),
  );
}

async function listServerReports(comment: string) {
  const { docs } = await serverFirestore
    .collectionGroup('reports')
    .where('comment', '==', comment)
    .get();
  return docs;
}

test.beforeEach(async ({ app }) => {
  await app.openScenario('firstDay');
  await startShortSession(app);
});

test('acceptance check 9: a report made offline is queued, and sent on reconnect', async ({
  app,
}) => {
  await setOnline(app, false);
  const comment = await submitReport(app);
  await expect(app.page.getByText(/^Report queued/)).toBeVisible();
  expect(await readSentFlags(app)).toEqual([false]);

  await setOnline(app, true);

  await expect.poll(() => readSentFlags(app)).toEqual([true]);
  expect(await listServerReports(comment)).toHaveLength(1);
});

test('an anonymous user keeps one uid over three cold starts, one of them offline', async ({
  app,
}) => {
  const firstComment = await submitReport(app);
  await expect.poll(() => readSentFlags(app)).toEqual([true]);

  await app.page.goto('/?network=offline');
  await startShortSession(app);
  const secondComment = await submitReport(app);
  await expect(app.page.getByText(/^Report queued/)).toBeVisible();
  await app.page.goto('/?network=online');

  await expect.poll(() => readSentFlags(app)).toEqual([true, true]);
  const [firstReport] = await listServerReports(firstComment);
  const [secondReport] = await listServerReports(secondComment);
  expect(secondReport.ref.parent.path).toBe(firstReport.ref.parent.path);
});
