import type { RouteDefinitions } from './route-definition';

export const passkeyRoutes = {} as const satisfies RouteDefinitions;
