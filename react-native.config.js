const hasFirebase = Boolean(
  process.env.FIREBASE_ANDROID_CONFIG_FILE && process.env.FIREBASE_IOS_CONFIG_FILE,
);
const unlinked = { platforms: { ios: null, android: null } };

// Crashlytics adds an Xcode build phase that needs its service file, so it is linked only with one.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
