const PUBLISHED_AS_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'moti',
  '@gorhom',
  'i18n-js',
  'make-plural',
];

function phoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins: _forWatchMode, ...settings } = preset;
  const scripts = '\\.[jt]sx?$';
  return {
    ...settings,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', 'app-config'],
    resolver: '<rootDir>/__tests__/support/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Its Node build reaches the test server without a phone's XMLHttpRequest.
      '^axios$': require.resolve('axios'),
      ...preset.moduleNameMapper,
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform[scripts] },
    transformIgnorePatterns: [
      `/node_modules/(?!${PUBLISHED_AS_MODULES.join('|')})`,
      // React's renderer is the largest file by far, and is plain JavaScript already.
      '/Renderer/implementations/',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/native-modules.js',
      '<rootDir>/__tests__/support/phone-globals.js',
    ],
  };
}

module.exports = {
  // The first render of a run also compiles React Native.
  testTimeout: 120_000,
  globalSetup: '<rootDir>/__tests__/support/start-server.mjs',
  globalTeardown: '<rootDir>/__tests__/support/stop-server.mjs',
  projects: [
    phoneProject('ios'),
    phoneProject('android'),
    { displayName: 'Config', testMatch: ['<rootDir>/__tests__/app-config.test.js'] },
  ],
};
