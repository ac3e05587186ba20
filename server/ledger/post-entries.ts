import type { Activity } from '@common/api/activity-item';
import { getAsset } from '@server/catalogue';

import { applyEntryToBalance, valueEntry } from './balance';
import {
  getDirection,
  type InternalEntry,
  type JournalEntry,
  type ValuedEntry,
} from './journal-entry';
import { appendEntry } from './journal.repository';
import { applyEntryToPeriod, openPeriod } from './period-summary';
import { findLatestSnapshot, saveSnapshot } from './snapshots.repository';
import { getBalance, type UserTransaction } from './user-transaction';

async function postEntry(
  transaction: UserTransaction,
  entry: JournalEntry,
  activity?: Activity,
): Promise<ValuedEntry> {
  const { context, balances } = transaction;
  const balance = getBalance(transaction, entry.symbol);
  const valuedEntry = valueEntry(balance, entry);
  const updatedBalance = applyEntryToBalance(
    balance,
    valuedEntry,
    getAsset(context.catalogue, entry.symbol).decimals,
  );
  await appendEntry(transaction, valuedEntry, updatedBalance, activity);
  balances.set(entry.symbol, updatedBalance);
  return valuedEntry;
}

async function updateOpenSnapshot(
  { db, user }: UserTransaction,
  entries: ValuedEntry[],
): Promise<void> {
  const latest = await findLatestSnapshot(db, user.id, user.openDate);
  const period = latest?.date === user.openDate ? latest : openPeriod(latest?.quantities ?? {});
  await saveSnapshot(db, user.id, {
    ...entries.reduce(applyEntryToPeriod, period),
    date: user.openDate,
  });
}

/**
 * Changes balances. It skips entries of zero, such as a waived fee, and leaves
 * the check for sufficient funds to the caller, because a card clearing may overdraw.
 */
export async function postEntries(
  transaction: UserTransaction,
  entries: JournalEntry[],
): Promise<void> {
  const postedEntries: ValuedEntry[] = [];
  for (const entry of entries) {
    if (entry.quantity !== 0n) postedEntries.push(await postEntry(transaction, entry));
  }
  if (postedEntries.some((entry) => getDirection(entry) !== 0n)) {
    await updateOpenSnapshot(transaction, postedEntries);
  }
}

/** Posts a move between the user's own accounts and saves its activity item, in one round trip. */
export async function postInternalMove<Item extends Activity>(
  transaction: UserTransaction,
  entry: InternalEntry,
  activity: Item,
): Promise<Item> {
  await postEntry(transaction, entry, activity);
  return activity;
}
