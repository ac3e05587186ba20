import { formatPercent, formatUsd } from '@/format/numbers';
import type { CashbackProgress, CashbackTier } from '@common/api/card.api';
import { countFractionDigits } from '@common/decimal';

/** 1% or 1.5% */
export function formatCashbackRate({ ratePct }: CashbackTier): string {
  return formatPercent(ratePct, countFractionDigits(ratePct));
}

export function describeNextMonthRate(
  { nextMonthTier, targetTier }: CashbackProgress,
  maskAmount: (amount: string) => string,
): string {
  const earnedRate = formatCashbackRate(nextMonthTier);
  if (!targetTier) return `You’ve reached the top rate of ${earnedRate} for next month.`;

  const remaining = maskAmount(formatUsd(targetTier.remainingUsd));
  const goal = `Spend ${remaining} more to earn ${formatCashbackRate(targetTier)}`;
  return nextMonthTier.level > 1
    ? `You’ve reached ${earnedRate} for next month. ${goal}.`
    : `${goal} next month.`;
}
