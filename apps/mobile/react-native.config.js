const { findFirebaseFiles } = require("./config/buildSettings.cjs");

const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: findFirebaseFiles()
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked }
};
