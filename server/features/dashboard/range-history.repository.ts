import { addLocalDays } from '@common/local-date';
import { CASH_SYMBOL } from '@common/money';
import { getAsset, type Catalogue } from '@server/catalogue';
import type { Executor } from '@server/database/client';
import { findPricesBefore } from '@server/features/prices/price-history.repository';
import { findLatestPrices } from '@server/features/prices/prices.repository';
import { listEntriesSince } from '@server/ledger/journal.repository';
import { findLatestSnapshot, listSnapshotsSince } from '@server/ledger/snapshots.repository';

import type { RangeHistory } from './periods';
import type { Timeline } from './timeline';
import type { PricedAsset } from './valuation';

export async function loadPricedAssets(
  db: Executor,
  catalogue: Catalogue,
  allSymbols: Iterable<string>,
  instants: Date[],
): Promise<PricedAsset[]> {
  const symbols = [...new Set(allSymbols)].filter((symbol) => symbol !== CASH_SYMBOL).sort();
  const latestPrices = await findLatestPrices(db, symbols);
  const histories = await findPricesBefore(db, symbols, instants);
  return symbols.map((symbol) => {
    const latest = latestPrices.get(symbol);
    // A deposit stays pending until its asset has a price, so this means that prices were deleted.
    if (!latest) throw new Error(`No price is stored for the held symbol ${symbol}`);
    return { asset: getAsset(catalogue, symbol), latest, history: histories.get(symbol) ?? [] };
  });
}

/** Reads only rows inside the range, plus one before it, so its cost is independent of the account's age. */
export async function loadRangeHistory(
  db: Executor,
  catalogue: Catalogue,
  userId: string,
  timeline: Timeline,
): Promise<RangeHistory> {
  const openingSnapshot = await findLatestSnapshot(
    db,
    userId,
    addLocalDays(timeline.firstDate, -1),
  );
  const openingQuantities = openingSnapshot?.quantities ?? {};
  const snapshots = await listSnapshotsSince(db, userId, timeline.firstDate);
  const entries = timeline.isIntraday ? await listEntriesSince(db, userId, timeline.openedAt) : [];

  const symbols = new Set([
    ...Object.keys(openingQuantities),
    ...entries.map((entry) => entry.symbol),
  ]);
  for (const { quantities, assetInflows } of snapshots) {
    for (const symbol in quantities) symbols.add(symbol);
    for (const symbol in assetInflows) symbols.add(symbol);
  }
  const assets = await loadPricedAssets(db, catalogue, symbols, timeline.gridInstants);
  return { timeline, openingQuantities, snapshots, entries, assets };
}
