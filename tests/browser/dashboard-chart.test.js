import assert from 'node:assert/strict';
import { test } from 'node:test';

import { publishPrices } from '@dev/client/price-actions';

import { startBrowserTests } from '../support/browser.js';
import {
  createUserWithHistory,
  getButton,
  getSearchParams,
  readText,
  waitForTotal,
} from '../support/dashboard-page.js';
import { createTrader, executeOrder } from '../support/trader.js';

const { stack, openApp } = await startBrowserTests();
const user = await createUserWithHistory(stack);

// The horizontal positions of two points, as fractions of the chart's width.
const END_OF_JUNE_2 = 0.35;
const END_OF_JUNE_3 = 0.59;

async function openChart(options) {
  const app = await openApp({ user, ...options });
  const slider = app.page.getByRole('slider', { name: 'Balance history' });
  const { x, y, width, height } = await slider.boundingBox();
  return { ...app, slider, getPosition: (fraction) => [x + fraction * width, y + height / 2] };
}

async function dragFinger(page, [startX, startY], [endX, endY]) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 8;
  for (let step = 0; step <= stepCount; step += 1) {
    const x = startX + ((endX - startX) * step) / stepCount;
    const y = startY + ((endY - startY) * step) / stepCount;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the chart labels its high, low, dates, dashed line, markers and estimated stretch', async () => {
  const { page } = await openChart();
  const text = await readText(page.getByRole('main'));
  assert.match(text, /High \$1,220\.00 Low \$0\.00 Jun 1 Jun 3 Now Without earnings/);
  assert.match(text, /The dotted part is estimated\. Some prices were missing/);

  const markers = page.getByTestId('chart-markers');
  assert.equal(await markers.getByTestId('marker-in').count(), 2);
  assert.equal(await markers.getByTestId('marker-out').count(), 2);
});

test('hovering moves the headline until the mouse leaves the chart', async () => {
  const { page, getPosition } = await openChart();
  await page.mouse.move(...getPosition(END_OF_JUNE_2));
  await waitForTotal(page, '$1,220.00');
  await page.getByText('End of Tue, Jun 2').waitFor();

  await page.mouse.move(0, 0);
  await waitForTotal(page, '$1,051.50');
});

test('a clicked point stays selected, and its summary opens that period’s activity', async () => {
  const { page, getPosition } = await openChart();
  await page.mouse.click(...getPosition(END_OF_JUNE_3));
  await getButton(page, '−$150.00 on 1 purchase').click();

  await page.waitForURL('/activity?*');
  await getButton(page, /^Cycle Shop/).waitFor();
  assert.deepEqual(getSearchParams(page), {
    from: '2026-06-03T00:00:00.000Z',
    to: '2026-06-04T00:00:00.000Z',
  });
});

test('a horizontal drag selects a point until "Back to now" is tapped', async () => {
  const { page, getPosition } = await openChart({ hasTouch: true });
  await dragFinger(page, getPosition(0.9), getPosition(END_OF_JUNE_2));
  await waitForTotal(page, '$1,220.00');

  await getButton(page, 'Back to now').click();
  await waitForTotal(page, '$1,051.50');
});

test('a vertical drag on the chart scrolls the page and selects nothing', async () => {
  const { page, slider, getPosition } = await openChart({ hasTouch: true });
  const initialBox = await slider.boundingBox();
  const [x, y] = getPosition(END_OF_JUNE_2);
  await dragFinger(page, [x, y], [x, y - 160]);

  assert.ok((await slider.boundingBox()).y < initialBox.y);
  assert.equal(await slider.getAttribute('aria-valuetext'), 'Now');
});

test('keys step point by point, and each step is spoken', async () => {
  const { page, slider } = await openChart();
  const steps = [
    ['ArrowLeft', '$991.50', 'End of Thu, Jun 4, $991.50, estimated, −$50.00 withdrawal'],
    ['Home', '$0.00', 'Mon, Jun 1, 15:00, $0.00'],
    ['ArrowRight', '$1,010.00', 'End of Mon, Jun 1, $1,010.00, +$1,000.00 top-up · 1 trade'],
    ['Escape', '$1,051.50', 'Now'],
  ];
  for (const [key, expectedTotal, expectedValueText] of steps) {
    await slider.press(key);
    await waitForTotal(page, expectedTotal);
    assert.equal(await slider.getAttribute('aria-valuetext'), expectedValueText);
  }
});

test('a price tick moves the headline, tiles, change and last point with no request', async () => {
  await publishPrices(stack, { ETH: '2000' });
  const trader = await createTrader(stack, { usd: '300' });
  await executeOrder(stack, trader, { symbol: 'ETH', side: 'buy', usd: '200' });
  const { page } = await openChart({ user: trader });
  // The first tick may come with the stream's opening, which also reads. The second follows that read.
  await publishPrices(stack, { ETH: '2100' });
  await waitForTotal(page, '$310.00');
  await publishPrices(stack, { ETH: '2200' });
  await waitForTotal(page, '$320.00');
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await publishPrices(stack, { ETH: '2300' });
  await waitForTotal(page, '$330.00');

  const text = await readText(page.getByRole('main'));
  assert.match(text, /▲ \$30\.00 \(10\.00%\) earned since you joined High \$330\.00/);
  assert.match(text, /Holdings \$230\.00 ▲ \$30\.00 today/);
  assert.match(text, /Change since you joined \+\$330\.00/);
  assert.deepEqual(
    requestUrls.filter((url) => url.includes('/dashboard')),
    [],
  );
});

test('one remembered tap hides every amount, from screen readers too', async () => {
  const { page, slider } = await openChart();
  await getButton(page, 'Hide amounts').click();
  await waitForTotal(page, '••••');
  await page.reload();
  await slider.waitFor();
  // The markup includes every ARIA attribute.
  const amountPattern = /\$\d|\d BTC/;
  assert.doesNotMatch(await page.getByRole('main').innerHTML(), amountPattern);

  await slider.press('ArrowLeft');
  await getButton(page, 'hidden amount withdrawal').waitFor();
  assert.doesNotMatch(await page.getByRole('main').innerHTML(), amountPattern);

  await getButton(page, 'What changed').click();
  await getButton(page, 'Added hidden amount').waitFor();
  assert.doesNotMatch(await page.getByRole('main').innerHTML(), amountPattern);
});

for (const colorScheme of ['dark', 'light']) {
  test(`the dashboard has a spoken chart summary and passes axe in the ${colorScheme} theme`, async () => {
    const { page, slider, assertAccessible } = await openChart({ colorScheme, height: 1400 });
    assert.equal(
      await page.getByRole('img', { name: 'Chart of' }).getAttribute('aria-label'),
      'Chart of your balance since you joined. From $0.00 to $1,051.50. ' +
        'High $1,220.00, End of Tue, Jun 2. Low $0.00, Mon, Jun 1, 15:00. ' +
        'Without earnings it would be $1,000.00.',
    );
    await slider.press('ArrowLeft');
    await assertAccessible();
  });
}
