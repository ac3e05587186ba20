import type { ActivityFilter } from '@common/api/activity.api';
import type { BalanceChange } from '@common/api/dashboard.api';
import { parseUsd, type Cents } from '@common/money';

/** `amount` is signed by its effect on the balance. `filter` selects the activity behind it. */
export type ChangeLine = { label: string; amount: Cents; filter: ActivityFilter };

/** The opening value plus every line is the total. The `earnings` lines add up to `earnedUsd`. */
export function listChangeLines(change: BalanceChange): Record<'flows' | 'earnings', ChangeLine[]> {
  return {
    flows: [
      { label: 'Added', amount: parseUsd(change.addedUsd), filter: 'deposits' },
      { label: 'Withdrawn', amount: -parseUsd(change.withdrawnUsd), filter: 'withdrawals' },
      { label: 'Card spend', amount: -parseUsd(change.spentUsd), filter: 'card' },
    ],
    earnings: [
      { label: 'Market', amount: parseUsd(change.marketUsd), filter: 'trades' },
      { label: 'Interest', amount: parseUsd(change.interestUsd), filter: 'interest' },
      { label: 'Cashback', amount: parseUsd(change.cashbackUsd), filter: 'cashback' },
      { label: 'Fees', amount: -parseUsd(change.feesUsd), filter: 'fees' },
    ],
  };
}
