import { and, eq, lt } from 'drizzle-orm';

import type { Executor } from '@server/database/client';
import { bindParameter, bindRow, definePreparedQuery } from '@server/database/prepared-query';

import { quotes, type StoredQuote } from './trading.schema';

const insertQuoteQuery = definePreparedQuery((db) =>
  db.insert(quotes).values(bindRow(quotes)).prepare('insert_quote'),
);

const consumeQuoteQuery = definePreparedQuery((db) =>
  db
    .delete(quotes)
    .where(and(eq(quotes.userId, bindParameter('userId')), eq(quotes.id, bindParameter('id'))))
    .returning()
    .prepare('consume_quote'),
);

export async function insertQuote(db: Executor, quote: StoredQuote): Promise<void> {
  await insertQuoteQuery(db).execute(quote);
}

/** Deletes and returns the quote. A refused order rolls this back. */
export async function consumeQuote(
  db: Executor,
  userId: string,
  id: string,
): Promise<StoredQuote | undefined> {
  const [quote] = await consumeQuoteQuery(db).execute({ userId, id });
  return quote;
}

export async function deleteQuotesBefore(db: Executor, createdBefore: Date): Promise<void> {
  await db.delete(quotes).where(lt(quotes.createdAt, createdBefore));
}
