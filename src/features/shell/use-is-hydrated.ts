import { useSyncExternalStore } from 'react';

import { usePreferencesStore } from '@/state/preferences-store';
import { usePriceStore } from '@/state/price-store';
import { responseCacheStore } from '@/state/response-cache';

const PERSISTED_STORES = [usePreferencesStore, usePriceStore, responseCacheStore];

function subscribeToHydration(listener: () => void): () => void {
  const cleanups = PERSISTED_STORES.map(({ persist }) => persist.onFinishHydration(listener));
  return () => cleanups.forEach((cleanup) => cleanup());
}

function isHydrated(): boolean {
  return PERSISTED_STORES.every(({ persist }) => persist.hasHydrated());
}

/** True once the device's storage has been read. Before that, hidden amounts could be shown. */
export function useIsHydrated(): boolean {
  return useSyncExternalStore(subscribeToHydration, isHydrated);
}
