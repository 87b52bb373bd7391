import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';

import type { TrackingPermission } from '../application/services/pro';

/** iOS skips the prompt while the app is inactive; that counts as denied until the next request. */
export function createTrackingPermission(): TrackingPermission {
  return {
    async request() {
      const { granted } = await requestTrackingPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
  };
}
