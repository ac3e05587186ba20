import { z } from 'zod';

import { decimalSchema, instantSchema, symbolSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

const priceTickSchema = z.object({
  symbol: z.string(),
  priceUsd: decimalSchema,
  /** The change over the 24 hours before `at`. Null when no price is stored from that long ago. */
  change24hPct: decimalSchema.nullable(),
  /** The source time of the price. */
  at: instantSchema,
});

const candleRangeSchema = z.enum(['1d', '7d', '30d', '90d'], 'Choose 1d, 7d, 30d or 90d.');

const candleSeriesSchema = z.object({
  /** Each candle starts at a multiple of this since the Unix epoch. */
  intervalMinutes: z.int(),
  /** Oldest first. An interval without a price has no candle. */
  candles: z.array(
    z.object({
      at: instantSchema,
      openUsd: decimalSchema,
      highUsd: decimalSchema,
      lowUsd: decimalSchema,
      closeUsd: decimalSchema,
    }),
  ),
});

export const priceRoutes = {
  'GET /prices': {
    summary: 'List the latest price of each asset that has one',
    access: 'user',
    response: z.object({ ticks: z.array(priceTickSchema) }),
  },
  'GET /prices/:symbol/candles': {
    summary: "Read an asset's candles over the range that ends at its latest price",
    access: 'user',
    params: z.object({ symbol: symbolSchema }),
    query: z.object({ range: candleRangeSchema }),
    response: candleSeriesSchema,
  },
} as const satisfies RouteDefinitions;

export type PriceTick = z.infer<typeof priceTickSchema>;
export type CandleRange = z.infer<typeof candleRangeSchema>;
export type CandleSeries = z.infer<typeof candleSeriesSchema>;
