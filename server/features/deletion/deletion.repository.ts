import { and, eq, gt, gte, lt, lte, ne, not, or } from 'drizzle-orm';

import type { DeletionRequestQuery } from '@common/api/admin.api';
import { ApiError } from '@common/api/api-error';
import { CASH_SYMBOL, convertCentsToCash } from '@common/money';
import type { Executor } from '@server/database/client';
import { users } from '@server/database/users.schema';
import { balances } from '@server/ledger/ledger.schema';

import { deletionRequests, type DeletionRequestRow } from './deletion.schema';

export type DeletionSchedule = Pick<DeletionRequestRow, 'status' | 'requestedAt' | 'eraseAfter'>;

const isScheduled = eq(deletionRequests.status, 'scheduled');

export async function saveDeletionRequest(
  db: Executor,
  userId: string,
  schedule: DeletionSchedule,
): Promise<void> {
  await db
    .insert(deletionRequests)
    .values({ userId, ...schedule })
    .onConflictDoUpdate({ target: deletionRequests.userId, set: schedule });
}

export async function updateDeletionRequest(
  db: Executor,
  userId: string,
  changes: Partial<Pick<DeletionRequestRow, 'status' | 'legalHold'>>,
): Promise<DeletionRequestRow> {
  const [row] = await db
    .update(deletionRequests)
    .set(changes)
    .where(eq(deletionRequests.userId, userId))
    .returning();
  if (!row) throw new ApiError('not_found', 'This user has not requested deletion.');
  return row;
}

export async function findDeletionRequest(
  db: Executor,
  userId: string,
): Promise<DeletionRequestRow | undefined> {
  const [row] = await db.select().from(deletionRequests).where(eq(deletionRequests.userId, userId));
  return row;
}

export function listDeletionRequests(
  db: Executor,
  { userId, status, cursor, limit }: DeletionRequestQuery,
): Promise<DeletionRequestRow[]> {
  return db
    .select()
    .from(deletionRequests)
    .where(
      and(
        userId ? eq(deletionRequests.userId, userId) : undefined,
        status ? eq(deletionRequests.status, status) : undefined,
        cursor ? gt(deletionRequests.sequence, Number(cursor)) : undefined,
      ),
    )
    .orderBy(deletionRequests.sequence)
    .limit(limit);
}

/** Returns the users who await erasure and have a balance that `listBalanceBlockers` reports. */
export async function listFundedUserIds(db: Executor): Promise<string[]> {
  const { symbol, available, held, savings } = balances;
  const isNonzero = or(
    lt(available, 0n),
    gte(available, convertCentsToCash(1n)),
    and(ne(symbol, CASH_SYMBOL), gt(available, 0n)),
    gt(held, 0n),
    gt(savings, 0n),
  );
  const rows = await db
    .selectDistinct({ userId: deletionRequests.userId })
    .from(deletionRequests)
    .innerJoin(balances, eq(balances.userId, deletionRequests.userId))
    .where(and(isScheduled, isNonzero));
  return rows.map((row) => row.userId);
}

export async function listUserIdsDueForErasure(db: Executor, now: Date): Promise<string[]> {
  const rows = await db
    .select({ userId: deletionRequests.userId })
    .from(deletionRequests)
    .where(
      and(isScheduled, lte(deletionRequests.eraseAfter, now), not(deletionRequests.legalHold)),
    );
  return rows.map((row) => row.userId);
}

/** Cascades to every table of user data. */
export async function deleteUser(db: Executor, userId: string): Promise<void> {
  await db.delete(users).where(eq(users.id, userId));
}
