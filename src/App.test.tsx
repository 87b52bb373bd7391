import { screen } from '@testing-library/react-native';

import { createMemoryStore } from '../dev/fakes/memoryStore';
import { pressButton, renderApp } from '../tests/support/renderApp';

describe('a render error', () => {
  const error = new Error('storage is unreadable');
  let getAllKeys: jest.SpyInstance;
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const keyValueStore = createMemoryStore();
    getAllKeys = jest.spyOn(keyValueStore, 'getAllKeys').mockImplementation(() => {
      throw error;
    });
    app = await renderApp({ keyValueStore });
    logError.mockRestore();
  });

  it('is reported', () => {
    expect(app.services.crashReporter.recordError).toHaveBeenCalledWith(error);
  });

  it('is recovered from with Restart', async () => {
    getAllKeys.mockRestore();

    await pressButton('Restart');

    expect(screen.getByRole('button', { name: 'Study 10 questions' })).toBeOnTheScreen();
  });
});

it('asks for an update when the stored data is from a newer version', async () => {
  await renderApp({ keyValueStore: createMemoryStore(new Map([['schemaVersion', '2']])) });

  expect(screen.getByText('Update Kasane to continue')).toBeOnTheScreen();
});

it('follows a Japanese device language', async () => {
  await renderApp({ getDeviceLanguage: () => 'ja' });

  expect(screen.getByRole('button', { name: '10問はじめる' })).toBeOnTheScreen();
});
