import { canAutoSell } from '@common/card-terms';
import { isMarketOpen } from '@common/market-hours';
import type { Cents } from '@common/money';
import { isPriceStale } from '@common/price-freshness';
import { findLatestPrices } from '@server/features/prices/prices.repository';
import { recordAutoSale } from '@server/features/trading/auto-sale';
import { getBalance, getSpendable, type UserTransaction } from '@server/ledger/user-transaction';

import { planAutoSales, type SellableHolding } from './auto-sell-rules';

async function listSellableHoldings(
  transaction: UserTransaction,
  symbols: string[],
): Promise<SellableHolding[]> {
  const { context, db, now } = transaction;
  const prices = await findLatestPrices(db, symbols);
  return symbols.flatMap((symbol) => {
    // The operator may have delisted an asset since the user signed the terms.
    const asset = context.catalogue.assets.find((candidate) => candidate.symbol === symbol);
    const latest = prices.get(symbol);
    if (!asset || !canAutoSell(asset) || !latest) return [];
    if (!isMarketOpen(asset.kind, now) || isPriceStale(asset.kind, latest.sourceAt, now)) return [];
    return { asset, price: latest.price, quantity: getBalance(transaction, symbol).available };
  });
}

/** Makes Spendable cover `amount`, selling in `autoSellOrder` if needed. Returns false, having sold nothing, if it cannot. */
export async function fundAmount(
  transaction: UserTransaction,
  amount: Cents,
  autoSellOrder: string[],
): Promise<boolean> {
  const shortfall = amount - getSpendable(transaction);
  if (shortfall <= 0n) return true;
  if (autoSellOrder.length === 0) return false;

  const sales = planAutoSales(shortfall, await listSellableHoldings(transaction, autoSellOrder));
  if (!sales) return false;
  for (const sale of sales) await recordAutoSale(transaction, sale);
  return true;
}
