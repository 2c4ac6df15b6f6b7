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

// Without `engine`, the preset compiles classes and async functions down for an engine older than the phone's.
const BABEL_CALLER = { name: 'metro', bundler: 'jest', engine: 'hermes' };

function createPlainTransform(caller) {
  return ['babel-jest', { caller, configFile: false, presets: ['babel-preset-expo'] }];
}

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  testEnvironment: 'node',
  transform: { '\\.tsx?$': createPlainTransform(BABEL_CALLER) },
};

function createNativeProject(platform, testMatch) {
  const caller = { ...BABEL_CALLER, platform };
  return {
    ...sharedConfig,
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    transform: {
      // Dependencies need neither NativeWind nor the React Compiler, which the app's own files get as in its bundles.
      '/node_modules/.+\\.[jt]sx?$': createPlainTransform(caller),
      '\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
    },
    resolver: '<rootDir>/dev/testing/jest-resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, '<rootDir>/dev/testing/jest-setup.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/dev/testing/empty-module.js', ...sharedConfig.moduleNameMapper },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Each project transforms its dependencies anew, which takes a minute for React Native: keep to one per platform.
  projects: [
    nodeProject,
    createNativeProject('ios', ['**/*.test.tsx']),
    createNativeProject('android', ['**/*.test.tsx', '!**/*.{emulator,slow}.test.tsx']),
  ],
};
