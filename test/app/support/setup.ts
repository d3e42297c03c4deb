import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('./storageFake').createStorageFake(),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Jest has no layout, and FlashList renders no rows into a list that measures zero.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 76 }),
}));

require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  require('../../../node_modules/.cache/phone-styles.json'),
);

// A lazy screen is transformed on first use, which takes seconds with a cold cache.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => AsyncStorage.clear());
// `onlineManager` is global, so a test that ends offline would start the next one offline.
beforeEach(() => onlineManager.setOnline(true));

// The whole app runs on real timers, so navigation and polling update between a test's steps by design.
const printError = console.error;
console.error = (message, ...values) => {
  if (!String(message).includes('not wrapped in act')) {
    printError(message, ...values);
  }
};
