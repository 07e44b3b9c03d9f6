import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  ...require('./linking').fakeLinking,
}));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// The preset's mock lacks Android's haptics method.
jest.mock('expo-haptics');

// Jest has no layout, so lists get a phone's viewport and rows of one height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Jest has no native scroll view for Reanimated to observe.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useScrollViewOffset: () => reanimated.useSharedValue(0),
  };
});

// Any warning or error on the console fails the test that logged it.
const loggedMessages: string[] = [];
console.warn = console.error = (...args) => loggedMessages.push(format(...args));

beforeEach(() => {
  jest.useRealTimers();
});

afterEach(() => {
  const messages = loggedMessages.splice(0);
  if (messages.length > 0)
    throw new Error(`Expected no console warnings, got:\n${messages.join('\n\n')}`);
});
