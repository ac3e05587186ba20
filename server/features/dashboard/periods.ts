import type { PostedEntry } from '@server/ledger/journal.repository';
import { applyEntryToPeriod, openPeriod, type PeriodSummary } from '@server/ledger/period-summary';
import type { Snapshot } from '@server/ledger/snapshots.repository';

import type { Timeline } from './timeline';
import { valueQuantities, type PricedAsset, type Valuation } from './valuation';

/** A day, an hour or five minutes of a range. The last period of a range is still open, and ends now. */
export type Period = PeriodSummary & { endsAt: Date; closing: Valuation };

/** What the ledger and the stored prices say of one range. */
export type RangeHistory = {
  timeline: Timeline;
  openingQuantities: PeriodSummary['quantities'];
  snapshots: Snapshot[];
  /** Read for intraday ranges only. */
  entries: PostedEntry[];
  assets: PricedAsset[];
};

/** Closes `summary` at the grid instant with `gridIndex`, or now if there is no such instant yet. */
function closePeriod(
  { timeline, assets }: RangeHistory,
  summary: PeriodSummary,
  gridIndex: number,
): Period {
  const { quantities, assetInflows, flows } = summary;
  const endsAt = timeline.gridInstants[gridIndex] ?? timeline.now;
  const closing = valueQuantities(quantities, assets, endsAt, gridIndex);
  return { quantities, assetInflows, flows, endsAt, closing };
}

export function valueOpening({ timeline, openingQuantities, assets }: RangeHistory): Valuation {
  return valueQuantities(openingQuantities, assets, timeline.openedAt, 0);
}

/** A day without a snapshot carries the previous day's quantities. */
export function listDailyPeriods(history: RangeHistory): Period[] {
  const { days, gridInstants } = history.timeline;
  const snapshotsByDate = new Map(history.snapshots.map((snapshot) => [snapshot.date, snapshot]));
  const gridIndexes = new Map(gridInstants.map((instant, index) => [instant.getTime(), index]));
  let quantities = history.openingQuantities;
  return days.map(({ date, endsAt }) => {
    const summary = snapshotsByDate.get(date) ?? openPeriod(quantities);
    quantities = summary.quantities;
    return closePeriod(history, summary, gridIndexes.get(endsAt.getTime()) ?? gridInstants.length);
  });
}

/** Splits `entries`, which are in time order, into one list for the period that each grid instant starts. */
function groupEntries({ timeline, entries }: RangeHistory): PostedEntry[][] {
  const endTimes = timeline.gridInstants.slice(1).map((instant) => instant.getTime());
  const groups = timeline.gridInstants.map((): PostedEntry[] => []);
  let groupIndex = 0;
  for (const entry of entries) {
    while (entry.postedAt.getTime() >= (endTimes[groupIndex] ?? Infinity)) groupIndex += 1;
    groups[groupIndex]?.push(entry);
  }
  return groups;
}

export function listIntradayPeriods(history: RangeHistory): Period[] {
  let quantities = history.openingQuantities;
  return groupEntries(history).map((entries, index) => {
    const summary = entries.reduce(applyEntryToPeriod, openPeriod(quantities));
    quantities = summary.quantities;
    return closePeriod(history, summary, index + 1);
  });
}
