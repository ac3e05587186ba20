import type { DeletionBlocker } from '@common/api/deletion.api';
import { serializeDecimal } from '@common/decimal';
import { CASH_SYMBOL, convertCashToCents, serializeUsd } from '@common/money';
import { getAsset } from '@server/catalogue';
import { hasPendingOrders } from '@server/features/trading/orders.repository';
import { hasPendingTransfers } from '@server/features/transfers/transfers.repository';
import { getTotalQuantity } from '@server/ledger/balance';
import { getBalance, getSpendable, type UserTransaction } from '@server/ledger/user-transaction';

/** Counts whole cents only, because a fraction of a cent cannot be withdrawn. */
function listCashBlockers(transaction: UserTransaction): DeletionBlocker[] {
  const { held, savings } = getBalance(transaction, CASH_SYMBOL);
  const spendable = getSpendable(transaction);
  const amounts = [
    { kind: 'spendable', cents: spendable },
    { kind: 'owed', cents: -spendable },
    { kind: 'onHold', cents: convertCashToCents(held) },
    { kind: 'savings', cents: convertCashToCents(savings) },
  ] as const;
  return amounts
    .filter(({ cents }) => cents > 0n)
    .map(({ kind, cents }) => ({ kind, amountUsd: serializeUsd(cents) }));
}

function listHoldingBlockers({ context, balances }: UserTransaction): DeletionBlocker[] {
  return [...balances.values()]
    .filter((balance) => balance.symbol !== CASH_SYMBOL && getTotalQuantity(balance) > 0n)
    .map((balance) => {
      const { symbol, name, decimals } = getAsset(context.catalogue, balance.symbol);
      const qty = serializeDecimal(getTotalQuantity(balance), decimals);
      return { kind: 'holding', symbol, assetName: name, qty };
    });
}

export function listBalanceBlockers(transaction: UserTransaction): DeletionBlocker[] {
  return [...listCashBlockers(transaction), ...listHoldingBlockers(transaction)];
}

export async function listBlockers(transaction: UserTransaction): Promise<DeletionBlocker[]> {
  const { db, user } = transaction;
  const blockers = listBalanceBlockers(transaction);
  if (await hasPendingTransfers(db, user.id)) blockers.push({ kind: 'pendingTransfer' });
  if (await hasPendingOrders(db, user.id)) blockers.push({ kind: 'pendingOrder' });
  return blockers;
}
