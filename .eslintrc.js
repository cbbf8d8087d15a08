const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/*', '**/e2e/*', '**/__tests__/*'],
  message: 'Release code must not import development or test code.',
};

const NATIVE_IMPORTS = {
  group: ['**/services/native', '**/services/native/*'],
  message: 'Use the Services interface; only index.js imports services/native.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'ios/',
    'server/',
    'test-results/',
    'app/types/openapi.ts',
  ],
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['index.js', 'app/services/native/**'],
      rules: {
        'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_IMPORTS]}],
      },
    },
    {
      files: ['App.tsx', 'app/**'],
      excludedFiles: ['app/services/native/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': [
          'error',
          {
            patterns: [DEVELOPMENT_IMPORTS, NATIVE_IMPORTS],
          },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      env: {browser: true, node: true},
    },
  ],
};
