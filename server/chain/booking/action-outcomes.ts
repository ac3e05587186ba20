import type { ChainAction } from '@common/signed-actions';
import type { ActionHandler } from '@server/chain/actions/action-types';
import { deleteAction, listActions, updateAction } from '@server/chain/actions/actions.repository';
import type { ChainHandlers, RelayOutcomeEvent } from '@server/chain/indexer/event-types';
import { deleteRelay } from '@server/chain/relayer/relays.repository';
import { buildSettlementEntries } from '@server/chain/relayer/settlement';
import { postEntries } from '@server/ledger/post-entries';
import type { UserTransaction } from '@server/ledger/user-transaction';

export function getActionHandler(
  handlers: ChainHandlers,
  { type }: ChainAction,
): ActionHandler<ChainAction> {
  const handler = handlers.actions[type];
  if (!handler) throw new Error(`No feature handles actions of type ${type}`);
  return handler;
}

async function voidAction(
  transaction: UserTransaction,
  handlers: ChainHandlers,
  actionId: number,
): Promise<void> {
  const { call, referenceId } = await deleteAction(transaction.db, actionId);
  await getActionHandler(handlers, call.action).onVoided(transaction, referenceId);
}

/** An action that is being relayed may have executed in time, so only its outcome ends it. */
export async function voidExpiredActions(
  transaction: UserTransaction,
  handlers: ChainHandlers,
): Promise<void> {
  const { db, user, now } = transaction;
  for (const { id, status, expiresAt } of await listActions(db, user.id)) {
    if (expiresAt < now && status !== 'relaying') await voidAction(transaction, handlers, id);
  }
}

export async function bookRelayOutcome(
  transaction: UserTransaction,
  handlers: ChainHandlers,
  relayId: string,
  { succeeded, txHash }: RelayOutcomeEvent,
): Promise<void> {
  const { db } = transaction;
  const { call, actionId } = await deleteRelay(db, relayId);
  if (call.kind !== 'action' && call.kind !== 'revokeNonce') {
    if (succeeded) await postEntries(transaction, buildSettlementEntries(relayId, call));
    return;
  }

  if (actionId === null) throw new Error(`Relay ${relayId} of kind ${call.kind} has no actionId`);
  if (!succeeded) return updateAction(db, actionId, { status: 'toRevoke' });
  if (call.kind === 'revokeNonce') return voidAction(transaction, handlers, actionId);
  const { referenceId } = await deleteAction(db, actionId);
  await getActionHandler(handlers, call.action).onExecuted(transaction, referenceId, txHash);
}
