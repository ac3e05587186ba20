import type { Asset } from '@common/api/assets.api';
import {
  calculateValue,
  CASH_SYMBOL,
  parsePrice,
  type Cents,
  type Price,
  type Quantity,
} from '@common/money';
import type { Executor } from '@server/database/client';
import { findLatestPrices } from '@server/features/prices/prices.repository';

const CASH_PRICE = parsePrice('1');

/** Returns the latest price however old it is: a silent feed must not keep money in or out. */
export async function findTransferPrice(db: Executor, symbol: string): Promise<Price | undefined> {
  if (symbol === CASH_SYMBOL) return CASH_PRICE;
  return (await findLatestPrices(db, [symbol])).get(symbol)?.price;
}

/** A fraction of a cent in cash counts only once it completes a cent. */
export function calculateTransferValue(
  { symbol, decimals }: Pick<Asset, 'symbol' | 'decimals'>,
  quantity: Quantity,
  price: Price,
): Cents {
  return calculateValue(quantity, decimals, price, symbol === CASH_SYMBOL ? 'down' : 'halfUp');
}
