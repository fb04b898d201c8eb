import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const importsNoneOf = (workspaces, paths = []) => [
  'error',
  {
    paths,
    patterns: [
      {
        regex: `^(@partiu/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
        message: 'Imports run one way: see docs/architecture.md.',
      },
    ],
  },
];

const missingOnHermes = [
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'randomUUID' },
  { property: 'getRandomValues' },
  { property: 'toSorted' },
].map((api) => ({ ...api, message: 'A browser has this, but Hermes does not.' }));

const heavyBarrels = [
  'date-fns',
  'date-fns/locale',
  '@expo/vector-icons',
  '@expo-google-fonts/inter',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one file: Metro bundles the whole barrel.',
}));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'screenshots']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.config.js', '**/*.cjs'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['server/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-restricted-imports': importsNoneOf(['app', 'dev', 'test', 'bench']),
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['app/**', 'contract/**'],
    rules: { 'no-restricted-properties': ['error', ...missingOnHermes] },
  },
  {
    files: ['contract/**'],
    rules: { 'no-restricted-imports': importsNoneOf(['app', 'server', 'dev', 'test', 'bench']) },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'no-restricted-imports': importsNoneOf(['server', 'dev', 'test', 'bench'], heavyBarrels),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
);
