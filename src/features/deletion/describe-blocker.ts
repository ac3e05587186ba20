import type { Href } from 'expo-router';

import type { IconName } from '@/constants/icons';
import { formatQuantity, formatUsd } from '@/format/numbers';
import type { DeletionBlocker } from '@common/api/deletion.api';
import { CASH_SYMBOL } from '@common/money';

/** `href` is the screen on which the user can follow `instruction`. */
type BlockerDescription = {
  icon: IconName;
  title: string;
  instruction: string;
  href: Href;
  amount?: string;
};

const DESCRIPTIONS: Record<Exclude<DeletionBlocker['kind'], 'holding'>, BlockerDescription> = {
  spendable: {
    icon: 'wallet',
    title: 'Spendable',
    instruction: 'Withdraw it',
    href: `/withdraw?symbol=${CASH_SYMBOL}`,
  },
  owed: {
    icon: 'warning',
    title: 'You owe',
    instruction: 'Top up to repay it',
    href: `/top-up?symbol=${CASH_SYMBOL}`,
  },
  onHold: {
    icon: 'clock',
    title: 'On hold',
    instruction: 'Wait for it to settle',
    href: '/activity',
  },
  savings: {
    icon: 'savings',
    title: 'Savings',
    instruction: 'Move it to Spendable',
    href: '/savings',
  },
  pendingTransfer: {
    icon: 'clock',
    title: 'A transfer is on its way',
    instruction: 'Wait for it to finish',
    href: '/activity',
  },
  pendingOrder: {
    icon: 'trade',
    title: 'An order is open',
    instruction: 'Cancel it, or wait for it to fill',
    href: '/activity?filter=trades',
  },
};

export function describeBlocker(blocker: DeletionBlocker): BlockerDescription {
  if (blocker.kind === 'holding') {
    return {
      icon: 'holdings',
      title: blocker.assetName,
      instruction: 'Withdraw or sell it',
      href: { pathname: '/withdraw', params: { symbol: blocker.symbol } },
      amount: formatQuantity(blocker.qty, blocker.symbol),
    };
  }
  const amount = 'amountUsd' in blocker ? formatUsd(blocker.amountUsd) : undefined;
  return { ...DESCRIPTIONS[blocker.kind], amount };
}
