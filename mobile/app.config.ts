import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APP_ID = 'app.qrluggagetag';
const ACCENT = '#FF7B50';

// The server mounts the web build under /app. Expo would put that prefix on a phone's
// routes and assets too, so it is set only for a command that names the web platform.
const isForWeb = process.argv.some((argument) => /^(?:--platform=|--)?web$/.test(argument));

/** What Expo's template and the libraries ask for, and this app never uses. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
];

const config: ExpoConfig = {
  name: 'QR Luggage Tag',
  slug: 'qr-luggage-tag',
  version: '0.1.0',
  scheme: 'qrluggagetag',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: ACCENT,
    },
    permissions: ['android.permission.INTERNET', 'android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: ACCENT }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 128,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#121212' },
      },
    ],
  ],
  experiments: isForWeb ? { baseUrl: '/app' } : {},
};

// Alerts are raised on the phone itself, so the app needs no right to Apple's push service.
export default withEntitlementsPlist(config, (withEntitlements) => {
  delete withEntitlements.modResults['aps-environment'];
  return withEntitlements;
});
