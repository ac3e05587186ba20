import { z } from 'zod';

import { withdrawalActivitySchema } from './activity-item';
import { decimalSchema, quantityInputSchema, symbolSchema } from './fields';
import type { RouteDefinitions } from './route-definition';
import { authorizationSchema } from './webauthn';

/** Checked by `createRecipientSchema`, which needs the user and the catalogue. */
const recipientTextSchema = z.string().max(200, 'This is too long to be an address.');

const withdrawalQuoteSchema = z.object({
  symbol: z.string(),
  /** What the recipient receives. */
  qty: decimalSchema,
  amountUsd: decimalSchema,
  /** Charged on top of `qty`, in the same asset. */
  feeQty: decimalSchema,
  feeUsd: decimalSchema,
});

const withdrawalRequestSchema = z.object({
  symbol: symbolSchema,
  qty: quantityInputSchema,
  /** The quote's fee, which is part of the signed action. */
  feeQty: z.string().regex(/^\d{1,18}(\.\d{1,18})?$/, 'Use the feeQty of the quote.'),
  to: recipientTextSchema,
  authorization: authorizationSchema,
});

export const withdrawalRoutes = {
  'POST /withdrawals/quote': {
    summary: 'Check a withdrawal and get its network fee, before the passkey prompt',
    access: 'user',
    body: z.object({
      symbol: symbolSchema,
      /** `all` is the most that leaves room for the fee. */
      qty: z.union(
        [quantityInputSchema, z.literal('all')],
        'Enter an amount above zero, with at most 18 decimals.',
      ),
      to: recipientTextSchema.optional(),
    }),
    response: withdrawalQuoteSchema,
  },
  'POST /withdrawals': {
    summary: 'Withdraw an asset to an outside address',
    access: 'user',
    idempotent: true,
    body: withdrawalRequestSchema,
    response: withdrawalActivitySchema,
  },
} as const satisfies RouteDefinitions;

export type WithdrawalQuote = z.infer<typeof withdrawalQuoteSchema>;
export type WithdrawalRequest = z.infer<typeof withdrawalRequestSchema>;
