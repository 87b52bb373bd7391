import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const previewPort = process.env.PREVIEW_PORT ?? '8090';
const previewDirectory = process.env.PREVIEW_DIRECTORY ?? 'dev/dist';
const baseURL = `http://127.0.0.1:${previewPort}`;
const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const screenshotProjects = [PHONE, SMALL_PHONE].flatMap((viewport) =>
  ['en', 'ja'].flatMap((locale) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `screenshots-${viewport.width}-${locale}-${colorScheme}`,
      testDir: 'tests/screenshots',
      use: { viewport, locale, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
);

export default defineConfig({
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: PHONE,
    locale: 'en',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'benchmark', testDir: 'tests/benchmark', timeout: 600_000, workers: 1 },
    ...screenshotProjects,
  ],
  webServer: {
    command: `http-server ${previewDirectory} -a 127.0.0.1 -p ${previewPort} --silent`,
    url: baseURL,
  },
});
