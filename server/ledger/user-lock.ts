import { max } from 'date-fns/max';

import type { ServerContext } from '@server/context';
import { runTransaction, type Executor } from '@server/database/client';
import { lockUser } from '@server/database/users.repository';
import type { User } from '@server/database/users.schema';

import { closeEndedDays } from './day-close';
import { listBalances } from './journal.repository';
import type { UserTransaction } from './user-transaction';

/** The clock's time, but never inside a closed day: this process's clock may lag the one that closed it. */
export function getLedgerTime({ clock }: ServerContext, user: User): Date {
  return max([clock.now(), user.openDateStartsAt, user.createdAt]);
}

/** `user` must have been read with its row lock, in the transaction of `db`. Closes any ended day. */
export async function openUserTransaction(
  context: ServerContext,
  db: Executor,
  user: User,
): Promise<UserTransaction> {
  const now = getLedgerTime(context, user);
  const transaction = { context, db, user, now, balances: await listBalances(db, user.id) };
  await closeEndedDays(transaction);
  return transaction;
}

/** Runs `work` in one transaction, serialized with the user's other writes, after closing any ended day. */
export function withUserLock<Result>(
  context: ServerContext,
  userId: string,
  work: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (db) => {
    const user = await lockUser(db, userId);
    return work(await openUserTransaction(context, db, user));
  });
}
