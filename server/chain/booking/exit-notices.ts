import { addHours } from 'date-fns/addHours';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { and, eq, lte, max, type SQL } from 'drizzle-orm';
import type { Hex } from 'viem';

import { exitNotices } from '@server/chain/chain.schema';
import type { NoticeEvent } from '@server/chain/indexer/event-types';
import type { Executor } from '@server/database/client';
import { publishAccountChange } from '@server/database/stream-events';
import { updateUser } from '@server/database/users.repository';
import type { UserTransaction } from '@server/ledger/user-transaction';

/** Keeps the card frozen until an exit in the notice's last second has confirmed and is booked. */
const CONFIRMATION_MARGIN_HOURS = 1;

async function updateUserExpiry({ db, user }: UserTransaction): Promise<void> {
  const [latest] = await db
    .select({ expiresAt: max(exitNotices.expiresAt) })
    .from(exitNotices)
    .where(eq(exitNotices.userId, user.id));
  user.exitNoticeExpiresAt = latest?.expiresAt ?? null;
  await updateUser(db, user.id, { exitNoticeExpiresAt: user.exitNoticeExpiresAt });
  await publishAccountChange(db, user.id);
}

async function deleteNotices(transaction: UserTransaction, condition: SQL): Promise<void> {
  const { rowCount } = await transaction.db
    .delete(exitNotices)
    .where(and(eq(exitNotices.userId, transaction.user.id), condition));
  if (rowCount) await updateUserExpiry(transaction);
}

export async function openNotice(transaction: UserTransaction, notice: NoticeEvent): Promise<void> {
  const expiresAt = addHours(fromUnixTime(notice.expiresAt), CONFIRMATION_MARGIN_HOURS);
  await transaction.db
    .insert(exitNotices)
    .values({ userId: transaction.user.id, nonce: notice.nonce, expiresAt })
    .onConflictDoNothing();
  await updateUserExpiry(transaction);
}

export function closeNotice(transaction: UserTransaction, nonce: Hex): Promise<void> {
  return deleteNotices(transaction, eq(exitNotices.nonce, nonce));
}

export function closeExpiredNotices(transaction: UserTransaction): Promise<void> {
  return deleteNotices(transaction, lte(exitNotices.expiresAt, transaction.now));
}

export async function listUserIdsWithExpiredNotices(db: Executor, now: Date): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: exitNotices.userId })
    .from(exitNotices)
    .where(lte(exitNotices.expiresAt, now));
  return rows.map((row) => row.userId);
}
