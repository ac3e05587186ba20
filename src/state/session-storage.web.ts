import type { StateStorage } from 'zustand/middleware';

/** Browsers have no keychain. The server's content security policy keeps foreign scripts out. */
export const sessionStateStorage: StateStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
};
