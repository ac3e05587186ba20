import { and, desc, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';

import type { Activity } from '@common/api/activity-item';
import type {
  ActivityFilter,
  ActivityPage,
  ActivityQuery,
  PageQuery,
} from '@common/api/activity.api';
import type { Executor } from '@server/database/client';
import { bindParameter, definePreparedQuery } from '@server/database/prepared-query';
import { activities } from '@server/ledger/activity.schema';

const RECENT_ACTIVITY_COUNT = 5;
const NEWEST_FIRST = [desc(activities.at), desc(activities.sequence)];

const recentActivityQuery = definePreparedQuery((db) =>
  db
    .select({ item: activities.item })
    .from(activities)
    // A literal, not a parameter, lets the prepared plan use the partial index.
    .where(
      and(eq(activities.userId, bindParameter('userId')), sql`${activities.group} <> 'interest'`),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(RECENT_ACTIVITY_COUNT)
    .prepare('recent_activity'),
);

function buildCursorCondition(cursor: string): SQL {
  const [epochMs, sequence] = cursor.split('_');
  return sql`(${activities.at}, ${activities.sequence}) < (${new Date(Number(epochMs))}, ${sequence})`;
}

function buildFilterCondition(filter: ActivityFilter): SQL | undefined {
  if (filter === 'all') return undefined;
  return filter === 'fees' ? sql`${activities.hasFee}` : eq(activities.group, filter);
}

async function listPage(
  db: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
  condition: SQL | undefined,
): Promise<ActivityPage> {
  const rows = await db
    .select({ item: activities.item, at: activities.at, sequence: activities.sequence })
    .from(activities)
    .where(
      and(
        eq(activities.userId, userId),
        condition,
        cursor ? buildCursorCondition(cursor) : undefined,
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit + 1);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => row.item),
    nextCursor: lastRow ? `${lastRow.at.getTime()}_${lastRow.sequence}` : null,
  };
}

export function listActivity(
  db: Executor,
  userId: string,
  query: ActivityQuery,
): Promise<ActivityPage> {
  const { filter, symbol, category, purchaseId, from, to } = query;
  const condition = and(
    buildFilterCondition(filter),
    symbol ? eq(activities.symbol, symbol) : undefined,
    category ? eq(activities.category, category) : undefined,
    purchaseId ? sql`${activities.item} ->> 'purchaseId' = ${purchaseId}` : undefined,
    from ? gte(activities.at, new Date(from)) : undefined,
    to ? lt(activities.at, new Date(to)) : undefined,
  );
  return listPage(db, userId, query, condition);
}

export function listTransfers(
  db: Executor,
  userId: string,
  query: PageQuery,
): Promise<ActivityPage> {
  return listPage(
    db,
    userId,
    query,
    inArray(activities.group, ['deposits', 'withdrawals', 'savings']),
  );
}

/** Leaves out daily interest, which would otherwise fill the list. */
export async function listRecentActivity(db: Executor, userId: string): Promise<Activity[]> {
  return (await recentActivityQuery(db).execute({ userId })).map((row) => row.item);
}
