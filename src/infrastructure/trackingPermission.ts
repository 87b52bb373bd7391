import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { AppState } from 'react-native';

import type { TrackingPermission } from '../application/services/pro';

function waitUntilActive(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export function createTrackingPermission(): TrackingPermission {
  return {
    async request() {
      // iOS skips the prompt while the app is inactive.
      if (AppState.currentState !== 'active') await waitUntilActive();
      const { granted } = await requestTrackingPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
  };
}
