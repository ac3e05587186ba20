import { addDays } from 'date-fns/addDays';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startBrowserTests } from '../support/browser.js';
import { createCardholder } from '../support/cardholder.js';

const { stack, openApp } = await startBrowserTests();

/** Returns a user with three purchases today, and one that is older than 7 days. */
async function createSpender() {
  const { user, terminal } = await createCardholder(stack, { usd: '1000' });
  await terminal.clear({ ref: 'a', usd: '300', merchant: 'Northwind Air', mcc: '4511' });
  await stack.advanceTime(addDays(stack.clock.now(), 8));
  await terminal.clear({ ref: 'b', usd: '45', merchant: 'Corner Market', mcc: '5411' });
  await terminal.clear({ ref: 'c', usd: '30', merchant: 'Hill Bakery', mcc: '5462' });
  await terminal.clear({ ref: 'd', usd: '25', merchant: 'Noodle Bar', mcc: '5812' });
  return user;
}

// No test changes this user, so they share it.
const spender = await createSpender();

async function readTexts(locator) {
  return (await locator.allInnerTexts()).map((text) => text.replace(/[\s\p{Co}]+/gu, ' ').trim());
}

function waitForTotal(page, text) {
  return page.getByTestId('spent-total').filter({ hasText: text }).waitFor();
}

function getDonut(page) {
  return page.getByRole('img', { name: 'Spending by category' });
}

async function listFilteredMerchants(page, heading) {
  await page.getByRole('heading', { name: heading, exact: true }).waitFor();
  const rows = page.getByRole('button', { name: /−\$/ });
  await rows.first().waitFor();
  return rows.evaluateAll((elements) =>
    elements.map(({ ariaLabel }) => ariaLabel.split(',')[0]).sort(),
  );
}

test('acceptance 10: on 7D the donut has two slices and the totals match', async () => {
  const { page, assertAccessible } = await openApp({ user: spender, path: '/card' });
  await page.getByRole('button', { name: 'Insights' }).click();
  await waitForTotal(page, '$400.00');
  await page.getByRole('radio', { name: '7 days' }).click();

  const { change } = await spender.sendRequest('GET /dashboard', { query: { range: '7d' } });
  assert.equal(change.spentUsd, '100.00');
  await waitForTotal(page, '$100.00');
  await getDonut(page).locator('canvas').waitFor();
  assert.equal(
    await getDonut(page).getAttribute('aria-label'),
    'Spending by category: Groceries 75%, Dining 25%',
  );
  assert.deepEqual(await readTexts(page.getByRole('checkbox')), [
    'Groceries 2 purchases $75.00 75%',
    'Dining 1 purchase $25.00 25%',
  ]);
  await assertAccessible();
});

test('Insights lists the top merchants and the cashback earned', async () => {
  const { page } = await openApp({ user: spender, path: '/insights' });
  await page.getByText('+$4.00').waitFor();
  assert.deepEqual(
    await readTexts(page.getByRole('list', { name: 'Top merchants' }).getByRole('listitem')),
    [
      'Northwind Air 1 purchase $300.00',
      'Corner Market 1 purchase $45.00',
      'Hill Bakery 1 purchase $30.00',
      'Noodle Bar 1 purchase $25.00',
    ],
  );
});

test('a slice or a legend row filters the transactions until "Show all"', async () => {
  const { page } = await openApp({
    user: spender,
    path: '/insights',
    height: 1800,
    hasTouch: true,
  });
  // The smallest slice ends at the top of the ring.
  await getDonut(page).tap({ position: { x: 92, y: 16 } });
  assert.deepEqual(await listFilteredMerchants(page, 'Dining transactions'), ['Noodle Bar']);

  await page.getByRole('checkbox', { name: 'Groceries' }).tap();
  assert.deepEqual(await listFilteredMerchants(page, 'Groceries transactions'), [
    'Corner Market',
    'Hill Bakery',
  ]);

  await page.getByRole('button', { name: 'Show all' }).tap();
  await page.getByRole('button', { name: 'Northwind Air' }).waitFor();
});

test('scrubbing the trend shows the total up to that day', async () => {
  const { page } = await openApp({ user: spender, path: '/insights' });
  const trend = page.getByRole('img', { name: 'Spending trend: $400.00 in 30 days' });
  const { x, y, width, height } = await trend.locator('canvas').boundingBox();
  await page.mouse.move(x + width * 0.5, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.85, y + height / 2, { steps: 5 });
  await waitForTotal(page, '$300.00');
  await page.mouse.up();
  await waitForTotal(page, '$400.00');
});

test('"No card purchases yet" stays until the first purchase settles', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '50' });
  await terminal.authorize({ ref: 'a', usd: '12' });
  const { page, assertAccessible } = await openApp({
    user,
    path: '/insights',
    colorScheme: 'light',
  });
  await page.getByRole('heading', { name: 'No card purchases yet' }).waitFor();
  await assertAccessible();
  await terminal.clear({ ref: 'a', usd: '12' });
  await waitForTotal(page, '$12.00');
});
