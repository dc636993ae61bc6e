import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.topcard';
// Copies of values in constants/theme.ts: Expo's config loader cannot import TypeScript modules.
const LIGHT_BACKGROUND = '#F8FAFF';
const DARK_BACKGROUND = '#0B1220';
const BRAND_COLOR = '#1A73E8';

const androidFirebaseFile = process.env.FIREBASE_ANDROID_CONFIG_FILE;
const iosFirebaseFile = process.env.FIREBASE_IOS_CONFIG_FILE;
// The Firebase plugins fail prebuild without both files. react-native.config.js has the same test.
const hasFirebase = Boolean(androidFirebaseFile && iosFirebaseFile);
const firebasePlugins = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Both platforms refuse plain HTTP in a release build, which would then fail only on the phone.
const isReleaseBuild = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');
if (isReleaseBuild && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL; got "${apiUrl ?? ''}".`);
}

const config: ExpoConfig = {
  name: 'Topcard',
  slug: 'topcard',
  scheme: 'topcard',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: LIGHT_BACKGROUND,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Lets Intl format dates in the phone's locale although the app has only English strings.
      CFBundleAllowMixedLocalizations: true,
      // The share sheet's "Save Image" terminates an app that lacks this text.
      NSPhotoLibraryAddUsageDescription: 'Topcard saves an attachment to Photos when you ask.',
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    // Cached mail must not be copied off the phone. See also plugins/with-backup-exclusion.js.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Declared by notifee for features that the app does not use. Google Play reviews each.
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_FULL_SCREEN_INTENT',
      // Declared for expo-secure-store's `requireAuthentication`, which the app does not use.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'Topcard listens only while you dictate a reply or ask a question.',
        speechRecognitionPermission: 'Topcard turns what you say into replies and searches.',
      },
    ],
    [
      'expo-build-properties',
      {
        // Notifee ships its Android core as a Maven repository inside its package.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        ios: hasFirebase ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    '@react-native-community/datetimepicker',
    'expo-background-task',
    // The strings are English and swipes have fixed directions, so the layout is never mirrored.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
    './plugins/with-backup-exclusion',
    './plugins/with-notifications',
    ...(hasFirebase ? firebasePlugins : []),
  ],
  extra: { apiUrl, hasFirebase },
};

export default config;
