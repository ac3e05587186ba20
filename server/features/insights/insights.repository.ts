import { and, eq, gte, sql } from 'drizzle-orm';

import type { SpendingCategory } from '@common/api/activity-item';
import type { Executor } from '@server/database/client';
import { bindParameter, definePreparedQuery } from '@server/database/prepared-query';
import { activities } from '@server/ledger/activity.schema';

import type { MerchantSpending } from './spending-summary';

const merchantSpendingQuery = definePreparedQuery((db) => {
  const { userId, group, at, category, item } = activities;
  const name = sql<string>`${item} ->> 'merchantName'`;
  const cents = sql`((${item} ->> 'amountUsd')::numeric * 100)::bigint`;
  const isSettledPurchase = sql`${item} ->> 'status' = 'settled'`;
  const isRefund = sql`${item} ->> 'kind' = 'refund'`;
  return db
    .select({
      name,
      category: sql<SpendingCategory>`${category}`,
      purchases: sql`coalesce(sum(${cents}) filter (where ${isSettledPurchase}), 0)`.mapWith(
        BigInt,
      ),
      refunds: sql`coalesce(sum(${cents}) filter (where ${isRefund}), 0)`.mapWith(BigInt),
      purchaseCount: sql`count(*) filter (where ${isSettledPurchase})`.mapWith(Number),
    })
    .from(activities)
    .where(
      and(
        eq(userId, bindParameter('userId')),
        eq(group, 'card'),
        gte(at, bindParameter('since')),
        sql`(${isSettledPurchase} or ${isRefund})`,
      ),
    )
    .groupBy(name, category)
    .prepare('merchant_spending');
});

/** Sums the settled purchases and the refunds at or after `since`, per merchant and category. */
export function listMerchantSpending(
  db: Executor,
  userId: string,
  since: Date,
): Promise<MerchantSpending[]> {
  return merchantSpendingQuery(db).execute({ userId, since });
}
