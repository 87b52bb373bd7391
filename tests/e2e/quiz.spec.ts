import { expect } from '@playwright/test';

import { test } from '../support/appPage';
import { answerQuestion, startShortSession } from '../support/quizPage';

test('a session resumes at question 5 after a reload', async ({ app }) => {
  await app.openScenario('firstDay');
  await startShortSession(app);
  for (let index = 0; index < 4; index += 1) await answerQuestion(app, true);

  await app.relaunch();
  await app.pressButton('Resume: All areas');

  await expect(app.page.getByText('5 / 10')).toBeVisible();
});

test.describe('at 320×568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('acceptance check 6: a long stem scrolls while the options stay visible', async ({
    app,
    page,
  }) => {
    // The longest stem fits 568 points, but not what the system bars leave of them.
    await page.setViewportSize({ width: 320, height: 496 });
    await app.openScenario('longStem');
    await startShortSession(app);
    const stem = page.getByTestId('question-stem');
    const figure = page.getByRole('button').getByRole('img', { name: /./ });
    await figure.waitFor();
    const initialTop = (await stem.boundingBox()).y;

    await stem.hover();
    await page.mouse.wheel(0, 300);

    await expect.poll(async () => (await stem.boundingBox()).y).toBeLessThan(initialTop);
    await expect(figure).toBeInViewport({ ratio: 0.99 });
    for (let index = 0; index < 4; index += 1) {
      await expect(page.getByTestId(`answer-option-${index}`)).toBeInViewport({ ratio: 1 });
    }
  });

  test('the longest options are each reachable whole, with the stem still visible', async ({
    app,
    page,
  }) => {
    await app.openScenario('longOptions');
    await startShortSession(app);

    for (let index = 0; index < 4; index += 1) {
      const option = page.getByTestId(`answer-option-${index}`);
      await option.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await expect(option).toBeInViewport({ ratio: 0.99 });
    }
    await expect(page.getByTestId('question-stem')).toBeInViewport();
  });

  test('a study time of 123:25 is not truncated', async ({ app, page }) => {
    await app.openScenario('wholeRange');

    const overflow = await page
      .getByText('123:25')
      .evaluate((element) => element.scrollWidth - element.clientWidth);

    expect(overflow).toBe(0);
  });
});
