import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl } from './renderApp';

export function getStem() {
  return screen.getByTestId('question-stem');
}

/** Answers the question on screen and continues to whatever follows it. */
export async function answerQuestion(correct = true) {
  if (screen.queryByText('Show answer')) {
    await pressButton('Show answer');
    await pressButton(correct ? 'Knew it' : 'Didn’t know');
  } else {
    await pressButton(correct ? /Key$/ : /Distractor 1$/);
  }
  if (screen.queryByText('Next')) await pressButton('Next');
}

export async function answerQuestions(count: number, correct = true) {
  for (let index = 0; index < count; index += 1) await answerQuestion(correct);
}

export async function openModePicker() {
  await openTab('Topics');
  await pressButton(/^Area 1,/);
}

export async function startTopicSession(mode: 'Recall' | 'Four-choice') {
  await openModePicker();
  await pressControl('radio', mode);
  await pressButton(/^Start/);
}
