import type { FastifyInstance } from 'fastify';

import type { ActionHandlers } from './chain/actions/action-types';
import type { ServerContext } from './context';
import type { Authenticators, RouteHandlers } from './http/route-handlers';
import type { JobHandlers } from './jobs';

export type StopFunction = () => Promise<void>;

/** What one feature directory contributes to the server. */
export type Feature = {
  routes?: Partial<RouteHandlers>;
  authenticators?: Partial<Authenticators>;
  /** Registers endpoints that the route table cannot describe, such as a WebSocket. */
  registerEndpoints?: (app: FastifyInstance, context: ServerContext) => Promise<void>;
  jobs?: JobHandlers;
  actionHandlers?: Partial<ActionHandlers>;
  /** Does the work that is due at `context.clock.now()`. Must be idempotent and safe to run concurrently. */
  runDueWork?: (context: ServerContext) => Promise<void>;
  /** Starts a background loop or connection. */
  start?: (context: ServerContext) => Promise<StopFunction>;
};
