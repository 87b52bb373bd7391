import { test, type AppPage } from '../support/appPage';
import { startShortSession } from '../support/quizPage';
import {
  createAccountQuery,
  getSyncSwitch,
  openSettings,
  waitUntilSynced,
} from '../support/syncPage';

const AUTH_REQUESTS = '**/accounts:*';

async function captureSyncRow(app: AppPage, status: string) {
  if (status === 'synced') await waitUntilSynced(app);
  else await app.page.getByText(app.t(`sync.status.${status}`)).waitFor();
  await getSyncSwitch(app).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await app.captureScreen(`sync-${status}`);
}

async function openReportForm(app: AppPage, query?: string) {
  await app.openScenario('firstDay', query);
  await startShortSession(app);
  await app.pressButton(app.t('report.title'));
}

function chooseTypoCategory(app: AppPage) {
  return app.page.getByRole('radio', { name: app.t('report.categories.typo') }).click();
}

test('sync: no platform account', async ({ app }) => {
  await openSettings(app, 'firstDay');
  await getSyncSwitch(app).click();
  await captureSyncRow(app, 'noAccount');
});

test('sync: connection states', async ({ app }) => {
  const pendingRoute = new Promise<() => Promise<void>>((resolve) =>
    app.page.route(AUTH_REQUESTS, (route) => resolve(() => route.abort())),
  );
  await openSettings(app, 'firstDay', createAccountQuery());
  await captureSyncRow(app, 'syncing');
  await app.page.route(AUTH_REQUESTS, (route) => route.abort());
  const abortRequest = await pendingRoute;
  await abortRequest();
  await captureSyncRow(app, 'failed');
});

test('sync: after a first sync', async ({ app }) => {
  await openSettings(app, 'firstDay', createAccountQuery());
  await captureSyncRow(app, 'synced');
  await app.setDevControls('network=offline');
  await captureSyncRow(app, 'offline');
  await getSyncSwitch(app).click();
  await captureSyncRow(app, 'switchedOff');
  await app.setDevControls(createAccountQuery());
  await captureSyncRow(app, 'accountChanged');
});

test('reset progress', async ({ app }) => {
  await openSettings(app, 'returning');
  await app.pressButton(app.t('sync.reset.title'));
  await app.captureScreen('reset-first');
  await app.pressButton(app.t('sync.reset.first.confirm'));
  await app.captureScreen('reset-second');
  await app.pressButton(app.t('sync.reset.second.confirm'));
  await app.captureScreen('reset-done');
});

test('delete cloud data', async ({ app }) => {
  await openSettings(app, 'firstDay', createAccountQuery());
  await waitUntilSynced(app);
  await app.pressButton(app.t('sync.deletion.title'));
  await app.captureScreen('sync-deleteConfirmation');
  await app.pressButton(app.t('sync.deletion.confirm'));
  await captureSyncRow(app, 'cloudDataDeleted');
});

test('report: form', async ({ app }) => {
  const commentField = app.page.getByRole('textbox');
  await openReportForm(app);
  await app.captureScreen('report-empty');
  await chooseTypoCategory(app);
  await commentField.fill(''.padEnd(501, app.t('report.commentPlaceholder')));
  await app.captureScreen('report-tooLong');
  await commentField.fill('14:BG → 14:bG');
  await app.captureScreen('report-filled');
  await app.pressButton(new RegExp(`^${app.t('common.close')}$`));
  await app.captureScreen('report-discard');
});

for (const [outcome, network] of [
  ['sent', 'online'],
  ['queued', 'offline'],
]) {
  test(`report: ${outcome}`, async ({ app }) => {
    await openReportForm(app, `${createAccountQuery()}&network=${network}`);
    await chooseTypoCategory(app);
    await app.pressButton(app.t('report.send'));
    await app.page.getByText(app.t(`report.outcomes.${outcome}`)).waitFor();
    await app.captureScreen(`report-${outcome}`);
  });
}

test('report: keyboard open', async ({ app }) => {
  await openReportForm(app);
  await app.page.getByRole('textbox').fill('14:BG → 14:bG');
  // The preview has no keyboard, so this takes a keyboard's share of the height from the app.
  await app.page.addStyleTag({ content: '#root { height: 56% }' });
  await app.captureScreen('report-keyboard');
});
