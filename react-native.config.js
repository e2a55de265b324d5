const {existsSync} = require('node:fs');
const {join} = require('node:path');

const hasFirebase = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  // Crashlytics adds an Xcode script that fails the build when Firebase's config file is missing.
  dependencies: hasFirebase
    ? {}
    : {'@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}}},
};
