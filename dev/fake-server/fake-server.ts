import type { ZodType } from 'zod';

import {
  ConnectionError,
  type Backend,
  type SendRequest,
  type StreamListener,
} from '@/api/backend';
import { ApiError } from '@common/api/api-error';
import type { RouteDefinition } from '@common/api/route-definition';
import { routeTable } from '@common/api/route-table';
import type { StreamMessage } from '@common/api/stream';

import { INITIAL_STATE, type AccountState } from './account-state';
import { TICKS } from './fixed-market';
import { routeHandlers, type AppRouteKey } from './route-handlers';

type RequestParts = { params?: unknown; query?: unknown; body?: unknown; idempotencyKey?: string };

export type FakeServer = Backend & {
  /** Returns the valid requests to one route, as its schemas parsed them, oldest first. */
  listRequests(key: AppRouteKey): RequestParts[];
  /** Makes a change from outside the app, such as an identity decision. */
  updateAccount(change: Partial<AccountState>): void;
  publishMessage(message: StreamMessage): void;
  setReachable(isReachable: boolean): void;
};

/** Reads each file into a `Blob`, as an upload does. A phone's files only implement its interface. */
async function readMultipartBody(body: unknown): Promise<unknown> {
  const fields: Record<string, string | Blob> = {};
  for (const [name, value] of Object.entries(body as typeof fields)) {
    fields[name] = typeof value === 'string' ? value : new Blob([await value.arrayBuffer()]);
  }
  return fields;
}

function parsePart(schema: ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  const issue = result?.error?.issues[0];
  if (issue) throw new ApiError('invalid', issue.message, issue.path.join('.'));
  return result?.data;
}

async function parseRequest(route: RouteDefinition, input: RequestParts): Promise<RequestParts> {
  if (route.idempotent && !input.idempotencyKey) {
    throw new ApiError('invalid', 'idempotencyKey is required');
  }
  return {
    params: parsePart(route.params, input.params),
    query: parsePart(route.query, input.query),
    body: parsePart(route.body, route.multipart ? await readMultipartBody(input.body) : input.body),
  };
}

/** An in-memory `Backend` for one account. It validates requests, and verifies no session or signature. */
export function createFakeServer(initialState: Partial<AccountState> = {}): FakeServer {
  const state = { ...INITIAL_STATE, ...initialState };
  const requests: { key: AppRouteKey; parts: RequestParts }[] = [];
  const streamListeners = new Set<StreamListener>();
  const reachabilityListeners = new Set<(isReachable: boolean) => void>();
  let isServerReachable = true;

  async function sendRequest(key: AppRouteKey, input: RequestParts): Promise<unknown> {
    if (!isServerReachable) throw new ConnectionError(`${key} received no response`);
    if (!(key in routeHandlers)) throw new ApiError('not_found', `${key} is not an app route`);
    const parts = await parseRequest(routeTable[key], input);
    requests.push({ key, parts });
    const handleRequest = routeHandlers[key] as (state: AccountState, input: unknown) => unknown;
    return handleRequest(state, parts);
  }

  function publishMessage(message: StreamMessage): void {
    for (const listener of streamListeners) listener.onMessage(message);
  }

  return {
    sendRequest: sendRequest as SendRequest,
    openStream(_token, listener) {
      streamListeners.add(listener);
      listener.onMessage({ type: 'ready', ticks: TICKS });
      return () => streamListeners.delete(listener);
    },
    watchReachability(onChange) {
      reachabilityListeners.add(onChange);
      return () => reachabilityListeners.delete(onChange);
    },
    listRequests: (key) =>
      requests.filter((request) => request.key === key).map(({ parts }) => parts),
    updateAccount(change) {
      Object.assign(state, change);
      publishMessage({ type: 'accountChanged' });
    },
    publishMessage,
    setReachable(isReachable) {
      isServerReachable = isReachable;
      for (const listener of reachabilityListeners) listener(isReachable);
    },
  };
}
