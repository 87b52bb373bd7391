import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type {
  DeviceServices,
  ForegroundMonitor,
  NetworkMonitor,
} from '../application/services/device';
import { createMmkvStore } from './mmkvStore';

function createNetworkMonitor(): NetworkMonitor {
  // The reachability check would send requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected)),
  };
}

/** iOS is `inactive` under Control Center or a system sheet, which counts as the foreground. */
const foregroundMonitor: ForegroundMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status !== 'background'),
    );
    return () => subscription.remove();
  },
};

export function createDeviceServices(): Omit<DeviceServices, 'crashReporter' | 'deviceId'> {
  return {
    keyValueStore: createMmkvStore('kasane'),
    clock: { now: () => Date.now() },
    networkMonitor: createNetworkMonitor(),
    foregroundMonitor,
    random: Math.random,
    createId: randomUUID,
    getDeviceLanguage: () => (getLocales()[0].languageCode === 'ja' ? 'ja' : 'en'),
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? null,
  };
}
