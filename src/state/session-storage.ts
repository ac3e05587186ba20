import {
  deleteItemAsync,
  getItem,
  setItem,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Reads synchronously, so that the first render knows whether the user is signed in. */
export const sessionStateStorage: StateStorage = {
  getItem: (key) => getItem(key, OPTIONS),
  setItem: (key, value) => setItem(key, value, OPTIONS),
  removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
