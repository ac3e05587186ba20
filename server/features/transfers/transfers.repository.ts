import { and, eq, gte, ne, sum } from 'drizzle-orm';

import type { Cents } from '@common/money';
import { hasUnbookedEvents } from '@server/chain/indexer/events.repository';
import type { Executor } from '@server/database/client';

import { withdrawals, type Withdrawal } from './transfers.schema';

const isPending = eq(withdrawals.status, 'pending');

export async function insertWithdrawal(db: Executor, withdrawal: Withdrawal): Promise<void> {
  await db.insert(withdrawals).values(withdrawal);
}

export async function closeWithdrawal(
  db: Executor,
  id: string,
  status: 'confirmed' | 'failed',
): Promise<Withdrawal> {
  const [withdrawal] = await db
    .update(withdrawals)
    .set({ status })
    .where(and(eq(withdrawals.id, id), isPending))
    .returning();
  if (!withdrawal) throw new Error(`No pending withdrawal has id ${id}`);
  return withdrawal;
}

/** Adds up the pending and confirmed withdrawals requested at or after `since`. */
export async function sumWithdrawalsSince(
  db: Executor,
  userId: string,
  since: Date,
): Promise<Cents> {
  const [row] = await db
    .select({ total: sum(withdrawals.value) })
    .from(withdrawals)
    .where(
      and(
        eq(withdrawals.userId, userId),
        gte(withdrawals.createdAt, since),
        ne(withdrawals.status, 'failed'),
      ),
    );
  return BigInt(row?.total ?? 0);
}

/** True while a withdrawal is pending, or the chain has anything for the user that is not booked yet. */
export async function hasPendingTransfers(db: Executor, userId: string): Promise<boolean> {
  const pendingCount = await db.$count(withdrawals, and(eq(withdrawals.userId, userId), isPending));
  return pendingCount > 0 || hasUnbookedEvents(db, userId);
}
