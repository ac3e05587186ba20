import { AppState } from 'react-native';

import type { Backend, StreamListener } from '@/api/backend';
import type { StreamMessage } from '@common/api/stream';

import { coalesceCalls } from './coalesce-calls';
import { setReachable, subscribeToRecovery } from './connection-store';
import { applyPriceTicks } from './price-store';
import { refreshReads } from './query-client';
import { endSession } from './session-lifecycle';

const REFRESH_COOLDOWN_MS = 300;

const messageListeners = new Set<(message: StreamMessage) => void>();

/** `refreshReads` for events that come in bursts. */
export const requestRefresh = coalesceCalls(refreshReads, REFRESH_COOLDOWN_MS);

export function subscribeToMessages(listener: (message: StreamMessage) => void): () => void {
  messageListeners.add(listener);
  return () => messageListeners.delete(listener);
}

function handleMessage(message: StreamMessage): void {
  switch (message.type) {
    case 'ready':
      applyPriceTicks(message.ticks);
      // Not coalesced: the previous refresh may be waiting on the connection that just died.
      void refreshReads();
      break;
    case 'prices':
      applyPriceTicks(message.ticks);
      break;
    case 'activity':
    case 'accountChanged':
    case 'historyRepaired':
      requestRefresh();
      break;
  }
  for (const listener of messageListeners) listener(message);
}

/** Keeps prices, reads and the connection state current until the returned function is called. */
export function startLiveUpdates(backend: Backend, token: string): () => void {
  let isInterrupted = false;
  const streamListener: StreamListener = {
    onMessage(message) {
      isInterrupted = false;
      handleMessage(message);
    },
    // The reads detect an outage. On a network that blocks only WebSockets, they act as polling.
    onInterrupted() {
      isInterrupted = true;
      requestRefresh();
    },
    onUnauthenticated: endSession,
  };
  let closeStream = backend.openStream(token, streamListener);

  function resumeUpdates(): void {
    requestRefresh();
    if (!isInterrupted) return;
    // A new stream skips the rest of the reconnection delay.
    isInterrupted = false;
    closeStream();
    closeStream = backend.openStream(token, streamListener);
  }

  const unsubscribeFromReachability = backend.watchReachability(setReachable);
  const unsubscribeFromRecovery = subscribeToRecovery(() => {
    if (isInterrupted) resumeUpdates();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeUpdates();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromRecovery();
    unsubscribeFromReachability();
    closeStream();
  };
}
