import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { LocalDate } from '@common/local-date';
import type { Cents } from '@common/money';
import type { Executor } from '@server/database/client';
import { bindParameter, definePreparedQuery } from '@server/database/prepared-query';

import { cardLimitUsage, cards } from './card.schema';

export type LimitUsage = { daily: Cents; monthly: Cents };

function selectUsageSum(dateCondition: SQL): SQL<Cents> {
  const { userId, amount } = cardLimitUsage;
  const condition = and(eq(userId, bindParameter('userId')), dateCondition);
  return sql`(select coalesce(sum(${amount}), 0) from ${cardLimitUsage} where ${condition})`.mapWith(
    BigInt,
  );
}

/** Returns subqueries for the usage on `date` and in its month, for the parameter `userId`. */
export function selectLimitUsage(date: SQL): Record<keyof LimitUsage, SQL<Cents>> {
  const monthStart = sql`date_trunc('month', ${date}::timestamp)`;
  return {
    daily: selectUsageSum(eq(cardLimitUsage.date, date)),
    monthly: selectUsageSum(
      sql`${cardLimitUsage.date} >= ${monthStart} and ${cardLimitUsage.date} < ${monthStart} + interval '1 month'`,
    ),
  };
}

const limitUsageQuery = definePreparedQuery((db) =>
  db
    .select(selectLimitUsage(sql`${bindParameter('date')}::date`))
    .from(cards)
    .where(eq(cards.userId, bindParameter('userId')))
    .prepare('card_limit_usage'),
);

export async function getLimitUsage(
  db: Executor,
  userId: string,
  date: LocalDate,
): Promise<LimitUsage> {
  const [usage] = await limitUsageQuery(db).execute({ userId, date });
  return usage ?? { daily: 0n, monthly: 0n };
}
