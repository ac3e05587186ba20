import { randomUUID } from 'node:crypto';

import type { ActivityOfKind } from '@common/api/activity-item';
import { ApiError } from '@common/api/api-error';
import type { Savings } from '@common/api/savings.api';
import { groupThousands } from '@common/display-digits';
import {
  CASH_SYMBOL,
  convertCashToCents,
  convertCentsToCash,
  serializePrice,
  serializeUsd,
  type Cents,
} from '@common/money';
import type { ServerContext } from '@server/context';
import { closeEndedDays } from '@server/ledger/day-close';
import { postInternalMove } from '@server/ledger/post-entries';
import { withUserLock } from '@server/ledger/user-lock';
import {
  getBalance,
  getSpendable,
  requireSpendable,
  type UserTransaction,
} from '@server/ledger/user-transaction';
import { runIndependently } from '@server/run-independently';

import { listUserIdsWithInterestDue } from './savings.repository';

type SavingsMove = ActivityOfKind<'savingsMove'>;

const MOVE_ACCOUNTS = {
  in: { from: 'available', to: 'savings' },
  out: { from: 'savings', to: 'available' },
} as const;

function getPrincipal(transaction: UserTransaction): Cents {
  return convertCashToCents(getBalance(transaction, CASH_SYMBOL).savings);
}

async function postMove(
  transaction: UserTransaction,
  direction: SavingsMove['direction'],
  amount: Cents,
): Promise<SavingsMove> {
  const id = randomUUID();
  const entry = {
    referenceId: id,
    symbol: CASH_SYMBOL,
    ...MOVE_ACCOUNTS[direction],
    quantity: convertCentsToCash(amount),
  };
  return postInternalMove(transaction, entry, {
    id,
    kind: 'savingsMove',
    direction,
    at: transaction.now.toISOString(),
    amountUsd: serializeUsd(amount),
  });
}

export function moveIntoSavings(transaction: UserTransaction, amount: Cents): Promise<SavingsMove> {
  requireSpendable(transaction, amount);
  return postMove(transaction, 'in', amount);
}

export function moveOutOfSavings(
  transaction: UserTransaction,
  amount: Cents,
): Promise<SavingsMove> {
  const principal = getPrincipal(transaction);
  if (amount > principal) {
    throw new ApiError(
      'insufficient',
      `That is more than the $${groupThousands(serializeUsd(principal))} in your savings.`,
    );
  }
  return postMove(transaction, 'out', amount);
}

export function getSavings(context: ServerContext, userId: string): Promise<Savings> {
  return withUserLock(context, userId, async (transaction) => ({
    balanceUsd: serializeUsd(getPrincipal(transaction)),
    accruedUsd: serializePrice(transaction.user.accruedInterest),
    aprPct: context.settings.savingsAprPct,
    interestToDateUsd: serializeUsd(transaction.user.paidInterest),
    spendableUsd: serializeUsd(getSpendable(transaction)),
  }));
}

/** Users without savings need no timed close: their next write closes their ended days. */
export async function payDueInterest(context: ServerContext): Promise<void> {
  const userIds = await listUserIdsWithInterestDue(context.database, context.clock.now());
  await runIndependently(userIds, (userId) => withUserLock(context, userId, closeEndedDays));
}
