import { fireEvent, screen } from '@testing-library/react-native';

import { answerQuestion } from '../../tests/support/quizSteps';
import { openTab, pressButton, renderApp } from '../../tests/support/renderApp';

function getAnsweredTile() {
  return screen.getByTestId('stat-answered', { includeHiddenElements: true });
}

beforeEach(async () => {
  await renderApp();
  await pressButton('Study 10 questions');
  await answerQuestion(false);
});

it('holds the state of a covered screen still', () => {
  expect(getAnsweredTile()).toHaveTextContent(/^0/);
});

it('updates a screen as soon as a back swipe uncovers it', () => {
  fireEvent(getAnsweredTile(), 'willAppear');

  expect(getAnsweredTile()).toHaveTextContent(/^1/);
});

it('updates a preloaded tab on its first visit', async () => {
  await pressButton('Close');

  await openTab('Review');

  expect(screen.getByRole('tab', { name: 'Wrong 1' })).toBeOnTheScreen();
});
