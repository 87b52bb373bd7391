import { DECK_IDS } from '../../src/domain/items';
import { test, type AppPage } from '../support/appPage';
import {
  dragCard,
  getCurrentCard,
  LONGEST_BACK_SCENARIOS,
  openCardList,
  openDeck,
  openDecks,
} from '../support/flashcardPage';

async function flipNewListCard(app: AppPage, index: number) {
  const name = new RegExp(`, ${app.t('flashcards.status.new')}$`);
  await app.page.getByRole('button', { name }).nth(index).click();
}

async function captureBothFaces(app: AppPage, name: string) {
  await getCurrentCard(app).waitFor();
  await app.captureScreen(`cards-front-${name}`);
  await getCurrentCard(app).click();
  await app.captureScreen(`cards-back-${name}`);
}

for (const scenario of ['firstDay', 'cardsPaused', 'pro']) {
  test(`decks: ${scenario}`, async ({ app }) => {
    await openDecks(app, scenario);
    await app.captureScreen(`cards-decks-${scenario}`);
  });
}

test('decks: nothing available', async ({ app }) => {
  await openDeck(app, 'cardsAllowanceUsed', 'toneSymbol');
  await app.captureScreen('cards-decks-nothingAvailable');
});

for (const deck of DECK_IDS) {
  test(`session: longest back of ${deck}`, async ({ app }) => {
    await openDeck(app, LONGEST_BACK_SCENARIOS[app.language], deck);
    await captureBothFaces(app, deck);
  });

  test(`list: ${deck}`, async ({ app }) => {
    await openCardList(app, 'returning', deck);
    await flipNewListCard(app, 1);
    await flipNewListCard(app, 0);
    await app.captureScreen(`cards-list-${deck}`);
  });
}

test('session: new card', async ({ app }) => {
  await openDeck(app, 'firstDay');
  await captureBothFaces(app, 'new');
});

test('session: longest front', async ({ app }) => {
  await openDeck(app, 'cardsLongestFront', 'term');
  await captureBothFaces(app, 'longestFront');
});

for (const [name, distance] of Object.entries({ right: 115, left: -115 })) {
  test(`session: swiping ${name}`, async ({ app }, { project }) => {
    await openDeck(app, 'cardsDue');
    await getCurrentCard(app).click();
    await dragCard(app, distance);
    // `captureScreen` moves the pointer, which would drag the card.
    const directory = project.name.replace('-', '/');
    await app.page.screenshot({ path: `${directory}/cards-session-swiping-${name}.png` });
  });
}

test('session: newly mastered', async ({ app }) => {
  await openDeck(app, 'cardsNearlyMastered');
  await app.pressButton(app.t('flashcards.session.gotIt'));
  await app.captureScreen('cards-session-mastered');
});

test('session: allowance reached midway', async ({ app }) => {
  await openDeck(app, 'cardsAllowanceReachedMidway');
  await app.captureScreen('cards-session-blocked');
});

test('session: summary', async ({ app }) => {
  await openDeck(app, 'cardsDue');
  for (let index = 0; index < 12; index += 1) {
    await app.pressButton(
      app.t(index < 2 ? 'flashcards.session.again' : 'flashcards.session.gotIt'),
    );
  }
  await app.getButton(app.t('common.done')).waitFor();
  await app.captureScreen('cards-session-summary');
});

test('list: allowance used up', async ({ app }) => {
  await openCardList(app, 'cardsAllowanceUsed');
  await app.openTab(app.getTextPattern('flashcards.list.filters.new'));
  await flipNewListCard(app, 0);
  await app.captureScreen('cards-list-allowanceUsed');
});

test('list: search result without a swatch', async ({ app }) => {
  await openCardList(app, 'firstDay');
  await app.page.getByRole('searchbox').fill('金');
  await app.pressButton(/^金色/);
  await app.captureScreen('cards-list-search');
});

test('list: no search result', async ({ app }) => {
  await openCardList(app, 'firstDay');
  await app.page.getByRole('searchbox').fill('xyz');
  await app.captureScreen('cards-list-noMatch');
});

test('list: nothing due', async ({ app }) => {
  await openCardList(app, 'firstDay');
  await app.openTab(app.t('flashcards.list.filters.due', { count: 0 }));
  await app.captureScreen('cards-list-nothingDue');
});
