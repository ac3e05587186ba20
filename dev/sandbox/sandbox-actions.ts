import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { ApiError } from '@common/api/api-error';
import { parseUsd, serializeUsd, USD_DECIMALS } from '@common/money';
import { parseTypedAmount } from '@common/typed-amount';
import { createCardTerminal } from '@dev/card/card-terminal';
import { decideIdentity } from '@dev/client/identity-actions';
import type { Stack } from '@dev/stack/stack';
import { getAsset } from '@server/catalogue';
import { getUser } from '@server/database/users.repository';
import { cards } from '@server/features/card/card.schema';

const userId = z.uuid('Choose an account.');

export const accountActionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('deposit'), userId, symbol: z.string(), amount: z.string() }),
  z.object({
    action: z.literal(['authorize', 'pay']),
    userId,
    merchant: z.string(),
    mcc: z.string(),
    amount: z.string(),
  }),
  z.object({ action: z.literal(['approve', 'reject']), userId, reason: z.string() }),
]);

type AccountAction = z.infer<typeof accountActionSchema>;

function parseAmount(text: string, decimals: number): string {
  const { amount, error } = parseTypedAmount(text, decimals);
  if (amount === undefined) throw new ApiError('invalid', error);
  return amount;
}

async function sendDeposit(
  { chain, context }: Stack,
  request: Extract<AccountAction, { action: 'deposit' }>,
): Promise<string> {
  const { symbol, decimals } = getAsset(context.catalogue, request.symbol);
  const amount = parseAmount(request.amount, decimals);
  const { address } = await getUser(context.database, request.userId);
  await chain.sendAsset(symbol, address, amount);
  return `Sent ${amount} ${symbol}. It confirms in a few seconds.`;
}

async function payByCard(
  stack: Stack,
  request: Extract<AccountAction, { merchant: string }>,
): Promise<string> {
  const usd = serializeUsd(parseUsd(parseAmount(request.amount, USD_DECIMALS)));
  const [card] = await stack.context.database
    .select({ id: cards.id })
    .from(cards)
    .where(eq(cards.userId, request.userId));
  if (!card)
    throw new ApiError('unverified', 'This account has no card. Verify its identity first.');

  const terminal = createCardTerminal(stack, card.id);
  const payment = { ref: randomUUID(), usd, merchant: request.merchant, mcc: request.mcc };
  const { reason } = await terminal.authorize(payment);
  if (reason) return `Declined: ${reason}.`;
  if (request.action === 'authorize') return `Approved. $${usd} is on hold.`;
  await terminal.clear(payment);
  return `Approved and settled $${usd}.`;
}

/** Returns a sentence that describes the result. */
export async function performAccountAction(stack: Stack, request: AccountAction): Promise<string> {
  if (request.action === 'deposit') return sendDeposit(stack, request);
  if ('merchant' in request) return payByCard(stack, request);

  const { kycStatus } = await getUser(stack.context.database, request.userId);
  if (kycStatus !== 'pending')
    throw new ApiError('conflict', 'This account has no identity check waiting.');
  const { status } = await decideIdentity(stack, request.userId, {
    approved: request.action === 'approve',
    reason: request.reason,
  });
  return `The identity check is ${status}.`;
}
