import { divideIntegers, getAbsolute, getPowerOfTen } from '@common/decimal';
import {
  CASH_SYMBOL,
  convertCashToCents,
  PRICE_UNITS_PER_CENT,
  type Cents,
  type Quantity,
} from '@common/money';

import { getDirection, isUserAccount, type JournalEntry, type ValuedEntry } from './journal-entry';

/** One user's balance in one asset. */
export type Balance = {
  symbol: string;
  /** Negative only for cash, after a card clearing overdraws it. */
  available: Quantity;
  held: Quantity;
  savings: Quantity;
  /** The on-chain balance less the total here. Positive means that the operator has yet to collect. */
  unsettled: Quantity;
  /** The proceeds of the auto-sales behind a non-cash `unsettled`. */
  unsettledValue: Cents;
  /** The total cost of a non-cash asset, in USD scaled by 10^`PRICE_DECIMALS`. */
  cost: bigint;
};

export function createEmptyBalance(symbol: string): Balance {
  return {
    symbol,
    available: 0n,
    held: 0n,
    savings: 0n,
    unsettled: 0n,
    unsettledValue: 0n,
    cost: 0n,
  };
}

export function getTotalQuantity({ available, held, savings }: Balance): Quantity {
  return available + held + savings;
}

/** A cash entry is worth the whole cents that it completes, so that flows add up to the total. */
export function valueEntry(balance: Balance, entry: JournalEntry): ValuedEntry {
  const direction = getDirection(entry);
  if (entry.symbol === CASH_SYMBOL) {
    const total = getTotalQuantity(balance);
    const change =
      convertCashToCents(total + direction * entry.quantity) - convertCashToCents(total);
    return { ...entry, value: getAbsolute(change) };
  }
  if (direction !== 0n && entry.value === undefined) {
    throw new Error(
      `value is required for a ${entry.symbol} entry from ${entry.from} to ${entry.to}`,
    );
  }
  return { ...entry, value: entry.value ?? 0n };
}

function getCostChange(balance: Balance, entry: ValuedEntry, decimals: number): bigint {
  const direction = getDirection(entry);
  if (entry.symbol === CASH_SYMBOL || direction === 0n) return 0n;
  if (direction < 0n)
    return -divideIntegers(balance.cost * entry.quantity, getTotalQuantity(balance), 'halfUp');
  if (entry.unitCost === undefined) return entry.value * PRICE_UNITS_PER_CENT;
  return divideIntegers(entry.unitCost * entry.quantity, getPowerOfTen(decimals), 'halfUp');
}

function getUnsettledDirection(entry: JournalEntry): bigint {
  if (entry.settlesLater) return -getDirection(entry);
  return BigInt(entry.to === 'receivable') - BigInt(entry.from === 'receivable');
}

export function applyEntryToBalance(
  balance: Balance,
  entry: ValuedEntry,
  decimals: number,
): Balance {
  const unsettledDirection = getUnsettledDirection(entry);
  const updated = { ...balance };
  if (isUserAccount(entry.from)) updated[entry.from] -= entry.quantity;
  if (isUserAccount(entry.to)) updated[entry.to] += entry.quantity;
  updated.cost += getCostChange(balance, entry, decimals);
  updated.unsettled += unsettledDirection * entry.quantity;
  if (entry.symbol !== CASH_SYMBOL) updated.unsettledValue += unsettledDirection * entry.value;
  return updated;
}
