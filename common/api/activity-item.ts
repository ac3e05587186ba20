import { z } from 'zod';

import { decimalSchema, instantSchema } from './fields';

export const spendingCategorySchema = z.enum([
  'groceries',
  'dining',
  'transport',
  'entertainment',
  'shopping',
  'travel',
  'bills',
  'other',
]);

export const declineReasonSchema = z.enum(['unverified', 'frozen', 'limit', 'insufficient']);

export const orderSideSchema = z.enum(['buy', 'sell']);

const baseSchema = z.object({
  id: z.uuid(),
  /** When the item changed the total, or when it was created if it has not. */
  at: instantSchema,
  /** Excludes fees. Unsigned, except for cashback that a refund took back. */
  amountUsd: decimalSchema,
});

const assetFields = { symbol: z.string(), assetName: z.string(), qty: decimalSchema };

const merchantFields = {
  merchantName: z.string(),
  mcc: z.string(),
  category: spendingCategorySchema,
  originalAmount: decimalSchema,
  originalCurrency: z.string(),
};

const transferFields = {
  ...assetFields,
  status: z.enum(['pending', 'confirmed', 'failed']),
  network: z.string(),
  /** The sender of a deposit, or the recipient of a withdrawal. */
  address: z.string().nullable(),
  txHash: z.string().nullable(),
  createdAt: instantSchema,
};

export const tradeActivitySchema = baseSchema.extend({
  kind: z.literal('trade'),
  ...assetFields,
  side: orderSideSchema,
  status: z.enum(['pending', 'filled', 'failed', 'cancelled']),
  priceUsd: decimalSchema,
  feeUsd: decimalSchema,
  /** The order waits for its market to open, and the user can cancel it. */
  resting: z.boolean(),
  /** The server placed the order to fund a card purchase. */
  autoSell: z.boolean(),
  cancelReason: z.enum(['user', 'priceMoved', 'expired', 'passkeyRemoved']).nullable(),
  txHash: z.string().nullable(),
  createdAt: instantSchema,
  filledAt: instantSchema.nullable(),
});

const purchaseActivitySchema = baseSchema.extend({
  kind: z.literal('purchase'),
  ...merchantFields,
  status: z.enum(['authorized', 'settled', 'declined', 'reversed']),
  declineReason: declineReasonSchema.nullable(),
  cashbackUsd: decimalSchema,
  createdAt: instantSchema,
});

export const withdrawalActivitySchema = baseSchema.extend({
  kind: z.literal('withdrawal'),
  ...transferFields,
  feeUsd: decimalSchema,
});

export const savingsMoveActivitySchema = baseSchema.extend({
  kind: z.literal('savingsMove'),
  direction: z.enum(['in', 'out']),
});

export const activitySchema = z.discriminatedUnion('kind', [
  tradeActivitySchema,
  purchaseActivitySchema,
  withdrawalActivitySchema,
  savingsMoveActivitySchema,
  baseSchema.extend({
    kind: z.literal('refund'),
    ...merchantFields,
    purchaseId: z.uuid().nullable(),
  }),
  baseSchema.extend({
    kind: z.literal('deposit'),
    ...transferFields,
    /** Null until the asset has a price. */
    amountUsd: decimalSchema.nullable(),
    confirmations: z.int(),
    requiredConfirmations: z.int(),
  }),
  baseSchema.extend({
    kind: z.literal('cashback'),
    ratePct: decimalSchema,
    merchantName: z.string(),
    purchaseId: z.uuid().nullable(),
  }),
  baseSchema.extend({
    kind: z.literal('interest'),
    aprPct: decimalSchema,
    principalUsd: decimalSchema,
  }),
]);

export type SpendingCategory = z.infer<typeof spendingCategorySchema>;
export type DeclineReason = z.infer<typeof declineReasonSchema>;
export type OrderSide = z.infer<typeof orderSideSchema>;
export type Activity = z.infer<typeof activitySchema>;
export type ActivityOfKind<Kind extends Activity['kind']> = Extract<Activity, { kind: Kind }>;
