import type { RouteDefinitions } from './route-definition';

export const withdrawalRoutes = {} as const satisfies RouteDefinitions;
