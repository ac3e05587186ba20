import type { CashbackProgress, CashbackTier } from '@common/api/card.api';
import { parseUsd, serializeUsd, type Cents } from '@common/money';

const CASHBACK_TIERS = [
  { level: 1, minMonthlySpendUsd: '0.00', ratePct: '1' },
  { level: 2, minMonthlySpendUsd: '500.00', ratePct: '1.5' },
  { level: 3, minMonthlySpendUsd: '2000.00', ratePct: '2' },
] as const satisfies CashbackTier[];

/** Returns the tier that `monthSpend` earns for the following month. Refunds can make it negative. */
export function getCashbackTier(monthSpend: Cents): CashbackTier {
  const tier = CASHBACK_TIERS.findLast(
    ({ minMonthlySpendUsd }) => monthSpend >= parseUsd(minMonthlySpendUsd),
  );
  return tier ?? CASHBACK_TIERS[0];
}

export function describeCashbackProgress(
  currentTier: CashbackTier,
  monthSpend: Cents,
): CashbackProgress {
  const nextMonthTier = getCashbackTier(monthSpend);
  const targetTier = CASHBACK_TIERS.find(({ level }) => level > nextMonthTier.level);
  return {
    currentTier,
    monthSpendUsd: serializeUsd(monthSpend),
    nextMonthTier,
    targetTier: targetTier
      ? {
          ...targetTier,
          remainingUsd: serializeUsd(parseUsd(targetTier.minMonthlySpendUsd) - monthSpend),
        }
      : null,
  };
}
