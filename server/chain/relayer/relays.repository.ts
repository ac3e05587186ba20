import { and, eq, getTableColumns, isNotNull, isNull, notExists } from 'drizzle-orm';

import type { PublicKey } from '@common/signed-actions';
import {
  chainEvents,
  chainRelays,
  unknownRelays,
  type Relay,
  type UnknownRelay,
} from '@server/chain/chain.schema';
import type { Executor } from '@server/database/client';
import { users } from '@server/database/users.schema';

export type UnminedRelay = Relay & { firstPublicKey: PublicKey };

export async function insertRelay(
  db: Executor,
  relay: Pick<Relay, 'userId' | 'actionId' | 'call'>,
): Promise<void> {
  await db.insert(chainRelays).values(relay);
}

export function listOpenRelays(db: Executor): Promise<Relay[]> {
  return db.select().from(chainRelays);
}

/** Returns the oldest relays that have no outcome in the blocks indexed so far. */
export function listUnminedRelays(db: Executor, limit: number): Promise<UnminedRelay[]> {
  const outcomes = db
    .select({ id: chainEvents.id })
    .from(chainEvents)
    .where(
      and(
        eq(chainEvents.userId, chainRelays.userId),
        eq(chainEvents.id, chainRelays.id),
        isNotNull(chainEvents.blockNumber),
      ),
    );
  return db
    .select({ ...getTableColumns(chainRelays), firstPublicKey: users.firstPublicKey })
    .from(chainRelays)
    .innerJoin(users, eq(users.id, chainRelays.userId))
    .where(notExists(outcomes))
    .orderBy(chainRelays.sequence)
    .limit(limit);
}

export async function saveSignedTransaction(
  db: Executor,
  id: string,
  signedTransaction: Relay['signedTransaction'],
): Promise<void> {
  await db.update(chainRelays).set({ signedTransaction }).where(eq(chainRelays.id, id));
}

export async function deleteRelay(db: Executor, id: string): Promise<Relay> {
  const [relay] = await db.delete(chainRelays).where(eq(chainRelays.id, id)).returning();
  if (!relay) throw new Error(`No open relay has id ${id}`);
  return relay;
}

export async function insertUnknownRelay(db: Executor, relay: UnknownRelay): Promise<void> {
  await db.insert(unknownRelays).values(relay).onConflictDoNothing();
}

export async function hasUnknownRelays(db: Executor, userId: string): Promise<boolean> {
  return (await db.$count(unknownRelays, eq(unknownRelays.userId, userId))) > 0;
}

export async function hasOpenRelays(db: Executor): Promise<boolean> {
  return (await db.$count(chainRelays)) > 0;
}

export async function hasOpenSettlement(db: Executor, userId: string): Promise<boolean> {
  const isSettlement = and(eq(chainRelays.userId, userId), isNull(chainRelays.actionId));
  return (await db.$count(chainRelays, isSettlement)) > 0;
}
