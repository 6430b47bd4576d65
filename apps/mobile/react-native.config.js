// Firebase's build steps fail without its service files, so it is linked only when they are given.
const hasFirebase = process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICES_PLIST;
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked }
};
