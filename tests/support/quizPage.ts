import { describeColor } from '../../src/components/question/colorDescription';
import { bundledContent } from '../../src/content/bundledContent';
import type { AppPage } from './appPage';

export async function startShortSession(app: AppPage) {
  await app.pressButton(app.getTextPattern('home.study'));
}

/** Answers the question on screen and continues to whatever follows it. */
export async function answerQuestion(app: AppPage, correct: boolean) {
  const stemLocator = app.page.getByTestId('question-stem');
  const stem = await stemLocator.textContent();
  const question = bundledContent.questions.find(
    (candidate) => candidate.stem[app.language] === stem,
  );

  if (question.type === 'recall') {
    await app.pressButton(app.t('quiz.showAnswer'));
    await app.pressButton(app.t(correct ? 'quiz.knewIt' : 'quiz.didNotKnow'));
  } else {
    const choiceIndex = (question.answerIndex + (correct ? 0 : 1)) % 4;
    const choice =
      question.choiceSwatches?.[choiceIndex]
        .map((color) => describeColor(color, app.t))
        .join('; ') ?? question.choices[choiceIndex][app.language];
    const labels = await app.page
      .getByTestId(/^answer-option-/)
      .evaluateAll((options) => options.map((option) => option.ariaLabel));
    await app.chooseOption(labels.findIndex((label) => label.slice('A, '.length) === choice));
  }
  if (await app.getButton(new RegExp(`^${app.t('quiz.next')}$`)).isVisible()) {
    await app.pressButton(new RegExp(`^${app.t('quiz.next')}$`));
  }
  await stemLocator.filter({ hasText: stem }).waitFor({ state: 'detached' });
}
