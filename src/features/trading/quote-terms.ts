import { millisecondsInSecond } from 'date-fns/constants';

import { hasErrorCode } from '@/api/request-errors';
import { formatPrice, formatQuantity, formatUsd } from '@/format/numbers';
import type { OrderSide } from '@common/api/activity-item';
import type { Position, Quote } from '@common/api/trading.api';
import { parsePrice, parseUsd, serializePrice } from '@common/money';
import {
  getLimitPrice,
  MINIMUM_ORDER,
  QUOTE_LIFETIME_SECONDS,
  RESTING_TOLERANCE_PCT,
} from '@common/trade-action';

export const SIDE_LABELS: Record<OrderSide, string> = { buy: 'Buy', sell: 'Sell' };

export function getRemainingSeconds({ expiresAt }: Quote, now: Date): number {
  const seconds = (Date.parse(expiresAt) - now.getTime()) / millisecondsInSecond;
  return Math.min(Math.max(seconds, 0), QUOTE_LIFETIME_SECONDS);
}

export function canAffordMinimumOrder({ maxBuyUsd }: Position): boolean {
  return parseUsd(maxBuyUsd) >= MINIMUM_ORDER;
}

/** The units of a resting buy depend on the opening price. Returns undefined if the units are exact. */
export function formatEstimatedQuantity({
  side,
  qty,
  symbol,
  restingTerms,
}: Quote): string | undefined {
  return restingTerms && side === 'buy' ? `About ${formatQuantity(qty, symbol)}` : undefined;
}

/** The proceeds of a resting sale depend on the opening price. */
export function formatQuotedTotal({ side, totalUsd, restingTerms }: Quote): string {
  return restingTerms && side === 'sell' ? `About ${formatUsd(totalUsd)}` : formatUsd(totalUsd);
}

/** With `quote`, the terms also name the limit price. */
export function describeRestingTerms(side: OrderSide, quote: Quote | undefined): string {
  const [reserved, direction] =
    side === 'buy' ? ['the amount and fee', 'above'] : ['the units', 'below'];
  const limitPrice = quote && serializePrice(getLimitPrice(side, parsePrice(quote.priceUsd)));
  const limit = limitPrice ? ` (${direction} ${formatPrice(limitPrice)})` : '';
  return [
    `We hold ${reserved} now and ${side} at the opening price.`,
    `If that is over ${RESTING_TOLERANCE_PCT}% worse${limit}, we cancel and release them.`,
    'The fee stays as shown. You can cancel until it fills.',
  ].join(' ');
}

/** Returns the message for a refused quote that a different amount would fix. */
export function describeAmountRefusal(
  error: Error | undefined,
  side: OrderSide,
  position: Position,
): string | undefined {
  if (side === 'buy' && hasErrorCode(error, 'insufficient') && canAffordMinimumOrder(position)) {
    return `With the fee, you can buy up to ${formatUsd(position.maxBuyUsd)}.`;
  }
  return hasErrorCode(error, 'insufficient', 'below_minimum', 'invalid')
    ? error?.message
    : undefined;
}
