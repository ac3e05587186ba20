import { z } from 'zod';

import { deletionRequestSchema } from './deletion.api';
import { createTextSchema, decimalSchema, idParamsSchema, instantSchema } from './fields';
import { identityCaseSchema, photoKindSchema } from './identity.api';
import type { RouteDefinitions } from './route-definition';

export type AdminPage<Item> = { items: Item[]; nextCursor: string | null };

function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<AdminPage<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

const listQuerySchema = z.object({
  userId: z.uuid().optional(),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'Use the nextCursor of the previous page.')
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});

const caseSchema = identityCaseSchema.extend({ userId: z.uuid() });
const caseSummarySchema = caseSchema.omit({ details: true, rejectReason: true });
const caseQuerySchema = listQuerySchema.extend({ status: caseSchema.shape.status.optional() });

const decisionSchema = z.discriminatedUnion(
  'approved',
  [
    z.object({ approved: z.literal(true) }),
    z.object({
      approved: z.literal(false),
      reason: createTextSchema(500, 'Give the reason that the user will see.'),
    }),
  ],
  'Set approved to true or false.',
);

const deletionSchema = deletionRequestSchema.extend({ userId: z.uuid(), legalHold: z.boolean() });
const deletionQuerySchema = listQuerySchema.extend({
  status: deletionSchema.shape.status.optional(),
});

const findingSchema = z.object({
  userId: z.uuid(),
  symbol: z.string(),
  chainQty: decimalSchema,
  ledgerQty: decimalSchema,
  unsettledQty: decimalSchema,
  foundAt: instantSchema,
});

const auditEventSchema = z.object({
  at: instantSchema,
  staffName: z.string(),
  action: z.enum([
    'listIdentityCases',
    'readIdentityCase',
    'readIdentityPhoto',
    'approveIdentityCase',
    'rejectIdentityCase',
    'listDeletionRequests',
    'placeLegalHold',
    'liftLegalHold',
    'listFindings',
    'listAuditEvents',
  ]),
  /** Null for a list, and once the user is erased. */
  userId: z.uuid().nullable(),
  caseId: z.uuid().nullable(),
});

export const adminRoutes = {
  'GET /admin/identity-cases': {
    summary: 'List identity cases without their personal details, oldest first',
    access: 'staff',
    query: caseQuerySchema,
    response: createPageSchema(caseSummarySchema),
  },
  'GET /admin/identity-cases/:id': {
    summary: 'Read an identity case with its personal details',
    access: 'staff',
    params: idParamsSchema,
    response: caseSchema,
  },
  'GET /admin/identity-cases/:id/photos/:kind': {
    summary: 'Read one photo of an identity case',
    access: 'staff',
    params: idParamsSchema.extend({ kind: photoKindSchema }),
    response: z.object({ jpegBase64: z.string() }),
  },
  'POST /admin/identity-cases/:id/decision': {
    summary: 'Approve an identity case and issue the card, or reject it with a reason',
    access: 'staff',
    params: idParamsSchema,
    body: decisionSchema,
    response: caseSummarySchema,
  },
  'GET /admin/deletion-requests': {
    summary: 'List deletion requests, oldest first',
    access: 'staff',
    query: deletionQuerySchema,
    response: createPageSchema(deletionSchema),
  },
  'PATCH /admin/deletion-requests/:userId': {
    summary: 'Place or lift a legal hold, which postpones erasure',
    access: 'staff',
    params: z.object({ userId: z.uuid() }),
    body: z.object({ legalHold: z.boolean() }),
    response: deletionSchema,
  },
  'GET /admin/findings': {
    summary: 'List the balances on which the chain and the ledger disagree',
    access: 'staff',
    query: listQuerySchema,
    response: createPageSchema(findingSchema),
  },
  'GET /admin/audit-events': {
    summary: 'List what staff read and decided, newest first',
    access: 'staff',
    query: listQuerySchema,
    response: createPageSchema(auditEventSchema),
  },
} as const satisfies RouteDefinitions;

export type AdminListQuery = z.infer<typeof listQuerySchema>;
export type IdentityCaseQuery = z.infer<typeof caseQuerySchema>;
export type IdentityCaseSummary = z.infer<typeof caseSummarySchema>;
export type IdentityDecision = z.infer<typeof decisionSchema>;
export type DeletionRequestQuery = z.infer<typeof deletionQuerySchema>;
export type AdminDeletionRequest = z.infer<typeof deletionSchema>;
export type AdminFinding = z.infer<typeof findingSchema>;
export type AuditEvent = z.infer<typeof auditEventSchema>;
