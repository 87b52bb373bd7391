import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import type { CrashReporter } from '../application/services/device';

/** Call before the first render: `getCrashlytics` installs the global JavaScript error handlers. */
export function createCrashlyticsReporter(): CrashReporter {
  // A build without the google-services files does not link Crashlytics.
  if (!Constants.expoConfig?.extra?.isCrashlyticsLinked) return { recordError: console.error };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import when unlinked
  const sdk: typeof CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();

  return {
    recordError(error) {
      sdk.recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
    },
  };
}
