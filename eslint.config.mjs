import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_FILES = ['frontend/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'];
const HERMES_FILES = ['frontend/**/*.{ts,tsx}', 'contract/**/*.ts'];
const HERMES_MESSAGE = 'Hermes does not implement this API, and Node and Chromium tests cannot detect that.';
const TOKEN_MESSAGE = 'Use a token from frontend/src/components/tokens.ts.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', 'frontend/android', 'frontend/ios', 'screenshots']),
  { files: APP_FILES, extends: [expoConfig] },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: APP_FILES,
    // tsc resolves and checks imports; these rules would parse every dependency again.
    rules: {
      'import/export': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: HERMES_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
        ...['toSorted', 'formatToParts'].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['frontend/{app,src}/**/*.{ts,tsx}'],
    ignores: ['frontend/src/components/tokens.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: TOKEN_MESSAGE },
        { selector: 'Property[key.name="fontSize"] > Literal', message: TOKEN_MESSAGE },
        { selector: 'Property[key.name="notation"][value.value="compact"]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {
      globals: {
        process: 'readonly',
        console: 'readonly',
        URL: 'readonly',
        require: 'readonly',
        module: 'writable',
        __dirname: 'readonly',
      },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
);
