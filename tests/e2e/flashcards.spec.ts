import { expect } from '@playwright/test';

import { DECK_IDS } from '../../src/domain/items';
import { LANGUAGES } from '../../src/domain/language';
import { test, type AppPage } from '../support/appPage';
import {
  getCurrentCard,
  getCurrentFace,
  LONGEST_BACK_SCENARIOS,
  openCardList,
  openDeck,
  swipeCard,
} from '../support/flashcardPage';

async function getCardLeft(app: AppPage) {
  return Math.round((await getCurrentCard(app).boundingBox()).x);
}

test('a swipe to the right grades "Got it"', async ({ app, page }) => {
  await openDeck(app, 'cardsNearlyMastered');

  await swipeCard(app, 140);

  await expect(page.getByText('Mastered: 茜色')).toBeVisible();
});

test('a swipe to the left grades "Again", which adds a repeat', async ({ app, page }) => {
  await openDeck(app, 'cardsDue');

  await swipeCard(app, -140);

  await expect(page.getByText('2 / 11')).toBeVisible();
});

test('a card released below the threshold springs back unflipped', async ({ app }) => {
  await openDeck(app, 'cardsDue');

  await swipeCard(app, 60);

  await expect.poll(() => getCardLeft(app)).toBe(20);
  await expect(getCurrentFace(app)).toHaveAccessibleName('茜色, akane-iro');
});

test('a swipe flips a new card instead of grading it', async ({ app }) => {
  await openDeck(app, 'firstDay');

  await swipeCard(app, 140);

  await expect(getCurrentFace(app)).toHaveAccessibleName(/^茜色, Deep red/);
});

test('undo returns a swiped card to the center', async ({ app }) => {
  await openDeck(app, 'cardsDue');
  await swipeCard(app, -140);

  await app.pressButton('Undo last card');

  await expect(getCurrentFace(app)).toHaveAccessibleName('茜色, akane-iro');
  await expect.poll(() => getCardLeft(app)).toBe(20);
});

test('a swiped card returns to the center when its grade cannot be saved', async ({
  app,
  page,
}) => {
  await openDeck(app, 'cardsDue');
  await getCurrentCard(app).waitFor();
  await app.setDevControls('storage=full');

  await swipeCard(app, 140);

  await expect(page.getByRole('dialog')).toBeVisible();
  await expect.poll(() => getCardLeft(app)).toBe(20);
});

test('the next card accepts a tap directly after a swipe', async ({ app, page }) => {
  await openDeck(app, 'cardsDue');

  await swipeCard(app, 140);
  await page.mouse.click(340, 400);

  await expect(getCurrentFace(app)).toHaveAccessibleName(/^山吹色, Vivid/);
});

test('the list mounts only the cards near the viewport', async ({ app, page }) => {
  await openCardList(app, 'firstDay');
  const cards = page.getByRole('button', { name: /, New$/ });
  await cards.nth(12).waitFor();

  expect(await cards.count()).toBeLessThan(60);
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a session can be completed', async ({ app, page }) => {
    await openDeck(app, 'firstDay');

    for (let index = 0; index < 10; index += 1) {
      await getCurrentCard(app).click();
      await app.pressButton('Got it');
    }

    await expect(page.getByText('You knew every card')).toBeVisible();
  });

  test('a graded card fades out in place', async ({ app }) => {
    await openDeck(app, 'cardsDue');
    const card = await getCurrentCard(app).elementHandle();

    await app.pressButton('Got it');

    await expect
      .poll(() => card.evaluate((element) => getComputedStyle(element).opacity))
      .toBe('0');
    expect((await card.boundingBox()).x).toBe(20);
  });
});

for (const language of LANGUAGES) {
  test.describe(`at 320×568 in ${language}`, () => {
    test.use({ viewport: { width: 320, height: 568 }, locale: language });

    for (const deck of DECK_IDS) {
      test(`the longest back of ${deck} can be read to its end`, async ({ app, page }) => {
        await openDeck(app, LONGEST_BACK_SCENARIOS[language], deck);
        await getCurrentCard(app).click();

        await getCurrentFace(app).hover();
        await page.mouse.wheel(0, 1000);

        await expect(getCurrentFace(app).getByText(/./).last()).toBeInViewport({ ratio: 0.99 });
      });
    }
  });
}
