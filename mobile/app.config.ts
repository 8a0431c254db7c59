import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const APP_ID = 'app.qrluggagetag';
const ACCENT = '#FF7B50';

// The server mounts the web build under /app. Expo would put that prefix on a phone's
// routes and assets too, so it is set only for a command that names the web platform.
// Metro's workers read this file too, and inherit the environment but not the arguments.
if (process.argv.some((argument) => /^(?:--platform=|--)?web$/.test(argument))) {
  process.env.BUILDING_FOR_WEB = '1';
}
const isForWeb = process.env.BUILDING_FOR_WEB === '1';

const server = process.env.EXPO_PUBLIC_API_URL ?? '';
const isPlainHttp = server.startsWith('http://');

/** A development build is told its server when it starts, but a release has it for good. */
function refuseUnusableRelease(): void {
  if (!/^https?:\/\//.test(server) || !URL.canParse(server)) {
    throw new Error(
      "A release build needs its server's address. " +
        'Set EXPO_PUBLIC_API_URL=https://tags.example.com in the environment or in mobile/.env.',
    );
  }
  const manifest = path.join(__dirname, 'android/app/src/main/AndroidManifest.xml');
  if (!isPlainHttp || !existsSync(manifest)) return;
  if (!readFileSync(manifest, 'utf8').includes('usesCleartextTraffic="true"')) {
    throw new Error(
      `The Android project was made for another server and cannot reach ${server}. ` +
        'Run "npx expo prebuild --clean" with the same EXPO_PUBLIC_API_URL.',
    );
  }
}

if (process.env.NODE_ENV === 'production' && !isForWeb) refuseUnusableRelease();

const supportedLocales = readdirSync(path.join(__dirname, 'locales'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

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
  version: '0.2.0',
  scheme: 'qrluggagetag',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A release build strips the development client's own text.
      NSLocalNetworkUsageDescription:
        'QR Luggage Tag reaches your server when it is on this network.',
      NSAppTransportSecurity: {
        NSAllowsLocalNetworking: true,
        ...(isPlainHttp && {
          NSExceptionDomains: {
            [new URL(server).hostname]: { NSExceptionAllowsInsecureHTTPLoads: true },
          },
        }),
      },
    },
  },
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
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: isPlainHttp } },
    ],
    ['expo-localization', { supportedLocales }],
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
