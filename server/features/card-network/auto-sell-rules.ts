import type { Asset } from '@common/api/assets.api';
import {
  applyPercent,
  calculateQuantity,
  calculateValue,
  type Cents,
  type Price,
  type Quantity,
} from '@common/money';

/** The available units of an asset whose market is open, with a fresh price. */
export type SellableHolding = { asset: Asset; quantity: Quantity; price: Price };

type AutoSale = SellableHolding & { proceeds: Cents };

const PRICE_BUFFER_PCT = '1';

/** Returns the sales that raise `shortfall` and its buffer from `holdings` in order, or null if they cannot. */
export function planAutoSales(shortfall: Cents, holdings: SellableHolding[]): AutoSale[] | null {
  const sales: AutoSale[] = [];
  let remaining = shortfall + applyPercent(shortfall, PRICE_BUFFER_PCT, 'up');
  for (const { asset, quantity, price } of holdings) {
    const value = calculateValue(quantity, asset.decimals, price, 'down');
    if (value >= remaining) {
      const soldQuantity = calculateQuantity(remaining, asset.decimals, price, 'up');
      return [...sales, { asset, price, quantity: soldQuantity, proceeds: remaining }];
    }
    if (value > 0n) sales.push({ asset, price, quantity, proceeds: value });
    remaining -= value;
  }
  return null;
}
