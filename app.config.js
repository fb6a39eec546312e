const { version } = require('./package.json');

const BRAND_COLOR = '#0A6B62';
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
  ios: { bundleIdentifier: 'app.evenbill' },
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
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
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
    ['expo-local-authentication', { faceIDPermission: 'Evenbill uses Face ID to unlock the app.' }],
    [
      'expo-notifications',
      { icon: `${__dirname}/assets/notification-icon.png`, color: BRAND_COLOR },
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
