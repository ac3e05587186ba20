import type { RouteDefinitions } from './route-definition';

export const identityRoutes = {} as const satisfies RouteDefinitions;
