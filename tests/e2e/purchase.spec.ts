import { expect } from '@playwright/test';

import { createAppPage, test, type AppPage } from '../support/appPage';

/** Uses `buttonName` on the Pro screen, and resolves to the uid for which the server verified it. */
async function acquirePro(device: AppPage, buttonName: string, query?: string) {
  await device.openScenario('allowanceUsed', query);
  await device.pressButton(/No limits, no ads/);
  const verification = device.page.waitForRequest(/\/verifyEntitlement$/);
  await device.pressButton(buttonName);
  await device.pressButton('Keep studying');
  const [, tokenPayload] = (await verification).headers().authorization.split('.');
  return JSON.parse(Buffer.from(tokenPayload, 'base64url').toString()).user_id;
}

test('acceptance check 8: buying on one device and restoring on another removes limits and ads on both', async ({
  app,
  browser,
}) => {
  const secondContext = await browser.newContext();
  const secondDevice = createAppPage(await secondContext.newPage());

  const firstUid = await acquirePro(app, 'Buy for ¥1,200');
  const secondUid = await acquirePro(
    secondDevice,
    'Restore purchase',
    'purchase=makeOnOtherDevice',
  );

  expect(secondUid).not.toBe(firstUid);
  for (const device of [app, secondDevice]) {
    await expect(device.page.getByTestId('stat-streak')).toBeVisible();
    await expect(device.page.getByText('No limits, no ads')).toBeHidden();
    await device.openTab('Topics');
    await device.pressButton(/^Light and color,/);
    await expect(device.getButton('Start · 10 questions')).toBeVisible();
  }
  await secondContext.close();
});
