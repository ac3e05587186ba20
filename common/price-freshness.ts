import type { AssetKind } from './api/assets.api';
import { isMarketOpen } from './market-hours';

export const MAX_PRICE_AGE_MS = 60_000;

/** A stale price disables trading. A closed market's last price is never stale. */
export function isPriceStale(kind: AssetKind, sourceAt: Date, now: Date): boolean {
  return now.getTime() - sourceAt.getTime() > MAX_PRICE_AGE_MS && isMarketOpen(kind, now);
}
