import {
  requestTrackingPermissionsAsync,
  type PermissionResponse,
} from 'expo-tracking-transparency';

import { createTrackingPermission } from './trackingPermission';

jest.mock('expo-tracking-transparency', () => ({ requestTrackingPermissionsAsync: jest.fn() }));

it.each([
  [{ status: 'granted', granted: true }, 'granted'],
  [{ status: 'denied', granted: false }, 'denied'],
  [{ status: 'undetermined', granted: false }, 'denied'],
])('maps %j to %s', async (response, expectedResult) => {
  jest.mocked(requestTrackingPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  expect(await createTrackingPermission().request()).toBe(expectedResult);
});
