import type { IconName } from '@/constants/icons';
import {
  formatQuantity,
  formatUsd,
  getSign,
  removeMinusSign,
  SIGN_PREFIXES,
  type Sign,
} from '@/format/numbers';
import type { Activity, ActivityOfKind } from '@common/api/activity-item';
import { CASH_SYMBOL } from '@common/money';

import { getActivityStatus, type ActivityStatus } from './activity-status';
import { CATEGORY_LABELS } from './category-labels';

/** An `internal` item moves money between parts of the user's own total. */
export type MoneyDirection = 'in' | 'out' | 'internal';

type KindDescription = {
  title: string;
  detail?: string;
  icon: IconName;
  direction: MoneyDirection;
};

/** Only `amount` and `quantity` hold figures that "hide amounts" must mask. */
export type ActivityDescription = KindDescription & {
  status: ActivityStatus;
  /** Whether the item adds to the total or takes from it. */
  sign: Sign;
  /** In dollars, or in units for a deposit that has no price yet. */
  amount: string;
  /** The units behind `amount`, for an asset other than cash. */
  quantity?: string;
};

const DIRECTION_SIGNS: Record<MoneyDirection, Sign> = { in: 1, out: -1, internal: 0 };
const ORDER_VERBS = { buy: 'Buy', sell: 'Sell' };
const FILLED_ORDER_VERBS = { buy: 'Bought', sell: 'Sold' };

function describeTrade(trade: ActivityOfKind<'trade'>): KindDescription {
  const verbs = trade.status === 'filled' ? FILLED_ORDER_VERBS : ORDER_VERBS;
  const description: KindDescription = {
    title: `${verbs[trade.side]} ${trade.assetName}`,
    icon: 'trade',
    direction: 'internal',
  };
  if (trade.resting) return { ...description, detail: 'At market open' };
  return trade.autoSell ? { ...description, detail: 'Auto-sell' } : description;
}

function describeCashback(cashback: ActivityOfKind<'cashback'>): KindDescription {
  const isReversal = getSign(cashback.amountUsd) < 0;
  return {
    title: isReversal ? 'Cashback taken back' : 'Cashback',
    detail: cashback.merchantName,
    icon: 'cashback',
    direction: isReversal ? 'out' : 'in',
  };
}

export function formatConfirmations(deposit: ActivityOfKind<'deposit'>): string {
  const { confirmations, requiredConfirmations } = deposit;
  return `${Math.min(confirmations, requiredConfirmations)} of ${requiredConfirmations}`;
}

function describeKind(activity: Activity): KindDescription {
  switch (activity.kind) {
    case 'trade':
      return describeTrade(activity);
    case 'purchase':
      return {
        title: activity.merchantName,
        detail: CATEGORY_LABELS[activity.category],
        icon: activity.category,
        direction: 'out',
      };
    case 'refund':
      return { title: activity.merchantName, detail: 'Refund', icon: 'refund', direction: 'in' };
    case 'deposit':
      return {
        title: `${activity.symbol} top-up`,
        detail:
          activity.status === 'pending'
            ? `${formatConfirmations(activity)} confirmations`
            : undefined,
        icon: 'deposit',
        direction: 'in',
      };
    case 'withdrawal':
      return { title: `${activity.symbol} withdrawal`, icon: 'withdrawal', direction: 'out' };
    case 'savingsMove':
      return {
        title: activity.direction === 'in' ? 'Moved to savings' : 'Moved from savings',
        icon: 'savings',
        direction: 'internal',
      };
    case 'cashback':
      return describeCashback(activity);
    case 'interest':
      return { title: 'Savings interest', icon: 'interest', direction: 'in' };
  }
}

function formatAmounts(activity: Activity): Pick<ActivityDescription, 'amount' | 'quantity'> {
  if (!('qty' in activity)) return { amount: removeMinusSign(formatUsd(activity.amountUsd)) };
  const quantity = formatQuantity(activity.qty, activity.symbol);
  if (activity.amountUsd === null) return { amount: quantity };
  return {
    amount: formatUsd(activity.amountUsd),
    quantity: activity.symbol === CASH_SYMBOL ? undefined : quantity,
  };
}

export function describeActivity(activity: Activity): ActivityDescription {
  const description = describeKind(activity);
  const status = getActivityStatus(activity);
  const { amount, quantity } = formatAmounts(activity);
  const movesMoney = status.state === 'pending' || status.state === 'complete';
  const sign = movesMoney ? DIRECTION_SIGNS[description.direction] : 0;
  return { ...description, status, sign, amount: `${SIGN_PREFIXES[sign]}${amount}`, quantity };
}

/** Describes the fee of a trade or withdrawal, so that a list of them adds up to the fees paid. */
export function describeFee(activity: Activity): ActivityDescription {
  const description = describeActivity(activity);
  if (!('feeUsd' in activity)) return description;
  return {
    ...description,
    detail: activity.kind === 'trade' ? 'Trading fee' : 'Network fee',
    direction: 'out',
    sign: -1,
    amount: `${SIGN_PREFIXES[-1]}${formatUsd(activity.feeUsd)}`,
    quantity: undefined,
  };
}
