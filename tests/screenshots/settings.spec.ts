import { test, type AppPage } from '../support/appPage';
import { openSettings } from '../support/syncPage';

const STATUS_BY_EXAM_SCENARIO = {
  examUpcoming: 'upcoming',
  examSoon: 'upcoming',
  examSoonPro: 'upcoming',
  examAllSeen: 'upcoming',
  examToday: 'today',
  examPast: 'past',
};

async function scrollToText(app: AppPage, text: string) {
  await app.page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

test('first launch', async ({ app }) => {
  await app.openScenario('firstLaunch');
  await app.getButton(app.t('onboarding.start')).waitFor();
  await app.captureScreen('onboarding');
  await app.pressButton(app.t('examDate.title'));
  await app.captureScreen('onboarding-examDate');
});

test('settings: free', async ({ app }) => {
  await openSettings(app, 'reminderOn');
  await app.captureScreen('settings-free');
  await scrollToText(app, app.t('settings.colorNote'));
  await app.captureScreen('settings-end');
});

for (const scenario of ['pro', 'examPast']) {
  test(`settings: ${scenario}`, async ({ app }) => {
    await openSettings(app, scenario);
    await app.captureScreen(`settings-${scenario}`);
  });
}

for (const setting of ['dailyGoal', 'appearance', 'language'] as const) {
  test(`settings: ${setting} picker`, async ({ app }) => {
    await openSettings(app, 'firstDay');
    await app.pressButton(app.t(`settings.${setting}.title`));
    await app.captureScreen(`settings-${setting}`);
  });
}

test('settings: exam date picker', async ({ app }) => {
  await openSettings(app, 'examSoon');
  await app.pressButton(app.t('examDate.title'));
  await app.captureScreen('settings-examDate');
});

test('reminder: off and on', async ({ app }) => {
  await openSettings(app, 'firstDay');
  await app.pressButton(app.t('reminder.title'));
  await app.captureScreen('reminder-off');
  await app.page.getByRole('switch', { name: app.t('reminder.daily') }).click();
  await app.captureScreen('reminder-on');
});

test('reminder: notifications denied', async ({ app }) => {
  await openSettings(app, 'firstDay', 'notifications=denied');
  await app.pressButton(app.t('reminder.title'));
  await app.page.getByRole('switch', { name: app.t('reminder.daily') }).click();
  await app.captureScreen('reminder-denied');
});

test('about and licenses', async ({ app }) => {
  await openSettings(app, 'firstDay');
  await app.pressButton(app.t('settings.about'));
  await app.captureScreen('about');
  await scrollToText(app, app.t('about.sections.privacy'));
  await app.captureScreen('about-privacy');
  await scrollToText(app, app.t('about.licenses.link'));
  await app.captureScreen('about-credits');
  await app.pressButton(app.t('about.licenses.link'));
  await app.captureScreen('about-licenses');
  await app.pressButton('SIL Open Font License');
  await app.captureScreen('about-licenseText');
});

for (const [scenario, status] of Object.entries(STATUS_BY_EXAM_SCENARIO)) {
  test(`countdown: ${scenario}`, async ({ app }) => {
    await app.openScenario(scenario);
    await app.pressButton(app.getTextPattern(`examDate.countdown.${status}`));
    await app.captureScreen(`countdown-${scenario}`);
  });
}
