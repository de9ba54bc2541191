const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**', 'playwright.config.ts'];

module.exports = defineConfig(
  {
    ignores: ['server', '**/dist', '**/.expo', '**/generated.ts', 'android', 'ios', 'test-results'],
  },
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: ['error', 'multi-line', 'consistent'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    plugins: { '@typescript-eslint': tseslint.plugin },
    languageOptions: { parser: tseslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'localStorage',
        'navigator',
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['index.ts', 'app', 'src'], from: ['dev', 'server'] },
            { target: 'src', from: 'app' },
            { target: ['src/components', 'src/services'], from: ['src/features', 'src/store'] },
            { target: 'src/services', from: 'src/components' },
          ],
        },
      ],
    },
  },
);
