import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { signUpUser } from '@dev/client/api-user';
import { publishPrices } from '@dev/client/price-actions';

import { startBrowserTests } from '../support/browser.js';
import { getButton } from '../support/locators.js';

const { stack, openApp } = await startBrowserTests();
const user = await signUpUser(stack);

await publishPrices(stack, { BTC: '25000' }, subHours(stack.clock.now(), 5 * 24));
await publishPrices(stack, { BTC: '40000' }, subHours(stack.clock.now(), 25));

beforeEach(() => publishPrices(stack, { BTC: '50000', SHIB: '0.00001234', AAPL: '200' }));

function waitForCachedPrices(page) {
  function hasCachedPrices() {
    // The app writes its caches at once when its visibility changes.
    document.dispatchEvent(new Event('visibilitychange'));
    return ['Bitcoin', '50000.00'].every((text) => JSON.stringify(localStorage).includes(text));
  }
  return page.waitForFunction(hasCachedPrices, undefined, { polling: 1000 });
}

function waitForOfflineBadge(page) {
  return page
    .getByRole('status')
    .filter({ hasText: /Offline · as of .*15:00/ })
    .waitFor();
}

test('Markets groups the instruments, with prices and 24-hour changes', async () => {
  const { page, assertAccessible } = await openApp({ user, path: '/markets' });
  await getButton(page, 'Bitcoin BTC $50,000.00 up 25.00%').waitFor();
  await getButton(page, 'Shiba Inu SHIB $0.00001234').waitFor();

  const headings = await page.getByRole('heading', { level: 2 }).allInnerTexts();
  assert.deepEqual(headings, ['Crypto', 'Stocks', 'Commodities']);
  await assertAccessible();
});

test('a tick updates the price and the change of its row', async () => {
  const { page } = await openApp({ user, path: '/markets' });
  await getButton(page, /^Bitcoin BTC \$50,000\.00/).waitFor();

  await publishPrices(stack, { BTC: '38000' });
  await getButton(page, 'Bitcoin BTC $38,000.00 down 5.00%').waitFor();
});

test('search narrows the list, and says when nothing matches', async () => {
  const { page } = await openApp({ user, path: '/markets' });
  const headings = page.getByRole('heading', { level: 2 });

  await page.getByRole('searchbox').fill('gold');
  await getButton(page, /^Gold XAU/).waitFor();
  assert.deepEqual(await headings.allInnerTexts(), ['Commodities']);

  await page.getByRole('searchbox').fill('platinum');
  assert.deepEqual(await headings.allInnerTexts(), ['No matches']);
});

test('the chart and its spoken summary follow the range and the live price', async () => {
  const { page, assertAccessible } = await openApp({
    user,
    path: '/instrument/BTC',
    colorScheme: 'light',
  });
  await page.getByRole('radio', { name: '7D' }).click();
  await getButton(page, 'Show candles').click();
  const chart = page.getByRole('img', { name: 'since May 27. From $25,000.00 to $50,000.00.' });
  await chart.locator('canvas').waitFor();

  await publishPrices(stack, { BTC: '60000' });
  await page.getByRole('img', { name: 'High $60,000.00, low $25,000.00.' }).waitFor();
  await page.getByRole('img', { name: 'up 140.00%' }).waitFor();
  await assertAccessible();
});

test('a symbol that cannot be traded leads back to Markets', async () => {
  const { page } = await openApp({ user, path: '/instrument/USDC' });
  await getButton(page, 'Browse markets').click();
  await page.waitForURL('/markets');
});

test('acceptance 11: offline, Markets shows cached prices with their time, and Buy is disabled', async () => {
  const { page, network } = await openApp({ user });
  await waitForCachedPrices(page);
  await network.setOffline(true);

  await page.getByRole('tab', { name: 'Markets' }).click();
  const row = getButton(page, /^Bitcoin BTC \$50,000\.00/);
  await row.waitFor();
  await waitForOfflineBadge(page);

  await row.click();
  await page.getByText('You’re offline.').waitFor();
  assert.equal(await page.getByTestId('instrument-price').innerText(), '$50,000.00');
  assert.equal(await getButton(page, 'Buy').isDisabled(), true);
});

test('cached prices survive a restart without the server', async () => {
  const { page, network } = await openApp({ user, path: '/markets' });
  await waitForCachedPrices(page);

  await network.setServerDown(true);
  await page.reload();
  await getButton(page, /^Bitcoin BTC \$50,000\.00/).waitFor();
  await waitForOfflineBadge(page);
});

test('a price older than 60 s disables trading until the next tick', async () => {
  await stack.advanceTime(addSeconds(stack.clock.now(), 61));
  const { page } = await openApp({ user, path: '/markets' });
  await getButton(page, 'Bitcoin BTC $50,000.00 Price delayed').click();
  await page.getByText('You don’t own any Bitcoin.').waitFor();
  await page.getByText('Trading is paused').waitFor();
  assert.equal(await getButton(page, 'Buy').isDisabled(), true);

  await publishPrices(stack, { BTC: '50100' });
  await page.getByRole('button', { name: 'Buy', disabled: false }).waitFor();
});
