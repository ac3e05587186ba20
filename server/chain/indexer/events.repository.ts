import { and, eq, gt, lte } from 'drizzle-orm';

import { sumIntegers } from '@common/decimal';
import type { Quantity } from '@common/money';
import { changeNativeBalance } from '@server/chain/accounts/accounts.repository';
import {
  chainCursors,
  chainEvents,
  type Cursor,
  type StoredEvent,
} from '@server/chain/chain.schema';
import type { Executor } from '@server/database/client';

export async function findCursor(db: Executor): Promise<Cursor | undefined> {
  const [cursor] = await db.select().from(chainCursors);
  return cursor;
}

/** Returns false, and changes nothing, if the stored cursor is no longer `previous`. */
export async function replaceCursor(
  db: Executor,
  previous: Cursor,
  next: Cursor,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(chainCursors)
    .values(next)
    .onConflictDoUpdate({
      target: chainCursors.chainId,
      set: next,
      setWhere: eq(chainCursors.headHash, previous.headHash),
    });
  return rowCount === 1;
}

export async function markEventsRemovedAfter(db: Executor, blockNumber: bigint): Promise<void> {
  const removedEvents = await db
    .update(chainEvents)
    .set({ blockNumber: null, dueBlockNumber: blockNumber })
    .where(gt(chainEvents.blockNumber, blockNumber))
    .returning();
  for (const { userId, nativeChange } of removedEvents) {
    await changeNativeBalance(db, userId, -nativeChange);
  }
}

/** An event that was marked as removed is restored. */
export async function saveEvent(db: Executor, event: StoredEvent): Promise<void> {
  await db
    .insert(chainEvents)
    .values(event)
    .onConflictDoUpdate({ target: [chainEvents.userId, chainEvents.id], set: event });
  await changeNativeBalance(db, event.userId, event.nativeChange);
}

export async function listUserIdsWithDueEvents(db: Executor, cursor: Cursor): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: chainEvents.userId })
    .from(chainEvents)
    .where(lte(chainEvents.dueBlockNumber, cursor.headNumber));
  return rows.map((row) => row.userId);
}

/** Returns the user's due events in the chain's order. */
export function lockDueEvents(
  db: Executor,
  userId: string,
  cursor: Cursor,
): Promise<StoredEvent[]> {
  return db
    .select()
    .from(chainEvents)
    .where(and(eq(chainEvents.userId, userId), lte(chainEvents.dueBlockNumber, cursor.headNumber)))
    .orderBy(chainEvents.blockNumber, chainEvents.logIndex)
    .for('update');
}

export async function updateEvent(
  db: Executor,
  { userId, id }: StoredEvent,
  changes: Partial<StoredEvent>,
): Promise<void> {
  await db
    .update(chainEvents)
    .set(changes)
    .where(and(eq(chainEvents.userId, userId), eq(chainEvents.id, id)));
}

export async function deleteEvent(db: Executor, { userId, id }: StoredEvent): Promise<void> {
  await db.delete(chainEvents).where(and(eq(chainEvents.userId, userId), eq(chainEvents.id, id)));
}

export async function hasUnconfirmedEvents(db: Executor, cursor: Cursor): Promise<boolean> {
  return (await db.$count(chainEvents, gt(chainEvents.blockNumber, cursor.confirmedNumber))) > 0;
}

export async function hasUnbookedEvents(db: Executor, userId: string): Promise<boolean> {
  return (await db.$count(chainEvents, eq(chainEvents.userId, userId))) > 0;
}

export async function sumUnbookedDeposits(
  db: Executor,
  userId: string,
  symbol: string,
): Promise<Quantity> {
  const rows = await db.select().from(chainEvents).where(eq(chainEvents.userId, userId));
  return sumIntegers(
    rows.map(({ event }) =>
      event.kind === 'deposit' && event.symbol === symbol ? event.quantity : 0n,
    ),
  );
}
