import type { DeclineReason } from '@common/api/activity-item';
import type { IssuedCard } from '@common/api/card.api';
import type { CardTerms } from '@common/card-terms';
import { parseUsd, type Cents } from '@common/money';
import type { LimitUsage } from '@server/features/card/limit-usage.repository';

type CardControls = { status: IssuedCard['status']; terms: CardTerms | null; usage: LimitUsage };

/**
 * Returns the first reason to decline a new hold of `amount`, or null. The last reason,
 * `insufficient`, is the caller's to check. An `amount` of zero checks the status only.
 */
export function checkCardControls(
  { status, terms, usage }: CardControls,
  amount: Cents,
): DeclineReason | null {
  if (!terms || status === 'closed') return 'unverified';
  if (status === 'frozen') return 'frozen';
  if (amount === 0n) return null;

  const exceedsDailyLimit = usage.daily + amount > parseUsd(terms.dailyLimitUsd);
  const exceedsMonthlyLimit = usage.monthly + amount > parseUsd(terms.monthlyLimitUsd);
  return exceedsDailyLimit || exceedsMonthlyLimit ? 'limit' : null;
}
