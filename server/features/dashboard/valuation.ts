import { millisecondsInHour } from 'date-fns/constants';

import type { Asset } from '@common/api/assets.api';
import { getMarketOpenTime } from '@common/market-hours';
import { calculateValue, CASH_SYMBOL, convertCashToCents, type Cents } from '@common/money';
import type { StoredPrice } from '@server/features/prices/prices.repository';
import type { PeriodSummary } from '@server/ledger/period-summary';

/** A non-cash asset with its latest price, and its last price before each of a timeline's `gridInstants`. */
export type PricedAsset = {
  asset: Asset;
  latest: StoredPrice;
  history: (StoredPrice | undefined)[];
};

export type Valuation = {
  total: Cents;
  holdings: Cents;
  /** In the order of the priced assets. */
  assetValues: Cents[];
  estimated: boolean;
};

/** True if the market had been open for an hour at `instant` and the price is over an hour old. */
export function isEstimated({ kind }: Asset, { sourceAt }: StoredPrice, instant: Date): boolean {
  if (instant.getTime() - sourceAt.getTime() <= millisecondsInHour) return false;
  const openedAt = getMarketOpenTime(kind, instant);
  return openedAt !== undefined && instant.getTime() - openedAt.getTime() >= millisecondsInHour;
}

/** Values `quantities` at the prices for `gridIndex`, or at the latest prices if it is past the grid's end. */
export function valueQuantities(
  quantities: PeriodSummary['quantities'],
  assets: PricedAsset[],
  instant: Date,
  gridIndex: number,
): Valuation {
  let holdings = 0n;
  let estimated = false;
  const assetValues = assets.map(({ asset, latest, history }) => {
    const quantity = quantities[asset.symbol];
    if (!quantity) return 0n;
    const storedPrice = history[gridIndex] ?? latest;
    const value = calculateValue(quantity, asset.decimals, storedPrice.price);
    holdings += value;
    estimated ||= isEstimated(asset, storedPrice, instant);
    return value;
  });
  return {
    total: convertCashToCents(quantities[CASH_SYMBOL] ?? 0n) + holdings,
    holdings,
    assetValues,
    estimated,
  };
}
