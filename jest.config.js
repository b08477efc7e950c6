const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  'llama.rn',
  'refractor',
  'hastscript',
  'hast-util-parse-selector',
  'parse-entities',
  'character-entities',
  'character-reference-invalid',
  'decode-named-character-reference',
  'comma-separated-tokens',
  'space-separated-tokens',
  'property-information',
  'is-alphabetical',
  'is-alphanumerical',
  'is-decimal',
  'is-hexadecimal',
];

const [presetPattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    presetPattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/fail-on-console.ts'],
};

/** Components and platform adapters (`.test.tsx`) run under both phone presets. */
function createPhoneProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/dev/testing/native-module-mocks.ts'],
  };
}

module.exports = {
  // The first test of a screen also pays for transforming every module that it loads.
  testTimeout: 180_000,
  globalSetup: '<rootDir>/dev/testing/global-setup.ts',
  projects: [
    { ...shared, displayName: 'node', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
