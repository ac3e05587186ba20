import { randomUUID } from 'node:crypto';

import type { Asset } from '@common/api/assets.api';
import type { Cents, Price, Quantity } from '@common/money';
import { postEntries } from '@server/ledger/post-entries';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { recordOrder } from './order-activity';
import { buildAutoSaleEntries } from './order-entries';
import type { Order } from './trading.schema';

export type AutoSale = { asset: Asset; quantity: Quantity; price: Price; proceeds: Cents };

/** Posts a sale that funds a card purchase, and logs it as a filled order. */
export async function recordAutoSale(
  transaction: UserTransaction,
  { asset, quantity, price, proceeds }: AutoSale,
): Promise<void> {
  const order: Order = {
    userId: transaction.user.id,
    id: randomUUID(),
    quoteId: null,
    symbol: asset.symbol,
    side: 'sell',
    price,
    quantity,
    amount: proceeds,
    fee: 0n,
    state: 'filled',
    cancelReason: null,
    txHash: null,
    createdAt: transaction.now,
    filledAt: transaction.now,
  };
  await postEntries(transaction, buildAutoSaleEntries(order));
  await recordOrder(transaction, order);
}
