import { z } from 'zod';

import { orderSideSchema, tradeActivitySchema } from './activity-item';
import {
  decimalSchema,
  idParamsSchema,
  instantSchema,
  quantityInputSchema,
  symbolSchema,
  usdInputSchema,
} from './fields';
import type { RouteDefinitions } from './route-definition';
import { authorizationSchema } from './webauthn';

const quoteRequestSchema = z
  .object({
    symbol: symbolSchema,
    side: orderSideSchema,
    /** Excludes the fee. */
    amountUsd: usdInputSchema.optional(),
    qty: quantityInputSchema.optional(),
    /** Buys with all of Spendable, less room for the fee, or sells every available unit. */
    max: z.literal(true).optional(),
  })
  .refine(({ amountUsd, qty, max }) => [amountUsd, qty, max].filter(Boolean).length === 1, {
    error: 'Enter an amount in either dollars or units.',
    path: ['amountUsd'],
  });

const quoteSchema = z.object({
  id: z.uuid(),
  symbol: z.string(),
  side: orderSideSchema,
  priceUsd: decimalSchema,
  qty: decimalSchema,
  /** Excludes the fee. */
  amountUsd: decimalSchema,
  feeUsd: decimalSchema,
  /** What a buy takes from Spendable, or what a sale adds to it. */
  totalUsd: decimalSchema,
  /** By the server's clock. */
  expiresAt: instantSchema,
  /** Set if the market is closed, or closes before `expiresAt`, so that the order may have to rest. */
  restingTerms: z
    .object({
      opensAt: instantSchema,
      /** The deadline to sign the action with, in Unix seconds. An order still unfilled then is released. */
      deadline: z.int(),
    })
    .nullable(),
});

const positionSchema = z.object({
  quantity: decimalSchema,
  /** `quantity` less the units that a sale or withdrawal has reserved. */
  availableQuantity: decimalSchema,
  /** What `quantity` cost, without fees. The gain is its value less this. */
  costUsd: decimalSchema,
  /** Null when `quantity` is zero. */
  avgCostUsd: decimalSchema.nullable(),
  spendableUsd: decimalSchema,
  /** The largest buy whose fee Spendable also covers. */
  maxBuyUsd: decimalSchema,
  feePct: decimalSchema,
  /** Newest first. */
  pendingOrders: z.array(tradeActivitySchema),
});

export const tradingRoutes = {
  'GET /positions/:symbol': {
    summary: "Read the user's position, buying power and pending orders in one asset",
    access: 'user',
    params: z.object({ symbol: symbolSchema }),
    response: positionSchema,
  },
  'POST /quotes': {
    summary: 'Get a quote that is valid for 15 seconds',
    access: 'user',
    body: quoteRequestSchema,
    response: quoteSchema,
  },
  'POST /orders': {
    summary: 'Confirm a quote. The order is pending until its swap is on chain',
    access: 'user',
    idempotent: true,
    body: z.object({ quoteId: z.uuid(), authorization: authorizationSchema }),
    response: tradeActivitySchema,
  },
  'POST /orders/:id/cancel': {
    summary: 'Cancel a resting order. It is pending until its swap is revoked on chain',
    access: 'user',
    params: idParamsSchema,
    response: tradeActivitySchema,
  },
} as const satisfies RouteDefinitions;

export type QuoteRequest = z.infer<typeof quoteRequestSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type Position = z.infer<typeof positionSchema>;
