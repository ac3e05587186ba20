import { ApiError } from '@common/api/api-error';
import type { Asset } from '@common/api/assets.api';
import { serializeDecimal } from '@common/decimal';
import { groupThousands, truncateQuantity } from '@common/display-digits';
import { serializeUsd } from '@common/money';
import { MINIMUM_ORDER } from '@common/trade-action';
import { getAsset, type Catalogue } from '@server/catalogue';
import {
  getBalance,
  requireSpendable,
  type UserTransaction,
} from '@server/ledger/user-transaction';

import type { StoredQuote } from './trading.schema';

export function getTradableAsset(catalogue: Catalogue, symbol: string): Asset {
  const asset = getAsset(catalogue, symbol);
  if (!asset.tradable) throw new ApiError('invalid', `${symbol} can't be traded.`, 'symbol');
  return asset;
}

export function requireTradingAccess({ user }: UserTransaction, asset: Asset): void {
  if (asset.kind === 'stock' && user.kycStatus !== 'approved') {
    throw new ApiError('unverified', 'Verify your identity to trade stocks.');
  }
}

export function requireMinimumSize(transaction: UserTransaction, quote: StoredQuote): void {
  const { side, symbol, quantity, amount } = quote;
  const isWholePosition = side === 'sell' && quantity === getBalance(transaction, symbol).available;
  if (isWholePosition) return;
  if (amount < MINIMUM_ORDER) {
    throw new ApiError('below_minimum', `The minimum order is $${serializeUsd(MINIMUM_ORDER)}.`);
  }
  if (quantity === 0n) {
    throw new ApiError('below_minimum', `That is too little to buy any ${symbol}.`);
  }
}

export function requireFunds(transaction: UserTransaction, asset: Asset, quote: StoredQuote): void {
  if (quote.side === 'buy') return requireSpendable(transaction, quote.amount + quote.fee);

  const { available } = getBalance(transaction, asset.symbol);
  if (available === 0n) throw new ApiError('insufficient', `You have no ${asset.symbol} to sell.`);
  if (available < quote.quantity) {
    const maximum = groupThousands(truncateQuantity(serializeDecimal(available, asset.decimals)));
    throw new ApiError(
      'insufficient',
      `That is more than the ${maximum} ${asset.symbol} you can sell.`,
    );
  }
}
