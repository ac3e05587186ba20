import type { HistoryPoint, PointEvents } from '@common/api/dashboard.api';
import { serializeUsd } from '@common/money';
import { mergeFlows, NO_FLOWS, type Flows } from '@server/ledger/period-summary';

import type { Period } from './periods';
import type { Timeline } from './timeline';
import type { Valuation } from './valuation';

const MAX_POINT_COUNT = 400;

function describeEvents(flows: Flows): PointEvents | undefined {
  const { added, withdrawn, purchases, refunds, largestPurchase, purchaseCount, tradeCount } =
    flows;
  if (added + withdrawn + purchases + refunds === 0n && tradeCount === 0) return undefined;
  return {
    addedUsd: serializeUsd(added),
    withdrawnUsd: serializeUsd(withdrawn),
    purchasesUsd: serializeUsd(purchases),
    refundsUsd: serializeUsd(refunds),
    largestPurchaseUsd: serializeUsd(largestPurchase),
    purchaseCount,
    tradeCount,
  };
}

/** Returns the opening, then the end of each period, thinned evenly. A dropped point's events move to the next one. */
export function buildPoints(
  { openedAt, now }: Timeline,
  opening: Valuation,
  periods: Period[],
): HistoryPoint[] {
  const stride = Math.ceil(periods.length / (MAX_POINT_COUNT - 1));
  const openingUsd = serializeUsd(opening.total);
  const points: HistoryPoint[] = [
    {
      at: openedAt.toISOString(),
      totalUsd: openingUsd,
      withoutEarningsUsd: openingUsd,
      estimated: opening.estimated,
    },
  ];

  let withoutEarnings = opening.total;
  let flows = NO_FLOWS;
  for (const [index, period] of periods.entries()) {
    flows = mergeFlows(flows, period.flows);
    const endTime = period.endsAt.getTime();
    const isKept =
      (index + 1) % stride === 0 && endTime > openedAt.getTime() && endTime < now.getTime();
    if (!isKept && index < periods.length - 1) continue;

    withoutEarnings += flows.added - flows.withdrawn - flows.purchases + flows.refunds;
    points.push({
      at: period.endsAt.toISOString(),
      totalUsd: serializeUsd(period.closing.total),
      withoutEarningsUsd: serializeUsd(withoutEarnings),
      estimated: period.closing.estimated,
      events: describeEvents(flows),
    });
    flows = NO_FLOWS;
  }
  return points;
}
