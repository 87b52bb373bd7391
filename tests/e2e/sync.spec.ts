import { expect } from '@playwright/test';

import { test as appTest, createAppPage, type AppPage } from '../support/appPage';
import { answerQuestion, startShortSession } from '../support/quizPage';
import {
  createAccountQuery,
  getSyncSwitch,
  openSettings,
  waitUntilSynced,
} from '../support/syncPage';

/** `devices` are two browser contexts that share only a platform account, each synced and on Home. */
const test = appTest.extend<{ devices: AppPage[] }>({
  async devices({ app, browser }, provide) {
    const secondContext = await browser.newContext();
    const devices = [app, createAppPage(await secondContext.newPage())];
    const accountQuery = createAccountQuery();
    for (const device of devices) {
      await openSettings(device, 'firstDay', accountQuery);
      await waitUntilSynced(device);
      await device.pressButton('Back');
    }
    await provide(devices);
    await secondContext.close();
  },
});

test.slow();

function getStem(device: AppPage) {
  return device.page.getByTestId('question-stem');
}

test('acceptance check 10: a bookmark on one device appears in Bookmarked on the other', async ({
  devices,
}) => {
  const [deviceA, deviceB] = devices;
  await startShortSession(deviceA);
  const stem = await getStem(deviceA).textContent();

  await deviceA.pressButton(deviceA.t('question.addBookmark'));

  await deviceB.openTab(/^Review/);
  await deviceB.openTab('Bookmarked 1');
  await expect(deviceB.page.getByText(stem)).toBeVisible();
});

test('a session paused on one device resumes on the other', async ({ devices }) => {
  const [deviceA, deviceB] = devices;
  await startShortSession(deviceA);
  await answerQuestion(deviceA, true);
  await answerQuestion(deviceA, false);
  const thirdStem = await getStem(deviceA).textContent();

  await deviceA.pressButton('Close');
  await deviceB.pressButton('Resume · 3 of 10');

  await expect(getStem(deviceB)).toHaveText(thirdStem);
});

test('an answer from the other device does not swap the question on screen', async ({
  devices,
}) => {
  const [deviceA, deviceB] = devices;
  await startShortSession(deviceA);
  await answerQuestion(deviceA, true);
  const secondStem = await getStem(deviceA).textContent();
  await deviceA.pressButton('Close');
  for (const device of [deviceB, deviceA]) await device.pressButton('Resume · 2 of 10');

  await answerQuestion(deviceA, true);
  await deviceA.pressButton('Close');

  await expect(deviceB.getButton(/^Next$/)).toBeVisible();
  await expect(getStem(deviceB)).toHaveText(secondStem);
});

test('deleting the cloud data switches sync off on the other device', async ({ devices }) => {
  const [deviceA, deviceB] = devices;
  for (const device of devices) await device.pressButton('Settings');

  await deviceA.pressButton('Delete cloud data');
  await deviceA.pressButton('Delete from the cloud');

  await expect(getSyncSwitch(deviceB)).toContainText('Sync off · cloud data deleted');
  await expect(getSyncSwitch(deviceB)).not.toBeChecked();
});
