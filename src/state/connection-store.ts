import { create } from 'zustand';

import { ConnectionError } from '@/api/backend';
import type { RouteKey } from '@common/api/route-table';

type Connection = {
  /** The latest evidence from a request or from the reachability probe. */
  isReachable: boolean;
  slowReadCount: number;
};

// The app starts as online, so that it never flashes "offline" before the first response.
const useConnectionStore = create<Connection>(() => ({ isReachable: true, slowReadCount: 0 }));

function selectIsOffline({ isReachable, slowReadCount }: Connection): boolean {
  return !isReachable || slowReadCount > 0;
}

/** True when the device has no network, or the server is unreachable or slow. */
export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}

/** Throws while the app is offline, so that a write is never queued. */
export function requireOnline(key: RouteKey): void {
  if (selectIsOffline(useConnectionStore.getState())) {
    throw new ConnectionError(`${key} was not sent because the app is offline`);
  }
}

/** Unlike `useIsOffline`, this stays true while the server is only slow. */
export function useIsReachable(): boolean {
  return useConnectionStore((connection) => connection.isReachable);
}

export function setReachable(isReachable: boolean): void {
  useConnectionStore.setState({ isReachable });
}

export function adjustSlowReadCount(delta: 1 | -1): void {
  useConnectionStore.setState(({ slowReadCount }) => ({ slowReadCount: slowReadCount + delta }));
}

/** Calls `listener` each time the server becomes reachable again. */
export function subscribeToRecovery(listener: () => void): () => void {
  return useConnectionStore.subscribe((connection, previous) => {
    if (connection.isReachable && !previous.isReachable) listener();
  });
}
