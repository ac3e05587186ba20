import { getLocalDate, type LocalDate } from '@common/local-date';

import { getDirection } from './journal-entry';
import { listEntriesSince } from './journal.repository';
import { applyEntryToPeriod, openPeriod, type PeriodSummary } from './period-summary';
import { saveSnapshot } from './snapshots.repository';
import type { UserTransaction } from './user-transaction';

/** Recomputes every snapshot of the user from the journal. */
export async function rebuildSnapshots({ db, user }: UserTransaction): Promise<void> {
  const summariesByDate = new Map<LocalDate, PeriodSummary>();
  let summary = openPeriod({});
  for (const entry of await listEntriesSince(db, user.id, user.createdAt)) {
    if (getDirection(entry) === 0n) continue;
    const date = getLocalDate(entry.postedAt, user.timeZone);
    summary = applyEntryToPeriod(
      summariesByDate.get(date) ?? openPeriod(summary.quantities),
      entry,
    );
    summariesByDate.set(date, summary);
  }
  for (const [date, daySummary] of summariesByDate)
    await saveSnapshot(db, user.id, { ...daySummary, date });
}
