import { addSeconds } from 'date-fns/addSeconds';
import { secondsInWeek } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import { subSeconds } from 'date-fns/subSeconds';
import { randomUUID } from 'node:crypto';

import { ApiError } from '@common/api/api-error';
import type { Asset } from '@common/api/assets.api';
import type { Quote, QuoteRequest } from '@common/api/trading.api';
import { countFractionDigits, parseDecimal, serializeDecimal } from '@common/decimal';
import { getNextMarketOpen, isMarketOpen } from '@common/market-hours';
import { applyPercent, parseUsd, serializePrice, serializeUsd, type Price } from '@common/money';
import { isPriceStale } from '@common/price-freshness';
import { QUOTE_LIFETIME_SECONDS } from '@common/trade-action';
import type { ServerContext } from '@server/context';
import { findLatestPrice } from '@server/features/prices/prices.repository';
import { getBalance, getSpendable, type UserTransaction } from '@server/ledger/user-transaction';

import { deleteQuotesBefore, insertQuote } from './quotes.repository';
import {
  getTradableAsset,
  requireFunds,
  requireMinimumSize,
  requireTradingAccess,
} from './trade-checks';
import { getMaxBuyAmount, sizeTrade, type TradeSize } from './trade-sizing';
import type { StoredQuote } from './trading.schema';

// How long after the open a resting order waits for a price, through a trading halt or a feed outage.
const RESTING_GRACE_SECONDS = secondsInWeek;

export function getQuoteExpiry({ createdAt }: StoredQuote): Date {
  return addSeconds(createdAt, QUOTE_LIFETIME_SECONDS);
}

function getRestingTerms({ kind }: Asset, quote: StoredQuote): Quote['restingTerms'] {
  if (isMarketOpen(kind, quote.createdAt) && isMarketOpen(kind, getQuoteExpiry(quote))) return null;
  const opensAt = getNextMarketOpen(kind, quote.createdAt);
  return { opensAt: opensAt.toISOString(), deadline: getUnixTime(opensAt) + RESTING_GRACE_SECONDS };
}

export function serializeQuote(asset: Asset, quote: StoredQuote): Quote {
  const { id, symbol, side, price, quantity, amount, fee } = quote;
  return {
    id,
    symbol,
    side,
    priceUsd: serializePrice(price),
    qty: serializeDecimal(quantity, asset.decimals),
    amountUsd: serializeUsd(amount),
    feeUsd: serializeUsd(fee),
    totalUsd: serializeUsd(side === 'buy' ? amount + fee : amount - fee),
    expiresAt: getQuoteExpiry(quote).toISOString(),
    restingTerms: getRestingTerms(asset, quote),
  };
}

function parseTradeSize(
  transaction: UserTransaction,
  { symbol, decimals }: Asset,
  { side, amountUsd, qty }: QuoteRequest,
): TradeSize {
  if (amountUsd !== undefined) return { amount: parseUsd(amountUsd) };
  if (qty === undefined) return getMaxTradeSize(transaction, symbol, side);
  if (countFractionDigits(qty) > decimals) {
    throw new ApiError('invalid', `Enter an amount with at most ${decimals} decimals.`, 'qty');
  }
  return { quantity: parseDecimal(qty, decimals) };
}

function getMaxTradeSize(
  transaction: UserTransaction,
  symbol: string,
  side: QuoteRequest['side'],
): TradeSize {
  const { tradeFeePct } = transaction.context.settings;
  return side === 'buy'
    ? { amount: getMaxBuyAmount(getSpendable(transaction), tradeFeePct) }
    : { quantity: getBalance(transaction, symbol).available };
}

async function getQuotePrice({ db, now }: UserTransaction, asset: Asset): Promise<Price> {
  const latest = await findLatestPrice(db, asset.symbol);
  if (!latest || isPriceStale(asset.kind, latest.sourceAt, now)) {
    throw new ApiError(
      'stale_price',
      `Trading in ${asset.symbol} is paused until its price is up to date.`,
    );
  }
  return latest.price;
}

/** Applies every check of an order, so that a refusal comes before the passkey prompt. */
export async function createQuote(
  transaction: UserTransaction,
  request: QuoteRequest,
): Promise<Quote> {
  const { context, db, user, now } = transaction;
  const asset = getTradableAsset(context.catalogue, request.symbol);
  const size = parseTradeSize(transaction, asset, request);
  requireTradingAccess(transaction, asset);

  const price = await getQuotePrice(transaction, asset);
  const terms = sizeTrade(request.side, size, asset.decimals, price);
  const quote: StoredQuote = {
    ...terms,
    userId: user.id,
    id: randomUUID(),
    symbol: asset.symbol,
    fee: applyPercent(terms.amount, context.settings.tradeFeePct),
    createdAt: now,
  };
  requireMinimumSize(transaction, quote);
  requireFunds(transaction, asset, quote);

  await insertQuote(db, quote);
  return serializeQuote(asset, quote);
}

export function pruneQuotes({ database, clock }: ServerContext): Promise<void> {
  return deleteQuotesBefore(database, subSeconds(clock.now(), QUOTE_LIFETIME_SECONDS));
}
