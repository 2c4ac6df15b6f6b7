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
  setupFilesAfterEnv: ['<rootDir>/dev/testing/emulator-setup.ts'],
  // Reading a global of Jest's sandbox is slow, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  modulePathIgnorePatterns: ['<rootDir>/functions/lib', '<rootDir>/dist'],
};

/** The app's files get the React Compiler, as in its bundles. NativeWind is left out, since Jest builds no styles. */
function createTransform(platform) {
  const transformerPath = '<rootDir>/dev/testing/jest-transformer.js';
  return {
    '/node_modules/.+\\.[jt]sx?$': [transformerPath, { platform, supportsReactCompiler: false }],
    '\\.[jt]sx?$': [transformerPath, { platform, supportsReactCompiler: true }],
  };
}

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  testEnvironment: 'node',
  transform: createTransform(),
};

function createNativeProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    transform: createTransform(platform),
    resolver: '<rootDir>/dev/testing/jest-resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, '<rootDir>/dev/testing/jest-setup.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/dev/testing/empty-module.js', ...sharedConfig.moduleNameMapper },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  testSequencer: '<rootDir>/dev/testing/jest-sequencer.js',
  projects: [
    nodeProject,
    createNativeProject('ios', ['**/*.test.tsx']),
    createNativeProject('android', ['**/*.test.tsx', '!**/*.{emulator,slow}.test.tsx']),
  ],
};
