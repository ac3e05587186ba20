import { randomUUID } from 'node:crypto';

import {
  addLocalDays,
  getDayEnd,
  getDayStart,
  getLocalDate,
  type LocalDate,
} from '@common/local-date';
import {
  applyPercent,
  CASH_SYMBOL,
  convertCashToCents,
  convertCentsToCash,
  PRICE_UNITS_PER_CENT,
  serializeUsd,
} from '@common/money';
import { divideIntegers } from '@common/decimal';
import { updateUser } from '@server/database/users.repository';
import type { User } from '@server/database/users.schema';

import { saveActivity } from './activity.repository';
import { postEntries } from './post-entries';
import { getBalance, type UserTransaction } from './user-transaction';

const DAYS_PER_YEAR = 365n;

type OpenDay = Pick<User, 'openDate' | 'openDateStartsAt' | 'openDateEndsAt'>;

export function getOpenDay(openDate: LocalDate, timeZone: string): OpenDay {
  return {
    openDate,
    openDateStartsAt: getDayStart(openDate, timeZone),
    openDateEndsAt: getDayEnd(openDate, timeZone),
  };
}

/** Posts the open day's interest as that day's last entry. */
async function postInterest(transaction: UserTransaction): Promise<void> {
  const { user, context } = transaction;
  const aprPct = context.settings.savingsAprPct;
  const principal = convertCashToCents(getBalance(transaction, CASH_SYMBOL).savings);
  // Rounding the 18th decimal up completes a cent on the same day as exact arithmetic would.
  const dailyInterest = divideIntegers(
    applyPercent(principal * PRICE_UNITS_PER_CENT, aprPct),
    DAYS_PER_YEAR,
    'up',
  );
  const accrued = user.accruedInterest + dailyInterest;
  const amount = accrued / PRICE_UNITS_PER_CENT;
  user.accruedInterest = accrued % PRICE_UNITS_PER_CENT;
  user.paidInterest += amount;
  if (amount === 0n) return;

  const id = randomUUID();
  const closingTransaction = { ...transaction, now: new Date(user.openDateEndsAt.getTime() - 1) };
  await postEntries(closingTransaction, [
    {
      referenceId: id,
      symbol: CASH_SYMBOL,
      from: 'interest',
      to: 'savings',
      quantity: convertCentsToCash(amount),
      settlesLater: true,
    },
  ]);
  await saveActivity(closingTransaction, {
    id,
    kind: 'interest',
    at: closingTransaction.now.toISOString(),
    amountUsd: serializeUsd(amount),
    aprPct,
    principalUsd: serializeUsd(principal),
  });
}

/** Closes each local day that ended by `transaction.now`, once and in order. */
export async function closeEndedDays(transaction: UserTransaction): Promise<void> {
  const { db, user, now } = transaction;
  if (now < user.openDateEndsAt) return;

  const today = getLocalDate(now, user.timeZone);
  const hasSavings = getBalance(transaction, CASH_SYMBOL).savings > 0n;
  while (user.openDate < today) {
    await postInterest(transaction);
    Object.assign(
      user,
      getOpenDay(hasSavings ? addLocalDays(user.openDate, 1) : today, user.timeZone),
    );
  }
  const { openDate, openDateStartsAt, openDateEndsAt, accruedInterest, paidInterest } = user;
  await updateUser(db, user.id, {
    openDate,
    openDateStartsAt,
    openDateEndsAt,
    accruedInterest,
    paidInterest,
  });
}
