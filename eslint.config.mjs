import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores, includeIgnoreFile } from 'eslint/config';
import globals from 'globals';
import { fileURLToPath } from 'node:url';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'e2e/screenshots/**', 'src/test-utils/**'];

const boundaries = {
  dev: {
    regex: '^@(dev|test-utils)/|^(\\.\\.?/)+(dev|test-utils)/',
    message: 'Production code does not import dev/ or test-utils/.',
  },
  native: {
    regex: 'platform/native',
    message: 'Only /index.ts imports platform/native. Use the interfaces of @platform.',
  },
  relativeLayer: {
    regex: '^(\\.\\./)+(config|core|features|platform|shared)/',
    message: 'Import another layer through its alias.',
  },
  featureInternals: {
    regex: '^@features/[^/]+/(?!locales/)',
    message: 'Import another feature through its index.ts, and the same feature by relative path.',
  },
  core: { regex: '^@core/', message: 'Imports point core → features → shared → platform.' },
  features: { regex: '^@features/', message: 'shared/ and platform/ do not import features.' },
  shared: { regex: '^@shared/', message: 'Platform interfaces do not import shared/.' },
};

/** Forbids the named `boundaries` in the production files that match `files`. */
function restrictImports(files, names) {
  const patterns = ['dev', ...names].map(name => boundaries[name]);
  return { files, ignores: testFiles, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const everyLayer = ['native', 'relativeLayer', 'featureInternals'];

export default defineConfig(
  includeIgnoreFile(fileURLToPath(new URL('.gitignore', import.meta.url))),
  globalIgnores(['android', 'ios', 'server', 'src/shared/api/schema.ts']),
  { linterOptions: { noInlineConfig: true } },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      // A Playwright fixture without dependencies takes an empty pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // React Navigation's types are extended through a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['src/**'], rules: { 'no-console': ['error', { allow: ['warn', 'error'] }] } },
  restrictImports(['index.ts'], []),
  restrictImports(['src/core/**'], everyLayer),
  restrictImports(['src/features/**'], [...everyLayer, 'core']),
  restrictImports(['src/{shared,config}/**'], [...everyLayer, 'core', 'features']),
  restrictImports(['src/platform/*.ts'], [...everyLayer, 'core', 'features', 'shared']),
  restrictImports(['src/platform/native/**'], ['relativeLayer', 'core', 'features']),
);
