import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const NETWORK_MESSAGE = 'The app makes no network requests.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const BUNDLE_MESSAGE = 'Metro does not tree-shake. Import from a subpath.';

export default typescript.config(
  { ignores: ['android', 'ios', 'build', 'test-results', 'vendor'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{bench,e2e,scripts}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map(
          name => ({ name, message: NETWORK_MESSAGE }),
        ),
        ...[
          'structuredClone',
          'TextDecoder',
          'crypto',
          'window',
          'document',
          'navigator',
          'localStorage',
        ].map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
        ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            'zod',
            'date-fns',
            'date-fns/locale',
            'lucide-react-native',
          ].map(name => ({
            name,
            message: BUNDLE_MESSAGE,
            allowTypeImports: true,
          })),
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
);
