import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.curlprint';
const BACKGROUND_COLOR = '#FCFDFF';
const ICON_BACKGROUND_COLOR = '#0E1A30';
const ACCENT_COLOR = '#147CFF';

const CAMERA_PERMISSION =
  'Curlprint uses the camera to scan barcodes and labels, and to take the photos you choose to add.';
const PHOTOS_PERMISSION =
  'Curlprint uses only the photos you choose for your progress, reviews and product submissions.';

const config: ExpoConfig = {
  name: 'Curlprint',
  slug: 'curlprint',
  scheme: 'curlprint',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // A restored backup would resend old queued edits and copy private photos off the device.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: the picker's camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    // Reminders are local. By default this plugin adds the push entitlement, even when unlisted.
    [
      'expo-notifications',
      { enableRemoteNotifications: false, icon: './assets/adaptive-icon.png', color: ACCENT_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    // Uploads source maps, and fails a build without SENTRY_ORG, SENTRY_PROJECT and SENTRY_AUTH_TOKEN.
    ...(process.env.SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    API_BASE_URL: process.env.API_BASE_URL,
    SENTRY_DSN: process.env.SENTRY_DSN,
    SUPPORT_EMAIL: process.env.SUPPORT_EMAIL,
  },
};

export default config;
