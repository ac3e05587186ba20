import type { Position } from '@common/api/trading.api';
import { divideIntegers, getPowerOfTen, serializeDecimal } from '@common/decimal';
import { PRICE_UNITS_PER_CENT, serializePrice, serializeUsd } from '@common/money';
import { getAsset } from '@server/catalogue';
import type { ServerContext } from '@server/context';
import { runConsistentRead } from '@server/database/client';
import { getTotalQuantity } from '@server/ledger/balance';
import { listBalances } from '@server/ledger/journal.repository';
import { getBalance, getSpendable } from '@server/ledger/user-transaction';

import { serializeOrder } from './order-activity';
import { listPendingOrders } from './orders.repository';
import { getMaxBuyAmount } from './trade-sizing';

export async function getPosition(
  { database, catalogue, settings }: ServerContext,
  userId: string,
  symbol: string,
): Promise<Position> {
  const { decimals } = getAsset(catalogue, symbol);
  const { balances, pendingOrders } = await runConsistentRead(database, async (db) => ({
    balances: await listBalances(db, userId),
    pendingOrders: await listPendingOrders(db, userId, symbol),
  }));
  const balance = getBalance({ balances }, symbol);
  const quantity = getTotalQuantity(balance);
  const spendable = getSpendable({ balances });
  const averageCost =
    quantity > 0n
      ? divideIntegers(balance.cost * getPowerOfTen(decimals), quantity, 'halfUp')
      : null;
  return {
    quantity: serializeDecimal(quantity, decimals),
    availableQuantity: serializeDecimal(balance.available, decimals),
    costUsd: serializeUsd(divideIntegers(balance.cost, PRICE_UNITS_PER_CENT, 'halfUp')),
    avgCostUsd: averageCost === null ? null : serializePrice(averageCost),
    spendableUsd: serializeUsd(spendable),
    maxBuyUsd: serializeUsd(getMaxBuyAmount(spendable, settings.tradeFeePct)),
    feePct: settings.tradeFeePct,
    pendingOrders: pendingOrders.map((order) => serializeOrder(catalogue, order)),
  };
}
