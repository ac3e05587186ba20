import { ApiError } from '@common/api/api-error';
import type { Asset } from '@common/api/assets.api';
import { getMarketOpenTime } from '@common/market-hours';
import type { Price } from '@common/money';
import { isPriceStale } from '@common/price-freshness';
import type { PublicKey } from '@common/signed-actions';
import { getBuyAmount, getLimitPrice, repriceTrade } from '@common/trade-action';
import { getAsset } from '@server/catalogue';
import {
  listStoredReferenceIds,
  relayStoredAction,
  revokeAction,
} from '@server/chain/actions/actions.service';
import type { ServerContext } from '@server/context';
import type { Executor } from '@server/database/client';
import { findLatestPrices } from '@server/features/prices/prices.repository';
import { enqueueJob } from '@server/jobs';
import { withUserLock } from '@server/ledger/user-lock';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { recordOrder, serializeOrder, type TradeActivity } from './order-activity';
import { getOrder, hasRestingOrders, listRestingOrders } from './orders.repository';
import type { CancelReason, Order } from './trading.schema';

/** Finds the latest price of each asset whose market is open, if it is fresh and from this session. */
async function findFillPrices(
  db: Executor,
  assets: Asset[],
  now: Date,
): Promise<Map<string, Price>> {
  const symbols = assets.map((asset) => asset.symbol);
  const latestPrices = await findLatestPrices(db, symbols);
  const fillPrices = new Map<string, Price>();
  for (const { symbol, kind } of assets) {
    const latest = latestPrices.get(symbol);
    const openedAt = getMarketOpenTime(kind, now);
    if (!latest || !openedAt || latest.sourceAt < openedAt) continue;
    if (!isPriceStale(kind, latest.sourceAt, now)) fillPrices.set(symbol, latest.price);
  }
  return fillPrices;
}

function isWithinLimit(order: Order, price: Price): boolean {
  const limitPrice = getLimitPrice(order.side, order.price);
  return order.side === 'buy' ? price <= limitPrice : price >= limitPrice;
}

/** The reservation stays until the chain confirms that the signed swap can no longer execute. */
async function revokeOrder(
  transaction: UserTransaction,
  order: Order,
  cancelReason: CancelReason,
): Promise<TradeActivity> {
  await revokeAction(transaction, order.id);
  return recordOrder(transaction, { ...order, state: 'cancelling', cancelReason });
}

async function executeRestingOrder(transaction: UserTransaction, orderId: string): Promise<void> {
  const { context, db, user, now } = transaction;
  const order = await getOrder(db, user.id, orderId);
  const asset = getAsset(context.catalogue, order.symbol);
  const price = (await findFillPrices(db, [asset], now)).get(asset.symbol);
  if (order.state !== 'resting' || price === undefined) return;

  if (isWithinLimit(order, price)) {
    const terms = repriceTrade(order, asset.decimals, price);
    await relayStoredAction(transaction, order.id, { buyAmount: getBuyAmount(terms) });
    await recordOrder(transaction, { ...order, ...terms, state: 'executing' });
  } else {
    await revokeOrder(transaction, order, 'priceMoved');
  }
}

/** Fills or cancels every resting order that has a price. One order's failure does not skip the others. */
export async function executeRestingOrders(context: ServerContext): Promise<void> {
  const { database, catalogue, clock, logger } = context;
  const fillPrices = await findFillPrices(database, catalogue.assets, clock.now());
  for (const { userId, id } of await listRestingOrders(database, [...fillPrices.keys()])) {
    try {
      await withUserLock(context, userId, (transaction) => executeRestingOrder(transaction, id));
    } catch (error) {
      logger.error({ err: error, orderId: id }, 'Failed to execute a resting order');
    }
  }
}

/** Enqueues `executeRestingOrders` if an order rests in one of `symbols`. */
export async function enqueueRestingOrders(db: Executor, symbols: string[]): Promise<void> {
  if (await hasRestingOrders(db, symbols)) {
    await enqueueJob(db, 'executeRestingOrders', {}, { jobKey: 'executeRestingOrders' });
  }
}

/** A repeat returns the order as it stands. */
export async function cancelOrder(
  transaction: UserTransaction,
  orderId: string,
): Promise<TradeActivity> {
  const order = await getOrder(transaction.db, transaction.user.id, orderId);
  if (order.state === 'resting') return revokeOrder(transaction, order, 'user');
  if (order.cancelReason) return serializeOrder(transaction.context.catalogue, order);
  throw new ApiError('conflict', 'This order can no longer be cancelled.');
}

/** The contract refuses a swap whose passkey is gone, so its reservation need not wait for the open. */
export async function cancelOrdersOfRemovedPasskey(
  transaction: UserTransaction,
  publicKey: PublicKey,
): Promise<void> {
  for (const orderId of await listStoredReferenceIds(transaction, publicKey)) {
    const order = await getOrder(transaction.db, transaction.user.id, orderId);
    await revokeOrder(transaction, order, 'passkeyRemoved');
  }
}
