import type { CashbackProgress, CashbackTier } from '@common/api/card.api';
import { addLocalDays, getMonthStartDate } from '@common/local-date';
import { sumCardSpend } from '@server/ledger/snapshots.repository';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { describeCashbackProgress, getCashbackTier } from './cashback-tiers';

export async function getCurrentCashbackTier({ db, user }: UserTransaction): Promise<CashbackTier> {
  const monthStart = getMonthStartDate(user.openDate);
  const previousMonthStart = getMonthStartDate(addLocalDays(monthStart, -1));
  return getCashbackTier(await sumCardSpend(db, user.id, previousMonthStart, monthStart));
}

export async function getCashbackProgress(transaction: UserTransaction): Promise<CashbackProgress> {
  const { db, user } = transaction;
  const tomorrow = addLocalDays(user.openDate, 1);
  const monthSpend = await sumCardSpend(db, user.id, getMonthStartDate(user.openDate), tomorrow);
  return describeCashbackProgress(await getCurrentCashbackTier(transaction), monthSpend);
}
