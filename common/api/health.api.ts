import { z } from 'zod';

import type { RouteDefinitions } from './route-definition';

const statusSchema = z.object({ status: z.literal('ok') });

export const healthRoutes = {
  'GET /health': {
    summary: 'Check that the process is running',
    access: 'public',
    response: statusSchema,
  },
  'GET /ready': {
    summary: 'Check that the database answers',
    access: 'public',
    response: statusSchema,
  },
} as const satisfies RouteDefinitions;
