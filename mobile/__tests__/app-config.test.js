const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { AndroidConfig } = require('expo/config-plugins');

const mobile = path.dirname(require.resolve('../package.json'));
const modules = path.dirname(path.dirname(require.resolve('expo/package.json')));
const { readAndroidManifestAsync } = AndroidConfig.Manifest;
let project;

function run(program, ...args) {
  return execFileSync(process.execPath, [require.resolve(program), ...args], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
  });
}

const manifestIn = (folder) => path.join(folder, 'src/main/AndroidManifest.xml');
const readPlist = (name) =>
  plist.parse(fs.readFileSync(path.join(project, 'ios/QRLuggageTag', name), 'utf8'));

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(() => {
  project = fs.mkdtempSync(path.join(tmpdir(), 'qr-tag-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    fs.cpSync(path.join(mobile, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(modules, path.join(project, 'node_modules'), 'junction');
  run('expo/bin/cli', 'prebuild', '--no-install');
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
  const manifest = await readAndroidManifestAsync(manifestIn(path.join(project, 'android/app')));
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

test('phones get no /app prefix', () => {
  expect(JSON.parse(run('expo/bin/cli', 'config', '--json')).experiments.baseUrl).toBeUndefined();
});
