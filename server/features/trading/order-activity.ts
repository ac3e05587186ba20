import type { ActivityOfKind } from '@common/api/activity-item';
import { serializeDecimal } from '@common/decimal';
import { serializePrice, serializeUsd } from '@common/money';
import { getAsset, type Catalogue } from '@server/catalogue';
import { saveActivity } from '@server/ledger/activity.repository';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { saveOrder } from './orders.repository';
import type { Order } from './trading.schema';

export type TradeActivity = ActivityOfKind<'trade'>;

const STATUSES: Record<Order['state'], TradeActivity['status']> = {
  resting: 'pending',
  executing: 'pending',
  cancelling: 'pending',
  filled: 'filled',
  failed: 'failed',
  cancelled: 'cancelled',
};

export function serializeOrder(catalogue: Catalogue, order: Order): TradeActivity {
  const asset = getAsset(catalogue, order.symbol);
  return {
    id: order.id,
    kind: 'trade',
    at: (order.filledAt ?? order.createdAt).toISOString(),
    symbol: asset.symbol,
    assetName: asset.name,
    side: order.side,
    qty: serializeDecimal(order.quantity, asset.decimals),
    priceUsd: serializePrice(order.price),
    amountUsd: serializeUsd(order.amount),
    feeUsd: serializeUsd(order.fee),
    status: STATUSES[order.state],
    resting: order.state === 'resting',
    autoSell: order.quoteId === null,
    cancelReason: order.cancelReason,
    txHash: order.txHash,
    createdAt: order.createdAt.toISOString(),
    filledAt: order.filledAt?.toISOString() ?? null,
  };
}

/** Saves `order` together with its activity item. */
export async function recordOrder(
  transaction: UserTransaction,
  order: Order,
): Promise<TradeActivity> {
  await saveOrder(transaction.db, order);
  return saveActivity(transaction, serializeOrder(transaction.context.catalogue, order));
}
