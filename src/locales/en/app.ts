export const app = {
  crash: {
    title: 'Something went wrong',
    message: 'Your answers are saved.\nRestart to continue.',
    restart: 'Restart',
  },
  newerVersion: {
    title: 'Update Kasane to continue',
    message: 'Your study data is safe, but it needs a newer version. Update Kasane from the store.',
  },
  writeFailed: {
    title: 'That wasn’t saved',
    message:
      'Your phone may be out of space. Everything before this is safe. Free up some space, then try again.',
    confirm: 'OK',
  },
};
