import type { Balances, Dashboard } from '@common/api/dashboard.api';
import type { HistoryRange } from '@common/history-ranges';
import { addLocalDays, getMonthStartDate } from '@common/local-date';
import { serializeUsd } from '@common/money';
import type { ServerContext } from '@server/context';
import { runConsistentRead } from '@server/database/client';
import { getUser } from '@server/database/users.repository';
import { listRecentActivity } from '@server/features/activity/activity-list.repository';
import { getCardSummary } from '@server/features/card/card-summary';
import { listBalances } from '@server/ledger/journal.repository';
import { sumCardSpend } from '@server/ledger/snapshots.repository';
import { getLedgerTime } from '@server/ledger/user-lock';

import { buildBalanceChange } from './balance-change';
import { buildCurrentBalances } from './current-balances';
import { listDailyPeriods, listIntradayPeriods, valueOpening } from './periods';
import { buildPoints } from './points';
import { loadPricedAssets, loadRangeHistory } from './range-history.repository';
import { buildTimeline } from './timeline';

export function getCurrentBalances(context: ServerContext, userId: string): Promise<Balances> {
  return runConsistentRead(context.database, async (db) => {
    const balances = await listBalances(db, userId);
    const assets = await loadPricedAssets(db, context.catalogue, balances.keys(), []);
    return buildCurrentBalances(balances, assets, context.clock.now());
  });
}

export function getDashboard(
  context: ServerContext,
  userId: string,
  range: HistoryRange,
): Promise<Dashboard> {
  return runConsistentRead(context.database, async (db) => {
    const user = await getUser(db, userId);
    const timeline = buildTimeline(
      range,
      user.createdAt,
      user.timeZone,
      getLedgerTime(context, user),
    );
    const { now, today } = timeline;
    const history = await loadRangeHistory(db, context.catalogue, userId, timeline);
    const monthSpend = await sumCardSpend(
      db,
      userId,
      getMonthStartDate(today),
      addLocalDays(today, 1),
    );

    const opening = valueOpening(history);
    const days = listDailyPeriods(history);
    return {
      range,
      timeZone: user.timeZone,
      ...buildCurrentBalances(await listBalances(db, userId), history.assets, now),
      ...buildBalanceChange(history, opening, days),
      points: buildPoints(
        timeline,
        opening,
        timeline.isIntraday ? listIntradayPeriods(history) : days,
      ),
      nextPointAt: timeline.nextPointAt.toISOString(),
      savingsAprPct: context.settings.savingsAprPct,
      card: { ...(await getCardSummary(db, user, now)), monthSpendUsd: serializeUsd(monthSpend) },
      recentActivity: await listRecentActivity(db, userId),
    };
  });
}
