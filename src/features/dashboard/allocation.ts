import type { AssetKind } from '@common/api/assets.api';
import type { Balances } from '@common/api/dashboard.api';
import { sumIntegers } from '@common/decimal';
import { parseUsd, type Cents } from '@common/money';

export type AllocationGroup = AssetKind | 'cash' | 'savings';

export type AllocationShare = { group: AllocationGroup; percent: number };

function sumByGroup(balances: Balances): Map<AllocationGroup, Cents> {
  const values = new Map<AllocationGroup, Cents>([
    ['cash', parseUsd(balances.spendableUsd) + parseUsd(balances.onHoldUsd)],
    ['savings', parseUsd(balances.savingsUsd)],
  ]);
  for (const { kind, valueUsd } of balances.holdings) {
    values.set(kind, (values.get(kind) ?? 0n) + parseUsd(valueUsd));
  }
  return values;
}

/**
 * Returns the groups with a positive value, largest first. The largest remainder method makes their
 * whole percentages add up to 100.
 */
export function calculateAllocation(balances: Balances): AllocationShare[] {
  const groups = [...sumByGroup(balances)]
    .filter(([, value]) => value > 0n)
    .sort(([, left], [, right]) => Number(right - left));
  const total = sumIntegers(groups.map(([, value]) => value));
  const shares = groups.map(([group, value]) => ({
    group,
    percent: Number((value * 100n) / total),
    remainder: (value * 100n) % total,
  }));

  const missingPercent = shares.reduce((missing, { percent }) => missing - percent, 100);
  const roundedUpShares = [...shares]
    .sort((left, right) => Number(right.remainder - left.remainder))
    .slice(0, missingPercent);
  return shares.map((share) => ({
    group: share.group,
    percent: share.percent + (roundedUpShares.includes(share) ? 1 : 0),
  }));
}
