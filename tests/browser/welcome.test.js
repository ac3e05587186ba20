import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signUpUser } from '@dev/client/api-user';
import { depositAsset } from '@dev/client/transfer-actions';

import { startBrowserTests } from '../support/browser.js';

const { stack, openApp } = await startBrowserTests();

function waitForTotal(page, text) {
  return page.getByTestId('total-value').filter({ hasText: text }).waitFor();
}

test('a new account takes one passkey prompt, opens Verify Identity and holds $0.00', async () => {
  const { page, passkeys } = await openApp();
  await page.getByRole('button', { name: 'Create account' }).dblclick();
  await page.waitForURL('/verify');
  assert.equal(await passkeys.getPromptCount(), 1);

  await page.goto('/');
  await waitForTotal(page, '$0.00');
});

test('a new account gets the time zone of the device', async () => {
  const { page } = await openApp({ timezoneId: 'Asia/Tokyo' });
  const [response] = await Promise.all([
    page.waitForResponse('/auth/register/verify'),
    page.getByRole('button', { name: 'Create account' }).click(),
  ]);
  assert.equal((await response.json()).user.timeZone, 'Asia/Tokyo');
});

test('any route shows Welcome when signed out, and signing in opens the dashboard', async () => {
  const user = await signUpUser(stack);
  await depositAsset(stack, user, 'USDC', '50');
  const { page } = await openApp({ user, isSignedIn: false, path: '/verify' });
  await page.getByRole('button', { name: 'Sign in' }).click();
  await waitForTotal(page, '$50.00');
  assert.equal(new URL(page.url()).pathname, '/');
});

for (const colorScheme of ['dark', 'light']) {
  test(`a refused passkey shows an accessible "Passkey required" in the ${colorScheme} theme`, async () => {
    const { page, passkeys, assertAccessible } = await openApp({ colorScheme });
    await passkeys.setRefusing(true);
    await page.getByRole('button', { name: 'Create account' }).click();
    assert.match(await page.getByRole('alert').innerText(), /Passkey required/);
    await assertAccessible();
  });
}

test('a 401 signs out and removes the token and the cache from the device', async () => {
  const user = await signUpUser(stack);
  const { page, network } = await openApp({ user });
  await page.waitForFunction(() => localStorage.getItem('onefold.responses')?.includes('totalUsd'));

  await network.setStreamBlocked(true);
  await user.sendRequest('POST /auth/logout', {});
  await page.getByRole('button', { name: 'Sign in' }).waitFor();

  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  assert.doesNotMatch(storedText, new RegExp(`totalUsd|${user.token}|${user.profile.id}`));
});
