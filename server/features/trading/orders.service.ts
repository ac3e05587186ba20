import { randomUUID } from 'node:crypto';

import { ApiError } from '@common/api/api-error';
import type { Asset } from '@common/api/assets.api';
import type { Authorization } from '@common/api/webauthn';
import { isMarketOpen } from '@common/market-hours';
import { buildTradeAction, getBuyAmount, type SwapAction } from '@common/trade-action';
import type { ActionHandler, SignedAction } from '@server/chain/actions/action-types';
import { storeAction, submitAction } from '@server/chain/actions/actions.service';
import { authorizeAction } from '@server/features/accounts/authorize-action';
import { postEntries } from '@server/ledger/post-entries';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { recordOrder, type TradeActivity } from './order-activity';
import { buildFillEntries, buildReleaseEntry, buildReserveEntry } from './order-entries';
import { getOrder, isQuoteUsed } from './orders.repository';
import { consumeQuote } from './quotes.repository';
import { getQuoteExpiry, serializeQuote } from './quotes.service';
import { enqueueRestingOrders } from './resting-orders';
import { getTradableAsset, requireFunds, requireTradingAccess } from './trade-checks';
import type { Order, StoredQuote } from './trading.schema';

async function consumeValidQuote(
  { db, user, now }: UserTransaction,
  quoteId: string,
): Promise<StoredQuote> {
  const quote = await consumeQuote(db, user.id, quoteId);
  if (quote && now <= getQuoteExpiry(quote)) return quote;
  // The app answers `quote_expired` by offering a new quote, which would repeat this trade.
  if (await isQuoteUsed(db, user.id, quoteId)) {
    throw new ApiError('conflict', 'This order was already placed.');
  }
  throw new ApiError('quote_expired', 'Quote expired. Refresh it to see the current price.');
}

function authorizeTrade(
  transaction: UserTransaction,
  asset: Asset,
  storedQuote: StoredQuote,
  authorization: Authorization,
): Promise<SignedAction<SwapAction>> {
  const quote = serializeQuote(asset, storedQuote);
  const restingDeadline = quote.restingTerms?.deadline;
  if (restingDeadline !== undefined && authorization.deadline !== restingDeadline) {
    throw new ApiError(
      'invalid',
      'Approve this order with the deadline in its quote.',
      'authorization.deadline',
    );
  }
  const action = buildTradeAction(quote, transaction.context.catalogue.assets);
  return authorizeAction(transaction, action, authorization, restingDeadline);
}

/** Reserves the money or the units. `swapHandler` posts or releases them on the chain's outcome. */
export async function placeOrder(
  transaction: UserTransaction,
  quoteId: string,
  authorization: Authorization,
): Promise<TradeActivity> {
  const { context, db, now } = transaction;
  const quote = await consumeValidQuote(transaction, quoteId);
  const asset = getTradableAsset(context.catalogue, quote.symbol);
  const signed = await authorizeTrade(transaction, asset, quote, authorization);
  requireTradingAccess(transaction, asset);
  requireFunds(transaction, asset, quote);

  const isImmediate = isMarketOpen(asset.kind, quote.createdAt) && isMarketOpen(asset.kind, now);
  const order: Order = {
    ...quote,
    id: randomUUID(),
    quoteId,
    state: isImmediate ? 'executing' : 'resting',
    cancelReason: null,
    txHash: null,
    createdAt: now,
    filledAt: null,
  };
  await postEntries(transaction, [buildReserveEntry(order)]);
  const activity = await recordOrder(transaction, order);
  if (isImmediate) {
    await submitAction(transaction, order.id, signed, { buyAmount: getBuyAmount(order) });
  } else {
    await storeAction(transaction, order.id, signed);
    // The market may have opened, and sent its first price, since the quote.
    await enqueueRestingOrders(db, [order.symbol]);
  }
  return activity;
}

function getVoidedOrder(order: Order): Order {
  if (order.state === 'executing') return { ...order, state: 'failed' };
  return { ...order, state: 'cancelled', cancelReason: order.cancelReason ?? 'expired' };
}

export const swapHandler: ActionHandler<SwapAction> = {
  async onExecuted(transaction, orderId, txHash) {
    const { db, user, now } = transaction;
    const order = await getOrder(db, user.id, orderId);
    await postEntries(transaction, buildFillEntries(order));
    await recordOrder(transaction, { ...order, state: 'filled', txHash, filledAt: now });
  },
  async onVoided(transaction, orderId) {
    const order = await getOrder(transaction.db, transaction.user.id, orderId);
    await postEntries(transaction, [buildReleaseEntry(order)]);
    await recordOrder(transaction, getVoidedOrder(order));
  },
};
