import type { SpendingCategory } from '@common/api/activity-item';
import type { Insights, Spending } from '@common/api/insights.api';
import { getMaximum, sumIntegers } from '@common/decimal';
import { calculatePercent, serializeUsd, type Cents } from '@common/money';
import type { Flows } from '@server/ledger/period-summary';

type CardFlows = Pick<Flows, 'purchases' | 'refunds' | 'purchaseCount'>;

export type MerchantSpending = CardFlows & { name: string; category: SpendingCategory };

const TOP_MERCHANT_COUNT = 5;

function getSpent({ purchases, refunds }: CardFlows): Cents {
  return purchases - refunds;
}

function compareBySpent(left: MerchantSpending, right: MerchantSpending): number {
  return Number(getSpent(right) - getSpent(left)) || left.name.localeCompare(right.name);
}

/** Sums the rows that share `key` in any letter case, largest first. A sum keeps the other label of its largest row. */
function sumRowsBy(key: 'name' | 'category', rows: MerchantSpending[]): MerchantSpending[] {
  const sums = new Map<string, MerchantSpending>();
  for (const row of rows.toSorted(compareBySpent)) {
    const groupKey = row[key].toLowerCase();
    const sum = sums.get(groupKey) ?? { ...row, purchases: 0n, refunds: 0n, purchaseCount: 0 };
    sum.purchases += row.purchases;
    sum.refunds += row.refunds;
    sum.purchaseCount += row.purchaseCount;
    sums.set(groupKey, sum);
  }
  return [...sums.values()].sort(compareBySpent);
}

export function describeSpending(flows: CardFlows): Spending {
  return {
    spentUsd: serializeUsd(getSpent(flows)),
    refundsUsd: serializeUsd(flows.refunds),
    purchaseCount: flows.purchaseCount,
  };
}

export function summarizeCategories(rows: MerchantSpending[]): Insights['categories'] {
  const categories = sumRowsBy('category', rows);
  const positiveTotal = sumIntegers(categories.map((sum) => getMaximum(getSpent(sum), 0n)));
  return categories.map((sum) => ({
    ...describeSpending(sum),
    category: sum.category,
    sharePct: getSpent(sum) > 0n ? calculatePercent(getSpent(sum), positiveTotal) : '0.00',
  }));
}

export function listTopMerchants(rows: MerchantSpending[]): Insights['topMerchants'] {
  return sumRowsBy('name', rows)
    .filter((sum) => getSpent(sum) > 0n)
    .slice(0, TOP_MERCHANT_COUNT)
    .map((sum) => ({ ...describeSpending(sum), name: sum.name, category: sum.category }));
}
