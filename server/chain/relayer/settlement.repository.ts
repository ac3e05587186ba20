import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';

import { CASH_SYMBOL } from '@common/money';
import { chainRelays, exitNotices, settlementDeferrals } from '@server/chain/chain.schema';
import type { Executor } from '@server/database/client';
import { balances } from '@server/ledger/ledger.schema';

const RETRY_DELAY_MINUTES = 5;

/** Returns the users with an unsettled balance or an exit notice, and no settlement that is open or deferred. */
export async function listUserIdsToSettle(
  db: Executor,
  now: Date,
  limit: number,
): Promise<string[]> {
  const open = db
    .select({ userId: chainRelays.userId })
    .from(chainRelays)
    .where(isNull(chainRelays.actionId));
  const deferred = db
    .select({ userId: settlementDeferrals.userId })
    .from(settlementDeferrals)
    .leftJoin(
      balances,
      and(eq(balances.userId, settlementDeferrals.userId), eq(balances.symbol, CASH_SYMBOL)),
    )
    .where(
      and(
        gt(settlementDeferrals.retryAt, now),
        eq(settlementDeferrals.unsettledCash, sql`coalesce(${balances.unsettled}, 0)`),
      ),
    );
  const rows = await db
    .select({ userId: balances.userId })
    .from(balances)
    .where(sql`${balances.unsettled} <> 0`)
    .union(db.select({ userId: exitNotices.userId }).from(exitNotices))
    .except(open)
    .except(deferred)
    .limit(limit);
  return rows.map((row) => row.userId);
}

export async function deferSettlement(
  db: Executor,
  userId: string,
  unsettledCash: bigint,
  now: Date,
): Promise<void> {
  const deferral = { userId, unsettledCash, retryAt: addMinutes(now, RETRY_DELAY_MINUTES) };
  await db
    .insert(settlementDeferrals)
    .values(deferral)
    .onConflictDoUpdate({ target: settlementDeferrals.userId, set: deferral });
}

export async function resumeSettlement(db: Executor, userId: string): Promise<void> {
  await db.delete(settlementDeferrals).where(eq(settlementDeferrals.userId, userId));
}
