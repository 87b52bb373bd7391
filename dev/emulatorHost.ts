import Constants from 'expo-constants';

/** The emulators run on the same machine as Metro. The browser preview has no `hostUri`. */
export const EMULATOR_HOST = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
