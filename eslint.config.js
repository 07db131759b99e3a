const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// A layer may import those after it, never those before it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'state',
  'services',
  'db',
  'ports',
  'domain',
];

const folder = (layer) => `./src/${layer}`;
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: folder(layer),
  from: LAYERS.slice(0, index + 1).map(folder),
}));

// The roots of these packages would pull every icon, component or function into the bundle.
const wholePackages = ['lucide-react-native', 'heroui-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one part that you need.',
}));

const deviceLibraries = {
  group: [
    'expo',
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    'react-native-mmkv',
    'react-native-volume-manager',
    'react-native-zip-archive',
  ],
  message: 'Only src/platform talks to the device.',
};

module.exports = defineConfig([
  { ignores: ['android', 'ios', '**/dist', '**/.expo', 'src/uniwind-env.d.ts'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The type checker does this job, and understands re-exports that this rule does not.
      'import/namespace': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: LAYERS.map(folder), from: folder('platform') },
            { target: folder('platform'), from: LAYERS.slice(0, -2).map(folder) },
            { target: ['./src', './index.ts'], from: ['./dev', './test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/platform/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: wholePackages, patterns: [deviceLibraries] }],
    },
  },
]);
