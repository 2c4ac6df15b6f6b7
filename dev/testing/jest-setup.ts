import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// React captures a stack trace for each element and reads the clock for each fiber. Jest's defaults, 100 frames and a
// spy that records every call, make both slow.
Error.stackTraceLimit = 10;
performance.now = Date.now;

// Screen tests run the whole app on real timers, which update state between interactions by design. Testing Library
// turns the flag back on for each `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Each export is a getter that calls `require`, which in Jest resolves the module again for every element rendered.
jest.mock('react-native', () => {
  const { memoize } = jest.requireActual<typeof import('es-toolkit')>('es-toolkit');
  const reactNative = jest.requireActual<object>('react-native');
  const getExport = memoize((name: PropertyKey) => Reflect.get(reactNative, name));
  return new Proxy(reactNative, { get: (_target, name) => getExport(name) });
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The system's reduce-motion setting, so that the goal ring leaves no animation running.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true, hide: jest.fn() }));
// FlashList renders no rows until native layout has measured it.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));
