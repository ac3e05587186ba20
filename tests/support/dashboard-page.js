import { publishPrices } from '@dev/client/price-actions';
import { moveSavings } from '@dev/client/savings-actions';
import { depositAsset, requestWithdrawal } from '@dev/client/transfer-actions';

import { createCardholder } from './cardholder.js';
import { executeOrder } from './trader.js';

/**
 * Returns a user with this history, and leaves the stack's clock at June 5, 15:00.
 *
 * | Day    | Event                                    | BTC      | Closing total |
 * | ------ | ---------------------------------------- | -------- | ------------- |
 * | June 1 | Adds $1,000, buys 0.01 BTC, saves $100   | $51,000  | $1,010.00     |
 * | June 2 | Adds $200                                | $52,000  | $1,220.00     |
 * | June 3 | Spends $150, with $1.50 of cashback      | $49,000  | $1,041.50     |
 * | June 4 | Withdraws $50                            | No price | $991.50       |
 * | June 5 | Has $20 on hold                          | $55,000  | $1,051.50     |
 */
export async function createUserWithHistory(stack) {
  async function closeDay(day, btcUsd) {
    await stack.waitUntilIdle();
    await stack.advanceTime(new Date(`2026-06-0${day}T23:30:00Z`));
    if (btcUsd) await publishPrices(stack, { BTC: btcUsd });
    await stack.advanceTime(new Date(`2026-06-0${day + 1}T15:00:00Z`));
  }

  await publishPrices(stack, { BTC: '50000' });
  const { user, terminal } = await createCardholder(stack, { usd: '1000' });
  await executeOrder(stack, user, { symbol: 'BTC', side: 'buy', usd: '500' });
  await moveSavings(user, 'in', '100');
  await closeDay(1, '51000');

  await depositAsset(stack, user, 'USDC', '200');
  await closeDay(2, '52000');

  await terminal.clear({ ref: 'bicycle', usd: '150', merchant: 'Cycle Shop' });
  await closeDay(3, '49000');

  await requestWithdrawal(user, { symbol: 'USDC', qty: '50' });
  await closeDay(4);

  await publishPrices(stack, { BTC: '55000' });
  await terminal.authorize({ ref: 'lunch', usd: '20', merchant: 'Noodle Bar' });
  await stack.waitUntilIdle();
  return user;
}

export function waitForTotal(page, text) {
  return page.getByTestId('total-value').filter({ hasText: text }).waitFor();
}

export function getButton(page, name) {
  return page.getByRole('button', { name });
}

export function selectRange(page, label) {
  return page.getByRole('radio', { name: label }).click();
}

/** Returns the visible text of `locator` on one line, without the glyphs of the icon font. */
export async function readText(locator) {
  return (await locator.innerText()).replace(/[\s\p{Private_Use}]+/gu, ' ').trim();
}

export function getSearchParams(page) {
  return Object.fromEntries(new URL(page.url()).searchParams);
}

/** Leaves the requests that match `url` unanswered until the returned function is called. */
export async function delayRequests(page, url) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return releaseRequests;
}

/** A `beforeLoad` for tests that do not need the chart, which is slow to start without a GPU. */
export function blockChartCode({ page }) {
  return delayRequests(page, '**/canvaskit.wasm');
}
