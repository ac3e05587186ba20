import { randomUUID } from 'node:crypto';

import { divideIntegers, getMaximum, getMinimum } from '@common/decimal';
import { CASH_SYMBOL, convertCentsToCash, type Quantity } from '@common/money';
import { getAsset } from '@server/catalogue';
import type { DirectExit } from '@server/chain/indexer/event-types';
import type { Balance } from '@server/ledger/balance';
import type { JournalEntry } from '@server/ledger/journal-entry';
import { postEntries } from '@server/ledger/post-entries';
import { getBalance, type UserTransaction } from '@server/ledger/user-transaction';

import { saveWithdrawalActivity } from './transfer-activity';
import { calculateTransferValue, findTransferPrice } from './transfer-value';
import { insertWithdrawal } from './transfers.repository';
import type { Withdrawal } from './transfers.schema';

type ExitPlan = {
  /** What leaves the user's `available`. */
  withdrawn: Quantity;
  /** `withdrawn` plus any write-off. */
  booked: Quantity;
  adjustment: Pick<JournalEntry, 'from' | 'to' | 'quantity' | 'value'>;
};

/** Takes from Spendable, then from Savings in whole cents. Anything beyond both is owed. */
function planCashExit({ available, savings }: Balance, quantity: Quantity): ExitPlan {
  const shortfall = getMaximum(quantity - available, 0n);
  const shortfallCents = divideIntegers(shortfall, convertCentsToCash(1n), 'up');
  const fromSavings = getMinimum(convertCentsToCash(shortfallCents), savings);
  return {
    withdrawn: quantity,
    booked: quantity,
    adjustment: { from: 'savings', to: 'available', quantity: fromSavings },
  };
}

/** Held units wait for their release. Auto-sold units that left uncollected are the operator's loss. */
function planAssetExit(
  { available, held, unsettled, unsettledValue }: Balance,
  quantity: Quantity,
): ExitPlan {
  const withdrawn = getMinimum(quantity, available);
  const writtenOff = getMinimum(getMaximum(quantity - available - held, 0n), unsettled);
  const value = writtenOff > 0n ? (unsettledValue * writtenOff) / unsettled : 0n;
  return {
    withdrawn,
    booked: withdrawn + writtenOff,
    adjustment: { from: 'receivable', to: 'external', quantity: writtenOff, value },
  };
}

/** Books a withdrawal that the user made on chain without this server. Returns the quantity booked. */
export async function bookDirectExit(
  transaction: UserTransaction,
  exit: DirectExit,
): Promise<Quantity> {
  const { context, db, user, now } = transaction;
  const { symbol } = exit;
  const price = await findTransferPrice(db, symbol);
  if (price === undefined) return 0n;

  const planExit = symbol === CASH_SYMBOL ? planCashExit : planAssetExit;
  const {
    withdrawn: quantity,
    booked,
    adjustment,
  } = planExit(getBalance(transaction, symbol), exit.quantity);
  const id = randomUUID();
  const value = calculateTransferValue(getAsset(context.catalogue, symbol), quantity, price);
  await postEntries(transaction, [
    { referenceId: id, symbol, ...adjustment },
    { referenceId: id, symbol, from: 'available', to: 'external', quantity, value },
  ]);
  if (quantity === 0n) return booked;

  const withdrawal: Withdrawal = {
    id,
    userId: user.id,
    status: 'confirmed',
    symbol,
    recipient: exit.to,
    quantity,
    value,
    feeQuantity: 0n,
    feeValue: 0n,
    createdAt: now,
  };
  await insertWithdrawal(db, withdrawal);
  await saveWithdrawalActivity(transaction, withdrawal, exit.txHash);
  return booked;
}
