import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { fileURLToPath } from 'node:url';
import typescript from 'typescript-eslint';

const root = fileURLToPath(new URL('.', import.meta.url));
const TESTS = ['**/*.test.*', '**/{test,tests,__tests__,__mocks__}/**', '**/jest*', 'e2e/**'];

/** The other packages that each package may import. */
const MAY_IMPORT = { core: [], finder: ['core'], server: ['core', 'finder'], mobile: ['core'] };
const FOLDERS = [...Object.keys(MAY_IMPORT), 'scripts', 'e2e', 'bench'];

const zones = Object.entries(MAY_IMPORT).map(([name, allowed]) => ({
  target: name,
  from: FOLDERS.filter((folder) => folder !== name && !allowed.includes(folder)),
  message: `${name} may import ${allowed.join(' and ') || 'no other package'}.`,
}));

/** The server's folders. Each may import only those before it. */
const SERVER_LAYERS = [
  'events',
  'db',
  'http',
  'limits',
  'cities',
  'mail',
  'account',
  'auth',
  'billing',
  'tags',
  'alerts',
  'scans',
  'chats',
  'reply-emails',
  'labels',
  'deletion',
  'owner-app',
  'realtime',
  'finder',
  'operations',
];

zones.push(
  ...SERVER_LAYERS.slice(0, -1).map((name, position) => ({
    target: `server/src/${name}`,
    from: SERVER_LAYERS.slice(position + 1).map((later) => `server/src/${later}`),
    message: `${name} may import only the folders before it in SERVER_LAYERS.`,
  })),
);

export default defineConfig(
  globalIgnores(['dist', 'data', 'test-results', '**/.expo', 'mobile/{dist,ios,android}']),
  {
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: ['error', 'smart'] },
  },
  {
    files: ['mobile/**/*.{js,cjs,mjs,ts,tsx}'],
    extends: [expo],
    // These parse every imported library to find what tsc already reports.
    rules: {
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    plugins: { '@typescript-eslint': typescript.plugin },
    rules: {
      'max-lines': ['error', 300],
      'no-warning-comments': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['mobile/**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: TESTS.map((pattern) => ['mobile/**/*.{js,ts,tsx}', pattern]),
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{core,finder,server,mobile}/**/*.{js,ts,tsx}'],
    ignores: TESTS,
    plugins: importPlugin.flatConfigs.recommended.plugins,
    settings: {
      'import/resolver': { typescript: true },
    },
    rules: { 'import/no-restricted-paths': ['error', { basePath: root, zones }] },
  },
  {
    // Playwright reads what a fixture needs from its first parameter, even when that is nothing.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['core/src/**/*.ts'],
    ignores: TESTS,
    rules: { 'import/no-nodejs-modules': 'error' },
  },
);
