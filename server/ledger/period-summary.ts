import { getMaximum } from '@common/decimal';
import { CASH_SYMBOL, type Cents, type Quantity } from '@common/money';

import { getDirection, type ValuedEntry } from './journal-entry';

/** What entered and left the user's total during a period. */
export type Flows = {
  added: Cents;
  withdrawn: Cents;
  purchases: Cents;
  refunds: Cents;
  interest: Cents;
  cashback: Cents;
  fees: Cents;
  largestPurchase: Cents;
  purchaseCount: number;
  tradeCount: number;
};

/** A period's closing quantities and flows. It holds no market price, so late prices never outdate it. */
export type PeriodSummary = {
  quantities: Record<string, Quantity>;
  /** Per non-cash asset: bought and deposited, less sold and withdrawn. */
  assetInflows: Record<string, Cents>;
  flows: Flows;
};

export type SummarizedEntry = Pick<ValuedEntry, 'symbol' | 'from' | 'to' | 'quantity' | 'value'>;

export const NO_FLOWS: Flows = {
  added: 0n,
  withdrawn: 0n,
  purchases: 0n,
  refunds: 0n,
  interest: 0n,
  cashback: 0n,
  fees: 0n,
  largestPurchase: 0n,
  purchaseCount: 0,
  tradeCount: 0,
};

export function openPeriod(openingQuantities: PeriodSummary['quantities']): PeriodSummary {
  return { quantities: openingQuantities, assetInflows: {}, flows: NO_FLOWS };
}

export function mergeFlows(left: Flows, right: Flows): Flows {
  return {
    added: left.added + right.added,
    withdrawn: left.withdrawn + right.withdrawn,
    purchases: left.purchases + right.purchases,
    refunds: left.refunds + right.refunds,
    interest: left.interest + right.interest,
    cashback: left.cashback + right.cashback,
    fees: left.fees + right.fees,
    largestPurchase: getMaximum(left.largestPurchase, right.largestPurchase),
    purchaseCount: left.purchaseCount + right.purchaseCount,
    tradeCount: left.tradeCount + right.tradeCount,
  };
}

function getEntryFlows(
  { symbol, from, to, value }: SummarizedEntry,
  direction: bigint,
): Partial<Flows> {
  const isInflow = direction > 0n;
  switch (isInflow ? from : to) {
    case 'external':
      return isInflow ? { added: value } : { withdrawn: value };
    case 'cardNetwork':
      return isInflow
        ? { refunds: value }
        : { purchases: value, largestPurchase: value, purchaseCount: 1 };
    case 'interest':
      return { interest: direction * value };
    case 'cashback':
      return { cashback: direction * value };
    case 'fees':
      return { fees: -direction * value };
    case 'desk':
      return { tradeCount: symbol === CASH_SYMBOL ? 0 : 1 };
    default:
      throw new Error(`No flow is defined for an entry from ${from} to ${to}`);
  }
}

export function applyEntryToPeriod(period: PeriodSummary, entry: SummarizedEntry): PeriodSummary {
  const direction = getDirection(entry);
  if (direction === 0n) return period;

  const { quantities, assetInflows, flows } = period;
  const { symbol, quantity, value } = entry;
  return {
    quantities: { ...quantities, [symbol]: (quantities[symbol] ?? 0n) + direction * quantity },
    assetInflows:
      symbol === CASH_SYMBOL
        ? assetInflows
        : { ...assetInflows, [symbol]: (assetInflows[symbol] ?? 0n) + direction * value },
    flows: mergeFlows(flows, { ...NO_FLOWS, ...getEntryFlows(entry, direction) }),
  };
}
