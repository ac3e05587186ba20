import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signUpUser } from '@dev/client/api-user';
import { revealCardDetails, updateCard } from '@dev/client/card-actions';
import { decideIdentity, submitIdentity } from '@dev/client/identity-actions';
import { publishPrices } from '@dev/client/price-actions';
import { depositAsset } from '@dev/client/transfer-actions';

import { startBrowserTests } from '../support/browser.js';
import {
  APPROVED,
  createCardholder,
  createDecline,
  createInactiveCardholder,
} from '../support/cardholder.js';

const { stack, openApp } = await startBrowserTests();

const CARD_NUMBER_PATTERN = /^(\d{4} ){3}\d{4}$/;

function openCardTab(user, options) {
  return openApp({ user, path: '/card', ...options });
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

function waitForCardStatus(page, status) {
  return page.getByRole('img', { name: new RegExp(`^Onefold card.*: ${status}$`) }).waitFor();
}

async function signTerms(page) {
  await pressButton(page, /^Allow and/);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await stack.waitUntilIdle();
}

async function addAssetToSell(page, symbol) {
  await pressButton(page, 'Add an asset');
  await page.getByRole('radio', { name: new RegExp(` ${symbol} ·`) }).click();
}

async function showDetails(page) {
  await pressButton(page, 'Show details');
  const cardNumber = page.getByText(CARD_NUMBER_PATTERN);
  await cardNumber.waitFor();
  return cardNumber;
}

async function openActivityItem(page, name) {
  await pressButton(page, 'Activity');
  await pressButton(page, name);
  await page.waitForURL('/activity/*');
}

test('acceptance 3: an unverified user sees the locked card and "Verify to unlock"', async () => {
  const { page, assertAccessible } = await openApp({ user: await signUpUser(stack) });
  await page.getByRole('tab', { name: 'Card' }).click();
  await waitForCardStatus(page, 'Locked');
  await assertAccessible();
  await pressButton(page, /^Verify to unlock$/);
  await page.waitForURL('/verify');
});

test('the locked card says that a check is pending, and unlocks on approval', async () => {
  const user = await signUpUser(stack);
  await submitIdentity(user);
  const { page } = await openCardTab(user);
  await page.getByRole('heading', { name: 'We’re checking your identity' }).waitFor();
  await decideIdentity(stack, user.profile.id, { approved: true });
  await waitForCardStatus(page, 'Not active');
});

test('activation states what it allows and takes one passkey prompt', async () => {
  const { user } = await createInactiveCardholder(stack);
  const { page, passkeys, assertAccessible } = await openCardTab(user, { colorScheme: 'light' });
  await pressButton(page, 'Activate card');
  await page
    .getByText(/collect from your account for card purchases, up to \$2,000 a day/)
    .waitFor();
  await assertAccessible();
  await signTerms(page);
  await waitForCardStatus(page, 'Active');
  assert.equal(await passkeys.getPromptCount(), 1);
});

test('acceptance 6: a card frozen without a passkey declines, and Activity says why', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '50' });
  const { page, passkeys, assertAccessible } = await openCardTab(user);
  await page.getByRole('switch', { name: 'Freeze card' }).click();
  await waitForCardStatus(page, 'Frozen');
  assert.equal(await passkeys.getPromptCount(), 0);
  await assertAccessible();

  assert.deepEqual(await terminal.authorize({ ref: 'a', usd: '10' }), createDecline('frozen'));
  await openActivityItem(page, /\$10\.00, Declined/);
  await page
    .getByRole('main')
    .getByText(/card was frozen/)
    .waitFor();
});

test('the card stays frozen until a passkey confirms the unfreeze', async () => {
  const { user } = await createCardholder(stack);
  await updateCard(user, { frozen: true });
  const { page, passkeys } = await openCardTab(user);
  await passkeys.setRefusing(true);
  await page.getByRole('switch', { checked: true }).click();
  assert.match(await page.getByRole('alert').innerText(), /Passkey required/);

  await passkeys.setRefusing(false);
  await page.getByRole('switch', { checked: true }).click();
  await waitForCardStatus(page, 'Active');
});

test('a freeze whose response was lost does not disable the next freeze', async () => {
  const { user, terminal } = await createCardholder(stack);
  const { page, network } = await openCardTab(user);
  await waitForCardStatus(page, 'Active');
  await network.dropNextResponse('/card', 'PATCH');
  await page.getByRole('switch', { checked: false }).click();
  await waitForCardStatus(page, 'Frozen');
  await updateCard(user, { frozen: false });

  await page.getByRole('switch', { checked: false }).click();

  await waitForCardStatus(page, 'Frozen');
  assert.deepEqual(await terminal.authorize({ ref: 'a', usd: '10' }), createDecline('frozen'));
});

test('acceptance 7: a daily limit of 100 approves 80 and declines 30, and Activity says why', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '500' });
  const { page } = await openCardTab(user);
  await pressButton(page, 'Edit limits');
  await page.getByRole('textbox', { name: 'Daily limit' }).fill('100');
  await signTerms(page);

  assert.deepEqual(await terminal.authorize({ ref: 'a', usd: '80' }), APPROVED);
  assert.deepEqual(await terminal.authorize({ ref: 'b', usd: '30' }), createDecline('limit'));
  await page.getByText('$80.00 of $100', { exact: true }).waitFor();
  await openActivityItem(page, /\$30\.00, Declined/);
  await page
    .getByRole('main')
    .getByText(/over your .*limit/)
    .waitFor();
});

test('a cancelled passkey keeps the typed limit for another try', async () => {
  const { user } = await createCardholder(stack);
  const { page, passkeys } = await openCardTab(user);
  await pressButton(page, 'Edit limits');
  await page.getByRole('textbox', { name: 'Daily limit' }).fill('250');
  await passkeys.setRefusing(true);
  await pressButton(page, 'Allow and save');
  assert.match(await page.getByRole('alert').innerText(), /Passkey required/);

  await passkeys.setRefusing(false);
  await signTerms(page);
  await page.getByText('$0.00 of $250').waitFor();
});

test('a daily limit above the monthly one is refused before the passkey prompt', async () => {
  const { user } = await createCardholder(stack);
  const { page, passkeys } = await openCardTab(user);
  await pressButton(page, 'Edit limits');
  await page.getByRole('textbox', { name: 'Monthly limit' }).fill('500');
  await pressButton(page, 'Allow and save');
  assert.match(await page.getByRole('alert').innerText(), /higher than the monthly limit/);
  assert.equal(await passkeys.getPromptCount(), 0);

  await page.getByRole('textbox', { name: 'Monthly limit' }).fill('5000');
  await page.getByRole('alert').waitFor({ state: 'detached' });
});

test('closing the limits editor asks before it discards a typed limit', async () => {
  const { user } = await createCardholder(stack);
  const { page } = await openCardTab(user);
  await pressButton(page, 'Edit limits');
  await page.getByRole('textbox', { name: 'Daily limit' }).fill('250');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  assert.equal(await page.getByRole('textbox', { name: 'Daily limit' }).inputValue(), '250');
});

test('acceptance 8: auto-sell pays from the first asset in the order, and Activity logs the sale', async () => {
  await publishPrices(stack, { ETH: '2000', BTC: '60000' });
  const { user, terminal } = await createCardholder(stack);
  await depositAsset(stack, user, 'ETH', '1');
  await depositAsset(stack, user, 'BTC', '1');
  const { page, assertAccessible } = await openCardTab(user);
  await pressButton(page, 'Edit funding: Spendable USD');
  await page.getByRole('radio', { name: 'Auto-sell from an asset' }).click();
  await addAssetToSell(page, 'BTC');
  await addAssetToSell(page, 'ETH');
  await pressButton(page, 'Move Ethereum up');
  await page.getByText(/sell your ETH and BTC to cover them, up to \$2,000 a day/).waitFor();
  await assertAccessible();
  await signTerms(page);
  await page.getByText('Spendable first, then ETH, then BTC').waitFor();

  assert.deepEqual(await terminal.authorize({ ref: 'a', usd: '20' }), APPROVED);
  await pressButton(page, 'Activity');
  await page.getByRole('button', { name: /^Sold Ethereum, \$20\.20, .*Auto-sell/ }).waitFor();
});

test('the details need a passkey, and reach neither storage nor the console', async () => {
  const { user } = await createCardholder(stack);
  const { number } = await revealCardDetails(user);
  const { page, passkeys } = await openCardTab(user);
  const cardNumber = await showDetails(page);
  assert.equal((await cardNumber.innerText()).replaceAll(' ', ''), number);
  assert.equal(await passkeys.getPromptCount(), 1);

  // Once the freeze is in storage, the cache has been written while the details were on screen.
  await updateCard(user, { frozen: true });
  await page.waitForFunction(() => localStorage.getItem('onefold.responses')?.includes('"frozen"'));
  const records = JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(() => ({ ...sessionStorage })),
    (await page.consoleMessages()).map((message) => message.text()),
  ]);
  assert.doesNotMatch(records.replaceAll(' ', ''), new RegExp(`${number}|securityCode`));
});

test('the details can be requested again after a lost response', async () => {
  const { user } = await createCardholder(stack);
  const { page, passkeys, network } = await openCardTab(user);
  await network.dropNextResponse('/card/details');
  await pressButton(page, 'Show details');
  assert.match(await page.getByRole('alert').innerText(), /can’t reach Onefold/);
  await showDetails(page);
  assert.equal(await passkeys.getPromptCount(), 2);
});

test('the details hide after 30 seconds', async () => {
  const { user } = await createCardholder(stack);
  const { page } = await openCardTab(user, { beforeLoad: (app) => app.page.clock.install() });
  const cardNumber = await showDetails(page);
  await page.clock.fastForward(30_000);
  await cardNumber.waitFor({ state: 'detached' });
});

test('the details hide when the user leaves the tab', async () => {
  const { user } = await createCardholder(stack);
  const { page } = await openCardTab(user);
  const cardNumber = await showDetails(page);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await cardNumber.waitFor({ state: 'detached' });
});

test('the details hide when the app goes to the background', async () => {
  const { user } = await createCardholder(stack);
  const { page } = await openCardTab(user);
  const cardNumber = await showDetails(page);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await cardNumber.waitFor({ state: 'detached' });
});

test('offline, Freeze and Limits are disabled with the reason', async () => {
  const { user } = await createCardholder(stack);
  const { page, network } = await openCardTab(user);
  await waitForCardStatus(page, 'Active');
  await network.setOffline(true);
  await page.getByText('You’re offline. Reconnect to freeze').waitFor();
  await page.getByText('You’re offline. Reconnect to change your limits').waitFor();
  assert.ok(await page.getByRole('switch', { name: 'Freeze card' }).isDisabled());
  assert.ok(await page.getByRole('button', { name: 'Edit limits' }).isDisabled());
});
