export const app = {
  crash: {
    title: 'Something went wrong',
    message: 'Your answers so far are saved. Restart to pick up where you left off.',
    restart: 'Restart',
  },
  newerVersion: {
    title: 'Update Kasane to continue',
    message:
      'Your study data comes from a newer version of the app. It is untouched, and opens once you update from the store.',
  },
  writeFailed: {
    title: 'That wasn’t saved',
    message:
      'Your phone may be out of space. Everything before this is safe. Free up some space, then try again.',
    confirm: 'OK',
  },
};
