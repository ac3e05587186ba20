import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import type { PersistStorage, StorageValue } from 'zustand/middleware';

/**
 * Storage for one store that changes often. It writes the latest value at most once per
 * `intervalMs`, and when the app leaves the foreground. It is a cache, so storage errors are ignored.
 */
export function createThrottledStorage<State>(intervalMs: number): PersistStorage<State> {
  let pendingWrite: { key: string; value: StorageValue<State> } | undefined;

  function flushWrite(): void {
    if (!pendingWrite) return;
    AsyncStorage.setItem(pendingWrite.key, JSON.stringify(pendingWrite.value)).catch(() => {});
    pendingWrite = undefined;
  }

  AppState.addEventListener('change', flushWrite);

  return {
    getItem: (key) =>
      AsyncStorage.getItem(key)
        .then((json) => JSON.parse(json ?? 'null') as StorageValue<State> | null)
        .catch(() => null),
    setItem(key, value) {
      if (!pendingWrite) setTimeout(flushWrite, intervalMs);
      pendingWrite = { key, value };
    },
    removeItem(key) {
      pendingWrite = undefined;
      AsyncStorage.removeItem(key).catch(() => {});
    },
  };
}
