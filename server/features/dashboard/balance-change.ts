import type { BalanceChange, Dashboard } from '@common/api/dashboard.api';
import { getAbsolute, serializeDecimal, sumIntegers } from '@common/decimal';
import { serializeUsd, type Cents } from '@common/money';
import {
  calculateReturnPct,
  compoundGrowth,
  GROWTH_DECIMALS,
  NO_GROWTH,
  type Growth,
} from '@common/time-weighted-return';
import { mergeFlows, NO_FLOWS, type Flows } from '@server/ledger/period-summary';

import type { Period, RangeHistory } from './periods';
import type { Valuation } from './valuation';

type DayReturn = { priorGrowth: Growth; base: Cents; market: Cents; earned: Cents };

function calculateEarned(market: Cents, { interest, cashback, fees }: Flows): Cents {
  return market + interest + cashback - fees;
}

/** Chains the return of every closed day, and returns the terms of the open one. */
function calculateLastDayReturn(opening: Valuation, days: Period[]): DayReturn {
  let dayOpening = opening;
  let dayReturn: DayReturn = { priorGrowth: NO_GROWTH, base: 0n, market: 0n, earned: 0n };
  for (const { closing, assetInflows, flows } of days) {
    const market =
      closing.holdings - dayOpening.holdings - sumIntegers(Object.values(assetInflows));
    dayReturn = {
      priorGrowth: compoundGrowth(dayReturn.priorGrowth, dayReturn.earned, dayReturn.base),
      base: dayOpening.total + flows.added + flows.refunds,
      market,
      earned: calculateEarned(market, flows),
    };
    dayOpening = closing;
  }
  return dayReturn;
}

export function buildBalanceChange(
  { timeline, assets }: RangeHistory,
  opening: Valuation,
  days: Period[],
): Pick<Dashboard, 'change' | 'today'> {
  const closing = days.at(-1)?.closing ?? opening;
  const flows = days.reduce((total, day) => mergeFlows(total, day.flows), NO_FLOWS);
  const assetMoves = assets
    .map(({ asset }, index) => {
      const inflow = sumIntegers(days.map((day) => day.assetInflows[asset.symbol] ?? 0n));
      return {
        asset,
        market: (closing.assetValues[index] ?? 0n) - (opening.assetValues[index] ?? 0n) - inflow,
      };
    })
    .sort((left, right) => Number(getAbsolute(right.market) - getAbsolute(left.market)));
  const market = sumIntegers(assetMoves.map((move) => move.market));
  const today = calculateLastDayReturn(opening, days);

  const change: BalanceChange = {
    openedAt: timeline.openedAt.toISOString(),
    openingUsd: serializeUsd(opening.total),
    addedUsd: serializeUsd(flows.added),
    withdrawnUsd: serializeUsd(flows.withdrawn),
    spentUsd: serializeUsd(flows.purchases - flows.refunds),
    marketUsd: serializeUsd(market),
    interestUsd: serializeUsd(flows.interest),
    cashbackUsd: serializeUsd(flows.cashback),
    feesUsd: serializeUsd(flows.fees),
    earnedUsd: serializeUsd(calculateEarned(market, flows)),
    returnPct: calculateReturnPct(compoundGrowth(today.priorGrowth, today.earned, today.base)),
    marketByAsset: assetMoves.map(({ asset: { symbol, name, kind }, market }) => ({
      symbol,
      name,
      kind,
      marketUsd: serializeUsd(market),
    })),
  };
  return {
    change,
    today: {
      priorGrowth: serializeDecimal(today.priorGrowth, GROWTH_DECIMALS),
      returnBaseUsd: serializeUsd(today.base),
      earnedUsd: serializeUsd(today.earned),
      marketUsd: serializeUsd(today.market),
    },
  };
}
