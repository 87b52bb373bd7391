import {
  requestTrackingPermissionsAsync,
  type PermissionResponse,
} from 'expo-tracking-transparency';
import { AppState } from 'react-native';

import { createTrackingPermission } from './trackingPermission';

jest.mock('expo-tracking-transparency', () => ({ requestTrackingPermissionsAsync: jest.fn() }));
jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

it.each([
  [{ status: 'granted', granted: true }, 'granted'],
  [{ status: 'denied', granted: false }, 'denied'],
  [{ status: 'undetermined', granted: false }, 'denied'],
])('maps %j to %s', async (response, expectedResult) => {
  jest.mocked(requestTrackingPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  expect(await createTrackingPermission().request()).toBe(expectedResult);
});

it('defers the request until an inactive app becomes active', async () => {
  jest
    .mocked(requestTrackingPermissionsAsync)
    .mockImplementation(
      async () => ({ granted: AppState.currentState === 'active' }) as PermissionResponse,
    );
  AppState.currentState = 'inactive';
  const result = createTrackingPermission().request();

  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

  expect(await result).toBe('granted');
});
