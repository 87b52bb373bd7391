import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildProgressRecords,
  buildSeenProgress,
  buildUsageRecords,
  NOW,
  PRO_RECORDS,
} from '../../../tests/support/builders';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../tests/support/renderApp';
import type { RecordChanges } from '../../storage/collections';
import * as cardText from './cardText';

async function openCardList(records: RecordChanges = {}) {
  const app = await renderApp({ records });
  await openTab('Cards');
  await pressButton('Card list: Color names');
  return app;
}

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search names or readings'), query);
  await advanceTime(400);
}

/** Throws unless the list shows exactly one card. */
function getOnlyCard() {
  return screen.getByRole('button', { name: /^Front/ });
}

describe('acceptance check 4: flipping new cards in the list with one left today', () => {
  async function flipLastAllowedCard() {
    const app = await openCardList(buildUsageRecords({ newCards: 19 }));
    await pressButton('Front c1-001, New');
    return app;
  }

  it('opens the twentieth new card', async () => {
    await flipLastAllowedCard();

    expect(screen.getByText('Back c1-001')).toBeOnTheScreen();
  });

  it('blocks the next new card', async () => {
    await flipLastAllowedCard();

    await pressButton('Front c1-002, New');

    expect(screen.getByText('That’s today’s new cards')).toBeOnTheScreen();
    expect(screen.queryByText('Back c1-002', { includeHiddenElements: true })).toBeNull();
  });

  it('flips the first card again at no cost', async () => {
    const app = await flipLastAllowedCard();

    await pressButton('Front c1-001, Back c1-001');
    await pressButton('Front c1-001');

    expect(screen.getByText('Back c1-001')).toBeOnTheScreen();
    expect(app.readRecords().usage['2027-05-10'].newCards).toBe(20);
  });
});

describe('the card list', () => {
  it('has no limit with Pro', async () => {
    await openCardList({ ...PRO_RECORDS, ...buildUsageRecords({ newCards: 20 }) });

    await pressButton('Front c1-001, New');

    expect(screen.getByText('Back c1-001')).toBeOnTheScreen();
  });

  it('leaves the schedule alone on a flip', async () => {
    const app = await openCardList();

    await pressButton('Front c1-001, New');

    expect(app.readRecords().progress['c1-001']).toMatchObject({ dueAt: null, totalAttempts: 0 });
  });

  it('re-renders no other card on a flip', async () => {
    await openCardList();
    const renderSpy = jest.spyOn(cardText, 'getFaceLabel');

    fireEvent.press(screen.getByRole('button', { name: 'Front c1-002, New' }));

    // Every render of a card computes its labels.
    expect(new Set(renderSpy.mock.calls.map(([card]) => card.id))).toEqual(new Set(['c1-002']));
  });

  it('keeps a flipped card under the New filter', async () => {
    await openCardList();
    await pressControl('tab', 'New 30');

    await pressButton('Front c1-001, New');

    expect(screen.getByText('Back c1-001')).toBeOnTheScreen();
  });

  it('shows only due cards under the Due filter', async () => {
    await openCardList(buildProgressRecords(buildSeenProgress({ itemId: 'c1-025', dueAt: NOW })));

    await pressControl('tab', 'Due 1');

    expect(getOnlyCard()).toHaveAccessibleName('Front c1-025, Due');
  });

  it('shows only the cards that match the query', async () => {
    await openCardList();

    await typeQuery('027');

    expect(getOnlyCard()).toHaveAccessibleName('Front c1-027, New');
  });

  it('offers all cards after a search without a result', async () => {
    await openCardList();
    await typeQuery('xyz');

    await pressButton('Show all cards');

    expect(screen.getByRole('tab', { name: 'All 30' })).toBeOnTheScreen();
  });
});
