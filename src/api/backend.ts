import type { RouteInput, RouteKey, RouteResponse, RouteTable } from '@common/api/route-table';
import type { StreamMessage } from '@common/api/stream';

export type RequestInput<Key extends RouteKey> = RouteInput<Key> &
  (RouteTable[Key] extends { idempotent: true } ? { idempotencyKey: string } : unknown) & {
    signal?: AbortSignal;
  };

/** Calls one route of the route table. Rejects with an `ApiError` or a `ConnectionError`. */
export type SendRequest = <Key extends RouteKey>(
  key: Key,
  input: RequestInput<Key>,
) => Promise<RouteResponse<Key>>;

/** No answer came from the server, so a write may or may not have happened. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

export type StreamListener = {
  onMessage(message: StreamMessage): void;
  /** The connection closed, went silent or failed to open. The stream reconnects by itself. */
  onInterrupted(): void;
  /** The server refused the token. The stream does not reconnect. */
  onUnauthenticated(): void;
};

/** Everything that the app needs from the server. Each subscription returns its cleanup function. */
export type Backend = {
  sendRequest: SendRequest;
  openStream(token: string, listener: StreamListener): () => void;
  watchReachability(onChange: (isReachable: boolean) => void): () => void;
};
