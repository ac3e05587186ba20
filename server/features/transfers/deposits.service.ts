import type { ActivityOfKind } from '@common/api/activity-item';
import { CASH_SYMBOL, serializeUsd } from '@common/money';
import { getAsset } from '@server/catalogue';
import type { DepositEvent } from '@server/chain/indexer/event-types';
import { findActivity, saveActivity } from '@server/ledger/activity.repository';
import { postEntries } from '@server/ledger/post-entries';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { describeTransfer } from './transfer-activity';
import { calculateTransferValue, findTransferPrice } from './transfer-value';

async function findDeposit(
  { db, user }: UserTransaction,
  id: string,
): Promise<ActivityOfKind<'deposit'> | undefined> {
  const activity = await findActivity(db, user.id, id);
  return activity?.kind === 'deposit' ? activity : undefined;
}

/** Credits the deposit and returns true if it has its confirmations and a price. Otherwise it shows as pending. */
export async function recordDeposit(
  transaction: UserTransaction,
  id: string,
  { symbol, quantity, sender, txHash }: DepositEvent,
  chainConfirmations: number,
): Promise<boolean> {
  const { context, db, now } = transaction;
  const { requiredConfirmations } = context.catalogue.network;
  const confirmations = Math.min(chainConfirmations, requiredConfirmations);
  const asset = getAsset(context.catalogue, symbol);
  const price = await findTransferPrice(db, symbol);
  const value = price === undefined ? undefined : calculateTransferValue(asset, quantity, price);
  const isCredited = confirmations === requiredConfirmations && price !== undefined;

  const shown = await findDeposit(transaction, id);
  if (!isCredited && shown?.confirmations === confirmations) return false;
  if (isCredited) {
    const unitCost = symbol === CASH_SYMBOL ? undefined : price;
    await postEntries(transaction, [
      { referenceId: id, symbol, from: 'external', to: 'available', quantity, value, unitCost },
    ]);
  }

  const createdAt = shown?.createdAt ?? now.toISOString();
  await saveActivity(transaction, {
    id,
    kind: 'deposit',
    status: isCredited ? 'confirmed' : 'pending',
    ...describeTransfer(context.catalogue, symbol, quantity),
    amountUsd: value === undefined ? null : serializeUsd(value),
    address: sender,
    txHash,
    confirmations,
    requiredConfirmations,
    at: isCredited ? now.toISOString() : createdAt,
    createdAt,
  });
  return isCredited;
}

export async function failDeposit(transaction: UserTransaction, id: string): Promise<void> {
  const shown = await findDeposit(transaction, id);
  if (shown) await saveActivity(transaction, { ...shown, status: 'failed', confirmations: 0 });
}
