import { and, eq, getTableColumns, gte, type WithSubquery } from 'drizzle-orm';

import type { Activity } from '@common/api/activity-item';
import type { Executor } from '@server/database/client';
import { bindParameter, bindRow, definePreparedQuery } from '@server/database/prepared-query';

import { defineActivityWrite } from './activity.repository';
import type { Balance } from './balance';
import type { ValuedEntry } from './journal-entry';
import { balances, journal } from './ledger.schema';
import type { SummarizedEntry } from './period-summary';
import type { UserTransaction } from './user-transaction';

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

function buildBalanceWrite(db: Executor): WithSubquery {
  const row = bindRow(balances);
  return db.$with('balance').as(
    db
      .insert(balances)
      .values(row)
      .onConflictDoUpdate({ target: [balances.userId, balances.symbol], set: row }),
  );
}

const appendEntryQuery = definePreparedQuery((db) =>
  db.with(buildBalanceWrite(db)).insert(journal).values(bindRow(journal)).prepare('append_entry'),
);

const writeEntryWithActivity = defineActivityWrite('append_entry_with_activity', (db) => [
  buildBalanceWrite(db),
  db.$with('entry').as(db.insert(journal).values(bindRow(journal))),
]);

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

/** Appends `entry`, and stores the resulting `balance` and any `activity`, in one statement. */
export async function appendEntry(
  transaction: UserTransaction,
  entry: ValuedEntry,
  balance: Balance,
  activity?: Activity,
): Promise<void> {
  const parameters = {
    ...entry,
    ...balance,
    userId: transaction.user.id,
    postedAt: transaction.now,
    unitCost: entry.unitCost ?? null,
    settlesLater: entry.settlesLater ?? false,
  };
  if (activity) await writeEntryWithActivity(transaction, activity, parameters);
  else await appendEntryQuery(transaction.db).execute(parameters);
}
