import { jest } from '@jest/globals';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

export const keychain = new Map();
export const screenProtections = new Set();

/** The native halves of Expo modules, by native name. Their JavaScript halves run unchanged. */
export const nativeModules = {
  ExpoCamera: {
    requestCameraPermissionsAsync: jest.fn(async () => GRANTED),
    getCameraPermissionsAsync: jest.fn(async () => GRANTED),
  },
  ExpoHaptics: { selectionAsync: jest.fn(), performHapticsAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: jest.fn(async () => GRANTED),
    requestPermissionsAsync: jest.fn(async () => GRANTED),
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: jest.fn() },
  ExpoNotificationScheduler: { scheduleNotificationAsync: jest.fn() },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  ExpoScreenCapture: {
    preventScreenCapture: () => void screenProtections.add('secureWindow'),
    enableAppSwitcherProtection: () => void screenProtections.add('appSwitcherBlur'),
  },
  ExpoSecureStore: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
    getValueWithKeySync: (key) => keychain.get(key)?.value ?? null,
    setValueWithKeySync: (value, key, options) => void keychain.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ReactNativePasskeys: { isSupported: jest.fn(() => true), create: jest.fn(), get: jest.fn() },
};
