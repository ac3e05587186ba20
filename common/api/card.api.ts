import type { RouteDefinitions } from './route-definition';

export const cardRoutes = {} as const satisfies RouteDefinitions;
