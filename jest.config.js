const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Name prefixes of the packages that ship untranspiled or ES-module code.
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'gifted-charts-core',
  'heroui-native',
  'lucide-react-native',
  'react-error-boundary',
  'sonner-native',
  'uniwind',
  'uuid',
];

function createPhoneProject(displayName, { watchPlugins, ...preset }) {
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  // The React Compiler is on in both builds, so the tests run its output too.
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    ...preset,
    displayName,
    roots: ['<rootDir>/apps', '<rootDir>/packages', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
    transform: {
      '/node_modules/.+\\.m?[jt]sx?$': [transformer, options],
      ...preset.transform,
      '\\.[jt]sx?$': [transformer, { ...options, caller }],
    },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro follows this folder's `react-native` field. Jest's choice has no compiled worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpLibraryMocks.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each screen test file loads all of React Native, and a worker's heap grows with every file.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      displayName: 'rules',
      roots: ['<rootDir>/apps', '<rootDir>/test'],
      testMatch: ['<rootDir>/test/{domain,data}/**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpPropertyTests.ts'],
    },
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};
