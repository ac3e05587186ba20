import { randomUUID } from 'node:crypto';

import type { ActivityOfKind, OrderSide } from '@common/api/activity-item';
import type { Quote } from '@common/api/trading.api';
import { buildTradeAction } from '@common/trade-action';

import type { ApiUser } from './api-user';

/** A `qty` of 'all' is Max: the whole position for a sale, and all of Spendable for a buy. */
export type TradeRequest = { symbol: string; side: OrderSide; usd?: string; qty?: string };

export function requestQuote(
  user: ApiUser,
  { symbol, side, usd, qty }: TradeRequest,
): Promise<Quote> {
  return user.sendRequest('POST /quotes', {
    body: { symbol, side, amountUsd: usd, ...(qty === 'all' ? { max: true } : { qty }) },
  });
}

/** Returns the pending order. It fills once the chain has confirmed its swap. */
export async function confirmQuote(user: ApiUser, quote: Quote): Promise<ActivityOfKind<'trade'>> {
  const { assets } = await user.sendRequest('GET /assets', {});
  const action = buildTradeAction(quote, assets);
  const authorization = await user.signAction(action, quote.restingTerms?.deadline);
  return user.sendRequest('POST /orders', {
    body: { quoteId: quote.id, authorization },
    idempotencyKey: randomUUID(),
  });
}

export async function placeOrder(
  user: ApiUser,
  request: TradeRequest,
): Promise<ActivityOfKind<'trade'>> {
  return confirmQuote(user, await requestQuote(user, request));
}
