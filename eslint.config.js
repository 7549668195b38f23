const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

/** Each layer may import only the layers after it. */
const LAYERS = [
  ['app', 'src/shell'],
  ['src/features'],
  ['src/components'],
  ['src/database'],
  ['src/domain'],
  ['src/catalog', 'src/services', 'src/theme'],
  ['src/interpreter'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: see docs/architecture.md.',
}));

const featureZones = readdirSync('src/features').map(feature => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'A feature opens the route of another feature and never imports it.',
}));

const productionZone = {
  target: ['src', 'app', 'modules', 'index.tsx'],
  from: ['dev', 'tests', 'scripts', 'benchmarks'],
  message: 'Production code never imports development code.',
};

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', '**/*.benchmark.tsx', 'tests/**'];

module.exports = defineConfig([
  { ignores: ['artifacts', 'dist', 'ios', 'android', '**/.expo', 'src/catalog/generated'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc reports these, and the rules parse every imported package to find them.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, productionZone] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['src/interpreter/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'The interpreter imports only its own files.' }] },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
