import { z } from 'zod';

import type { ServerAction } from '../signed-actions';
import { decimalSchema, instantSchema } from './fields';
import type { RouteDefinitions } from './route-definition';
import { authorizationSchema } from './webauthn';

export const REQUEST_DELETION_ACTION: ServerAction = {
  type: 'Approve',
  operation: 'requestDeletion',
};

const blockerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['spendable', 'owed', 'onHold', 'savings']), amountUsd: decimalSchema }),
  z.object({
    kind: z.literal('holding'),
    symbol: z.string(),
    assetName: z.string(),
    qty: decimalSchema,
  }),
  z.object({ kind: z.enum(['pendingTransfer', 'pendingOrder']) }),
]);

export const deletionRequestSchema = z.object({
  /** A request is `stopped` once a balance is no longer zero. The account is then open again. */
  status: z.enum(['scheduled', 'stopped']),
  requestedAt: instantSchema,
  eraseAfter: instantSchema,
});

const deletionStatusSchema = z.object({
  /** Deletion can be requested only while this is empty. */
  blockers: z.array(blockerSchema),
  retentionDays: z.int(),
  request: deletionRequestSchema.nullable(),
});

export const deletionRoutes = {
  'GET /deletion': {
    summary: 'List what blocks deletion, and read the latest request',
    access: 'user',
    response: deletionStatusSchema,
  },
  'POST /deletion': {
    summary: 'Close the card, end every session and schedule erasure',
    access: 'user',
    body: z.object({ authorization: authorizationSchema }),
    response: deletionRequestSchema,
  },
} as const satisfies RouteDefinitions;

export type DeletionBlocker = z.infer<typeof blockerSchema>;
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
export type DeletionStatus = z.infer<typeof deletionStatusSchema>;
