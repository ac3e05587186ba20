import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.onefold.wallet';
const LIGHT_CANVAS = '#F3F6FC';
const DARK_CANVAS = '#0A1428';

// Passkeys belong to the host of APP_ORIGIN, the same setting that the server reads.
const passkeyOrigin = process.env.APP_ORIGIN ?? process.env.EXPO_PUBLIC_API_URL;

const config: ExpoConfig = {
  name: 'Onefold',
  slug: 'onefold',
  version: '1.0.0',
  scheme: 'onefold',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: passkeyOrigin ? [`webcredentials:${new URL(passkeyOrigin).hostname}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would copy the cached balances off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: DARK_CANVAS,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 180,
        backgroundColor: LIGHT_CANVAS,
        dark: { backgroundColor: DARK_CANVAS },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Onefold uses the camera to photograph your ID and take a selfie.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1559C9' }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
