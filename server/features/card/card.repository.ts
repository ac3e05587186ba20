import { eq } from 'drizzle-orm';

import type { Executor } from '@server/database/client';
import { bindParameter, definePreparedQuery } from '@server/database/prepared-query';
import { publishAccountChange } from '@server/database/stream-events';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { cards, type StoredCard } from './card.schema';

const cardQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(cards)
    .where(eq(cards.userId, bindParameter('userId')))
    .prepare('card'),
);

export async function findCard(db: Executor, userId: string): Promise<StoredCard | undefined> {
  const [card] = await cardQuery(db).execute({ userId });
  return card;
}

/** Returns false if another card has the same number. */
export async function insertCard(db: Executor, card: typeof cards.$inferInsert): Promise<boolean> {
  const result = await db
    .insert(cards)
    .values(card)
    .onConflictDoNothing({ target: cards.numberFingerprint });
  return result.rowCount === 1;
}

/** Updates the user's card, and notifies the user's streams on commit. */
export async function updateCard(
  { db, user }: UserTransaction,
  changes: Partial<StoredCard>,
): Promise<void> {
  await db.update(cards).set(changes).where(eq(cards.userId, user.id));
  await publishAccountChange(db, user.id);
}
