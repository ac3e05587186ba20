import { z } from 'zod';

import { spendingCategorySchema } from './activity-item';
import { decimalSchema, instantSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

const rangeSchema = z.enum(['7d', '30d', '90d'], 'Choose 7d, 30d or 90d.');

const spendingSchema = z.object({
  /** Settled purchases less refunds. Negative if the refunds are larger. */
  spentUsd: decimalSchema,
  refundsUsd: decimalSchema,
  purchaseCount: z.int(),
});

const insightsSchema = spendingSchema.extend({
  range: rangeSchema,
  /** The range's start. As `from` in `GET /activity`, it selects the items behind these figures. */
  openedAt: instantSchema,
  /** Cashback earned, less cashback that refunds took back. */
  cashbackUsd: decimalSchema,
  /** Largest first. Their `spentUsd` add up to the range's. */
  categories: z.array(
    spendingSchema.extend({
      category: spendingCategorySchema,
      /** The share among the categories with a positive `spentUsd`, and zero for the others. */
      sharePct: decimalSchema,
    }),
  ),
  /** Each of the range's 7, 30 or 90 local days, oldest first. */
  days: z.array(spendingSchema.extend({ date: z.iso.date() })),
  /** Up to five merchants with a positive `spentUsd`, largest first. */
  topMerchants: z.array(
    spendingSchema.extend({ name: z.string(), category: spendingCategorySchema }),
  ),
});

export const insightsRoutes = {
  'GET /insights': {
    summary: 'Read card spending by category, day and merchant',
    access: 'user',
    query: z.object({ range: rangeSchema.default('30d') }),
    response: insightsSchema,
  },
} as const satisfies RouteDefinitions;

export type InsightsRange = z.infer<typeof rangeSchema>;
export type Spending = z.infer<typeof spendingSchema>;
export type Insights = z.infer<typeof insightsSchema>;
