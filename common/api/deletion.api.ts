import type { RouteDefinitions } from './route-definition';

export const deletionRoutes = {} as const satisfies RouteDefinitions;
