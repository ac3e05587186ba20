import { addHours } from 'date-fns/addHours';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signUpUser } from '@dev/client/api-user';
import { publishPrices } from '@dev/client/price-actions';
import { moveSavings } from '@dev/client/savings-actions';
import { placeOrder } from '@dev/client/trading-actions';
import { depositAsset } from '@dev/client/transfer-actions';
import { waitUntil } from '@dev/stack/wait-until';

import { startBrowserTests } from '../support/browser.js';
import { createCardholder } from '../support/cardholder.js';
import { getButton } from '../support/locators.js';
import { START_TIME } from '../support/test-stack.js';
import { createTrader, getSpendableUsd } from '../support/trader.js';

/** More than two pages. */
const MOVE_COUNT = 110;
const PURCHASE = { ref: 'dinner', usd: '80', merchant: 'Noodle Bar', mcc: '5812' };

const { stack, openApp } = await startBrowserTests();

// All of this happens on one UTC day, and on two days in Dubai. NYSE is closed at the end.
const { user, terminal } = await createCardholder(stack, { usd: '9000', timeZone: 'Asia/Dubai' });
for (let usd = 1; usd <= MOVE_COUNT; usd++) await moveSavings(user, 'in', String(usd));
await stack.advanceTime(addHours(START_TIME, 6));
await terminal.clear(PURCHASE);
await terminal.refund({ ...PURCHASE, usd: '20' });
await terminal.authorize({ ref: 'flight', usd: '1500', merchant: 'Skyways', mcc: '4511' });

async function chooseFilter(page, chipName, optionName) {
  await getButton(page, chipName).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

/** Returns the title and amount of each row, sorted, because FlashList does not keep the DOM in order. */
async function listRows(page) {
  const rows = getButton(page, /, \d\d:\d\d/);
  await rows.first().waitFor();
  const labels = await rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  return labels.map((label) => label.split(', ', 2).join(' ')).sort();
}

test("rows are grouped by the account's days, not the device's", async () => {
  const { page, assertAccessible } = await openApp({ user, path: '/activity' });
  await page.getByRole('heading', { name: 'Yesterday' }).waitFor();
  assert.deepEqual(await page.getByRole('heading', { level: 2 }).allInnerTexts(), [
    'Today',
    'Yesterday',
  ]);
  await assertAccessible();
});

test('scrolling loads every page and keeps few rows mounted', async () => {
  const { page } = await openApp({ user, path: '/activity' });
  await getButton(page, /^Skyways/).hover();
  await waitUntil('the oldest row is mounted', async () => {
    await page.mouse.wheel(0, 1500);
    return getButton(page, /^USDC top-up/).isVisible();
  });
  assert.ok((await listRows(page)).length < MOVE_COUNT / 2);
});

test('the type filter selects one kind', async () => {
  const { page, assertAccessible } = await openApp({
    user,
    path: '/activity',
    colorScheme: 'light',
  });
  await chooseFilter(page, 'Type: All types', 'Cashback');
  await getButton(page, /^Skyways/).waitFor({ state: 'hidden' });
  assert.deepEqual(await listRows(page), ['Cashback +$0.80', 'Cashback taken back −$0.20']);
  await assertAccessible();
});

test("the period filter starts at the account's midnight, and can be cleared", async () => {
  const { page } = await openApp({ user, path: '/activity?filter=deposits' });
  await chooseFilter(page, 'Period: Any time', 'Today');
  await getButton(page, 'Clear filters').click();
  await getButton(page, /^Moved to savings, \$110\.00/).waitFor();
});

test('the filters of a link apply, and each can be removed', async () => {
  const path = '/activity?filter=card&category=travel&from=2026-06-01T20:00:00Z';
  const { page } = await openApp({ user, path });
  assert.deepEqual(await listRows(page), ['Skyways $1,500.00']);
  await getButton(page, 'Remove filter: Travel').click();
  await getButton(page, /^Noodle Bar, −\$80\.00/).waitFor();
  await getButton(page, /^Remove filter: Since Jun 2/).click();
  await getButton(page, 'Period: Any time').waitFor();
});

test('a malformed link shows everything', async () => {
  const path = '/activity?filter=x&symbol=%00&category=a&category=b&from=soon&to=2026-02-30';
  const { page } = await openApp({ user, path });
  await getButton(page, /^Skyways/).waitFor();
  assert.equal(await getButton(page, /^Remove filter/).count(), 0);
});

test('a link to an unknown item leads to the list', async () => {
  const { page } = await openApp({ user, path: '/activity/unknown' });
  await getButton(page, 'See all activity').click();
  await getButton(page, /^Skyways/).waitFor();
});

test('a list that could not load offline recovers with the connection', async () => {
  const { page, network } = await openApp({ user, path: '/savings' });
  await network.setOffline(true);
  await getButton(page, 'Activity').click();
  await page.waitForURL('/activity');
  await getButton(page, 'Try again').waitFor();
  await network.setOffline(false);
  await getButton(page, /^Skyways/).waitFor();
});

test('a declined purchase gives its reason', async () => {
  const { page } = await openApp({ user, path: '/activity' });
  await getButton(page, /^Skyways.*Declined/).click();
  await page.getByText('over your spending limit. Nothing was charged.').waitFor();
});

test('cashback links to its purchase, and the purchase to its refund', async () => {
  const { page, assertAccessible } = await openApp({ user, path: '/activity' });
  await getButton(page, /^Cashback, /).click();
  await page.getByRole('heading', { name: 'Original purchase' }).waitFor();
  await getButton(page, /^Noodle Bar, −\$80\.00/).click();
  await getButton(page, /^Noodle Bar, \+\$20\.00.*Refund/).click();
  await page.getByRole('heading', { name: 'Card refund' }).waitFor();
  await assertAccessible();
});

test('hidden amounts reach neither the screen nor a screen reader', async () => {
  const { page } = await openApp({ user });
  await getButton(page, /Hide amounts/).click();
  await getButton(page, 'Activity').click();
  await page.getByRole('heading', { name: 'Yesterday' }).waitFor();
  assert.doesNotMatch(await page.getByRole('main').ariaSnapshot(), /\$\d/);
  await getButton(page, /^Noodle Bar.*Dining/).click();
  await page.getByRole('heading', { name: 'From this purchase' }).waitFor();
  assert.doesNotMatch(await page.getByRole('main').ariaSnapshot(), /\$\d/);
});

test('a resting order shows its terms, and cancelling it asks first and releases the money', async () => {
  const trader = await createTrader(stack, { isVerified: true });
  await publishPrices(stack, { AAPL: '200' });
  const order = await placeOrder(trader, { symbol: 'AAPL', side: 'buy', usd: '40' });
  const { page, assertAccessible } = await openApp({
    user: trader,
    path: `/activity/${order.id}`,
    colorScheme: 'light',
  });
  await page.getByText('Highest price$204.00').waitFor();
  await assertAccessible();

  await getButton(page, 'Cancel order').click();
  await getButton(page.getByRole('dialog'), 'Cancel order').click();
  await page.getByText('You cancelled this order.').waitFor();
  await stack.waitUntilIdle();
  await page.getByText('Your money was released').waitFor();
  assert.equal(await getSpendableUsd(trader), '100.00');
});

test('new items arrive live, each under its own day when midnight passes between them', async () => {
  const newUser = await signUpUser(stack);
  const { page } = await openApp({ user: newUser, path: '/activity' });
  await page.getByText('No activity yet').waitFor();
  await depositAsset(stack, newUser, 'USDC', '5');
  await getButton(page, /^USDC top-up, \+\$5\.00/).waitFor();

  await stack.advanceTime(addHours(stack.clock.now(), 4));
  await moveSavings(newUser, 'in', '1');
  await page.getByRole('heading', { name: 'Yesterday' }).waitFor();
  await page.getByRole('heading', { name: 'Today' }).waitFor();
});
