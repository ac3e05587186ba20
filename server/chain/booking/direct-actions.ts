import type { Address } from 'viem';

import { getMinimum } from '@common/decimal';
import { getCallFlows, getFlowQuantity } from '@server/chain/accounts/call-flows';
import { listActions } from '@server/chain/actions/actions.repository';
import { revokeAction } from '@server/chain/actions/actions.service';
import { findAssetByToken } from '@server/chain/indexer/deposit-events';
import type { ChainHandlers, DirectActionEvent } from '@server/chain/indexer/event-types';
import { sumUnbookedDeposits } from '@server/chain/indexer/events.repository';
import { getChainQuantity } from '@server/chain/relayer/settlement';
import { getBalance, type UserTransaction } from '@server/ledger/user-transaction';

import { getActionHandler } from './action-outcomes';
import { closeNotice } from './exit-notices';

async function revokeActionsSpending(transaction: UserTransaction, token: Address): Promise<void> {
  const { context, db, user } = transaction;
  for (const { call, referenceId } of await listActions(db, user.id)) {
    const { outflow } = getCallFlows(context.catalogue, call);
    if (getFlowQuantity(outflow, token) > 0n) await revokeAction(transaction, referenceId);
  }
}

/** Returns the part of `event` that cannot be booked yet, such as units that an open order still holds. */
export async function bookDirectAction(
  transaction: UserTransaction,
  handlers: ChainHandlers,
  event: DirectActionEvent,
): Promise<DirectActionEvent | undefined> {
  const { action, nonce, txHash } = event;
  await closeNotice(transaction, nonce);
  if (action.type !== 'Withdraw') {
    await getActionHandler(handlers, action).onDirectAction?.(transaction, action, txHash);
    return undefined;
  }

  const asset = findAssetByToken(transaction.context.catalogue, action.token);
  if (!asset) return undefined;
  const { symbol } = asset;
  const balance = getBalance(transaction, symbol);
  const unbooked = await sumUnbookedDeposits(transaction.db, transaction.user.id, symbol);
  // Tokens from before the asset was listed were never credited. Waiting for them would take later ones.
  const quantity = getMinimum(action.amount + action.fee, getChainQuantity(balance) + unbooked);
  if (quantity > balance.available + balance.savings)
    await revokeActionsSpending(transaction, action.token);

  const exit = { symbol, quantity, to: action.to, txHash };
  const amount = quantity - (await handlers.transfers.onDirectExit(transaction, exit));
  return amount > 0n ? { ...event, action: { ...action, amount, fee: 0n } } : undefined;
}
