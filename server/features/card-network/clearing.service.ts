import { randomUUID } from 'node:crypto';

import { getAbsolute } from '@common/decimal';
import { CASH_SYMBOL, convertCentsToCash, serializeUsd, type Cents } from '@common/money';
import { getCurrentCashbackTier } from '@server/features/card/cashback.service';
import { saveActivity } from '@server/ledger/activity.repository';
import { postEntries } from '@server/ledger/post-entries';
import type { UserTransaction } from '@server/ledger/user-transaction';

import type { Purchase } from './card-network.schema';
import { getHoldItem, postHoldChange, updateHold } from './holds.service';
import { describePayment, getMerchant } from './purchase-details';
import { applyClearing, applyRefund, getHeldAmount } from './purchase-rules';

/** Changes Spendable by the signed `amount`, ahead of the chain. It may overdraw. */
function postToSpendable(
  transaction: UserTransaction,
  referenceId: string,
  counterAccount: 'cardNetwork' | 'cashback',
  amount: Cents,
): Promise<void> {
  return postEntries(transaction, [
    {
      referenceId,
      symbol: CASH_SYMBOL,
      from: amount > 0n ? counterAccount : 'available',
      to: amount > 0n ? 'available' : counterAccount,
      quantity: convertCentsToCash(getAbsolute(amount)),
      settlesLater: true,
    },
  ]);
}

/** A negative `amount` takes cashback back. */
async function postCashback(
  transaction: UserTransaction,
  purchase: Purchase,
  amount: Cents,
  ratePct: string,
): Promise<void> {
  if (amount === 0n) return;
  const id = randomUUID();
  await postToSpendable(transaction, id, 'cashback', amount);
  await saveActivity(transaction, {
    id,
    kind: 'cashback',
    at: transaction.now.toISOString(),
    amountUsd: serializeUsd(amount),
    ratePct,
    merchantName: getMerchant(purchase).name,
    purchaseId: purchase.settledActivityId,
  });
}

/**
 * Each clearing has one settled item, dated at the clearing, so that the items of any period add
 * up to its card spend. A clearing that ends the hold takes over the hold's item.
 */
export async function postClearing(
  transaction: UserTransaction,
  before: Purchase,
  amount: Cents,
  isFinal: boolean,
): Promise<Purchase> {
  const { now } = transaction;
  const { ratePct } = await getCurrentCashbackTier(transaction);
  const {
    purchase: after,
    cashbackEarned,
    cashbackReversed,
  } = applyClearing(before, { amount, isFinal, ratePct });

  const leavesHold = getHeldAmount(after) > 0n;
  const item = leavesHold ? { id: randomUUID(), createdAt: now } : getHoldItem(before, now);
  const released = leavesHold
    ? await updateHold(transaction, { before, after })
    : await postHoldChange(transaction, { before, after }, item);
  const purchase = { ...released, settledActivityId: item.id };

  await postToSpendable(transaction, item.id, 'cardNetwork', -amount);
  await saveActivity(transaction, {
    ...describePayment(purchase, amount),
    id: item.id,
    kind: 'purchase',
    status: 'settled',
    declineReason: null,
    cashbackUsd: serializeUsd(cashbackEarned),
    at: now.toISOString(),
    createdAt: item.createdAt.toISOString(),
  });
  await postCashback(transaction, purchase, cashbackEarned, ratePct);
  await postCashback(transaction, purchase, -cashbackReversed, purchase.cashbackRatePct);
  return purchase;
}

export async function postRefund(
  transaction: UserTransaction,
  before: Purchase,
  amount: Cents,
): Promise<Purchase> {
  const { purchase, cashbackReversed } = applyRefund(before, amount);
  const id = randomUUID();
  await postToSpendable(transaction, id, 'cardNetwork', amount);
  await saveActivity(transaction, {
    ...describePayment(purchase, amount),
    id,
    kind: 'refund',
    at: transaction.now.toISOString(),
    purchaseId: purchase.settledActivityId,
  });
  await postCashback(transaction, purchase, -cashbackReversed, purchase.cashbackRatePct);
  return purchase;
}
