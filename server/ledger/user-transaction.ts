import { ApiError } from '@common/api/api-error';
import { groupThousands } from '@common/display-digits';
import { CASH_SYMBOL, convertCashToCents, serializeUsd, type Cents } from '@common/money';
import type { ServerContext } from '@server/context';
import type { Executor } from '@server/database/client';
import type { User } from '@server/database/users.schema';

import { createEmptyBalance, type Balance } from './balance';

/** A database transaction that holds one user's row lock. `withUserLock` opens it. */
export type UserTransaction = {
  /** Has no `database`: every query goes through `db`. */
  context: Omit<ServerContext, 'database'>;
  db: Executor;
  user: User;
  now: Date;
  /** `postEntries` keeps these current. */
  balances: Map<string, Balance>;
};

export function getBalance(
  { balances }: Pick<UserTransaction, 'balances'>,
  symbol: string,
): Balance {
  return balances.get(symbol) ?? createEmptyBalance(symbol);
}

export function getSpendable(transaction: Pick<UserTransaction, 'balances'>): Cents {
  return convertCashToCents(getBalance(transaction, CASH_SYMBOL).available);
}

/** Refuses unless Spendable covers `amount`. With an `amount` of zero, it refuses only while money is owed. */
export function requireSpendable(transaction: UserTransaction, amount: Cents): void {
  const spendable = getSpendable(transaction);
  if (spendable < 0n) {
    throw new ApiError(
      'insufficient',
      `You owe $${groupThousands(serializeUsd(-spendable))} for card purchases. Repay it first.`,
    );
  }
  if (spendable < amount) {
    throw new ApiError(
      'insufficient',
      `That is more than the $${groupThousands(serializeUsd(spendable))} you can spend.`,
    );
  }
}
