import { addHours } from 'date-fns/addHours';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sumIntegers } from '@common/decimal';
import { parseUsd, serializeUsd } from '@common/money';
import { signUpUser } from '@dev/client/api-user';

import { createCardholder } from '../support/cardholder.js';
import { startTestStack } from '../support/test-stack.js';

const stack = await startTestStack();

const GROCER = { merchant: 'Green Grocer', mcc: '5411' };
const CAFE = { merchant: 'Café Aurora', mcc: '5812' };

function getInsights(user, range = '7d') {
  return user.sendRequest('GET /insights', { query: { range } });
}

function advanceDays(dayCount) {
  return stack.advanceTime(addHours(stack.clock.now(), dayCount * 24));
}

test('a user without purchases gets empty lists and a zero for each day', async () => {
  const { spentUsd, categories, topMerchants, days } = await getInsights(
    await signUpUser(stack),
    '30d',
  );
  assert.deepEqual(
    { spentUsd, categories, topMerchants },
    { spentUsd: '0.00', categories: [], topMerchants: [] },
  );
  assert.deepEqual(
    days.map((day) => day.spentUsd),
    Array(30).fill('0.00'),
  );
});

test('a range other than 7, 30 or 90 days is refused', async () => {
  await assert.rejects(getInsights(await signUpUser(stack), 'all'), {
    code: 'invalid',
    field: 'range',
  });
});

test('three settled purchases in two categories make two slices', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.clear({ ref: 'a', usd: '20', ...CAFE });
  await terminal.clear({ ref: 'b', usd: '25', ...GROCER });
  await terminal.clear({ ref: 'c', usd: '35', ...GROCER });
  const { spentUsd, cashbackUsd, categories } = await getInsights(user);
  assert.deepEqual([spentUsd, cashbackUsd], ['80.00', '0.80']);
  assert.deepEqual(categories, [
    {
      category: 'groceries',
      spentUsd: '60.00',
      refundsUsd: '0.00',
      purchaseCount: 2,
      sharePct: '75.00',
    },
    {
      category: 'dining',
      spentUsd: '20.00',
      refundsUsd: '0.00',
      purchaseCount: 1,
      sharePct: '25.00',
    },
  ]);
});

test('pending, declined and reversed purchases are left out', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.authorize({ ref: 'pending', usd: '10' });
  await terminal.authorize({ ref: 'declined', usd: '500' });
  await terminal.authorize({ ref: 'reversed', usd: '10' });
  await terminal.reverse({ ref: 'reversed' });
  assert.deepEqual((await getInsights(user)).categories, []);
});

test('the top five merchants are ranked by spend less refunds', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  for (const usd of ['1', '2', '3', '4', '5', '6', '7']) {
    await terminal.clear({ ref: usd, usd, merchant: `Shop ${usd}` });
  }
  await terminal.refund({ ref: '7', usd: '3.50' });
  assert.deepEqual(
    (await getInsights(user)).topMerchants.map(({ name }) => name),
    ['Shop 6', 'Shop 5', 'Shop 4', 'Shop 7', 'Shop 3'],
  );
});

test('merchant names that differ only in letter case are one merchant', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.clear({ ref: 'a', usd: '20', merchant: 'City Taxi' });
  await terminal.clear({ ref: 'b', usd: '3', merchant: 'CITY TAXI' });
  assert.deepEqual(
    (await getInsights(user)).topMerchants.map(({ name, spentUsd }) => [name, spentUsd]),
    [['City Taxi', '23.00']],
  );
});

test("the trend follows the user's local days", async () => {
  const { user, terminal } = await createCardholder(stack, {
    usd: '100',
    timeZone: 'Asia/Kolkata',
  });
  await terminal.clear({ ref: 'a', usd: '10' });
  await stack.advanceTime(new Date('2026-06-01T18:30:00Z'));
  await terminal.clear({ ref: 'b', usd: '20' });
  const lastDays = (await getInsights(user)).days.slice(-2);
  assert.deepEqual(
    lastDays.map(({ date, spentUsd }) => [date, spentUsd]),
    [
      ['2026-06-01', '10.00'],
      ['2026-06-02', '20.00'],
    ],
  );
});

test('a refund of a purchase before the range makes its category negative, with no share', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.clear({ ref: 'a', usd: '30', ...CAFE });
  await advanceDays(7);
  await terminal.clear({ ref: 'b', usd: '10', ...GROCER });
  await terminal.refund({ ref: 'a', usd: '30' });
  const { categories } = await getInsights(user);
  assert.deepEqual(
    categories.map(({ category, spentUsd, sharePct }) => [category, spentUsd, sharePct]),
    [
      ['groceries', '10.00', '100.00'],
      ['dining', '-30.00', '0.00'],
    ],
  );
});

test("Insights, Activity and the dashboard agree when clearings straddle the range's start", async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.authorize({ ref: 'a', usd: '90' });
  await terminal.clear({ ref: 'a', usd: '30.01', final: false });
  await advanceDays(7);
  await terminal.clear({ ref: 'a', usd: '20.02', final: false });
  await terminal.clear({ ref: 'a', usd: '25.04' });
  await terminal.refund({ ref: 'a', usd: '5' });

  for (const [range, expectedUsd] of [
    ['7d', '40.06'],
    ['30d', '70.07'],
  ]) {
    const insights = await getInsights(user, range);
    const { change } = await user.sendRequest('GET /dashboard', { query: { range } });
    const { items } = await user.sendRequest('GET /activity', {
      query: { filter: 'card', from: insights.openedAt },
    });
    const itemAmounts = items.map(
      ({ kind, amountUsd }) => parseUsd(amountUsd) * (kind === 'refund' ? -1n : 1n),
    );
    assert.deepEqual(
      [
        insights.spentUsd,
        insights.categories[0].spentUsd,
        change.spentUsd,
        serializeUsd(sumIntegers(itemAmounts)),
      ],
      Array(4).fill(expectedUsd),
    );
  }
});
