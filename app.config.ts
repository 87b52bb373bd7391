// Expo transpiles only this file; the hook loads the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { blockedPermissions } from './config/blockedPermissions';
import { validateEnvironment } from './config/environment';
import { googleServicesFiles, hasGoogleServicesFiles } from './config/googleServices';
import { privacyManifest } from './config/privacyManifest';
import { APPLICATION_ID } from './config/storeIdentifiers';
import { version } from './package.json';
import { palettes } from './src/theme/tokens';

validateEnvironment(process.env, hasGoogleServicesFiles);

const LOCALES = {
  en: {
    ios: {
      CFBundleDisplayName: 'Kasane',
      NSUserTrackingUsageDescription:
        'This lets the free version show ads that suit your interests. You can study just the same if you decline.',
    },
    android: { app_name: 'Kasane' },
  },
  ja: {
    ios: {
      CFBundleDisplayName: 'かさね',
      NSUserTrackingUsageDescription:
        '無料版で、興味に合った広告を表示するために使用します。許可しなくても、同じように学習できます。',
    },
    android: { app_name: 'かさね' },
  },
};

const CRASHLYTICS_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  // With Swift Package Manager, the symbol upload of version 26.4.0 fails the iOS build.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name: 'Kasane',
  slug: 'kasane',
  scheme: 'kasane',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: LOCALES,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: './assets/icons/icon.png', dark: './assets/icons/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    privacyManifests: privacyManifest,
    googleServicesFile: hasGoogleServicesFiles ? googleServicesFiles.ios : undefined,
  },
  android: {
    package: APPLICATION_ID,
    // Auto Backup transfers the sync key to a restored device.
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: palettes.light.surface,
    },
    blockedPermissions,
    googleServicesFile: hasGoogleServicesFiles ? googleServicesFiles.android : undefined,
  },
  plugins: [
    './config/withoutForceDark.ts',
    './config/withoutPushNotifications.ts',
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: palettes.light.primary },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 144,
        backgroundColor: palettes.light.background,
        dark: { image: './assets/icons/splash.png', backgroundColor: palettes.dark.background },
      },
    ],
    [
      'expo-localization',
      {
        supportedLocales: Object.keys(LOCALES),
        // Android then recreates the activity on a language change, and the app reads it again.
        allowDynamicLocaleChangesAndroid: false,
      },
    ],
    [
      'expo-tracking-transparency',
      { userTrackingPermission: LOCALES.en.ios.NSUserTrackingUsageDescription },
    ],
    ['react-native-cloud-storage', { enableKeyValueStorage: true }],
    ...(hasGoogleServicesFiles ? CRASHLYTICS_PLUGINS : []),
  ],
  experiments: { reactCompiler: true },
  extra: { isCrashlyticsLinked: hasGoogleServicesFiles },
};

export default config;
