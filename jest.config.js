const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  '@jamsch',
  'nativewind',
  'firebase',
  '@firebase',
];

// Lets the Firebase SDK reach the emulators with Node's fetch under the native presets.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// A zone with daylight saving time, so that date tests cross a clock change.
process.env.TZ = 'Europe/Berlin';

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@jamsch/react-native-hanzi-writer$': '<rootDir>/node_modules/@jamsch/react-native-hanzi-writer/src/index',
  },
  modulePathIgnorePatterns: ['<rootDir>/functions/lib', '<rootDir>/dist'],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.tsx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  };
}

function createNativeProject(displayName, platform, testMatch) {
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    // The preset's own options, with the React Compiler that the app's bundles use.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    resolver: '<rootDir>/dev/testing/jest-resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/dev/testing/empty-module.js', ...sharedConfig.moduleNameMapper },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

function addEmulatorSetup({ setupFilesAfterEnv = [], ...project }) {
  return { ...project, setupFilesAfterEnv: [...setupFilesAfterEnv, '<rootDir>/dev/testing/emulator-setup.ts'] };
}

const SCREEN_TESTS = ['**/*.test.tsx', '!**/*.{emulator,slow}.test.tsx'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', ['**/*.test.ts', '!**/*.emulator.test.ts']),
    addEmulatorSetup(createNodeProject('node-emulator', ['**/*.emulator.test.ts'])),
    createNativeProject('ios', 'ios', SCREEN_TESTS),
    createNativeProject('android', 'android', SCREEN_TESTS),
    createNativeProject('ios-slow', 'ios', ['**/*.slow.test.tsx']),
    addEmulatorSetup(createNativeProject('ios-emulator', 'ios', ['**/*.emulator.test.tsx'])),
  ],
};
