const { version } = require('./package.json');

const BRAND_COLOR = '#0A6B62';
const FACE_ID_PERMISSION = 'Evenbill uses Face ID to unlock the app.';
const CAMERA_PERMISSION = 'Evenbill uses the camera to scan your bills and insurance letters.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Evenbill',
  slug: 'evenbill',
  scheme: 'evenbill',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${__dirname}/assets/icon.png`,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: 'app.evenbill',
    // The template allows cleartext on the local network, which only the dev entry needs.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: 'app.evenbill',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      monochromeImage: `${__dirname}/assets/adaptive-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-sqlite',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    `${__dirname}/plugins/with-android-privacy`,
    `${__dirname}/plugins/with-ios-backup-exclusion`,
    // Both plugins write the Face ID text, and `false` here would delete it.
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION, configureAndroidBackup: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Evenbill reads the photos of bills and letters that you choose.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-notifications',
      {
        icon: `${__dirname}/assets/notification-icon.png`,
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${__dirname}/assets/adaptive-icon.png`,
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#0C4F49' },
      },
    ],
  ],
};
