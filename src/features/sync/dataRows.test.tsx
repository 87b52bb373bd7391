import { screen } from '@testing-library/react-native';

import { createFakeMonitor } from '../../../dev/fakes/fakeMonitor';
import {
  buildMasteredProgress,
  buildProgressRecords,
  parseTime,
} from '../../../tests/support/builders';
import { createFakePlatformAccount } from '../../../tests/support/fakePlatformAccount';
import { pressButton, pressControl, renderSettings } from '../../../tests/support/renderApp';
import { ServerUnreachableError } from '../../application/services/sync';
import { DEFAULT_SYNC_STATE } from '../../application/sync/syncState';

const MASTERED_RECORDS = buildProgressRecords(buildMasteredProgress());
const UNREACHABLE_SERVER = {
  loadFirebase: () => Promise.reject(new ServerUnreachableError()),
  syncKeyStore: createFakePlatformAccount(),
};

describe('the sync row', () => {
  it('shows Sync off in a build with no Firebase configuration', async () => {
    await renderSettings();

    expect(screen.getByRole('switch', { name: /Sync off · not available/ })).not.toBeChecked();
  });

  it('shows Sync off while the server is unreachable', async () => {
    await renderSettings(UNREACHABLE_SERVER);

    expect(screen.getByText(/^Sync off for now · retrying/)).toBeOnTheScreen();
  });

  it('shows the last synced time while offline', async () => {
    const syncState = {
      main: { ...DEFAULT_SYNC_STATE, lastSyncedAt: parseTime('2027-05-09T21:05') },
    };

    await renderSettings({
      ...UNREACHABLE_SERVER,
      networkMonitor: createFakeMonitor(false),
      records: { syncState },
    });

    expect(screen.getByText(/^Offline.+Last synced May 9 at 21:05$/s)).toBeOnTheScreen();
  });

  it('stays switched off after a relaunch', async () => {
    const app = await renderSettings(UNREACHABLE_SERVER);
    await pressControl('switch', /^Sync/);

    await app.relaunch();
    await pressButton('Settings');

    expect(
      screen.getByRole('switch', { name: /Sync off · saving on this device only/ }),
    ).not.toBeChecked();
  });
});

describe('Reset progress', () => {
  it.each([
    ['clears mastery after the second confirmation', 'Erase my progress', false],
    ['keeps mastery when the second confirmation is cancelled', 'Cancel', true],
  ])('%s', async (_, buttonLabel, expectedMastered) => {
    const app = await renderSettings({ records: MASTERED_RECORDS });
    await pressButton('Reset progress');
    await pressButton('Continue');

    await pressButton(buttonLabel);

    expect(app.readRecords().progress['q1-001'].mastered).toBe(expectedMastered);
  });
});

describe('Delete cloud data', () => {
  it.each([
    [false, /^You’re offline, so nothing was deleted/],
    [true, /^Couldn’t finish deleting/],
  ])('explains a failure when online is %s', async (online, expectedMessage) => {
    await renderSettings({ ...UNREACHABLE_SERVER, networkMonitor: createFakeMonitor(online) });
    await pressButton('Delete cloud data');

    await pressButton('Delete from the cloud');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
