import { z } from 'zod';

import { HISTORY_RANGES } from '../history-ranges';
import { activitySchema } from './activity-item';
import { assetKindSchema } from './assets.api';
import { decimalSchema, instantSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

const rangeSchema = z.enum(HISTORY_RANGES);

const assetFields = { symbol: z.string(), name: z.string(), kind: assetKindSchema };

const holdingSchema = z.object({
  ...assetFields,
  decimals: z.int(),
  quantity: decimalSchema,
  /** `quantity` less the units that a sale or withdrawal has reserved. */
  availableQuantity: decimalSchema,
  priceUsd: decimalSchema,
  priceAt: instantSchema,
  estimated: z.boolean(),
  valueUsd: decimalSchema,
  avgCostUsd: decimalSchema,
  gainUsd: decimalSchema,
});

const balancesSchema = z.object({
  asOf: instantSchema,
  totalUsd: decimalSchema,
  /** Negative when a card clearing overdrew the account. */
  spendableUsd: decimalSchema,
  onHoldUsd: decimalSchema,
  savingsUsd: decimalSchema,
  holdingsUsd: decimalSchema,
  holdings: z.array(holdingSchema),
});

/** What happened between the previous point and this one. */
const pointEventsSchema = z.object({
  addedUsd: decimalSchema,
  withdrawnUsd: decimalSchema,
  purchasesUsd: decimalSchema,
  refundsUsd: decimalSchema,
  largestPurchaseUsd: decimalSchema,
  purchaseCount: z.int(),
  tradeCount: z.int(),
});

const pointSchema = z.object({
  at: instantSchema,
  totalUsd: decimalSchema,
  /** The opening value, plus added, less withdrawn and spent, up to this point. */
  withoutEarningsUsd: decimalSchema,
  estimated: z.boolean(),
  events: pointEventsSchema.optional(),
});

const changeSchema = z.object({
  openedAt: instantSchema,
  openingUsd: decimalSchema,
  addedUsd: decimalSchema,
  withdrawnUsd: decimalSchema,
  spentUsd: decimalSchema,
  marketUsd: decimalSchema,
  interestUsd: decimalSchema,
  cashbackUsd: decimalSchema,
  feesUsd: decimalSchema,
  earnedUsd: decimalSchema,
  returnPct: decimalSchema,
  marketByAsset: z.array(z.object({ ...assetFields, marketUsd: decimalSchema })),
});

/** The terms that a client needs to recompute today's figures from a price tick. */
const todaySchema = z.object({
  /** The range's growth factor up to the last local midnight. */
  priorGrowth: decimalSchema,
  /** Today's opening value, plus added and refunds: the divisor of today's return. */
  returnBaseUsd: decimalSchema,
  earnedUsd: decimalSchema,
  marketUsd: decimalSchema,
});

const dashboardSchema = balancesSchema.extend({
  range: rangeSchema,
  timeZone: z.string(),
  savingsAprPct: decimalSchema,
  card: z.object({
    status: z.enum(['locked', 'inactive', 'active', 'frozen', 'closed']),
    last4: z.string().nullable(),
    monthSpendUsd: decimalSchema,
  }),
  change: changeSchema,
  today: todaySchema,
  points: z.array(pointSchema),
  /** When the range gains its next point, so that a client reads it again. */
  nextPointAt: instantSchema,
  recentActivity: z.array(activitySchema),
});

export const dashboardRoutes = {
  'GET /balances': {
    summary: 'Read the current balances and holdings',
    access: 'user',
    response: balancesSchema,
  },
  'GET /dashboard': {
    summary: 'Read the balances, their history and its breakdown from one consistent snapshot',
    access: 'user',
    query: z.object({ range: z.string().trim().toLowerCase().pipe(rangeSchema).default('30d') }),
    response: dashboardSchema,
  },
} as const satisfies RouteDefinitions;

export type Holding = z.infer<typeof holdingSchema>;
export type Balances = z.infer<typeof balancesSchema>;
export type PointEvents = z.infer<typeof pointEventsSchema>;
export type HistoryPoint = z.infer<typeof pointSchema>;
export type BalanceChange = z.infer<typeof changeSchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;
