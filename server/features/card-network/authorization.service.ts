import { randomUUID } from 'node:crypto';

import type { DeclineReason } from '@common/api/activity-item';
import type { Cents } from '@common/money';
import { getCardStatus, getEffectiveTerms } from '@server/features/card/card-state';
import { saveActivity } from '@server/ledger/activity.repository';
import type { UserTransaction } from '@server/ledger/user-transaction';

import type { MessageState } from './card-network.repository';
import type { Purchase } from './card-network.schema';
import { checkCardControls } from './decline-rules';
import { fundAmount } from './funding.service';
import { updateHold } from './holds.service';
import { describePayment } from './purchase-details';
import { applyAuthorization, applyIncrement, getHeldAmount } from './purchase-rules';

export type MessageOutcome = { purchase: Purchase; declineReason: DeclineReason | null };

/** Returns the reason to decline a new hold of `amount`, or null once Spendable covers it. */
async function checkAndFund(
  transaction: UserTransaction,
  { card, usage }: MessageState,
  amount: Cents,
): Promise<DeclineReason | null> {
  const status = getCardStatus(card, transaction.user, transaction.now);
  const terms = getEffectiveTerms(card);
  const reason = checkCardControls({ status, terms, usage }, amount);
  if (reason || amount === 0n) return reason;
  return (await fundAmount(transaction, amount, terms?.autoSellOrder ?? []))
    ? null
    : 'insufficient';
}

/** `requested` is the purchase as it will be if approved. Only the growth of its hold is checked. */
async function requestHold(
  transaction: UserTransaction,
  state: MessageState,
  requested: Purchase,
): Promise<MessageOutcome> {
  const { purchase } = state;
  const amount = getHeldAmount(requested) - getHeldAmount(purchase);
  const declineReason = await checkAndFund(transaction, state, amount);
  if (!declineReason) {
    return {
      purchase: await updateHold(transaction, { before: purchase, after: requested }),
      declineReason,
    };
  }

  if (amount > 0n) {
    const at = transaction.now.toISOString();
    await saveActivity(transaction, {
      ...describePayment(purchase, amount),
      id: randomUUID(),
      kind: 'purchase',
      status: 'declined',
      declineReason,
      cashbackUsd: '0.00',
      at,
      createdAt: at,
    });
  }
  return { purchase, declineReason };
}

export function decideIncrement(
  transaction: UserTransaction,
  state: MessageState,
  amount: Cents,
): Promise<MessageOutcome> {
  return requestHold(transaction, state, applyIncrement(state.purchase, amount));
}

/** A purchase has one authorization: a second gets the first one's answer, whatever its message id. */
export async function decideAuthorization(
  transaction: UserTransaction,
  state: MessageState,
  amount: Cents,
): Promise<MessageOutcome> {
  if (amount === 0n) return requestHold(transaction, state, state.purchase);

  const firstOutcome = state.purchase.authorizationOutcome;
  if (firstOutcome) {
    return {
      purchase: state.purchase,
      declineReason: firstOutcome === 'approved' ? null : firstOutcome,
    };
  }

  const requested = applyAuthorization(state.purchase, amount);
  const { purchase, declineReason } = await requestHold(transaction, state, requested);
  return {
    purchase: { ...purchase, authorizationOutcome: declineReason ?? 'approved' },
    declineReason,
  };
}
