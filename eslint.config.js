const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DOMAINS = [
  'account',
  'catalog',
  'player',
  'pronunciation',
  'review',
  'settings',
  'subscription',
  'transcript',
  'vocab',
].map((name) => `./src/${name}`);
const FOUNDATIONS = ['api', 'components', 'device', 'theme'].map((name) => `./src/${name}`);

// WebView pages are strings. This hands each of their inline scripts to ESLint as a file.
const inlineScriptProcessor = {
  preprocess: (text) => [
    text,
    ...[...text.matchAll(/<script>\n(.*?)<\/script>/gs)].map((match) => ({
      filename: 'inline-script.js',
      // Leading newlines keep the line numbers of the source file.
      text: '\n'.repeat(text.slice(0, match.index).split('\n').length) + match[1],
    })),
  ],
  postprocess: (messageLists) => messageLists.flat(),
};

module.exports = defineConfig([
  globalIgnores(['artifacts', '**/dist', '**/.expo', 'server/.venv', 'server/staticfiles']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and they parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/player/video/playerPage.ts', 'dev/fakes/player/fake*.ts', 'dev/preview/*.tsx'],
    processor: inlineScriptProcessor,
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', '**/*.spec.*', 'src/testing/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      // Metro bundles all that a package's index exports.
      'no-restricted-imports': ['error', 'date-fns', '@expo/vector-icons'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.tsx', './src'], from: ['./dev', './src/testing'] },
            { target: [...DOMAINS, './src/store'], from: './src/screens' },
            { target: FOUNDATIONS, from: [...DOMAINS, './src/screens', './src/store'] },
          ],
        },
      ],
    },
  },
]);
