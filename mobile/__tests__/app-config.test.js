const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { AndroidConfig } = require('expo/config-plugins');

const mobile = path.dirname(require.resolve('../package.json'));
const modules = path.dirname(path.dirname(require.resolve('expo/package.json')));
const { readAndroidManifestAsync } = AndroidConfig.Manifest;
/** How Gradle and Xcode ask for the script of a release build. */
const RELEASE_BUNDLE = ['--platform=android', '--dev=false', '--bundle-output=bundle.js'];
let project;
let settings;

function run(program, ...args) {
  return execFileSync(process.execPath, [require.resolve(program), ...args], {
    cwd: project,
    env: {
      ...process.env,
      NODE_ENV: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
      ...settings,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const manifestIn = (folder) => path.join(folder, 'src/main/AndroidManifest.xml');
const readText = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const readPlist = (name) => plist.parse(readText(`ios/QRLuggageTag/${name}`));

const appManifest = () => readAndroidManifestAsync(manifestIn(path.join(project, 'android/app')));
const allowsPlainHttp = async () =>
  AndroidConfig.Manifest.getMainApplication(await appManifest()).$['android:usesCleartextTraffic'];

function prebuild(server) {
  settings = { EXPO_PUBLIC_API_URL: server };
  run('expo/bin/cli', 'prebuild', '--no-install', '--clean');
}

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(() => {
  project = fs.mkdtempSync(path.join(tmpdir(), 'qr-tag-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'locales']) {
    fs.cpSync(path.join(mobile, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(modules, path.join(project, 'node_modules'), 'junction');
  prebuild('https://tags.example');
});

afterAll(() => fs.rmSync(project, { recursive: true }));

test('Android asks for the network and notifications only, libraries included', async () => {
  const linked = (command) =>
    JSON.parse(run('expo/bin/autolinking', command, '--platform', 'android', '--json'));
  const folders = [
    path.join(project, 'android/app'),
    ...linked('resolve').modules.flatMap(({ projects }) => projects.map((it) => it.sourceDir)),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  const manifests = await Promise.all(
    folders.map(manifestIn).filter(fs.existsSync).map(readAndroidManifestAsync),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = (list) => new Set(list.map(({ $ }) => $['android:name']));
  const removed = names(entries.filter(({ $ }) => $['tools:node'] === 'remove'));

  expect([...names(entries)].filter((name) => !removed.has(name)).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
  ]);
});

test('Android opens our links and keeps the cache out of backups', async () => {
  const manifest = await appManifest();
  expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('qrluggagetag');
  expect(AndroidConfig.AllowBackup.getAllowBackupFromManifest(manifest)).toBe(false);
});

test('iOS opens our links and asks for nothing but the local network', () => {
  const info = readPlist('Info.plist');
  expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
    'qrluggagetag',
  );
  expect(Object.keys(info).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  expect(Object.keys(readPlist('QRLuggageTag.entitlements'))).toEqual([]);
});

test('both systems are told the twelve languages', () => {
  const languages = readPlist('Info.plist').CFBundleLocalizations;
  expect(languages.join(' ')).toBe('ar de en es fr it ja ko pt ru vi zh');
  const listed = readText('android/app/src/main/res/xml/locales_config.xml');
  expect(listed.match(/(?<=android:name=")\w+/g)).toEqual(languages);
});

test('phones get no /app prefix', () => {
  expect(JSON.parse(run('expo/bin/cli', 'config', '--json')).experiments.baseUrl).toBeUndefined();
});

test('iOS adopts the scene life cycle, without which a build from Xcode 27 is ended', () => {
  const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
  const delegate = readText('ios/QRLuggageTag/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('UIWindow(frame:');
});

test('iOS has a local network text of our own, which a release build keeps', () => {
  expect(readPlist('Info.plist').NSLocalNetworkUsageDescription).toMatch(/^QR Luggage Tag/);
});

test('plain HTTP is allowed only in a build for an http: server', async () => {
  const exceptions = () => readPlist('Info.plist').NSAppTransportSecurity.NSExceptionDomains;
  expect(await allowsPlainHttp()).not.toBe('true');
  expect(exceptions()).toBeUndefined();

  settings = { EXPO_PUBLIC_API_URL: 'http://tags.home.arpa:3000' };
  expect(() => run('expo/bin/cli', 'export:embed', ...RELEASE_BUNDLE)).toThrow(/prebuild --clean/);

  prebuild('http://tags.home.arpa:3000');
  expect(await allowsPlainHttp()).toBe('true');
  expect(exceptions()).toEqual({ 'tags.home.arpa': { NSExceptionAllowsInsecureHTTPLoads: true } });
});

test.each([undefined, 'tags.example', 'localhost:3000'])(
  'a release build for the server %p is refused, with the remedy',
  (server) => {
    settings = { EXPO_PUBLIC_API_URL: server };
    expect(() => run('expo/bin/cli', 'export:embed', ...RELEASE_BUNDLE)).toThrow(
      /Set EXPO_PUBLIC_API_URL/,
    );
  },
);
