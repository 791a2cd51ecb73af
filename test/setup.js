import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import Ionicons from '@expo/vector-icons/Ionicons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Platform, ReactNativeVersion } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import '../src/i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => require('./fakeSocket'));

// FlashList 2.0's set-up mocks measurement, which is needed, and also replaces FlashList with an
// export that no longer exists, which `dontMock` reverts.
require('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

setUpTests();

// The preset reports version 1000, which sends React Navigation down a deprecated code path.
Platform.constants.reactNativeVersion = ReactNativeVersion;

// The test renderer has no native handles, and a bottom sheet warns when its scroll view lacks one.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

const THURSDAY_MORNING_IN_AUCKLAND = new Date('2027-02-04T06:15:00+13:00');

let consoleMessages;

beforeAll(() => Ionicons.loadFont());

beforeEach(async () => {
  jest.useFakeTimers({ now: THURSDAY_MORNING_IN_AUCKLAND });
  onlineManager.setOnline(true);
  await AsyncStorage.clear();

  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
