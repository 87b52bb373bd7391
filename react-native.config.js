const { hasGoogleServicesFiles } = require('./config/googleServices');

const UNLINKED = { platforms: { android: null, ios: null } };

// The native build steps of both packages fail without the google-services files.
module.exports = {
  dependencies: hasGoogleServicesFiles
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
