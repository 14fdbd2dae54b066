import { timeoutManager } from '@tanstack/react-query';
import '@testing-library/react-native/dont-cleanup-after-each';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { installAppStateMock } from './app/appLifecycle';
import type * as MeasuredViewModule from './app/MeasuredView';
// Registers its `afterEach` for the whole suite, before a `describe` block can import it.
import './cleanup';

jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: jest.requireActual<typeof MeasuredViewModule>('./app/MeasuredView').MeasuredView,
}));

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

// Without these measurements FlashList renders every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { MEASURED_LAYOUT } = jest.requireActual<typeof MeasuredViewModule>('./app/MeasuredView');
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => MEASURED_LAYOUT,
    measureFirstChildLayout: () => MEASURED_LAYOUT,
    measureItemLayout: () => ({ ...MEASURED_LAYOUT, height: 60 }),
  };
});

// The test renderer has no native views, and the bottom sheet warns about a null handle.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual<object>('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));

jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(() => Promise.resolve('')),
  setStringAsync: jest.fn(() => Promise.resolve(true)),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
  performAndroidHapticsAsync: jest.fn(() => Promise.resolve()),
}));

jest.mock('expo-keep-awake', () => ({
  ...jest.requireActual<object>('expo-keep-awake'),
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

// The app runs on real sockets and timers, so its updates happen outside `act`.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

// The preset's `performance.now` is a mock, which would record React's calls for each component.
performance.now = () => Date.now();

installAppStateMock();

// The timeout is in real time, and the first render of a suite also loads modules.
configure({ asyncUtilTimeout: 20_000 });

// The query cache's five-minute eviction timers must not keep a Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// React Native's mock is a tablet with large text.
const PHONE_SIZE = { width: 393, height: 852, scale: 3, fontScale: 1 };
Dimensions.set({ screen: PHONE_SIZE, window: PHONE_SIZE });
