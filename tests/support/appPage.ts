import { expect, test as base, type Page } from '@playwright/test';

import { translators } from '../../src/locales/translators';

/** Longer than the interval in which a footer ignores taps after its buttons change. */
const TAP_GUARD_DELAY_MS = 350;
const ANIMATION_DELAY_MS = 1000;

/** Drives the browser preview in the language of the test's project. */
export function createAppPage(page: Page, language: 'en' | 'ja' = 'en') {
  const { t } = translators[language];
  const getButton = (name: string | RegExp) => page.getByRole('button', { name }).first();

  async function pressButton(name: string | RegExp) {
    await getButton(name).waitFor();
    await page.waitForTimeout(TAP_GUARD_DELAY_MS);
    await getButton(name).click();
  }

  async function chooseOption(displayIndex: number) {
    const option = page.getByTestId(`answer-option-${displayIndex}`);
    await option.waitFor();
    await page.waitForTimeout(TAP_GUARD_DELAY_MS);
    await option.click();
  }

  return {
    page,
    t,
    language,
    getButton,
    pressButton,
    chooseOption,
    /** `query` sets other dev controls, such as `network=offline`. */
    openScenario: (scenario: string, query = '') => page.goto(`/?scenario=${scenario}&${query}`),
    relaunch: () => page.goto('/'),
    setDevControls: (query: string) =>
      page.evaluate((value) => globalThis.applyDevQuery(value), query),
    openTab: (name: string | RegExp) => page.getByRole('tab', { name }).first().click(),
    /** Returns a pattern for the text of `key` with any value in each of its placeholders. */
    getTextPattern(key: string) {
      const template = t(key, { count: 2, skipInterpolation: true });
      return new RegExp(
        template.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\{\{\w+\}\}/g, '.+'),
      );
    },
    /** Saves the screen as `screenshots/<project variant>/<name>.png`. */
    async captureScreen(name: string) {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path: `${base.info().project.name.replace('-', '/')}/${name}.png` });
    },
  };
}

export type AppPage = ReturnType<typeof createAppPage>;

export const test = base.extend<{ app: AppPage }>({
  async app({ page, locale }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(createAppPage(page, locale === 'ja' ? 'ja' : 'en'));
    expect(pageErrors).toEqual([]);
  },
});
