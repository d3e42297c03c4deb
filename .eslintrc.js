const DAYJS_TIMEZONE_BAN = {
  group: ['dayjs/plugin/timezone*'],
  message:
    'It is wrong on Hermes. Zone arithmetic belongs in server/src/platform/time/zones.ts.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'server/assets', 'test-results', 'android', 'ios'],
  rules: {
    'no-restricted-imports': ['error', { patterns: [DAYJS_TIMEZONE_BAN] }],
  },
  overrides: [
    {
      files: ['*.mts', '*.mjs'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['server/src/platform/time/zones.ts'],
      rules: { 'no-restricted-imports': 'off' },
    },
    {
      // These render HTML, not React Native views.
      files: ['server/**/*.tsx', 'dev/server/**/*.tsx'],
      rules: { 'react-native/no-inline-styles': 'off' },
    },
    {
      // Vitest and Playwright take a failure message as the second argument of expect.
      files: ['test/**/*.ts'],
      rules: { 'jest/valid-expect': ['error', { maxArgs: 2 }] },
    },
  ],
};
