const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIGURATION_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Without its configuration file Firebase fails the build, so a null platform leaves it unlinked.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIGURATION_FILES)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
