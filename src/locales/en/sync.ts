export const sync = {
  title: 'Sync',
  status: {
    syncing: 'Syncing…',
    offline: 'Offline · syncs when you reconnect',
    failed: 'Sync off for now · retrying',
    switchedOff: 'Sync off · saving on this device only',
    noAccount: 'Sync off · not signed in to iCloud',
    notConfigured: 'Sync off · not available in this version',
    accountChanged: 'Sync off · iCloud account changed',
    cloudDataDeleted: 'Sync off · cloud data deleted',
  },
  lastSyncedToday: 'Last synced today at {{time}}',
  lastSyncedOn: 'Last synced {{date}} at {{time}}',
  unavailable: {
    noAccount: 'To sync, sign in to iCloud and turn on iCloud Drive in your device’s settings.',
    notConfigured: 'This version keeps everything on this device and nothing in the cloud.',
  },
  reset: {
    title: 'Reset progress',
    first: {
      title: 'Reset your progress?',
      message:
        'This clears your progress, bookmarks, sessions, mock exam results and statistics, here and on every synced device.',
      kept: 'Pro, your settings, today’s used allowance and the wait for your next free mock exam stay as they are.',
      confirm: 'Continue',
    },
    second: {
      title: 'Erase it all for good?',
      message: 'Your progress is erased here and on every synced device. This can’t be undone.',
      confirm: 'Erase my progress',
    },
    done: 'Your progress was reset',
  },
  deletion: {
    title: 'Delete cloud data',
    confirmTitle: 'Delete your cloud data?',
    message:
      'This removes your synced study data, your error reports and your sync account from the server, and switches sync off on all your devices.',
    kept: 'The study data on this device stays.',
    confirm: 'Delete from the cloud',
    deleting: 'Deleting…',
    outcomes: {
      deleted: 'Your cloud data was deleted',
      notConfigured: 'This version keeps nothing in the cloud.',
      offline: 'You’re offline, so nothing was deleted. Connect and try again.',
      failed: 'Couldn’t finish deleting. Sync is off; check your connection and try again.',
    },
  },
};
