import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  describePurchases,
  formatShare,
  summarizeDonut,
  summarizeTrend,
} from '@/features/insights/describe-insights';
import { buildDonutSlices, DONUT_SIZE, findSliceAt } from '@/features/insights/donut-slices';
import { buildSpendingTrend } from '@/features/insights/spending-trend';

const RADIUS = DONUT_SIZE / 2;

const CATEGORIES = [
  { category: 'groceries', sharePct: '74.60' },
  { category: 'dining', sharePct: '25.00' },
  { category: 'bills', sharePct: '0.40' },
  { category: 'travel', sharePct: '0.00' },
];

const DAYS = [
  { date: '2026-06-01', spentUsd: '10.10' },
  { date: '2026-06-02', spentUsd: '20.20' },
  { date: '2026-06-03', spentUsd: '-5.00' },
];

function findCategoryAt(degreesFromTop, distance) {
  const radians = (degreesFromTop * Math.PI) / 180;
  const x = RADIUS + distance * Math.sin(radians);
  const y = RADIUS - distance * Math.cos(radians);
  return findSliceAt(buildDonutSlices(CATEGORIES), x, y)?.category;
}

test('a category without a share has no slice', () => {
  assert.deepEqual(
    buildDonutSlices(CATEGORIES).map(({ category }) => category),
    ['groceries', 'dining', 'bills'],
  );
});

test('a tap on the ring finds the slice, clockwise from the top', () => {
  const categories = [0, 180, 268, 270, 358, 359].map((degrees) =>
    findCategoryAt(degrees, RADIUS - 10),
  );
  assert.deepEqual(categories, [
    'groceries',
    'groceries',
    'groceries',
    'dining',
    'dining',
    'bills',
  ]);
});

test('a tap in the centre or outside the ring finds no slice', () => {
  assert.deepEqual(
    [findCategoryAt(45, 20), findCategoryAt(45, RADIUS + 1)],
    [undefined, undefined],
  );
});

test('the trend is a running total that a refund lowers', () => {
  assert.deepEqual(
    buildSpendingTrend(DAYS).map(({ runningTotal }) => runningTotal),
    [1010n, 3030n, 2530n],
  );
});

test("the donut's summary names each slice and never says 0%", () => {
  assert.equal(
    summarizeDonut(CATEGORIES),
    'Spending by category: Groceries 75%, Dining 25%, Bills <1%',
  );
});

test("the trend's summary gives the total and the highest day", () => {
  assert.equal(
    summarizeTrend({ range: '7d', spentUsd: '25.30', days: DAYS }, String),
    'Spending trend: $25.30 in 7 days. You spent the most on Jun 2: $20.20.',
  );
});

test("the trend's summary masks every amount", () => {
  assert.doesNotMatch(
    summarizeTrend({ range: '7d', spentUsd: '25.30', days: DAYS }, () => 'hidden'),
    /\$/,
  );
});

test('a count of purchases mentions refunds only when there are some', () => {
  const descriptions = [
    { purchaseCount: 1, refundsUsd: '0.00' },
    { purchaseCount: 2, refundsUsd: '5.00' },
    { purchaseCount: 0, refundsUsd: '5.00' },
  ].map((spending) => describePurchases(spending, String));
  assert.deepEqual(descriptions, ['1 purchase', '2 purchases · $5.00 refunded', '$5.00 refunded']);
});

test('a partial share is not rounded to 0% or 100%', () => {
  assert.deepEqual(['0.40', '99.60', '100.00'].map(formatShare), ['<1%', '>99%', '100%']);
});
