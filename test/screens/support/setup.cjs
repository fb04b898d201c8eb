/* global jest, afterAll, beforeAll, beforeEach */
// The native side of each library, as its makers' own mocks give it.
const testing = require('@testing-library/react-native');
const { NativeModules, TextInput } = require('react-native');

require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('@partiu/app/app.json').expo, executionEnvironment: 'standalone' },
}));

// FlashList's own set-up file names an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(0),
    measureItemLayout: sized(100),
  };
});

Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
});

// React Native's mock lacks this method of a real input. The answer is 4 if the other follows, or else 2.
TextInput.prototype.compareDocumentPosition = function (other) {
  const inputs = testing.screen.UNSAFE_getAllByType(TextInput).map(({ instance }) => instance);
  return inputs.indexOf(other) > inputs.indexOf(this) ? 4 : 2;
};

// Hermes has none of these, and the linter cannot see a library reach for them.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'])
  delete Intl[name];

testing.configure({ asyncUtilTimeout: 20_000 });
beforeEach(() => require('@react-native-async-storage/async-storage').clear());
// Answers come over a real socket, at moments that no act() can cover.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// An app never ends, so its timers (cache expiry, the reachability check) would outlive the file.
const { setTimeout, clearTimeout } = globalThis;
const timers = [];
globalThis.setTimeout = (...args) => timers[timers.push(setTimeout(...args)) - 1];
afterAll(() => {
  globalThis.setTimeout = () => setTimeout(() => {});
  timers.forEach(clearTimeout);
});
