import type { Activity, ActivityOfKind, DeclineReason } from '@common/api/activity-item';
import { RESTING_TOLERANCE_PCT } from '@common/trade-action';

type Trade = ActivityOfKind<'trade'>;

export const DECLINE_REASON_MESSAGES: Record<DeclineReason, string> = {
  unverified: 'Your card wasn’t active.',
  frozen: 'Your card was frozen.',
  limit: 'It would have gone over your spending limit.',
  insufficient: 'There wasn’t enough money to cover it.',
};

const DECLINE_REMEDIES: Record<DeclineReason, string> = {
  unverified: 'Finish setting it up on the Card tab.',
  frozen: 'You can unfreeze it on the Card tab.',
  limit: 'You can change your limits on the Card tab.',
  insufficient: 'Top up and try again.',
};

const CANCEL_EXPLANATIONS: Record<NonNullable<Trade['cancelReason']>, string> = {
  user: 'You cancelled this order.',
  priceMoved: `The market opened more than ${RESTING_TOLERANCE_PCT}% worse than your quote.`,
  expired: 'This order expired before it could be filled.',
  passkeyRemoved: 'You removed the passkey that approved this order.',
};

function explainTrade({
  status,
  side,
  symbol,
  resting,
  autoSell,
  cancelReason,
}: Trade): string | undefined {
  const funds = side === 'buy' ? 'Your money' : `Your ${symbol}`;
  const release =
    status === 'pending'
      ? `${funds} will be released in a moment.`
      : `${funds} was released, and no fee was charged.`;
  if (status === 'filled')
    return autoSell ? 'Sold automatically to pay for a card purchase.' : undefined;
  if (cancelReason) return `${CANCEL_EXPLANATIONS[cancelReason]} ${release}`;
  if (status !== 'pending') return `This order couldn’t be filled. ${release}`;
  if (!resting) return 'Your order is being filled. You don’t need to wait here.';
  return `This order fills at the first price after the market opens, or is cancelled if that is more than ${RESTING_TOLERANCE_PCT}% worse than your quote. ${funds} is on hold until then.`;
}

function explainPurchase({
  status,
  declineReason,
}: ActivityOfKind<'purchase'>): string | undefined {
  if (declineReason) {
    return `${DECLINE_REASON_MESSAGES[declineReason]} Nothing was charged. ${DECLINE_REMEDIES[declineReason]}`;
  }
  if (status === 'settled') return undefined;
  return status === 'reversed'
    ? 'The merchant didn’t take this payment. Your money was released.'
    : 'This amount is on hold until the merchant completes the payment. Cashback arrives then.';
}

function explainDeposit(deposit: ActivityOfKind<'deposit'>): string | undefined {
  if (deposit.status === 'confirmed') return undefined;
  if (deposit.status === 'failed') {
    return 'The network dropped this transfer, so nothing was added. Check the wallet it was sent from.';
  }
  return deposit.confirmations < deposit.requiredConfirmations
    ? 'This top-up joins your balance once the network has confirmed it.'
    : `This top-up joins your balance as soon as ${deposit.symbol} has a price.`;
}

function explainWithdrawal({ status }: ActivityOfKind<'withdrawal'>): string | undefined {
  if (status === 'confirmed') return undefined;
  return status === 'failed'
    ? 'This withdrawal didn’t go through. Your money was released, and no fee was charged.'
    : 'Your withdrawal is on its way. You don’t need to wait here.';
}

/** Says what the status of `activity` means for the user's money, where that is not obvious. */
export function explainActivity(activity: Activity): string | undefined {
  switch (activity.kind) {
    case 'trade':
      return explainTrade(activity);
    case 'purchase':
      return explainPurchase(activity);
    case 'deposit':
      return explainDeposit(activity);
    case 'withdrawal':
      return explainWithdrawal(activity);
    default:
      return undefined;
  }
}
