import { AppState } from 'react-native';

import { createDeviceServices } from './deviceServices';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the app state %s to foreground %s', (status, expectedForeground) => {
  const listener = jest.fn();
  createDeviceServices().foregroundMonitor.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall[1](status);

  expect(listener).toHaveBeenCalledWith(expectedForeground);
});
