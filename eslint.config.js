const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const PACKAGE_ROOT_IMPORTS = ['date-fns', 'es-toolkit', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: the package root adds all of it to the bundle.',
}));

const FRAMEWORK_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*', 'redux', '@reduxjs/*'],
  message: 'The domain must not depend on React, React Native or Redux.',
};

/** Forbids imports from `src/<layer>` into any directory of `src` outside `allowedLayers`. */
function restrictLayer(layer, allowedLayers) {
  return { target: `src/${layer}`, from: 'src', except: [layer, ...allowedLayers] };
}

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist', '**/lib', '**/.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // tsc resolves imports and their members; these rules would parse every dependency again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictLayer('domain', []),
            restrictLayer('content', ['domain']),
            restrictLayer('storage', ['domain']),
            restrictLayer('application', ['storage', 'content', 'domain']),
            restrictLayer('components', ['theme', 'locales', 'content', 'domain']),
            { target: ['src/*.{ts,tsx}', 'src/!(infrastructure)/**'], from: 'src/infrastructure' },
            { target: ['src', 'functions', 'modules', 'index.ts'], from: 'dev' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: PACKAGE_ROOT_IMPORTS }] },
  },
  {
    files: ['src/domain/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: PACKAGE_ROOT_IMPORTS, patterns: [FRAMEWORK_IMPORTS] },
      ],
    },
  },
]);
