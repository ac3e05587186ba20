import type { RouteDefinitions } from './route-definition';

export const tradingRoutes = {} as const satisfies RouteDefinitions;
