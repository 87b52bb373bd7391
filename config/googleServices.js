// JavaScript, because autolinking loads this file through react-native.config.js.
const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

// EAS Build sets each variable to the path of an uploaded file.
const googleServicesFiles = {
  android: process.env.GOOGLE_SERVICES_JSON ?? './google-services.json',
  ios: process.env.GOOGLE_SERVICE_INFO_PLIST ?? './GoogleService-Info.plist',
};

const hasGoogleServicesFiles = Object.values(googleServicesFiles).every((filePath) =>
  existsSync(resolve(__dirname, '..', filePath)),
);

module.exports = { googleServicesFiles, hasGoogleServicesFiles };
