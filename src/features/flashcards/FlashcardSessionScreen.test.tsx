import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildProgressRecords,
  buildSeenProgress,
  buildUsageRecords,
  NOW,
  parseTime,
} from '../../../tests/support/builders';
import {
  advanceTime,
  isTextDisplayed,
  openTab,
  pressButton,
  renderApp,
} from '../../../tests/support/renderApp';
import { buildContent, buildFlashcard } from '../../../tests/support/testContent';
import type { RecordChanges } from '../../storage/collections';

const CONTENT = buildContent({
  flashcards: [buildFlashcard(1, 1), buildFlashcard(1, 2), buildFlashcard(2, 1)],
});
const SEEN_RECORDS = buildProgressRecords(
  buildSeenProgress({ itemId: 'c1-001' }),
  buildSeenProgress({ itemId: 'c1-002' }),
);

async function openColorNames(records: RecordChanges = {}) {
  const app = await renderApp({ content: CONTENT, records });
  await openTab('Cards');
  await pressButton(/^Color names,/);
  return app;
}

/** Flips a card as a screen reader does. */
async function activateCard(name: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceTime(400);
}

describe('a flashcard session', () => {
  it('offers no grade for a new card before it is flipped', async () => {
    await openColorNames();

    expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Got it' })).toBeNull();
  });

  it('shows the next card on its front, with its back not drawn', async () => {
    await openColorNames();
    await pressButton('Show answer');

    fireEvent.press(screen.getByRole('button', { name: 'Got it' }));

    expect(screen.getByRole('button', { name: 'Front c1-002' })).toBeOnTheScreen();
    expect(isTextDisplayed('Back c1-002')).toBe(false);
  });

  it('grades one card on a double tap', async () => {
    await openColorNames(SEEN_RECORDS);

    fireEvent.press(screen.getByRole('button', { name: 'Got it' }));
    await pressButton('Got it');

    expect(screen.getByRole('button', { name: 'Front c1-002' })).toBeOnTheScreen();
  });

  it('resumes at the next card after a kill', async () => {
    const app = await openColorNames(SEEN_RECORDS);
    await pressButton('Got it');

    await app.relaunch();
    await openTab('Cards');
    await pressButton(/^Color names, Resume at 2 of 2/);

    expect(screen.getByRole('button', { name: 'Front c1-002' })).toBeOnTheScreen();
  });

  it('scores a repeated card by its first grade', async () => {
    await openColorNames(SEEN_RECORDS);

    for (const grade of ['Again', 'Got it', 'Got it']) await pressButton(grade);

    expect(screen.getByLabelText('1 of 2 first try')).toBeOnTheScreen();
  });

  it('returns a card on undo with the face that was showing', async () => {
    await openColorNames(SEEN_RECORDS);
    await activateCard('Front c1-001');
    await pressButton('Got it');

    await pressButton('Undo last card');

    expect(screen.getByText('Back c1-001')).toBeOnTheScreen();
  });

  it('turns the card that an undo covers to its front', async () => {
    await openColorNames(SEEN_RECORDS);
    await pressButton('Got it');
    await activateCard('Front c1-002');

    await pressButton('Undo last card');
    await pressButton('Got it');

    expect(screen.queryByText('Back c1-002')).toBeNull();
  });

  it('undoes the last card from the summary', async () => {
    await openColorNames(SEEN_RECORDS);
    await pressButton('Got it');
    await pressButton('Got it');

    await pressButton('Undo last card');

    expect(screen.getByRole('button', { name: 'Front c1-002' })).toBeOnTheScreen();
  });

  it('shows the upgrade prompt when the list used up the allowance midway', async () => {
    await openColorNames(buildUsageRecords({ newCards: 19 }));
    await pressButton('Card list: Color names');
    await pressButton('Front c1-002, New');
    await pressButton('Back');

    await pressButton('Show answer');

    expect(screen.getByText('That’s today’s new cards')).toBeOnTheScreen();
  });
});

describe('an unseen deck at allowance 0', () => {
  it('offers the due cards of another deck', async () => {
    await openColorNames({
      ...buildUsageRecords({ newCards: 20 }),
      ...buildProgressRecords(buildSeenProgress({ itemId: 'c2-001', dueAt: NOW })),
    });

    await pressButton('Review 1 due card');

    expect(screen.getByRole('button', { name: 'Front c2-001' })).toBeOnTheScreen();
  });

  it('opens at midnight', async () => {
    const app = await openColorNames(buildUsageRecords({ newCards: 20 }));

    await app.returnFromBackground(parseTime('2027-05-11T00:00'));

    expect(screen.getByRole('button', { name: 'Front c1-001' })).toBeOnTheScreen();
  });
});

describe('with a screen reader', () => {
  it('announces the back after a flip', async () => {
    await openColorNames();

    await activateCard('Front c1-001');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Front c1-001, Back c1-001',
      { queue: true },
    );
  });

  it('exposes only the face that is showing', async () => {
    await openColorNames();

    await activateCard('Front c1-001');
    await activateCard('Front c1-001, Back c1-001');

    expect(screen.getByRole('button', { name: /^Front/ })).toHaveAccessibleName('Front c1-001');
  });

  it('completes a session without a gesture', async () => {
    await openColorNames();

    for (const front of ['Front c1-001', 'Front c1-002']) {
      await activateCard(front);
      await pressButton('Got it');
    }

    expect(screen.getByText('You knew every card')).toBeOnTheScreen();
  });
});
