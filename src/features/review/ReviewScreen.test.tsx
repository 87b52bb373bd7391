import { screen } from '@testing-library/react-native';

import {
  buildProgress,
  buildProgressRecords,
  buildSeenProgress,
  buildUsageRecords,
  NOW,
} from '../../../tests/support/builders';
import { openTab, pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';
import { buildContent } from '../../../tests/support/testContent';

const BOOKMARKS = buildProgressRecords(
  ...['q1-001', 'q1-002', 'q1-003'].map((itemId) =>
    buildSeenProgress({ itemId, bookmarked: true }),
  ),
  ...['q2-001', 'q2-002'].map((itemId) => buildProgress({ itemId, bookmarked: true })),
);

async function openReviewTab(name: RegExp, records = {}) {
  const app = await renderApp({ records });
  await openTab('Review');
  await pressControl('tab', name);
  return app;
}

it.each([
  [/^Due/, /^Nothing due/],
  [/^Wrong/, /^No wrong answers/],
  [/^Bookmarked/, /^No bookmarks yet/],
])('has its own empty state in the tab %s', async (tab, title) => {
  await openReviewTab(tab);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

describe('three seen and two unseen bookmarks at allowance 0', () => {
  beforeEach(() =>
    openReviewTab(/^Bookmarked 5/, { ...BOOKMARKS, ...buildUsageRecords({ newQuestions: 30 }) }),
  );

  it('says that two wait', () => {
    expect(screen.getByText(/^2 new questions wait/)).toBeOnTheScreen();
  });

  it('serves three', async () => {
    await pressButton(/^Start/);

    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  });

  it('shows the upgrade prompt instead of the answer of an unseen one', async () => {
    await pressButton('Stem q2-001');

    expect(screen.getByText('That’s today’s new questions')).toBeOnTheScreen();
  });
});

it('opens a row with its answer, without grading it', async () => {
  const app = await openReviewTab(/^Bookmarked/, BOOKMARKS);

  await pressButton('Stem q1-001');

  expect(screen.getByText('Answer q1-001')).toBeOnTheScreen();
  expect(app.readRecords().progress['q1-001'].totalAttempts).toBe(1);
});

it('counts an unseen bookmark against the allowance when its row is opened', async () => {
  const app = await openReviewTab(/^Bookmarked/, BOOKMARKS);

  await pressButton('Stem q2-001');

  expect(app.readRecords().usage['2027-05-10'].newQuestions).toBe(1);
});

it.each([
  ['First 20', '1 / 20'],
  ['Start all 25', '1 / 25'],
])('with 25 due, "%s" starts at %s', async (action, position) => {
  const dueProgress = buildContent()
    .questions.slice(0, 25)
    .map(({ id }) => buildSeenProgress({ itemId: id, dueAt: NOW }));
  await openReviewTab(/^Due 25/, buildProgressRecords(...dueProgress));

  await pressButton(action);

  expect(screen.getByText(position)).toBeOnTheScreen();
});
