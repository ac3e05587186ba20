import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';

import { signUpUser } from '@dev/client/api-user';
import { depositAsset } from '@dev/client/transfer-actions';

import { startBrowserTests } from '../support/browser.js';
import { createCardholder } from '../support/cardholder.js';
import {
  blockChartCode,
  createUserWithHistory,
  delayRequests,
  getButton,
  getSearchParams,
  readText,
  selectRange,
  waitForTotal,
} from '../support/dashboard-page.js';
import { createTrader } from '../support/trader.js';

const { stack, openApp } = await startBrowserTests();
const user = await createUserWithHistory(stack);

async function openDashboard(options) {
  const app = await openApp({ user, beforeLoad: blockChartCode, ...options });
  await app.page.getByTestId('total-value').waitFor();
  return app;
}

function waitForCachedDashboard(page) {
  return page.waitForFunction(() =>
    localStorage.getItem('onefold.responses')?.includes('nextPointAt'),
  );
}

test('acceptance 1: a new account shows $0.00 and the top-up prompt', async () => {
  const { page, assertAccessible } = await openApp();
  await getButton(page, 'Create account').click();
  await getButton(page, 'Later').click();
  await waitForTotal(page, '$0.00');
  await page.getByRole('heading', { name: 'Top up to get started' }).waitFor();
  await assertAccessible();
});

describe('portfolio', () => {
  test('earned, not the raw change, is under the headline', async () => {
    const { page } = await openDashboard();
    assert.match(
      await readText(getButton(page, 'earned')),
      /^▲ \$51\.50 \(5\.47%\) earned since you joined$/,
    );
  });

  test('each tile shows its figure and opens its screen', async () => {
    const { page } = await openDashboard();
    const tiles = [
      ['Spendable $381.50 $20.00 on hold', '/top-up'],
      ['Savings $100.00 0.00% a year', '/savings'],
      ['Holdings $550.00 up $60.00 today', '/markets'],
      [/^Card ·· \d{4} \$150\.00 spent this month/, '/card'],
    ];
    for (const [name, expectedPath] of tiles) {
      await getButton(page, name).click();
      await page.waitForURL(expectedPath);
      await page.goBack();
    }
  });

  test('a holding shows its share, quantity, value and gain, and opens its instrument', async () => {
    const { page } = await openDashboard();
    await page
      .getByRole('img', { name: 'Allocation: Crypto 52%, Cash 38%, Savings 10%' })
      .waitFor();
    await getButton(page, 'Bitcoin 0.01 BTC $550.00 up $50.00').click();
    await page.waitForURL('/instrument/BTC');
  });

  test('the last 5 activities are listed, with the pending one marked', async () => {
    const { page } = await openDashboard();
    const rows = getButton(page, /, 15:00/);
    assert.match(await readText(rows.first()), /^Noodle Bar .* Pending$/);
    assert.equal(await rows.count(), 5);
  });

  test('a negative Spendable is shown as owed', async () => {
    const cardholder = await createCardholder(stack, { usd: '10' });
    await cardholder.terminal.clear({ ref: 'hotel', usd: '100' });
    const { page } = await openDashboard({ user: cardholder.user });
    assert.match(await readText(getButton(page, 'Spendable')), /−\$89\.00 Owed/);
  });
});

describe('ranges', () => {
  test('the range is remembered', async () => {
    const { page } = await openDashboard();
    await selectRange(page, '1D');
    await getButton(page, 'earned today').waitFor();
    await page.reload();
    assert.equal(await readText(page.getByRole('radio', { checked: true })), '1D');
  });

  test('the previous figures keep their own labels until the next range arrives', async () => {
    const { page } = await openDashboard();
    const releaseRequests = await delayRequests(page, '/dashboard?range=1d');
    await selectRange(page, '1D');
    assert.match(await readText(getButton(page, 'earned')), /\$51\.50 .* since you joined/);

    releaseRequests();
    await getButton(page, /\$60\.00 .* earned today/).waitFor();
  });

  test('a late reply does not replace a newer range', async () => {
    const { page } = await openDashboard();
    const releaseRequests = await delayRequests(page, '/dashboard?range=7d');
    await Promise.all([page.waitForRequest('/dashboard?range=7d'), selectRange(page, '7D')]);
    await selectRange(page, '1D');
    await getButton(page, 'earned today').waitFor();

    releaseRequests();
    await getButton(page, 'What changed').click();
    assert.equal(await readText(page.getByTestId('earned')), '+$60.00');
  });
});

describe('What changed', () => {
  test('the lines lead from the start to now, and each opens its activity', async () => {
    const { page } = await openApp({ user, path: '/changes' });
    const from = '2026-06-01T15:00:00.000Z';
    const lines = [
      ['Start, Jun 1 $0.00', { to: from }],
      ['Added +$1,200.00', { filter: 'deposits', from }],
      ['Withdrawn −$50.00', { filter: 'withdrawals', from }],
      ['Card spend −$150.00', { filter: 'card', from }],
      ['Market +$50.00', { filter: 'trades', from }],
      ['Interest $0.00', { filter: 'interest', from }],
      ['Cashback +$1.50', { filter: 'cashback', from }],
      ['Fees $0.00', { filter: 'fees', from }],
      ['Now $1,051.50', { from }],
      ['Bitcoin BTC +$50.00', { symbol: 'BTC' }],
    ];
    for (const [name, expectedParams] of lines) {
      await getButton(page, name).click();
      await page.waitForURL('/activity?*');
      assert.deepEqual(getSearchParams(page), expectedParams);
      await page.goBack();
    }
  });

  test('the export is one CSV table with the breakdown and every point', async () => {
    const { page } = await openApp({ user, path: '/changes' });
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Export as CSV').click(),
    ]);
    assert.equal(download.suggestedFilename(), 'onefold-30d-2026-06-05.csv');
    assert.deepEqual((await readFile(await download.path(), 'utf8')).split('\r\n'), [
      '\uFEFFSection,Item,Time (UTC),Amount (USD),Without earnings (USD),Estimated',
      'What changed,Start,2026-06-01 15:00,0.00,,',
      'What changed,Added,,1200.00,,',
      'What changed,Withdrawn,,-50.00,,',
      'What changed,Card spend,,-150.00,,',
      'What changed,Market,,50.00,,',
      'What changed,Interest,,0.00,,',
      'What changed,Cashback,,1.50,,',
      'What changed,Fees,,0.00,,',
      'What changed,Now,2026-06-05 15:00,1051.50,,',
      'Earned,Earned (5.47% time-weighted return),,51.50,,',
      'Market by asset,Bitcoin (BTC),,50.00,,',
      'History,Balance,2026-06-01 15:00,0.00,0.00,No',
      'History,Balance,2026-06-02 00:00,1010.00,1000.00,No',
      'History,Balance,2026-06-03 00:00,1220.00,1200.00,No',
      'History,Balance,2026-06-04 00:00,1041.50,1050.00,No',
      'History,Balance,2026-06-05 00:00,991.50,1000.00,Yes',
      'History,Balance,2026-06-05 15:00,1051.50,1000.00,No',
      '',
    ]);
  });

  for (const colorScheme of ['dark', 'light']) {
    test(`it passes axe in the ${colorScheme} theme`, async () => {
      const { page, assertAccessible } = await openApp({ user, path: '/changes', colorScheme });
      await page.getByTestId('earned').waitFor();
      await assertAccessible();
    });
  }
});

describe('offline', () => {
  test('the cached dashboard paints before any response, and a slow server marks it', async () => {
    const { page } = await openDashboard();
    await waitForCachedDashboard(page);
    await delayRequests(page, '/dashboard?*');
    await page.reload();

    await waitForTotal(page, '$1,051.50');
    await page.getByText('as of 15:00').waitFor();
  });

  test('a range that is not cached leaves the dashboard in place, and opens when back online', async () => {
    const { page, network } = await openDashboard();
    await network.setServerDown(true);
    await selectRange(page, '1D');
    await page.getByText('We can’t load the 1D view right now').waitFor();
    assert.match(
      await readText(page.getByRole('main')),
      /Offline · as of 15:00 Total value \$1,051\.50/,
    );
    assert.equal(await readText(page.getByRole('radio', { checked: true })), '30D');

    await network.setServerDown(false);
    await getButton(page, 'earned today').waitFor();
  });

  test('a cached range that predates a top-up never brings the old total back', async () => {
    const trader = await createTrader(stack, { usd: '100' });
    const { page, network } = await openDashboard({ user: trader });
    await selectRange(page, '1D');
    await depositAsset(stack, trader, 'USDC', '50');
    await waitForTotal(page, '$150.00');

    await network.setServerDown(true);
    await selectRange(page, '30D');
    await page.getByText('We can’t load the 30D view right now').waitFor();
    assert.equal(await readText(page.getByTestId('total-value')), '$150.00');
  });

  test('with no cache, an outage shows an error instead of $0.00, and the read retries', async () => {
    const { page, network } = await openApp({
      user,
      beforeLoad: (app) => app.network.setServerDown(true),
    });
    await getButton(page, 'Try again').waitFor();
    assert.doesNotMatch(await readText(page.getByRole('main')), /0\.00|Top up to get started/);

    await network.setServerDown(false);
    await waitForTotal(page, '$1,051.50');
  });
});

describe('live updates', () => {
  test('a purchase moves the headline and the tiles together', async () => {
    const cardholder = await createCardholder(stack, { usd: '300' });
    const { page } = await openDashboard({ user: cardholder.user });
    await cardholder.terminal.clear({ ref: 'groceries', usd: '100' });

    await waitForTotal(page, '$201.00');
    assert.match(
      await readText(page.getByRole('main')),
      /Spendable \$201\.00 .* \$100\.00 spent this month/,
    );
  });

  test('the dashboard catches up with a deposit that it missed during an outage', async () => {
    const newUser = await signUpUser(stack);
    const { page, network } = await openDashboard({ user: newUser });
    await network.setServerDown(true);
    await depositAsset(stack, newUser, 'USDC', '50');
    await network.setServerDown(false);
    await waitForTotal(page, '$50.00');
  });

  // This moves the stack's clock, so it is the last test of the file.
  test('the range is read again when its next point is due', async () => {
    await stack.advanceTime(new Date('2026-06-05T23:59:59Z'));
    const { page } = await openDashboard({ user: await createTrader(stack, { usd: '100' }) });
    await selectRange(page, '1D');
    await getButton(page, 'Change today +$100.00').waitFor();

    stack.clock.setTime(new Date('2026-06-06T00:00:01Z'));
    await getButton(page, 'Change today $0.00').waitFor();
  });
});
