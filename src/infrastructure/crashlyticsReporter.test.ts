import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra = { isCrashlyticsLinked: true };
});

it('initializes Crashlytics before the first error', () => {
  createCrashlyticsReporter();

  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

it('records the original Error', () => {
  const error = new RangeError('index out of range');

  createCrashlyticsReporter().recordError(error);

  expect(jest.mocked(recordError).mock.lastCall?.[1]).toBe(error);
});

it('wraps a thrown string in an Error', () => {
  createCrashlyticsReporter().recordError('write failed');

  expect(recordError).toHaveBeenCalledWith('instance', new Error('write failed'));
});

it('does not initialize Crashlytics when it is not linked', () => {
  Constants.expoConfig.extra = { isCrashlyticsLinked: false };

  createCrashlyticsReporter();

  expect(getCrashlytics).not.toHaveBeenCalled();
});
