import { z } from 'zod';

import { savingsMoveActivitySchema } from './activity-item';
import { decimalSchema, usdInputSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

const savingsSchema = z.object({
  balanceUsd: decimalSchema,
  /** Interest below one cent, carried into the next day. */
  accruedUsd: decimalSchema,
  aprPct: decimalSchema,
  interestToDateUsd: decimalSchema,
  spendableUsd: decimalSchema,
});

const moveRoute = {
  access: 'user',
  idempotent: true,
  body: z.object({ amountUsd: usdInputSchema }),
  response: savingsMoveActivitySchema,
} as const;

export const savingsRoutes = {
  'GET /savings': { summary: 'Read the savings position', access: 'user', response: savingsSchema },
  'POST /savings/in': { ...moveRoute, summary: 'Move money from Spendable into Savings' },
  'POST /savings/out': { ...moveRoute, summary: 'Move money from Savings into Spendable' },
} as const satisfies RouteDefinitions;

export type Savings = z.infer<typeof savingsSchema>;
