import { max } from 'date-fns/max';

import type { ServerContext } from '@server/context';
import { runTransaction } from '@server/database/client';
import { lockUser } from '@server/database/users.repository';

import { closeEndedDays } from './day-close';
import { listBalances } from './journal.repository';
import type { UserTransaction } from './user-transaction';

/** Runs `work` in one transaction, serialized with the user's other writes, after closing any ended day. */
export function withUserLock<Result>(
  context: ServerContext,
  userId: string,
  work: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (db) => {
    const user = await lockUser(db, userId);
    // A process whose clock lags another's must not post into a day that is already closed.
    const now = max([context.clock.now(), user.openDateStartsAt, user.createdAt]);
    const transaction = { context, db, user, now, balances: await listBalances(db, userId) };
    await closeEndedDays(transaction);
    return work(transaction);
  });
}
