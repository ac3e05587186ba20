import { addSeconds } from 'date-fns/addSeconds';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { signUpUser } from '@dev/client/api-user';
import { publishPrices } from '@dev/client/price-actions';
import { depositAsset } from '@dev/client/transfer-actions';

import { assertFields } from '../support/assert-fields.js';
import { startBrowserTests } from '../support/browser.js';
import { getButton } from '../support/locators.js';
import { createTrader, getPosition, getSpendableUsd } from '../support/trader.js';

const { stack, openApp } = await startBrowserTests({ environment: { TRADE_FEE_PCT: '0.30' } });

beforeEach(() => publishPrices(stack, { BTC: '50000', AAPL: '200' }));

async function openSheet(user, { symbol = 'BTC', side = 'Buy', usd } = {}) {
  const app = await openApp({ user, path: `/instrument/${symbol}` });
  await getButton(app.page, side).click();
  const sheet = app.page.getByRole('dialog');
  if (usd) await sheet.getByRole('textbox').fill(usd);
  return { ...app, sheet };
}

/** Waits for a quote, and returns the text of the sheet on one line. */
async function readQuote(sheet) {
  await sheet.getByText(/Quote valid for \d+ s/).waitFor();
  return (await sheet.innerText()).replace(/\s+/g, ' ');
}

async function waitForOrderStatus(page, status) {
  await page.waitForURL('/activity/*');
  await stack.waitUntilIdle();
  await page.getByRole('status').filter({ hasText: status }).waitFor();
}

function advanceSeconds(seconds) {
  return stack.advanceTime(addSeconds(stack.clock.now(), seconds));
}

test('acceptance 4: buying $40 of BTC fills, and Spendable is $60 less the fee shown', async () => {
  const user = await createTrader(stack, { isVerified: true });
  const { page, sheet, passkeys } = await openSheet(user, { usd: '40' });
  assert.match(
    await readQuote(sheet),
    /\$50,000\.00 You get 0\.0008 BTC Fee \(0\.30%\) \$0\.12 Total you pay \$40\.12/,
  );

  await getButton(sheet, 'Confirm').dblclick();
  await waitForOrderStatus(page, 'Filled');
  assert.equal(await passkeys.getPromptCount(), 1);
  assertFields(await getPosition(user, 'BTC'), { quantity: '0.0008', spendableUsd: '59.88' });

  await getButton(page, 'Back').click();
  await getButton(page, 'Buy').click();
  await sheet.getByText('$59.88 spendable').waitFor();
});

test('acceptance 5: Confirm after 16 s shows "Quote expired", and a refresh keeps the amount', async () => {
  const user = await createTrader(stack);
  const { page, sheet, assertAccessible } = await openSheet(user, { usd: '40' });
  await readQuote(sheet);
  await advanceSeconds(16);
  await publishPrices(stack, { BTC: '40000' });

  await getButton(sheet, 'Confirm').click();
  assert.match(await sheet.getByRole('alert').innerText(), /Quote expired/);
  await assertAccessible();

  await getButton(sheet, 'Refresh quote').click();
  assert.match(await readQuote(sheet), /\$40,000\.00 You get 0\.001 BTC/);
  await getButton(sheet, 'Confirm').click();
  await waitForOrderStatus(page, 'Filled');
  assertFields(await getPosition(user, 'BTC'), { quantity: '0.001', spendableUsd: '59.88' });
});

test('once the countdown has ended, Confirm asks for no passkey', async () => {
  const { page, sheet, passkeys } = await openSheet(await createTrader(stack), { usd: '40' });
  await readQuote(sheet);
  await advanceSeconds(16);
  await page.clock.setSystemTime(addSeconds(new Date(), 16));
  await sheet.getByText('This price is no longer held').waitFor();

  await getButton(sheet, 'Confirm').click();
  assert.match(await sheet.getByRole('alert').innerText(), /Quote expired/);
  assert.equal(await passkeys.getPromptCount(), 0);
});

test('Confirm straight after an edit buys the edited amount', async () => {
  const user = await createTrader(stack);
  const { page, sheet } = await openSheet(user, { usd: '40' });
  await readQuote(sheet);

  await sheet.getByRole('radio', { name: 'BTC' }).click();
  await sheet.getByRole('textbox', { name: 'Amount in BTC' }).fill('0,0002');
  await getButton(sheet, 'Confirm').click();
  await waitForOrderStatus(page, 'Filled');
  assertFields(await getPosition(user, 'BTC'), { quantity: '0.0002', spendableUsd: '89.97' });
});

test('a buy that leaves no room for the fee is refused, and Max leaves room', async () => {
  const { sheet } = await openSheet(await createTrader(stack), { usd: '100' });
  assert.match(await sheet.getByRole('alert').innerText(), /you can buy up to \$99\.70/);
  assert.equal(await getButton(sheet, 'Confirm').isDisabled(), true);

  await getButton(sheet, 'Max').click();
  assert.match(await readQuote(sheet), /\$0\.30 Total you pay \$100\.00/);
});

test('Max sells the whole position, less the fee', async () => {
  const user = await signUpUser(stack);
  await depositAsset(stack, user, 'BTC', '0.00123456');
  const { page, sheet } = await openSheet(user, { side: 'Sell' });
  await getButton(sheet, 'Max').click();
  assert.match(await readQuote(sheet), /You sell 0\.00123456 BTC .* Total you get \$61\.53/);
  assert.equal(await sheet.getByRole('textbox').inputValue(), '0.001234');

  await getButton(sheet, 'Confirm').click();
  await waitForOrderStatus(page, 'Filled');
  assertFields(await getPosition(user, 'BTC'), { quantity: '0', spendableUsd: '61.53' });
});

test('a cancelled passkey shows "Passkey required" and keeps the form', async () => {
  const user = await createTrader(stack);
  const { sheet, passkeys } = await openSheet(user, { usd: '40' });
  await passkeys.setRefusing(true);
  await getButton(sheet, 'Confirm').click();

  assert.match(await sheet.getByRole('alert').innerText(), /Passkey required/);
  assert.equal(await sheet.getByRole('textbox').inputValue(), '40');
  assert.equal(await getSpendableUsd(user), '100.00');
});

test('a retry after a lost reply buys once, even after leaving the screen and the quote’s expiry', async () => {
  const user = await createTrader(stack);
  const { page, sheet, network, passkeys } = await openSheet(user, { usd: '40' });
  await network.dropNextResponse('/orders');
  await getButton(sheet, 'Confirm').click();
  await sheet.getByText('We didn’t hear back').waitFor();
  await getButton(sheet, 'Close').click();
  await getButton(page, 'Back').click();
  await advanceSeconds(16);

  await getButton(page, /^Bitcoin/).click();
  await getButton(page, 'Buy').click();
  assert.equal(await sheet.getByRole('textbox').inputValue(), '40.00');
  await getButton(sheet, 'Try again').click();
  await waitForOrderStatus(page, 'Filled');
  assert.equal(await passkeys.getPromptCount(), 1);
  assertFields(await getPosition(user, 'BTC'), { quantity: '0.0008', spendableUsd: '59.88' });
});

test('an unverified user cannot buy a stock, and is led to Verify Identity', async () => {
  const { page } = await openApp({ user: await signUpUser(stack), path: '/instrument/AAPL' });
  await page.getByText('You don’t own any Apple.').waitFor();
  await page.getByText('Verify your identity to trade stocks.').waitFor();
  assert.equal(await getButton(page, 'Buy').isDisabled(), true);

  await getButton(page, 'Verify now').click();
  await page.waitForURL('/verify');
});

test('outside NYSE hours, an order states its terms, rests and can be cancelled', async () => {
  const user = await createTrader(stack, { isVerified: true });
  await stack.advanceTime(new Date('2026-06-01T22:00:00Z'));
  const { page, sheet } = await openSheet(user, { symbol: 'AAPL', usd: '50' });
  assert.match(await readQuote(sheet), /closed until Tue, Jun 2 at 13:30.*above \$204\.00/);
  await getButton(sheet, 'Confirm for the open').click();
  await waitForOrderStatus(page, 'Pending');
  assert.equal(await getSpendableUsd(user), '49.85');

  await getButton(page, 'Back').click();
  await getButton(page, /At market open/).click();
  await getButton(page, 'Cancel order').click();
  await getButton(page.getByRole('dialog'), 'Cancel order').click();
  await page
    .getByRole('status')
    .filter({ hasText: /Cancell(ing|ed)/ })
    .waitFor();
  await waitForOrderStatus(page, 'Cancelled');
  assert.equal(await getSpendableUsd(user), '100.00');
});
