import { and, eq, getTableColumns, gte } from 'drizzle-orm';

import type { Executor } from '@server/database/client';
import { bindParameter, bindRow, definePreparedQuery } from '@server/database/prepared-query';

import type { Balance } from './balance';
import type { ValuedEntry } from './journal-entry';
import { balances, journal } from './ledger.schema';
import type { SummarizedEntry } from './period-summary';

export type PostedEntry = SummarizedEntry & { postedAt: Date };

const { userId: balanceUserId, ...balanceColumns } = getTableColumns(balances);

const balancesQuery = definePreparedQuery((db) =>
  db
    .select(balanceColumns)
    .from(balances)
    .where(eq(balanceUserId, bindParameter('userId')))
    .prepare('balances'),
);

const entriesSinceQuery = definePreparedQuery((db) => {
  const { postedAt, symbol, from, to, quantity, value } = getTableColumns(journal);
  return db
    .select({ postedAt, symbol, from, to, quantity, value })
    .from(journal)
    .where(and(eq(journal.userId, bindParameter('userId')), gte(postedAt, bindParameter('since'))))
    .orderBy(postedAt, journal.id)
    .prepare('entries_since');
});

const appendEntryQuery = definePreparedQuery((db) =>
  db
    .with(
      db
        .$with('entry')
        .as(db.insert(journal).values(bindRow(journal)).returning({ id: journal.id })),
    )
    .insert(balances)
    .values(bindRow(balances))
    .onConflictDoUpdate({ target: [balances.userId, balances.symbol], set: bindRow(balances) })
    .prepare('append_entry'),
);

export async function listBalances(db: Executor, userId: string): Promise<Map<string, Balance>> {
  const rows = await balancesQuery(db).execute({ userId });
  return new Map(rows.map((balance) => [balance.symbol, balance]));
}

/** Returns the entries posted at or after `since`, oldest first. */
export function listEntriesSince(
  db: Executor,
  userId: string,
  since: Date,
): Promise<PostedEntry[]> {
  return entriesSinceQuery(db).execute({ userId, since });
}

/** Appends `entry` and stores the `balance` that results from it, in one statement. */
export async function appendEntry(
  db: Executor,
  userId: string,
  postedAt: Date,
  entry: ValuedEntry,
  balance: Balance,
): Promise<void> {
  await appendEntryQuery(db).execute({
    ...entry,
    ...balance,
    userId,
    postedAt,
    unitCost: entry.unitCost ?? null,
    settlesLater: entry.settlesLater ?? false,
  });
}
