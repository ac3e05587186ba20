import {
  divideIntegers,
  getMaximum,
  getMinimum,
  parseDecimal,
  serializeDecimal,
} from '@common/decimal';
import { applyPercent, PERCENT_DECIMALS, type Cents } from '@common/money';

import type { Purchase } from './card-network.schema';

type RefundResult = { purchase: Purchase; cashbackReversed: Cents };
type ClearingResult = RefundResult & { cashbackEarned: Cents };

export function createPurchase(userId: string, purchaseRef: string): Purchase {
  return {
    userId,
    purchaseRef,
    merchant: null,
    conversion: null,
    authorized: 0n,
    released: 0n,
    cleared: 0n,
    refunded: 0n,
    authorizationOutcome: null,
    isFinalized: false,
    limitDate: null,
    heldSince: null,
    holdActivityId: null,
    settledActivityId: null,
    cashback: 0n,
    cashbackRatePct: '0',
  };
}

export function getHeldAmount({ isFinalized, authorized, released, cleared }: Purchase): Cents {
  return isFinalized ? 0n : getMaximum(authorized - released - cleared, 0n);
}

/** A reversal frees the limit. A refund does not. */
export function getLimitAmount(purchase: Purchase): Cents {
  return getHeldAmount(purchase) + purchase.cleared;
}

export function applyIncrement(purchase: Purchase, amount: Cents): Purchase {
  return { ...purchase, authorized: purchase.authorized + amount };
}

export function applyAuthorization(purchase: Purchase, amount: Cents): Purchase {
  if (purchase.cleared === 0n) return applyIncrement(purchase, amount);
  // After its own clearing it holds nothing: it only covers what is already cleared or released.
  const { authorized, cleared, released } = purchase;
  return { ...purchase, authorized: getMaximum(authorized, cleared + released) };
}

export function applyPartialReversal(purchase: Purchase, amount: Cents): Purchase {
  return { ...purchase, released: purchase.released + amount };
}

export function finalizePurchase(purchase: Purchase): Purchase {
  return { ...purchase, isFinalized: true };
}

/** The network has not ended a lapsed purchase, so a later increment is checked and held again. */
export function lapseHold(purchase: Purchase): Purchase {
  return applyPartialReversal(purchase, getHeldAmount(purchase));
}

function reverseCashback(purchase: Purchase, refundedAmount: Cents): RefundResult {
  const { cashback, cashbackRatePct } = purchase;
  const cashbackReversed = getMinimum(applyPercent(refundedAmount, cashbackRatePct), cashback);
  return { purchase: { ...purchase, cashback: cashback - cashbackReversed }, cashbackReversed };
}

function calculateAverageRate(
  { cleared, cashbackRatePct }: Purchase,
  amount: Cents,
  ratePct: string,
): string {
  const weightedSum =
    cleared * parseDecimal(cashbackRatePct, PERCENT_DECIMALS) +
    amount * parseDecimal(ratePct, PERCENT_DECIMALS);
  return serializeDecimal(
    divideIntegers(weightedSum, cleared + amount, 'halfUp'),
    PERCENT_DECIMALS,
  );
}

export function applyClearing(
  purchase: Purchase,
  { amount, isFinal, ratePct }: { amount: Cents; isFinal: boolean; ratePct: string },
): ClearingResult {
  const cashbackEarned = applyPercent(amount, ratePct);
  const clearedPurchase = {
    ...purchase,
    cleared: purchase.cleared + amount,
    isFinalized: purchase.isFinalized || isFinal,
    cashback: purchase.cashback + cashbackEarned,
    cashbackRatePct: calculateAverageRate(purchase, amount, ratePct),
  };
  // A refund that overtook this clearing found no cashback to take back.
  const refundedEarly = getMinimum(getMaximum(purchase.refunded - purchase.cleared, 0n), amount);
  return { ...reverseCashback(clearedPurchase, refundedEarly), cashbackEarned };
}

export function applyRefund(purchase: Purchase, amount: Cents): RefundResult {
  return reverseCashback({ ...purchase, refunded: purchase.refunded + amount }, amount);
}
