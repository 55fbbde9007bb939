const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const createBarrelRestriction = (name, example) => ({
  name,
  message: `The barrel enlarges the bundle. Import by path, such as "${example}".`,
  allowTypeImports: true,
});

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'functions/lib', 'bench/.build', 'android', 'ios'] },
  expoConfig,
  {
    // These rules parse every imported package; TypeScript reports the same faults faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-restricted-imports': [
        'error',
        createBarrelRestriction('lucide-react-native', 'lucide-react-native/icons/house'),
        createBarrelRestriction('date-fns', 'date-fns/format'),
        createBarrelRestriction('zod', 'zod/v3'),
      ],
    },
  },
  {
    files: ['index.ts', '{src,dev,scripts,plugins,functions}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
]);
