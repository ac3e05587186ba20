import { ApiError } from '@common/api/api-error';
import { CASH_SYMBOL, convertCashToCents, type Quantity } from '@common/money';
import { readAccountBalances } from '@server/chain/accounts/account-balances';
import type { ServerContext } from '@server/context';
import { getUser } from '@server/database/users.repository';
import { endSessions } from '@server/features/accounts/sessions.service';
import { withUserLock } from '@server/ledger/user-lock';
import { getBalance, type UserTransaction } from '@server/ledger/user-transaction';
import { runIndependently } from '@server/run-independently';

import { listBlockers } from './blockers';
import { deleteUser, findDeletionRequest, listUserIdsDueForErasure } from './deletion.repository';

/** What the operator has yet to collect is not the user's money. */
function holdsUserMoney(
  transaction: UserTransaction,
  symbol: string,
  chainQuantity: Quantity,
): boolean {
  const userQuantity = chainQuantity - getBalance(transaction, symbol).unsettled;
  return (symbol === CASH_SYMBOL ? convertCashToCents(userQuantity) : userQuantity) > 0n;
}

async function eraseUserIfEmpty(context: ServerContext, userId: string): Promise<void> {
  const { address } = await getUser(context.database, userId);
  // The ledger alone is not enough: after downtime, due work runs before the indexer has caught up.
  const chainBalances = await readAccountBalances(context, { userId, address });
  await withUserLock(context, userId, async (transaction) => {
    const { db, now } = transaction;
    const request = await findDeletionRequest(db, userId);
    if (request?.status !== 'scheduled' || request.legalHold || request.eraseAfter > now) return;
    for (const [symbol, chainQuantity] of chainBalances) {
      if (holdsUserMoney(transaction, symbol, chainQuantity)) return;
    }
    if ((await listBlockers(transaction)).length > 0) return;

    await endSessions(db, userId);
    await deleteUser(db, userId);
  });
}

export async function eraseDueUsers(context: ServerContext): Promise<void> {
  const userIds = await listUserIdsDueForErasure(context.database, context.clock.now());
  await runIndependently(userIds, (userId) =>
    eraseUserIfEmpty(context, userId).catch((error: unknown) => {
      const isAlreadyErased = error instanceof ApiError && error.code === 'not_found';
      if (!isAlreadyErased) throw error;
    }),
  );
}
