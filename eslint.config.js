const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory may import only those after it. */
const LAYERS = ['app', 'features', 'components', 'stores', 'services', 'constants', 'domain'];
const FEATURES = readdirSync(`${__dirname}/features`);
const SHIPPED_FILES = [...LAYERS, 'functions'].map((directory) => `${directory}/**/*.{ts,tsx}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  ...FEATURES.map((feature) => ({ target: `features/${feature}`, from: 'features', except: [feature] })),
  { target: 'functions', from: LAYERS.filter((layer) => layer !== 'domain') },
  { target: [...LAYERS, 'functions', 'index.ts'], from: ['dev', 'scripts', 'e2e'] },
  { target: LAYERS, from: 'functions' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'functions/lib/', 'content/', 'screenshots/'] },
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          distinctGroup: false,
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [...SHIPPED_FILES, 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a stand-in from dev/index.ts instead.' }],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'firebase*', 'zustand'] }],
    },
  },
]);
