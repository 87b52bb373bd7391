import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Firebase Messaging registers a push token at launch unless both flags are false. */
const AUTO_INIT_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutPushRegistration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    AUTO_INIT_FLAGS.forEach((flag) => addMetaDataItemToMainApplication(application, flag, 'false'));
    return modConfig;
  });

/** List this plugin before `expo-notifications`: mods run in reverse order. */
const withoutPushNotifications: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutPushRegistration]);

export default withoutPushNotifications;
