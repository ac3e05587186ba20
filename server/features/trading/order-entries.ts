import { CASH_SYMBOL, convertCentsToCash, type Cents } from '@common/money';
import type { JournalEntry } from '@server/ledger/journal-entry';

import type { Order } from './trading.schema';

type Leg = Omit<JournalEntry, 'from' | 'to'>;

function getCashLeg(order: Order, amount: Cents): Leg {
  return { referenceId: order.id, symbol: CASH_SYMBOL, quantity: convertCentsToCash(amount) };
}

function getAssetLeg({ id, symbol, quantity }: Order): Leg {
  return { referenceId: id, symbol, quantity };
}

function getReservedLeg(order: Order): Leg {
  return order.side === 'buy' ? getCashLeg(order, order.amount + order.fee) : getAssetLeg(order);
}

export function buildReserveEntry(order: Order): JournalEntry {
  return { ...getReservedLeg(order), from: 'available', to: 'held' };
}

export function buildReleaseEntry(order: Order): JournalEntry {
  return { ...getReservedLeg(order), from: 'held', to: 'available' };
}

/** Spends the order's reservation. */
export function buildFillEntries(order: Order): JournalEntry[] {
  const assetLeg = { ...getAssetLeg(order), value: order.amount };
  const cashLeg = getCashLeg(order, order.amount);
  const feeLeg = getCashLeg(order, order.fee);
  if (order.side === 'buy') {
    return [
      { ...cashLeg, from: 'held', to: 'desk' },
      { ...feeLeg, from: 'held', to: 'fees' },
      { ...assetLeg, from: 'desk', to: 'available' },
    ];
  }
  return [
    { ...assetLeg, from: 'held', to: 'desk' },
    { ...cashLeg, from: 'desk', to: 'available' },
    { ...feeLeg, from: 'available', to: 'fees' },
  ];
}

/** An auto-sale has no reservation and no fee, and reaches the chain with the next settlement. */
export function buildAutoSaleEntries(order: Order): JournalEntry[] {
  const assetLeg = { ...getAssetLeg(order), value: order.amount };
  return [
    { ...assetLeg, from: 'available', to: 'desk', settlesLater: true },
    { ...getCashLeg(order, order.amount), from: 'desk', to: 'available', settlesLater: true },
  ];
}
