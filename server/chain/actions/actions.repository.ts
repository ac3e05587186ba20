import { and, eq, inArray, lt, ne } from 'drizzle-orm';

import { chainActions, type StoredAction } from '@server/chain/chain.schema';
import type { Executor } from '@server/database/client';

export async function insertAction(db: Executor, action: Omit<StoredAction, 'id'>): Promise<void> {
  await db.insert(chainActions).values(action);
}

/** Returns the user's open actions, oldest first. */
export function listActions(db: Executor, userId: string): Promise<StoredAction[]> {
  return db
    .select()
    .from(chainActions)
    .where(eq(chainActions.userId, userId))
    .orderBy(chainActions.id);
}

export async function findAction(
  db: Executor,
  userId: string,
  referenceId: string,
): Promise<StoredAction | undefined> {
  const [action] = await db
    .select()
    .from(chainActions)
    .where(and(eq(chainActions.userId, userId), eq(chainActions.referenceId, referenceId)));
  return action;
}

export async function updateAction(
  db: Executor,
  id: number,
  changes: Partial<Pick<StoredAction, 'status' | 'call'>>,
): Promise<void> {
  await db.update(chainActions).set(changes).where(eq(chainActions.id, id));
}

export async function deleteAction(db: Executor, id: number): Promise<StoredAction> {
  const [action] = await db.delete(chainActions).where(eq(chainActions.id, id)).returning();
  if (!action) throw new Error(`No open action has id ${id}`);
  return action;
}

export async function listUserIdsWithQueuedActions(db: Executor): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: chainActions.userId })
    .from(chainActions)
    .where(inArray(chainActions.status, ['toExecute', 'toRevoke']));
  return rows.map((row) => row.userId);
}

export async function listUserIdsWithExpiredActions(db: Executor, now: Date): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: chainActions.userId })
    .from(chainActions)
    .where(and(lt(chainActions.expiresAt, now), ne(chainActions.status, 'relaying')));
  return rows.map((row) => row.userId);
}
