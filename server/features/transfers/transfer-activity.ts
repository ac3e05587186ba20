import type { Hash } from 'viem';

import type { ActivityOfKind } from '@common/api/activity-item';
import { serializeDecimal } from '@common/decimal';
import { serializeUsd, type Quantity } from '@common/money';
import { getAsset, type Catalogue } from '@server/catalogue';
import { saveActivity } from '@server/ledger/activity.repository';
import type { UserTransaction } from '@server/ledger/user-transaction';

import type { Withdrawal } from './transfers.schema';

type WithdrawalActivity = ActivityOfKind<'withdrawal'>;

export function describeTransfer(
  catalogue: Catalogue,
  symbol: string,
  quantity: Quantity,
): Pick<WithdrawalActivity, 'symbol' | 'assetName' | 'qty' | 'network'> {
  const { name, decimals } = getAsset(catalogue, symbol);
  return {
    symbol,
    assetName: name,
    qty: serializeDecimal(quantity, decimals),
    network: catalogue.network.name,
  };
}

export function saveWithdrawalActivity(
  transaction: UserTransaction,
  withdrawal: Withdrawal,
  txHash: Hash | null,
): Promise<WithdrawalActivity> {
  const { id, status, symbol, quantity, createdAt } = withdrawal;
  return saveActivity(transaction, {
    id,
    kind: 'withdrawal',
    status,
    ...describeTransfer(transaction.context.catalogue, symbol, quantity),
    amountUsd: serializeUsd(withdrawal.value),
    feeUsd: serializeUsd(withdrawal.feeValue),
    address: withdrawal.recipient,
    txHash,
    at: (status === 'confirmed' ? transaction.now : createdAt).toISOString(),
    createdAt: createdAt.toISOString(),
  });
}
