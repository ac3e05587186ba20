import type { RouteDefinitions } from './route-definition';

export const adminRoutes = {} as const satisfies RouteDefinitions;
