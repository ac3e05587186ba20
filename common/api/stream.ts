import type { Activity } from './activity-item';
import type { PriceTick } from './prices.api';

export const STREAM_PATH = '/stream';

/** The server sends a message at least this often, so a client can detect a dead connection. */
export const STREAM_HEARTBEAT_INTERVAL_MS = 10_000;

/** The WebSocket close code that corresponds to HTTP 401. */
export const STREAM_UNAUTHENTICATED_CODE = 4401;

/** The client's first and only message. The token stays out of the URL, which proxies log. */
export type StreamAuthentication = { token: string };

export type StreamMessage =
  // Messages sent before `ready` were missed, so the client reads its data again.
  | { type: 'ready'; ticks: PriceTick[] }
  | { type: 'prices'; ticks: PriceTick[] }
  // An item was created or updated, and balances may have changed with it.
  | { type: 'activity'; activity: Activity }
  // The profile, identity case, passkeys or card changed.
  | { type: 'accountChanged' }
  // Late prices changed past points.
  | { type: 'historyRepaired' }
  | { type: 'heartbeat' };
