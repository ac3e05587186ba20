import { CASH_SYMBOL } from '@common/money';
import type { AccountCall } from '@server/chain/accounts/account-calls';
import {
  listActions,
  listUserIdsWithQueuedActions,
  updateAction,
} from '@server/chain/actions/actions.repository';
import type { ChainContext } from '@server/chain/chain-client';
import type { StoredAction } from '@server/chain/chain.schema';
import { runConsistentRead } from '@server/database/client';
import { getUser } from '@server/database/users.repository';
import { listBalances } from '@server/ledger/journal.repository';
import { withUserLock } from '@server/ledger/user-lock';
import { getBalance, type UserTransaction } from '@server/ledger/user-transaction';

import { MAX_UNMINED_RELAYS } from './broadcaster';
import { hasOpenSettlement, insertRelay, listUnminedRelays } from './relays.repository';
import { getChainQuantity, planSettlement, type Position } from './settlement';
import { deferSettlement, listUserIdsToSettle } from './settlement.repository';

/** Settlements fill only the spare capacity, so that a day's interest payments do not delay anyone's action. */
export async function listUserIdsToPlan({ database, clock }: ChainContext): Promise<string[]> {
  const [actingUserIds, unsettledUserIds] = await Promise.all([
    listUserIdsWithQueuedActions(database),
    listUserIdsToSettle(database, clock.now(), MAX_UNMINED_RELAYS),
  ]);
  if (unsettledUserIds.length === 0) return actingUserIds;
  const backlog = await listUnminedRelays(database, MAX_UNMINED_RELAYS);
  const spareCapacity = MAX_UNMINED_RELAYS - backlog.length;
  return [...new Set([...actingUserIds, ...unsettledUserIds.slice(0, spareCapacity)])];
}

/** Returns undefined while a settlement is open, because its outcome decides what is left to settle. */
function readPosition({ database }: ChainContext, userId: string): Promise<Position | undefined> {
  return runConsistentRead(database, async (db) => {
    if (await hasOpenSettlement(db, userId)) return undefined;
    return {
      user: await getUser(db, userId),
      balances: await listBalances(db, userId),
      actions: await listActions(db, userId),
    };
  });
}

/** False only if this process lost the chain lock and another has worked on the user since. */
async function isPositionCurrent(
  transaction: UserTransaction,
  position: Position,
): Promise<boolean> {
  const isUnchanged = [...transaction.balances.values()].every(
    (balance) =>
      getChainQuantity(balance) === getChainQuantity(getBalance(position, balance.symbol)),
  );
  return isUnchanged && !(await hasOpenSettlement(transaction.db, transaction.user.id));
}

function getQueuedCall({ status, call }: StoredAction): AccountCall | undefined {
  if (status === 'toRevoke') return { kind: 'revokeNonce', nonce: call.authorization.nonce };
  return status === 'toExecute' ? call : undefined;
}

async function relayQueuedActions(
  { db, user }: UserTransaction,
  position: Position,
): Promise<void> {
  // A later action may need money that the planned settlement does not bring.
  const plannedIds = new Set(position.actions.map((action) => action.id));
  for (const action of await listActions(db, user.id)) {
    const call = getQueuedCall(action);
    if (!call || !plannedIds.has(action.id)) continue;
    await insertRelay(db, { userId: user.id, actionId: action.id, call });
    await updateAction(db, action.id, { status: 'relaying' });
  }
}

/** Stores the user's next relays: first the settlement, then the actions that may depend on it. */
export async function planRelays(context: ChainContext, userId: string): Promise<void> {
  const position = await readPosition(context, userId);
  if (!position) return;
  const settlementCalls = await planSettlement(context, position);

  await withUserLock(context, userId, async (transaction) => {
    const { db, now } = transaction;
    if (!(await isPositionCurrent(transaction, position))) return;
    for (const call of settlementCalls) await insertRelay(db, { userId, actionId: null, call });
    // Booking any successful event resumes it, so this delays only a settlement that makes no progress.
    await deferSettlement(db, userId, getBalance(position, CASH_SYMBOL).unsettled, now);
    await relayQueuedActions(transaction, position);
  });
}
