import { and, desc, eq, gte, lt, lte, sql } from 'drizzle-orm';

import type { LocalDate } from '@common/local-date';
import type { Cents } from '@common/money';
import type { Executor } from '@server/database/client';
import { bindParameter, bindRow, definePreparedQuery } from '@server/database/prepared-query';

import { balanceSnapshots } from './ledger.schema';
import type { PeriodSummary } from './period-summary';

export type Snapshot = PeriodSummary & { date: LocalDate };

const belongsToUser = eq(balanceSnapshots.userId, bindParameter('userId'));

const latestSnapshotQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(balanceSnapshots)
    .where(and(belongsToUser, lte(balanceSnapshots.date, bindParameter('date'))))
    .orderBy(desc(balanceSnapshots.date))
    .limit(1)
    .prepare('latest_snapshot'),
);

const snapshotsSinceQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(balanceSnapshots)
    .where(and(belongsToUser, gte(balanceSnapshots.date, bindParameter('date'))))
    .orderBy(balanceSnapshots.date)
    .prepare('snapshots_since'),
);

const cardSpendQuery = definePreparedQuery((db) =>
  db
    .select({ spend: sql`coalesce(sum(purchases - refunds), 0)`.mapWith(BigInt) })
    .from(balanceSnapshots)
    .where(
      and(
        belongsToUser,
        gte(balanceSnapshots.date, bindParameter('startDate')),
        lt(balanceSnapshots.date, bindParameter('endDate')),
      ),
    )
    .prepare('card_spend'),
);

const saveSnapshotQuery = definePreparedQuery((db) =>
  db
    .insert(balanceSnapshots)
    .values(bindRow(balanceSnapshots))
    .onConflictDoUpdate({
      target: [balanceSnapshots.userId, balanceSnapshots.date],
      set: bindRow(balanceSnapshots),
    })
    .prepare('save_snapshot'),
);

function parseAmounts(amounts: Record<string, string>): Record<string, bigint> {
  const parsed: Record<string, bigint> = {};
  for (const [symbol, amount] of Object.entries(amounts)) parsed[symbol] = BigInt(amount);
  return parsed;
}

function serializeAmounts(amounts: Record<string, bigint>): Record<string, string> {
  const nonzeroEntries = Object.entries(amounts).filter(([, amount]) => amount !== 0n);
  return Object.fromEntries(nonzeroEntries.map(([symbol, amount]) => [symbol, String(amount)]));
}

function parseSnapshot({
  userId: _userId,
  date,
  quantities,
  assetInflows,
  ...flows
}: typeof balanceSnapshots.$inferSelect): Snapshot {
  return {
    date,
    quantities: parseAmounts(quantities),
    assetInflows: parseAmounts(assetInflows),
    flows,
  };
}

/** Returns the newest snapshot on or before `date`. */
export async function findLatestSnapshot(
  db: Executor,
  userId: string,
  date: LocalDate,
): Promise<Snapshot | undefined> {
  return (await latestSnapshotQuery(db).execute({ userId, date })).map(parseSnapshot)[0];
}

export async function listSnapshotsSince(
  db: Executor,
  userId: string,
  date: LocalDate,
): Promise<Snapshot[]> {
  return (await snapshotsSinceQuery(db).execute({ userId, date })).map(parseSnapshot);
}

/** Returns settled card spend less refunds, from `startDate` up to the exclusive `endDate`. */
export async function sumCardSpend(
  db: Executor,
  userId: string,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<Cents> {
  const [row] = await cardSpendQuery(db).execute({ userId, startDate, endDate });
  return row?.spend ?? 0n;
}

export async function saveSnapshot(
  db: Executor,
  userId: string,
  snapshot: Snapshot,
): Promise<void> {
  await saveSnapshotQuery(db).execute({
    ...snapshot.flows,
    userId,
    date: snapshot.date,
    quantities: serializeAmounts(snapshot.quantities),
    assetInflows: serializeAmounts(snapshot.assetInflows),
  });
}
