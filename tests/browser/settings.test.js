import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signUpUser } from '@dev/client/api-user';
import { requestDeletion } from '@dev/client/identity-actions';
import { addPasskey } from '@dev/client/passkey-actions';
import { depositAsset, requestWithdrawal } from '@dev/client/transfer-actions';
import { createSoftwarePasskey } from '@dev/passkeys/software-passkey';

import { startBrowserTests } from '../support/browser.js';
import { createCardholder } from '../support/cardholder.js';
import { createAddress } from '../support/chain-transactions.js';

const { stack, openApp } = await startBrowserTests({ environment: { RETENTION_DAYS: '30' } });

function pressButton(scope, name) {
  return scope.getByRole('button', { name }).click();
}

/** Runs in the page. Headless Chromium displays no notifications, so this records them. */
function recordNotifications() {
  window.shownNotifications = [];
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.shownNotifications.push(this);
    }
  };
}

async function openWithNotifications(user) {
  let firstStreamMessage;
  const { page } = await openApp({
    user,
    path: '/settings',
    permissions: ['notifications'],
    async beforeLoad(app) {
      await app.page.addInitScript(recordNotifications);
      firstStreamMessage = app.page
        .waitForEvent('websocket')
        .then((socket) => socket.waitForEvent('framereceived'));
    },
  });
  await firstStreamMessage;
  await page.getByRole('switch', { name: /^Notifications/ }).click();
  await page.getByRole('switch', { name: /^Notifications/, checked: true }).waitFor();
  return page;
}

async function waitForNotificationTitles(page, count) {
  await page.waitForFunction((minCount) => window.shownNotifications.length >= minCount, count);
  return page.evaluate(() => window.shownNotifications.map(({ title }) => title));
}

test('an email address is checked, saved and removed', async () => {
  const user = await signUpUser(stack);
  const { page, assertAccessible } = await openApp({ user, path: '/settings' });
  async function saveEmail(text) {
    await page.getByRole('textbox', { name: 'Email address' }).fill(text);
    await pressButton(page, 'Save');
  }

  await pressButton(page, 'Email Optional');
  await saveEmail('alex@');
  await page.getByText('Enter an email address such as').waitFor();
  await assertAccessible();
  await saveEmail(' Alex@Example.com ');
  await pressButton(page, /Email alex@example\.com/);
  await saveEmail('');
  await page.getByRole('button', { name: 'Email Optional' }).waitFor();
  assert.equal((await user.sendRequest('GET /me', {})).email, null);
});

test('the last passkey cannot be removed', async () => {
  const user = await signUpUser(stack);
  const { page, assertAccessible } = await openApp({
    user,
    path: '/settings',
    colorScheme: 'light',
  });
  await page.getByText('Keep at least one synced passkey').waitFor();
  await assertAccessible();

  await pressButton(page, 'Remove First passkey');
  assert.match(await page.getByRole('alert').innerText(), /can’t remove your last passkey/);
});

test('a new passkey survives a failed approval, and is not created twice', async () => {
  const user = await signUpUser(stack);
  const { page, passkeys, assertAccessible } = await openApp({ user, path: '/settings' });
  // Without the first passkey, the authenticator creates the new one and cannot approve it.
  await passkeys.clearCredentials();
  await pressButton(page, 'Add a passkey');
  await page.getByRole('textbox', { name: 'Passkey name' }).fill('Work phone');
  await pressButton(page, 'Create passkey');
  assert.match(await page.getByRole('alert').innerText(), /Passkey required/);
  await assertAccessible();

  await passkeys.clearCredentials();
  await passkeys.addCredential(user);
  await pressButton(page, 'Approve new passkey');
  await page.getByText('Being added…').waitFor();
  await stack.waitUntilIdle();
  await page.getByRole('button', { name: 'Remove Work phone' }).waitFor();
  assert.equal(await passkeys.getPromptCount(), 3);
});

test('a second passkey withdraws after the first is removed', async () => {
  const user = await signUpUser(stack);
  const secondPasskey = createSoftwarePasskey({ origin: stack.appOrigin });
  const recipient = createAddress();
  await addPasskey(user, secondPasskey);
  await depositAsset(stack, user, 'USDC', '50');
  const { page, passkeys } = await openApp({ user, path: '/settings' });

  await pressButton(page, 'Remove First passkey');
  await pressButton(page.getByRole('dialog'), 'Remove passkey');
  await page.getByText('Sign in with another one.').waitFor();
  await stack.waitUntilIdle();
  await passkeys.clearCredentials();
  await passkeys.addCredential({ ...user, passkey: secondPasskey });
  await pressButton(page, 'Sign in');

  await pressButton(page, 'Settings');
  await pressButton(page, /^Withdraw/);
  await page.getByRole('textbox', { name: 'To address' }).fill(recipient);
  await page.getByRole('textbox', { name: /^Amount/ }).fill('20');
  await pressButton(page, 'Review withdrawal');
  await pressButton(page, 'Confirm withdrawal');
  await page.waitForURL('/activity/*');
  await stack.waitUntilIdle();
  assert.equal(await stack.chain.getBalance('USDC', recipient), 20_000_000n);
});

test('deletion lists the balance that blocks it, and goes through once that is withdrawn', async () => {
  const user = await signUpUser(stack);
  await depositAsset(stack, user, 'USDC', '25');
  const { page, assertAccessible } = await openApp({ user, path: '/settings' });
  await pressButton(page, /^Request data deletion/);
  await page.getByRole('button', { name: 'Spendable Withdraw it $25.00' }).waitFor();
  assert.equal(await page.getByRole('button', { name: 'Request deletion' }).isDisabled(), true);
  await assertAccessible();

  await requestWithdrawal(user, { symbol: 'USDC', qty: 'all' });
  await stack.waitUntilIdle();
  await pressButton(page, 'Request deletion');
  await pressButton(page.getByRole('dialog'), 'Delete my data');
  await page.getByText('Your data will be erased on Jul 1.').waitFor();
  await page.getByRole('button', { name: 'Create account' }).waitFor();
  await assert.rejects(user.sendRequest('GET /me', {}), { code: 'unauthenticated' });
});

test('a user who signs in again sees the scheduled deletion, and new money stops it', async () => {
  const user = await signUpUser(stack);
  await requestDeletion(user);
  const { page } = await openApp({ user, isSignedIn: false });
  await pressButton(page, 'Sign in');
  const reminder = page.getByRole('dialog', { name: 'Deletion is scheduled' });
  assert.match(await reminder.innerText(), /On Jul 1.*New money stops it/s);

  await pressButton(reminder, 'Got it');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Deletion is scheduled/);
  await depositAsset(stack, user, 'USDC', '5');
  await page.getByText('Deletion was stopped').waitFor();
});

test('a purchase, a decline and a deposit each notify once', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '50' });
  const page = await openWithNotifications(user);
  await terminal.authorize({ ref: 'lunch', usd: '12.50' });
  await terminal.clear({ ref: 'lunch', usd: '12.50' });
  await terminal.authorize({ ref: 'shoes', usd: '90' });
  await depositAsset(stack, user, 'USDC', '5');

  assert.deepEqual(await waitForNotificationTitles(page, 3), [
    'Card purchase · $12.50',
    'Card declined · $90.00',
    'Top-up arrived · $5.00',
  ]);
});

test('tapping a notification opens its item', async () => {
  const user = await signUpUser(stack);
  const page = await openWithNotifications(user);
  await depositAsset(stack, user, 'USDC', '5');
  await waitForNotificationTitles(page, 1);

  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await page.waitForURL('/activity/*');
  const { items } = await user.sendRequest('GET /activity', { query: {} });
  assert.equal(new URL(page.url()).pathname, `/activity/${items[0].id}`);
});

test('signing out asks first, ends the session and removes the cache from the device', async () => {
  const user = await signUpUser(stack);
  const { page } = await openApp({ user });
  await page.waitForFunction(() => localStorage.getItem('onefold.responses')?.includes('totalUsd'));
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await Promise.all([
    page.waitForResponse('/auth/logout'),
    pressButton(page.getByRole('dialog'), 'Sign out'),
  ]);
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();

  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  assert.doesNotMatch(
    storedText,
    new RegExp(`totalUsd|${user.token}|${user.profile.wallet.address}`),
  );
  await assert.rejects(user.sendRequest('GET /me', {}), { code: 'unauthenticated' });
});
