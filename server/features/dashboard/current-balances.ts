import type { Balances, Holding } from '@common/api/dashboard.api';
import { divideIntegers, getPowerOfTen, serializeDecimal, sumIntegers } from '@common/decimal';
import {
  calculateValue,
  CASH_SYMBOL,
  convertCashToCents,
  parseUsd,
  PRICE_UNITS_PER_CENT,
  serializePrice,
  serializeUsd,
} from '@common/money';
import { getTotalQuantity, type Balance } from '@server/ledger/balance';
import { getBalance } from '@server/ledger/user-transaction';

import { isEstimated, type PricedAsset } from './valuation';

function buildHolding({ asset, latest }: PricedAsset, balance: Balance, now: Date): Holding {
  const { symbol, name, kind, decimals } = asset;
  const quantity = getTotalQuantity(balance);
  const value = calculateValue(quantity, decimals, latest.price);
  return {
    symbol,
    name,
    kind,
    decimals,
    quantity: serializeDecimal(quantity, decimals),
    availableQuantity: serializeDecimal(balance.available, decimals),
    priceUsd: serializePrice(latest.price),
    priceAt: latest.sourceAt.toISOString(),
    estimated: isEstimated(asset, latest, now),
    valueUsd: serializeUsd(value),
    avgCostUsd: serializePrice(
      divideIntegers(balance.cost * getPowerOfTen(decimals), quantity, 'halfUp'),
    ),
    gainUsd: serializeUsd(value - divideIntegers(balance.cost, PRICE_UNITS_PER_CENT, 'halfUp')),
  };
}

export function buildCurrentBalances(
  balances: Map<string, Balance>,
  assets: PricedAsset[],
  now: Date,
): Balances {
  const holdings = assets
    .flatMap((pricedAsset) => {
      const balance = getBalance({ balances }, pricedAsset.asset.symbol);
      return getTotalQuantity(balance) > 0n ? [buildHolding(pricedAsset, balance, now)] : [];
    })
    .sort((left, right) => Number(parseUsd(right.valueUsd) - parseUsd(left.valueUsd)));
  const holdingsValue = sumIntegers(holdings.map((holding) => parseUsd(holding.valueUsd)));

  const cash = getBalance({ balances }, CASH_SYMBOL);
  const cashValue = convertCashToCents(getTotalQuantity(cash));
  const onHold = convertCashToCents(cash.held);
  const spendable = convertCashToCents(cash.available);
  return {
    asOf: now.toISOString(),
    totalUsd: serializeUsd(cashValue + holdingsValue),
    spendableUsd: serializeUsd(spendable),
    onHoldUsd: serializeUsd(onHold),
    // A direct exit can leave a fraction of a cent in savings, which may complete a cent of the total.
    savingsUsd: serializeUsd(cashValue - spendable - onHold),
    holdingsUsd: serializeUsd(holdingsValue),
    holdings,
  };
}
