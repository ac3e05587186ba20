import type { RouteDefinitions } from './route-definition';

export const insightsRoutes = {} as const satisfies RouteDefinitions;
