import type { ExpoConfig } from 'expo/config';

const { env } = process;
const identifier = env.APP_IDENTIFIER || 'app.highground.mobile';
const firebase = {
  apiKey: env.FIREBASE_API_KEY,
  projectId: env.FIREBASE_PROJECT_ID,
  appId: env.FIREBASE_APP_ID,
};

/** Asked for by Expo's template or a library, and of no use here. */
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'USE_FULL_SCREEN_INTENT',
  'SCHEDULE_EXACT_ALARM',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'RECEIVE_BOOT_COMPLETED',
];

const config: ExpoConfig = {
  name: 'Highground',
  slug: 'highground',
  scheme: 'highground',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: env.GOOGLE_SERVICES_PLIST || undefined,
  },
  android: {
    package: identifier,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#5B21B6' },
    // The offline cache must not end up in a cloud backup.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    googleServicesFile: env.GOOGLE_SERVICES_JSON || undefined,
  },
  plugins: [
    'expo-apple-authentication',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Highground shows the spots and restricted zones around you, and checks that you are there when you post. Other members never see where your phone is.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Highground uses the camera when you take a photo for a spot, a check-in or your profile.',
        photosPermission:
          'Highground uploads only the photos that you pick, with their location data removed.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY, androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY },
    ],
    // Notifee's core library ships inside its package. The path starts from android/app.
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    './plugins/with-crashlytics.ts',
  ],
  extra: {
    firebase: firebase.apiKey && firebase.projectId ? firebase : undefined,
    contactEmail: env.CONTACT_EMAIL || undefined,
    eas: { projectId: env.EAS_PROJECT_ID || undefined },
  },
};

export default config;
