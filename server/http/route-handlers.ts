import type { IncomingHttpHeaders } from 'node:http';

import type {
  ParsedRouteInput,
  RouteKey,
  RouteResponse,
  RouteTable,
} from '@common/api/route-table';
import type { ServerContext } from '@server/context';
import type { IdempotentRequest } from '@server/ledger/idempotent-write';

/** What a handler learns about its caller, for each kind of access. */
export type Callers = {
  public: object;
  user: { userId: string; sessionId: string; passkeyId: string };
  staff: { staffName: string };
  cardNetwork: object;
};

/** `rawBody` is set for `cardNetwork` routes only, whose signature covers it. */
export type Credentials = { bearerToken: string; headers: IncomingHttpHeaders; rawBody: string };

/** Each authenticator returns the caller or throws an `unauthenticated` error. */
export type Authenticators = {
  [Access in keyof Callers]: (
    context: ServerContext,
    credentials: Credentials,
  ) => Promise<Callers[Access]>;
};

export type RouteRequest<Key extends RouteKey> = ParsedRouteInput<Key> &
  Callers[RouteTable[Key]['access']] &
  (RouteTable[Key] extends { idempotent: true } ? IdempotentRequest : unknown);

export type RouteHandlers<Routes = RouteTable> = {
  [Key in keyof Routes & RouteKey]: (
    context: ServerContext,
    request: RouteRequest<Key>,
  ) => Promise<RouteResponse<Key>>;
};
