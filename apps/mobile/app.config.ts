import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.chalkmark.diary';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const CHARCOAL = '#23221F';
const ORANGE = '#D9512A';

// Only the first permission is ever requested. App Store validation requires a text for the other
// two, because expo-media-library and expo-audio link the APIs that they guard.
const PERMISSION_TEXTS = {
  en: {
    NSPhotoLibraryAddUsageDescription: 'Chalkmark adds the workout images you save to your photos.',
    NSPhotoLibraryUsageDescription: 'Chalkmark only adds images. It never reads your photos.',
    NSMicrophoneUsageDescription: 'Chalkmark only plays a timer sound. It never records audio.',
  },
  de: {
    NSPhotoLibraryAddUsageDescription:
      'Chalkmark legt die Trainingsbilder, die du speicherst, in deinen Fotos ab.',
    NSPhotoLibraryUsageDescription: 'Chalkmark fügt nur Bilder hinzu und liest deine Fotos nie.',
    NSMicrophoneUsageDescription: 'Chalkmark spielt nur einen Timer-Ton ab und nimmt nie Ton auf.',
  },
};

/** Declared by the project template or a library for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'Chalkmark',
  slug: 'chalkmark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: CHARCOAL,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  // Do not add expo-secure-store: its plugin excludes the diary from Android's system backup.
  plugins: [
    // Entitlement mods run in reverse order, so this must precede expo-notifications.
    './plugins/withoutPushEntitlement.ts',
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: ORANGE,
        sounds: [
          './assets/sounds/notification/chime.wav',
          './assets/sounds/notification/silence.wav',
        ],
      },
    ],
    ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: CHARCOAL },
    ],
  ],
};

export default config;
