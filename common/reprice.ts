import type { Balances, Dashboard, Holding } from './api/dashboard.api';
import type { PriceTick } from './api/prices.api';
import { parseDecimal } from './decimal';
import { calculateValue, parsePrice, parseUsd, serializeUsd, type Cents } from './money';
import { calculateReturnPct, compoundGrowth, GROWTH_DECIMALS } from './time-weighted-return';

export type TicksBySymbol = Readonly<Record<string, PriceTick | undefined>>;

function addUsd(amountUsd: string, change: Cents): string {
  return serializeUsd(parseUsd(amountUsd) + change);
}

function getHoldingValue({ holdings }: Balances, symbol: string): Cents {
  return parseUsd(holdings.find((holding) => holding.symbol === symbol)?.valueUsd ?? '0');
}

function repriceHolding(holding: Holding, tick: PriceTick | undefined): Holding {
  if (!tick || tick.at < holding.priceAt) return holding;
  const { decimals } = holding;
  const value = calculateValue(
    parseDecimal(holding.quantity, decimals),
    decimals,
    parsePrice(tick.priceUsd),
  );
  return {
    ...holding,
    priceUsd: tick.priceUsd,
    priceAt: tick.at,
    estimated: holding.estimated && tick.at === holding.priceAt,
    valueUsd: serializeUsd(value),
    gainUsd: addUsd(holding.gainUsd, value - parseUsd(holding.valueUsd)),
  };
}

/** Values the holdings at those `ticks` that are not older than the prices that the server used. */
function repriceBalances<Body extends Balances>(balances: Body, ticks: TicksBySymbol): Body {
  const holdings = balances.holdings.map((holding) =>
    repriceHolding(holding, ticks[holding.symbol]),
  );
  const holdingsValue = holdings.reduce((sum, holding) => sum + parseUsd(holding.valueUsd), 0n);
  return {
    ...balances,
    holdings,
    holdingsUsd: serializeUsd(holdingsValue),
    totalUsd: addUsd(balances.totalUsd, holdingsValue - parseUsd(balances.holdingsUsd)),
  };
}

/** Moves the headline, the breakdown and the last point together, as a new read of the server would. */
export function repriceDashboard(dashboard: Dashboard, ticks: TicksBySymbol): Dashboard {
  const { change, today, points } = dashboard;
  const repriced = repriceBalances(dashboard, ticks);
  const marketMove = parseUsd(repriced.totalUsd) - parseUsd(dashboard.totalUsd);
  const earnedToday = parseUsd(today.earnedUsd) + marketMove;
  const growth = compoundGrowth(
    parseDecimal(today.priorGrowth, GROWTH_DECIMALS),
    earnedToday,
    parseUsd(today.returnBaseUsd),
  );
  const lastPoint = {
    totalUsd: repriced.totalUsd,
    estimated: repriced.holdings.some((holding) => holding.estimated),
  };

  return {
    ...repriced,
    change: {
      ...change,
      marketUsd: addUsd(change.marketUsd, marketMove),
      earnedUsd: addUsd(change.earnedUsd, marketMove),
      returnPct: calculateReturnPct(growth),
      marketByAsset: change.marketByAsset.map((line) => ({
        ...line,
        marketUsd: addUsd(
          line.marketUsd,
          getHoldingValue(repriced, line.symbol) - getHoldingValue(dashboard, line.symbol),
        ),
      })),
    },
    today: {
      ...today,
      earnedUsd: serializeUsd(earnedToday),
      marketUsd: addUsd(today.marketUsd, marketMove),
    },
    points: points.map((point, index) =>
      index === points.length - 1 ? { ...point, ...lastPoint } : point,
    ),
  };
}
