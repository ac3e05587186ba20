import type { OrderSide } from './api/activity-item';
import type { Asset } from './api/assets.api';
import type { Quote } from './api/trading.api';
import { parseDecimal } from './decimal';
import {
  applyPercent,
  calculateQuantity,
  calculateValue,
  CASH_SYMBOL,
  convertCentsToCash,
  parsePrice,
  parseUsd,
  type Cents,
  type Price,
  type Quantity,
} from './money';
import type { ChainAction } from './signed-actions';

export const QUOTE_LIFETIME_SECONDS = 15;

/** A sale of a whole position is exempt. */
export const MINIMUM_ORDER: Cents = 100n;

/** A resting order is cancelled if its market opens more than this percentage worse than its quote. */
export const RESTING_TOLERANCE_PCT = '2';

export type SwapAction = Extract<ChainAction, { type: 'Swap' }>;

/** `amount` is the cash leg, without the fee. */
export type TradeTerms = { side: OrderSide; price: Price; quantity: Quantity; amount: Cents };

/** Returns the worst price at which a resting order fills. */
export function getLimitPrice(side: OrderSide, quotedPrice: Price): Price {
  const tolerance = applyPercent(quotedPrice, RESTING_TOLERANCE_PCT, 'down');
  return side === 'buy' ? quotedPrice + tolerance : quotedPrice - tolerance;
}

/** A resting buy keeps its dollars, and a resting sale its units. */
export function repriceTrade(
  { side, quantity, amount }: TradeTerms,
  decimals: number,
  price: Price,
): TradeTerms {
  return side === 'buy'
    ? { side, price, amount, quantity: calculateQuantity(amount, decimals, price, 'down') }
    : { side, price, quantity, amount: calculateValue(quantity, decimals, price, 'down') };
}

/** Returns what the desk delivers, before the fee, in the smallest unit of the token bought. */
export function getBuyAmount({ side, quantity, amount }: TradeTerms): Quantity {
  return side === 'buy' ? quantity : convertCentsToCash(amount);
}

function getListedAsset(assets: Asset[], symbol: string): Asset {
  const asset = assets.find((candidate) => candidate.symbol === symbol);
  if (!asset) throw new Error(`assets does not list ${symbol}`);
  return asset;
}

/** Sign the result with `quote.restingTerms.deadline` where the quote has one. */
export function buildTradeAction(quote: Quote, assets: Asset[]): SwapAction {
  const asset = getListedAsset(assets, quote.symbol);
  const cash = getListedAsset(assets, CASH_SYMBOL);
  const quoted: TradeTerms = {
    side: quote.side,
    price: parsePrice(quote.priceUsd),
    quantity: parseDecimal(quote.qty, asset.decimals),
    amount: parseUsd(quote.amountUsd),
  };
  const worstAccepted = quote.restingTerms
    ? repriceTrade(quoted, asset.decimals, getLimitPrice(quoted.side, quoted.price))
    : quoted;
  const isBuy = quote.side === 'buy';
  return {
    type: 'Swap',
    sellToken: isBuy ? cash.tokenAddress : asset.tokenAddress,
    buyToken: isBuy ? asset.tokenAddress : cash.tokenAddress,
    sellAmount: isBuy ? convertCentsToCash(quoted.amount) : quoted.quantity,
    minBuyAmount: getBuyAmount(worstAccepted),
    fee: convertCentsToCash(parseUsd(quote.feeUsd)),
  };
}
