import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { signUpUser } from '@dev/client/api-user';
import { publishPrices } from '@dev/client/price-actions';
import { moveSavings } from '@dev/client/savings-actions';

import { assertFields } from '../support/assert-fields.js';
import { startBrowserTests } from '../support/browser.js';
import { createAddress, deployFixture, readChainBalance } from '../support/chain-transactions.js';
import { getButton } from '../support/locators.js';
import {
  createFundedUser,
  getAccountAddress,
  getBalances,
  MANUAL_CHAIN_STEPS,
  runServerStep,
} from '../support/transfers.js';

const BITCOIN_ADDRESS = 'bc1qar0srrr7xfkvy5l643lydnw9re59gtzzwf5mdq';
const OFFLINE_REASON = 'You’re offline. Reconnect to continue.';

const { stack, openApp } = await startBrowserTests({
  environment: { ...MANUAL_CHAIN_STEPS, NETWORK_FEE_USD: '0.50' },
});
beforeEach(() => publishPrices(stack, { ETH: '2000' }));

function getAmountField(page) {
  return page.getByLabel(/^Amount in/);
}

function waitForRole(page, role, text) {
  return page.getByRole(role).filter({ hasText: text }).waitFor();
}

async function openFundedApp(path, qtyBySymbol = { USDC: '100' }) {
  const user = await createFundedUser(stack, qtyBySymbol);
  return { user, ...(await openApp({ user, path })) };
}

async function openMoveIn(amountText, qtyBySymbol) {
  const app = await openFundedApp('/savings', qtyBySymbol);
  await getButton(app.page, 'Move in').click();
  await getAmountField(app.page).fill(amountText);
  return app;
}

async function reviewWithdrawal(page, amountText, to = createAddress()) {
  await page.getByLabel('To address').fill(to);
  await getAmountField(page).fill(amountText);
  await getButton(page, 'Review withdrawal').click();
  return to;
}

async function settleWithdrawal(page, expectedStatus = 'Confirmed') {
  await waitForRole(page, 'status', 'Pending');
  await stack.waitUntilIdle();
  await waitForRole(page, 'status', expectedStatus);
}

describe('Top up', () => {
  test('acceptance 2: 50 USDC sent to the shown address is pending, then confirmed and spendable', async () => {
    const { page, assertAccessible } = await openApp({
      user: await signUpUser(stack),
      path: '/top-up',
    });
    await stack.chain.sendAsset('USDC', await page.getByText(/^0x\w{40}$/).innerText(), '50');
    await runServerStep(stack);
    await getButton(page, /Pending.*1 of 3 confirmations/).waitFor();
    await assertAccessible();

    await page.goto('/savings');
    await getButton(page, /^Spendable.*\$0\.00/).waitFor();
    await getButton(page, 'Activity').click();
    await stack.chain.mineBlocks(1);
    await runServerStep(stack);
    await getButton(page, /^USDC top-up, \+\$50\.00, Pending.*2 of 3/).click();
    await waitForRole(page, 'status', 'Pending');
    await stack.waitUntilIdle();
    await waitForRole(page, 'status', 'Confirmed');

    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await getButton(page, /^Spendable.*\$50\.00/).waitFor();
  });

  test('lists BTC as Wrapped Bitcoin, which a Bitcoin wallet cannot send', async () => {
    const { page } = await openApp({ user: await signUpUser(stack), path: '/top-up?symbol=%3F' });
    await getButton(page, 'Asset: USD Coin').click();
    await page.getByRole('radio', { name: 'Wrapped Bitcoin' }).click();
    await page.getByText('A wallet on the Bitcoin network can’t send Wrapped Bitcoin.').waitFor();
  });

  test('copies the address', async () => {
    const user = await signUpUser(stack);
    const permissions = ['clipboard-read', 'clipboard-write'];
    const { page } = await openApp({ user, path: '/top-up', permissions });
    await getButton(page, 'Copy address').click();
    await page.getByText('Address copied').waitFor();
    assert.equal(
      await page.evaluate(() => navigator.clipboard.readText()),
      getAccountAddress(user),
    );
  });

  test('says so when no wallet opens', async () => {
    const { page } = await openApp({ user: await signUpUser(stack), path: '/top-up' });
    await getButton(page, 'Connect wallet').click();
    await page.getByText('No wallet app opened.').waitFor();
  });
});

describe('Savings', () => {
  test('acceptance 9: withdrawing all 25.00 empties Savings and raises Spendable at once', async () => {
    const { user, page, assertAccessible } = await openFundedApp('/savings');
    await moveSavings(user, 'in', '25');
    await getButton(page, /^Spendable.*\$75\.00/).waitFor();
    await assertAccessible();
    await getButton(page, 'Withdraw').click();
    await getAmountField(page).fill('25.00');
    await assertAccessible();
    await getButton(page, 'Move to Spendable').click();

    await getButton(page, /^Spendable.*\$100\.00/).waitFor();
    assert.equal(await page.getByTestId('savings-balance').innerText(), '$0.00');
  });

  test('explains each amount that it refuses, then accepts 1.234,50', async () => {
    const { page } = await openMoveIn('', { USDC: '2000' });
    for (const [text, message] of [
      ['1,234', 'could mean 1234 or 1.234'],
      ['0.001', 'at most 2 decimals'],
      ['-5', 'above zero'],
      ['$2,000.01', 'more than the'],
      [' 1.234,50 ', '$1,234.50 moved to Savings'],
    ]) {
      await getAmountField(page).fill(text);
      await getButton(page, 'Move to Savings').click();
      await waitForRole(page, 'alert', message);
    }
  });

  test('moves the money once on a double tap', async () => {
    const { user, page } = await openMoveIn('0,01');
    await getButton(page, 'Move to Savings').dblclick();
    await waitForRole(page, 'alert', 'moved to Savings');
    assertFields(await getBalances(user), { savingsUsd: '0.01' });
  });

  test('moves the money once on a retry from a reopened sheet after a lost response', async () => {
    const { user, page, network } = await openMoveIn('40');
    await network.dropNextResponse('/savings/in');
    await getButton(page, 'Move to Savings').click();
    await waitForRole(page, 'alert', 'We didn’t hear back');
    await getButton(page, 'Close').click();
    await getButton(page, 'Move in').click();
    await getButton(page, 'Try again').click();
    await waitForRole(page, 'alert', 'moved to Savings');
    assertFields(await getBalances(user), { savingsUsd: '40.00' });
  });

  test('asks before it discards the amount', async () => {
    const { page } = await openMoveIn('40');
    await getButton(page, 'Close').click();
    await getButton(page, 'Keep editing').click();
    assert.equal(await getAmountField(page).inputValue(), '40');
  });

  test('is disabled offline, with the reason', async () => {
    const { page, network } = await openFundedApp('/savings');
    await getButton(page, 'Move in').waitFor();
    await network.setOffline(true);
    await page.getByText(OFFLINE_REASON).waitFor();
    assert.equal(await getButton(page, 'Move in').isDisabled(), true);
  });
});

describe('Withdraw', () => {
  test('acceptance 12: ETH to a Bitcoin address is refused before the passkey prompt', async () => {
    const { page, passkeys, assertAccessible } = await openFundedApp('/top-up?symbol=ETH', {
      ETH: '0.1',
    });
    await getButton(page, 'Asset: Ethereum').waitFor();
    await getButton(page, 'Withdraw').click();
    await page.getByLabel('Amount in ETH').waitFor();
    await reviewWithdrawal(page, '0.05', BITCOIN_ADDRESS);
    await waitForRole(page, 'alert', 'This is a Bitcoin address');
    assert.equal(await passkeys.getPromptCount(), 0);
    await assertAccessible();
  });

  test('charges the fee and total that it showed, once on a double tap', async () => {
    const { user, page, passkeys, assertAccessible } = await openFundedApp('/withdraw');
    await reviewWithdrawal(page, '10');
    await waitForRole(page, 'dialog', /They receive\$10\.00Network fee\$0\.50Total\$10\.50/);
    await assertAccessible();
    await getButton(page, 'Confirm withdrawal').dblclick();
    await settleWithdrawal(page);
    assert.equal(await passkeys.getPromptCount(), 1);
    assertFields(await getBalances(user), { totalUsd: '89.50' });
  });

  test('sends once on a retry from a reopened screen after a lost response, even if the fee has moved since', async () => {
    const { page, network } = await openFundedApp('/withdraw?symbol=ETH', { ETH: '0.1' });
    const to = await reviewWithdrawal(page, '0,024');
    await network.dropNextResponse('/withdrawals');
    await getButton(page, 'Confirm withdrawal').click();
    await waitForRole(page, 'alert', 'We didn’t hear back');
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard and leave').click();
    await publishPrices(stack, { ETH: '2010' });

    await getButton(page, 'Top up').click();
    await getButton(page, 'Asset: USD Coin').click();
    await page.getByRole('radio', { name: /^Ethereum\W+ETH/ }).click();
    await getButton(page, 'Withdraw').click();
    await reviewWithdrawal(page, '0.024', to);
    await getButton(page, 'Try again').click();
    await settleWithdrawal(page);
    assert.equal(await readChainBalance(stack.chain, 'ETH', to), '0.024');
  });

  test('leaves nothing behind with Max, also after refreshing a fee that changed', async () => {
    const { user, page } = await openFundedApp('/withdraw', { ETH: '0.1' });
    await getButton(page, 'Asset: USD Coin').click();
    await page.getByRole('radio', { name: '0.1 ETH available' }).click();
    await page.getByLabel('To address').fill(createAddress());
    await getButton(page, 'Max').click();
    await getButton(page, 'Review withdrawal').click();
    await waitForRole(page, 'dialog', '0.09975 ETH');
    await publishPrices(stack, { ETH: '1000' });
    await getButton(page, 'Confirm withdrawal').click();
    await getButton(page, 'Refresh fee').click();
    await waitForRole(page, 'dialog', '0.0995 ETH');
    await getButton(page, 'Confirm withdrawal').click();
    await settleWithdrawal(page);
    assert.deepEqual((await getBalances(user)).holdings, []);
  });

  test('keeps the form after a cancelled passkey', async () => {
    const { page, passkeys } = await openFundedApp('/withdraw');
    const to = await reviewWithdrawal(page, '3,20');
    await passkeys.setRefusing(true);
    await getButton(page, 'Confirm withdrawal').click();
    await waitForRole(page, 'alert', 'Passkey required');
    await getButton(page, 'Close').click();
    assert.equal(await page.getByLabel('To address').inputValue(), to);
    assert.equal(await getAmountField(page).inputValue(), '3,20');
  });

  test('asks before it discards what was typed', async () => {
    const { page } = await openFundedApp('/savings');
    await getButton(page, 'Top up').click();
    await page.waitForURL('/top-up');
    await getButton(page, 'Withdraw').click();
    await getAmountField(page).fill('5');
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard and leave').click();
    await page.waitForURL('/savings');
  });

  test('leads an unverified user to Verify above 1,000 USD', async () => {
    const { page } = await openFundedApp('/withdraw', { USDC: '2000' });
    await reviewWithdrawal(page, '1000.01');
    await getButton(page, 'Verify identity').click();
    await page.waitForURL('/verify');
  });

  test('says that the money was released when it fails on chain', async () => {
    const refusingAddress = await deployFixture(stack.chain, 'PaymentBatcher', [[]]);
    const { page } = await openFundedApp('/withdraw?symbol=ETH', { ETH: '0.1' });
    await reviewWithdrawal(page, '.05', refusingAddress);
    await getButton(page, 'Confirm withdrawal').click();
    await settleWithdrawal(page, 'Failed');
    await page.getByText('Your money was released, and no fee was charged.').waitFor();
  });

  test('is disabled while the server is unreachable, with the reason', async () => {
    const { page, network } = await openFundedApp('/withdraw');
    await getAmountField(page).waitFor();
    await network.setServerDown(true);
    await page.getByText(OFFLINE_REASON).waitFor();
    assert.equal(await getButton(page, 'Review withdrawal').isDisabled(), true);
  });
});
