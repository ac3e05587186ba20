import type { RouteDefinitions } from './route-definition';

export const cardNetworkRoutes = {} as const satisfies RouteDefinitions;
