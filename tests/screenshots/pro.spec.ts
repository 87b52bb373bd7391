import { test, type AppPage } from '../support/appPage';

async function openPro(app: AppPage, query?: string) {
  await app.openScenario('returning', query);
  await app.pressButton(app.t('pro.ad.message'));
}

for (const [name, query] of [
  ['offer', ''],
  ['priceLoading', 'price=slow'],
  ['priceUnavailable', 'price=unavailable'],
]) {
  test(`pro: ${name}`, async ({ app }) => {
    await openPro(app, query);
    await app.captureScreen(`pro-${name}`);
  });
}

for (const [name, outcome] of [
  ['awaitingApproval', 'pending'],
  ['refused', 'refuse'],
]) {
  test(`pro: ${name}`, async ({ app }) => {
    await openPro(app, `store=${outcome}`);
    await app.pressButton(app.getTextPattern('pro.buy'));
    await app.captureScreen(`pro-${name}`);
  });
}

test('pro: buying, then timed out', async ({ app }) => {
  await openPro(app, 'store=timeout');
  await app.pressButton(app.getTextPattern('pro.buy'));
  await app.captureScreen('pro-buying');
  await app.page.getByText(app.t('pro.notices.timedOut.title')).waitFor();
  await app.captureScreen('pro-timedOut');
});

test('pro: being confirmed', async ({ app }) => {
  await app.page.route(/\/verifyEntitlement$/, (route) => route.abort());
  await openPro(app);
  await app.pressButton(app.getTextPattern('pro.buy'));
  await app.captureScreen('pro-unverified');
});

test('pro: nothing to restore, then purchased', async ({ app }) => {
  await openPro(app);
  await app.pressButton(app.t('pro.restore'));
  await app.captureScreen('pro-notOwned');
  await app.pressButton(app.getTextPattern('pro.buy'));
  await app.getButton(app.t('pro.purchased.action')).waitFor();
  await app.captureScreen('pro-purchased');
});
