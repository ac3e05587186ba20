import { z } from 'zod';

import { declineReasonSchema } from './activity-item';
import { createTextSchema, usdInputSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

const identifierSchema = createTextSchema(128, 'Send an identifier of 1 to 128 characters.');

const cardReferenceSchema = z.union(
  [z.object({ id: z.uuid() }), z.object({ number: z.string().regex(/^\d{16}$/) })],
  'Identify the card by its id or by its 16-digit number.',
);

const merchantSchema = z.object({
  name: createTextSchema(200, "Send the merchant's name."),
  mcc: z.string().regex(/^\d{4}$/, 'Use a merchant category code of 4 digits.'),
});

const originalAmountSchema = z.object({
  amount: z.string().regex(/^\d{1,15}(\.\d{1,4})?$/, 'Use an amount with at most 4 decimals.'),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Use an ISO 4217 currency code such as EUR.'),
});

const baseMessageSchema = z.object({
  /** Unique among the card's messages. A repeat carries the same `id`. */
  id: identifierSchema,
  card: cardReferenceSchema,
  /** Shared by all the messages of one purchase. */
  purchaseRef: identifierSchema,
});

const paymentMessageSchema = baseMessageSchema.extend({
  amountUsd: usdInputSchema,
  /** What the merchant charged, before the network converted it to `amountUsd`. */
  original: originalAmountSchema.optional(),
  merchant: merchantSchema.optional(),
});

const networkMessageSchema = z.discriminatedUnion(
  'type',
  [
    paymentMessageSchema.extend({
      type: z.literal('authorization'),
      /** Zero checks the card's status only. */
      amountUsd: z.union(
        [usdInputSchema, z.enum(['0', '0.0', '0.00'])],
        'Enter an amount in dollars with at most 2 decimals.',
      ),
      merchant: merchantSchema,
    }),
    paymentMessageSchema.extend({ type: z.literal('increment') }),
    baseMessageSchema.extend({
      type: z.literal('reversal'),
      /** Omitted for a full reversal. */
      amountUsd: usdInputSchema.optional(),
    }),
    baseMessageSchema.extend({ type: z.literal('expiry') }),
    paymentMessageSchema.extend({ type: z.literal('clearing'), final: z.boolean() }),
    paymentMessageSchema.extend({
      type: z.literal('refund'),
      /** Omitted if the network cannot link the refund to a purchase. */
      purchaseRef: identifierSchema.optional(),
    }),
  ],
  'Set type to authorization, increment, reversal, expiry, clearing or refund.',
);

const networkAnswerSchema = z.object({
  approved: z.boolean(),
  reason: declineReasonSchema.nullable(),
});

export const cardNetworkRoutes = {
  'POST /card-network/messages': {
    summary: 'Receive one message from the card network',
    access: 'cardNetwork',
    body: networkMessageSchema,
    response: networkAnswerSchema,
  },
} as const satisfies RouteDefinitions;

export type CardReference = z.infer<typeof cardReferenceSchema>;
export type Merchant = z.infer<typeof merchantSchema>;
export type OriginalAmount = z.infer<typeof originalAmountSchema>;
export type NetworkMessage = z.infer<typeof networkMessageSchema>;
export type MessageOfType<Type extends NetworkMessage['type']> = Extract<
  NetworkMessage,
  { type: Type }
>;
export type NetworkAnswer = z.infer<typeof networkAnswerSchema>;
