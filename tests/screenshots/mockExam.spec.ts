import { test, type AppPage } from '../support/appPage';

async function openExamTab(app: AppPage, scenario: string) {
  await app.openScenario(scenario);
  await app.openTab(app.t('common.tabs.Exam'));
}

async function resumeFromHome(app: AppPage, scenario: string) {
  await app.openScenario(scenario);
  await app.pressButton(app.t('home.resume.mockTitle'));
}

async function openResult(app: AppPage, scenario: string, verdict: 'passed' | 'failed') {
  await openExamTab(app, scenario);
  await app.pressButton(new RegExp(app.t(`mockExam.verdict.${verdict}`)));
}

test('mock start: first sitting, its confirmation and first question', async ({ app }) => {
  await openExamTab(app, 'firstDay');
  await app.captureScreen('mock-start-first');
  await app.pressButton(app.t('mockExam.start.label'));
  await app.captureScreen('mock-start-confirm');
  await app.pressButton(app.t('mockExam.start.confirm'));
  await app.captureScreen('mock-exam-first');
});

for (const [name, scenario] of [
  ['history', 'mockHistory'],
  ['cooldown', 'mockCooldown'],
]) {
  test(`mock start: ${name}`, async ({ app }) => {
    await openExamTab(app, scenario);
    await app.captureScreen(`mock-start-${name}`);
  });
}

test('home and mock start: running exam', async ({ app }) => {
  await app.openScenario('mockRunning');
  await app.getButton(app.t('home.resume.mockTitle')).waitFor();
  await app.captureScreen('home-mockRunning');
  await app.openTab(app.t('common.tabs.Exam'));
  await app.captureScreen('mock-start-running');
});

test('mock start: running exam with Pro, then discard confirmation', async ({ app }) => {
  await openExamTab(app, 'mockRunningPro');
  await app.captureScreen('mock-start-runningPro');
  await app.pressButton(app.t('mockExam.restart.label'));
  await app.captureScreen('mock-start-discard');
});

test('mock exam: flagged question, navigator, submit and leave confirmations', async ({ app }) => {
  await resumeFromHome(app, 'mockRunning');
  await app.chooseOption(1);
  await app.page.getByRole('checkbox').click();
  await app.captureScreen('mock-exam-flagged');
  await app.pressButton(app.getTextPattern('mockExam.navigator.open'));
  await app.captureScreen('mock-exam-navigator');
  await app.pressButton(app.t('mockExam.submit.label'));
  await app.captureScreen('mock-exam-submit');
  await app.pressButton(app.t('mockExam.keepGoing'));
  await app.pressButton(app.t('common.close'));
  await app.captureScreen('mock-exam-leave');
});

test('mock exam: color options', async ({ app }) => {
  await resumeFromHome(app, 'mockColorOptions');
  await app.captureScreen('mock-exam-colorOptions');
});

test('mock exam: last five minutes, then a complete submission', async ({ app }) => {
  await resumeFromHome(app, 'mockLastMinutes');
  await app.captureScreen('mock-exam-lastMinutes');
  await app.pressButton(new RegExp(`^${app.t('mockExam.question.finish')}$`));
  await app.captureScreen('mock-exam-submitComplete');
  await app.pressButton(app.t('mockExam.submit.confirm'));
  await app.getButton(app.t('mockExam.result.review')).waitFor();
  await app.captureScreen('mock-result-pass');
});

test('mock result: time expired', async ({ app }) => {
  await app.openScenario('mockExpired');
  await app.page.getByText(app.t('mockExam.result.expired')).waitFor();
  await app.captureScreen('mock-result-expired');
});

test('mock result: fail, then its review with filters and blanks', async ({ app }) => {
  await openResult(app, 'mockHistory', 'failed');
  await app.captureScreen('mock-result-fail');
  await app.pressButton(app.t('mockExam.result.review'));
  await app.captureScreen('mock-review-all');
  await app.page.getByTestId('question-stem').nth(1).scrollIntoViewIfNeeded();
  await app.captureScreen('mock-review-scrolled');
  await app.openTab(app.getTextPattern('mockExam.review.filters.wrong'));
  await app.captureScreen('mock-review-wrong');
  await app.openTab(app.getTextPattern('mockExam.review.filters.flagged'));
  await app.captureScreen('mock-review-flaggedBlank');
});

test('mock result: no weak area, then an empty review filter', async ({ app }) => {
  await openResult(app, 'mockPerfect', 'passed');
  await app.captureScreen('mock-result-perfect');
  await app.pressButton(app.t('mockExam.result.review'));
  await app.openTab(app.getTextPattern('mockExam.review.filters.flagged'));
  await app.captureScreen('mock-review-empty');
});

test('mock result: drill with the allowance used up', async ({ app }) => {
  await openResult(app, 'mockAllowanceUsed', 'failed');
  await app.pressButton(app.t('mockExam.result.drill'));
  await app.captureScreen('mock-result-drillBlocked');
});
