import type { DeckId } from '../../src/domain/items';
import type { AppPage } from './appPage';

/** Long enough for the pointer's velocity to fall to 0, so that a release is not a flick. */
const POINTER_REST_MS = 350;

export const LONGEST_BACK_SCENARIOS = { en: 'cardsLongestEnglish', ja: 'cardsLongestJapanese' };

export function getCurrentCard(app: AppPage) {
  return app.page.getByTestId('current-card');
}

/** Returns the face that is showing: the other one is hidden from the accessibility tree. */
export function getCurrentFace(app: AppPage) {
  return getCurrentCard(app).getByRole('button');
}

export async function openDecks(app: AppPage, scenario: string) {
  await app.openScenario(scenario);
  await app.openTab(new RegExp(`^${app.t('common.tabs.Cards')}`));
}

export async function openDeck(app: AppPage, scenario: string, deck: DeckId = 'colorName') {
  await openDecks(app, scenario);
  await app.pressButton(new RegExp(`^${app.t(`common.decks.${deck}`)},`));
}

export async function openCardList(app: AppPage, scenario: string, deck: DeckId = 'colorName') {
  await openDecks(app, scenario);
  await app.pressButton(app.t('flashcards.deck.openList', { name: app.t(`common.decks.${deck}`) }));
}

/** Drags the current card horizontally by `distance` pixels and keeps the pointer down. */
export async function dragCard(app: AppPage, distance: number) {
  await getCurrentCard(app).hover();
  const { x, y, width, height } = await getCurrentCard(app).boundingBox();
  const target = { x: x + width / 2 + distance, y: y + height / 2 };
  await app.page.mouse.down();
  await app.page.mouse.move(target.x, target.y, { steps: 12 });
  await app.page.waitForTimeout(POINTER_REST_MS);
  await app.page.mouse.move(target.x, target.y + 3, { steps: 3 });
}

export async function swipeCard(app: AppPage, distance: number) {
  await dragCard(app, distance);
  await app.page.mouse.up();
}
