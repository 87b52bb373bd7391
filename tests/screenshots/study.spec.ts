import { test, type AppPage } from '../support/appPage';
import { answerQuestion, startShortSession } from '../support/quizPage';

const HOME_SCENARIOS = [
  'firstDay',
  'returning',
  'nothingDue',
  'goalReached',
  'allDone',
  'allowanceUsed',
  'allowanceUsedNothingDue',
  'severalPaused',
  'pro',
  'wholeRange',
];

async function openFirstArea(app: AppPage, scenario: string) {
  await app.openScenario(scenario);
  await app.openTab(app.t('common.tabs.Topics'));
  await app.pressButton(app.getTextPattern('topics.rowLabel'));
}

async function openReview(app: AppPage, scenario: string) {
  await app.openScenario(scenario);
  await app.openTab(new RegExp(`^${app.t('common.tabs.Review')}`));
}

for (const scenario of HOME_SCENARIOS) {
  test(`home: ${scenario}`, async ({ app }) => {
    await app.openScenario(scenario);
    await app.page.getByTestId('stat-streak').waitFor();
    await app.captureScreen(`home-${scenario}`);
  });
}

test('app: crash recovery', async ({ app }) => {
  await app.openScenario('firstDay', 'storage=unreadable');
  await app.getButton(app.t('app.crash.restart')).waitFor();
  await app.captureScreen('app-crash');
});

test('app: newer data', async ({ app }) => {
  await app.openScenario('firstDay', 'storage=newerVersion');
  await app.page.getByText(app.t('app.newerVersion.title')).waitFor();
  await app.captureScreen('app-newerVersion');
});

test('app: write failure', async ({ app }) => {
  await app.openScenario('firstDay', 'storage=full');
  await startShortSession(app);
  await app.captureScreen('app-writeFailure');
});

for (const scenario of ['firstDay', 'returning', 'areaMastered']) {
  test(`topics: ${scenario}`, async ({ app }) => {
    await app.openScenario(scenario);
    await app.openTab(app.t('common.tabs.Topics'));
    await app.pressButton(app.getTextPattern('topics.subtopicsOf'));
    await app.captureScreen(`topics-${scenario}`);
  });
}

test('picker: default, then discard confirmation', async ({ app }) => {
  await openFirstArea(app, 'returning');
  await app.page.getByRole('radio', { name: app.t('session.kinds.choice') }).click();
  await app.captureScreen('picker-default');
  await app.pressButton(app.getTextPattern('topics.picker.start'));
  await app.captureScreen('picker-discard');
});

test('picker: fully mastered, then no match', async ({ app }) => {
  await openFirstArea(app, 'areaMastered');
  await app.captureScreen('picker-mastered');
  await app.page.getByRole('switch').click();
  await app.captureScreen('picker-noMatch');
});

for (const scenario of ['allowanceLow', 'allowanceUsed']) {
  test(`picker: ${scenario}`, async ({ app }) => {
    await openFirstArea(app, scenario);
    await app.captureScreen(`picker-${scenario}`);
  });
}

for (const scenario of ['shortOptions', 'longStem', 'longOptions', 'colorOptions']) {
  test(`quiz: ${scenario}`, async ({ app }) => {
    await app.openScenario(scenario);
    await startShortSession(app);
    await app.captureScreen(`quiz-${scenario}`);
    await app.chooseOption(1);
    await app.captureScreen(`quiz-${scenario}-feedback`);
  });
}

test('quiz: recall', async ({ app }) => {
  await app.openScenario('recallWithFigure');
  await startShortSession(app);
  await app.captureScreen('quiz-recall');
  await app.pressButton(app.t('quiz.showAnswer'));
  await app.pressButton(app.t('question.addBookmark'));
  await app.captureScreen('quiz-recall-bookmarked');
  await app.page.getByRole('button').getByRole('img', { name: /./ }).click();
  await app.captureScreen('quiz-figure-enlarged');
});

test('quiz: allowance reached midway', async ({ app }) => {
  await app.openScenario('allowanceReachedMidway');
  await app.pressButton(app.getTextPattern('home.resumeShort'));
  await app.captureScreen('quiz-allowanceReached');
});

test('quiz: newly mastered, then its summary', async ({ app }) => {
  await app.openScenario('nearlyMastered');
  await startShortSession(app);
  await app.pressButton(app.t('quiz.showAnswer'));
  await app.pressButton(app.t('quiz.knewIt'));
  await app.captureScreen('quiz-newlyMastered');
  await app.pressButton(app.t('quiz.next'));
  for (let index = 1; index < 10; index += 1) await answerQuestion(app, index % 4 !== 0);
  await app.captureScreen('summary-default');
  await app.pressButton(app.getTextPattern('summary.wrongAnswers'));
  await app.captureScreen('summary-wrongAnswers');
  await app.page.getByRole('button').last().click();
  await app.captureScreen('summary-wrongAnswerDetail');
});

for (const [name, scenario, correct] of [
  ['allCorrect', 'firstDay', true],
  ['noneCorrect', 'firstDay', false],
  ['goalReached', 'pro', true],
] as const) {
  test(`summary: ${name}`, async ({ app }) => {
    await app.openScenario(scenario);
    await startShortSession(app);
    for (let index = 0; index < 10; index += 1) await answerQuestion(app, correct);
    await app.captureScreen(`summary-${name}`);
  });
}

test('review: tabs and question detail', async ({ app }) => {
  await openReview(app, 'returning');
  await app.captureScreen('review-due');
  await app.openTab(app.getTextPattern('review.tabs.wrong'));
  await app.captureScreen('review-wrong');
  await app.page.getByRole('button').first().click();
  await app.captureScreen('review-questionDetail');
});

test('review: one bookmark', async ({ app }) => {
  await app.openScenario('firstDay');
  await startShortSession(app);
  await app.pressButton(app.t('question.addBookmark'));
  await app.pressButton(app.t('common.close'));
  await app.openTab(app.t('common.tabs.Review'));
  await app.openTab(app.getTextPattern('review.tabs.bookmarked'));
  await app.captureScreen('review-bookmarked');
});

test('review: large backlog', async ({ app }) => {
  await openReview(app, 'backlog');
  await app.captureScreen('review-backlog');
});

test('review: empty states', async ({ app }) => {
  await openReview(app, 'nothingDue');
  await app.captureScreen('review-empty-due');
  await openReview(app, 'firstDay');
  for (const tab of ['wrong', 'bookmarked']) {
    await app.openTab(app.getTextPattern(`review.tabs.${tab}`));
    await app.captureScreen(`review-empty-${tab}`);
  }
});
