const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const NETWORK_MESSAGE = 'The app makes no network requests.';

// Metro does no tree shaking, so a package-root import bundles the whole package.
const PACKAGE_ROOT_IMPORTS = [
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'zod', message: 'Import zod/mini.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<icon>.',
  },
];

function createZone(target, from) {
  return { target, from: from.map((directory) => `./${directory}`) };
}

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '**/.expo/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        { paths: [...PACKAGE_ROOT_IMPORTS, { name: 'expo/fetch', message: NETWORK_MESSAGE }] },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            createZone('./src/domain', ['src/storage', 'src/state', 'src/ui', 'src/widget']),
            createZone('./src/storage', ['src/state', 'src/ui', 'src/widget']),
            createZone('./src/state', ['src/ui', 'src/widget']),
            createZone(
              ['./src/*.{ts,tsx}', './src/{domain,storage,state,ui,widget}/**'],
              ['src/adapters'],
            ),
            createZone(['./src', './index.tsx'], ['dev', 'test']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,storage,state}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: PACKAGE_ROOT_IMPORTS,
          patterns: ['react', 'react-native*', 'expo', 'expo-*', '@expo/*'],
        },
      ],
    },
  },
]);
