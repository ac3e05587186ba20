import type { RouteInput, RouteKey, RouteResponse, RouteTable } from '@common/api/route-table';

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
