const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const NON_PRODUCTION_FILES = ['dev/**', 'e2e/**', 'scripts/**', 'test/**', '**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  expoConfig,
  { ignores: ['backend/', '**/dist/', '**/.expo/', 'ios/', 'android/', 'lib/api/schema.d.ts'] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: NON_PRODUCTION_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'date-fns',
              message: "Import 'date-fns/<function>': Metro would load all of them at launch.",
            },
          ],
          patterns: [
            {
              group: ['@/dev/*', '@/test/*'],
              message: 'Production code receives stand-ins through the entry point.',
            },
          ],
        },
      ],
    },
  },
]);
