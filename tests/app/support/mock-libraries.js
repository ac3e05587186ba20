import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';
import { UIManager, View } from 'react-native';

import { nativeModules } from './native-modules';

Object.assign(globalThis.expo.modules, nativeModules);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  CameraView: require('./mock-camera').MockCameraView,
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID };
});
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Lisbon' }] }));
jest.mock('@shopify/react-native-skia', () => require('./mock-skia'));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// react-native-screens checks that its native view is linked.
UIManager.getViewManagerConfig.mockImplementation((name) =>
  name === 'RNSScreen' ? {} : undefined,
);

// Lists and dropdowns render nothing until they have measured a view.
View.prototype.measureLayout.mockImplementation((_parent, onMeasure) => onMeasure(0, 0, 390, 60));
View.prototype.measureInWindow.mockImplementation((onMeasure) => onMeasure(0, 0, 390, 60));
