import { z } from 'zod';

import { ACTIVITY_GROUPS } from '../activity-groups';
import { activitySchema, spendingCategorySchema } from './activity-item';
import { idParamsSchema, instantInputSchema, symbolSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

export const activityFilterSchema = z.enum(['all', 'fees', ...Object.values(ACTIVITY_GROUPS)]);

const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,14}_\d{1,15}$/, 'Use the nextCursor of the previous page.')
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});

const activityQuerySchema = pageQuerySchema.extend({
  filter: activityFilterSchema.default('all'),
  symbol: symbolSchema.optional(),
  category: spendingCategorySchema.optional(),
  /** Selects the cashback and refunds of one purchase. */
  purchaseId: z.uuid().optional(),
  /** Inclusive. */
  from: instantInputSchema.optional(),
  /** Exclusive. */
  to: instantInputSchema.optional(),
});

const activityPageSchema = z.object({
  items: z.array(activitySchema),
  nextCursor: z.string().nullable(),
});

export const activityRoutes = {
  'GET /activity': {
    summary: 'List activity, newest first',
    access: 'user',
    query: activityQuerySchema,
    response: activityPageSchema,
  },
  'GET /activity/:id': {
    summary: 'Read one activity item',
    access: 'user',
    params: idParamsSchema,
    response: activitySchema,
  },
  'GET /transfers': {
    summary: 'List deposits, withdrawals and savings moves, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: activityPageSchema,
  },
} as const satisfies RouteDefinitions;

export type ActivityFilter = z.infer<typeof activityFilterSchema>;
export type PageQuery = z.infer<typeof pageQuerySchema>;
export type ActivityQuery = z.infer<typeof activityQuerySchema>;
export type ActivityPage = z.infer<typeof activityPageSchema>;
