// Test cases with clock changes are written for this zone.
process.env.TZ = 'Europe/Warsaw';

const ADAPTER_TESTS = '<rootDir>/src/services/device/**/*.test.ts';
const EMULATOR_TESTS = '<rootDir>/**/*.emulator.test.ts';
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'lucide-react-native',
  'standard-navigation',
];

const createPlatformProject = platform => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', ADAPTER_TESTS],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/setupPlatformTests.ts'],
  };
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/services/device/', '\\.emulator\\.'],
      setupFilesAfterEnv: ['<rootDir>/test/setupTests.ts'],
    },
    { displayName: 'emulator', testMatch: [EMULATOR_TESTS] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
