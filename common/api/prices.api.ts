import { z } from 'zod';

import { decimalSchema, instantSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

export const priceTickSchema = z.object({
  symbol: z.string(),
  priceUsd: decimalSchema,
  /** Null when no price is stored from 24 hours earlier. */
  change24hPct: decimalSchema.nullable(),
  /** The source time of the price. */
  at: instantSchema,
});

export const priceRoutes = {} as const satisfies RouteDefinitions;

export type PriceTick = z.infer<typeof priceTickSchema>;
