import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbidImports = (files, group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/expo-env.d.ts',
    'test-results',
    'data',
    'data-demo',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['contract/**/*.ts', 'server/src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  { files: ['mobile/{app,src}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  // Metro, Babel and Jest load these with require.
  {
    files: ['mobile/*.js', 'mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbidImports(['contract/**'], ['node:*', '../*']),
  forbidImports(['server/src/**'], ['**/mobile/**']),
  forbidImports(['mobile/{app,src}/**'], ['**/server/**']),
);
