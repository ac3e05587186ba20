import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import type { Asset, AssetKind } from '@common/api/assets.api';
import { getNextMarketOpen, isMarketOpen } from '@common/market-hours';
import { MAX_PRICE_AGE_MS } from '@common/price-freshness';

import type { StoredPrice } from '../prices.repository';

const MAX_BACKFILL_DAYS = 120;

/** A price that was fresh at its market's close leaves no gap until the next open. */
function getGapStart(kind: AssetKind, { sourceAt }: StoredPrice): Date {
  const staleAt = addMilliseconds(sourceAt, MAX_PRICE_AGE_MS);
  return isMarketOpen(kind, staleAt) ? sourceAt : getNextMarketOpen(kind, staleAt);
}

/** Returns the earliest instant from which one of `assets` may lack prices. */
export function getBackfillStart(
  assets: Pick<Asset, 'symbol' | 'kind'>[],
  latestPrices: Map<string, StoredPrice>,
  now: Date,
): Date {
  const earliest = new Date(now.getTime() - MAX_BACKFILL_DAYS * millisecondsInDay);
  const gapStarts = assets.map(({ symbol, kind }) => {
    const latest = latestPrices.get(symbol);
    return latest ? getGapStart(kind, latest) : earliest;
  });
  return max([earliest, min([now, ...gapStarts])]);
}
