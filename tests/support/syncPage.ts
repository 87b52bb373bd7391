import { randomUUID } from 'node:crypto';

import type { AppPage } from './appPage';

/** Returns the dev query for a platform account that no other test uses. It needs the emulators. */
export function createAccountQuery() {
  return `account=${randomUUID()}`;
}

export async function openSettings(app: AppPage, scenario: string, query?: string) {
  await app.openScenario(scenario, query);
  await app.pressButton(app.t('home.settings'));
}

export function getSyncSwitch(app: AppPage) {
  return app.page.getByRole('switch', { name: new RegExp(`^${app.t('sync.title')}`) });
}

export function waitUntilSynced(app: AppPage) {
  const pattern = new RegExp(`^${app.getTextPattern('sync.lastSyncedToday').source}`);
  return app.page.getByText(pattern).waitFor({ timeout: 60_000 });
}
