import { max } from 'date-fns/max';

import type { Insights, InsightsRange } from '@common/api/insights.api';
import { RANGE_DAY_COUNTS } from '@common/history-ranges';
import { addLocalDays, getDayStart, getLocalDate } from '@common/local-date';
import { serializeUsd } from '@common/money';
import type { ServerContext } from '@server/context';
import { runConsistentRead } from '@server/database/client';
import { getUser } from '@server/database/users.repository';
import { mergeFlows, NO_FLOWS } from '@server/ledger/period-summary';
import { listSnapshotsSince } from '@server/ledger/snapshots.repository';

import { listMerchantSpending } from './insights.repository';
import { describeSpending, listTopMerchants, summarizeCategories } from './spending-summary';

/** The totals and days come from the daily snapshots that the dashboard reads, so the two agree. */
export function getInsights(
  { database, clock }: ServerContext,
  userId: string,
  range: InsightsRange,
): Promise<Insights> {
  return runConsistentRead(database, async (db) => {
    const { timeZone, createdAt, openDateStartsAt } = await getUser(db, userId);
    const today = getLocalDate(max([clock.now(), openDateStartsAt]), timeZone);
    const dayCount = RANGE_DAY_COUNTS[range];
    const firstDate = addLocalDays(today, 1 - dayCount);
    const openedAt = max([getDayStart(firstDate, timeZone), createdAt]);

    const snapshots = await listSnapshotsSince(db, userId, firstDate);
    const merchantSpending = await listMerchantSpending(db, userId, openedAt);
    const flowsByDate = new Map(snapshots.map(({ date, flows }) => [date, flows]));
    const totalFlows = [...flowsByDate.values()].reduce(mergeFlows, NO_FLOWS);
    const dates = Array.from({ length: dayCount }, (_, index) => addLocalDays(firstDate, index));

    return {
      ...describeSpending(totalFlows),
      range,
      openedAt: openedAt.toISOString(),
      cashbackUsd: serializeUsd(totalFlows.cashback),
      categories: summarizeCategories(merchantSpending),
      days: dates.map((date) => ({ date, ...describeSpending(flowsByDate.get(date) ?? NO_FLOWS) })),
      topMerchants: listTopMerchants(merchantSpending),
    };
  });
}
