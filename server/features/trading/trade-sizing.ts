import type { OrderSide } from '@common/api/activity-item';
import { parseDecimal } from '@common/decimal';
import {
  applyPercent,
  calculateQuantity,
  calculateValue,
  PERCENT_DECIMALS,
  type Cents,
  type Price,
  type Quantity,
} from '@common/money';
import type { TradeTerms } from '@common/trade-action';

/** The leg that the user fixed. */
export type TradeSize = { amount: Cents } | { quantity: Quantity };

const HUNDRED_PERCENT = parseDecimal('100', PERCENT_DECIMALS);

/** The fixed leg is exact, and the other rounds in the desk's favour. */
export function sizeTrade(
  side: OrderSide,
  size: TradeSize,
  decimals: number,
  price: Price,
): TradeTerms {
  const isBuy = side === 'buy';
  if ('amount' in size) {
    const quantity = calculateQuantity(size.amount, decimals, price, isBuy ? 'down' : 'up');
    return { side, price, quantity, amount: size.amount };
  }
  const amount = calculateValue(size.quantity, decimals, price, isBuy ? 'up' : 'down');
  return { side, price, quantity: size.quantity, amount };
}

/** Returns the largest amount that, with its fee, is within `spendable`. */
export function getMaxBuyAmount(spendable: Cents, feePct: string): Cents {
  if (spendable <= 0n) return 0n;
  const amount =
    (spendable * HUNDRED_PERCENT) / (HUNDRED_PERCENT + parseDecimal(feePct, PERCENT_DECIMALS));
  // A fee that rounds down can leave room for one more cent.
  const nextAmount = amount + 1n;
  return nextAmount + applyPercent(nextAmount, feePct) <= spendable ? nextAmount : amount;
}
