import { addHours } from 'date-fns/addHours';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createPublicClient, http, maxUint256, parseAbi } from 'viem';

import { buildCardTermsAction, DEFAULT_CARD_TERMS } from '@common/card-terms';
import { NATIVE_TOKEN_ADDRESS } from '@common/signed-actions';
import { signUpUser } from '@dev/client/api-user';
import { activateCard, revealCardDetails, updateCard } from '@dev/client/card-actions';
import { updateUser } from '@server/database/users.repository';
import { closeCard, issueCard } from '@server/features/card/card-issuing';
import { calculateLuhnCheckDigit } from '@server/features/card/card-number';
import { cardTermsHandler } from '@server/features/card/card-terms.service';
import { updateCard as updateStoredCard } from '@server/features/card/card.repository';
import { withUserLock } from '@server/ledger/user-lock';

import {
  APPROVED,
  createCardholder,
  createDecline,
  createInactiveCardholder,
} from '../support/cardholder.js';
import { findTablesContaining } from '../support/database-search.js';
import { startTestStack } from '../support/test-stack.js';

const stack = await startTestStack();

function getCard(user) {
  return user.sendRequest('GET /card', {});
}

function sendChange(user, body) {
  return user.sendRequest('PATCH /card', { body, idempotencyKey: randomUUID() });
}

async function signTerms(user, changes) {
  const terms = { ...DEFAULT_CARD_TERMS, ...changes };
  const authorization = await user.signAction(
    buildCardTermsAction(terms, stack.context.catalogue.assets),
  );
  return { change: 'setTerms', terms, authorization };
}

function runLocked(user, work) {
  return withUserLock(stack.context, user.profile.id, work);
}

/** Stores pending terms without an action, so that the relayer cannot confirm them mid-test. */
function storePendingTerms(user, changes) {
  const pendingTerms = { ...DEFAULT_CARD_TERMS, ...changes };
  return runLocked(user, (transaction) => updateStoredCard(transaction, { pendingTerms }));
}

test('the card is locked before verification', async () => {
  assert.deepEqual(await getCard(await signUpUser(stack)), { status: 'locked' });
});

test('a locked card cannot be activated, frozen or shown', async () => {
  const user = await signUpUser(stack);
  await assert.rejects(activateCard(user), { code: 'unverified' });
  await assert.rejects(updateCard(user, { frozen: true }), { code: 'unverified' });
  await assert.rejects(revealCardDetails(user), { code: 'unverified' });
});

test('an inactive card declines as unverified', async () => {
  const { terminal } = await createInactiveCardholder(stack);
  assert.deepEqual(await terminal.authorize({ ref: 'a', usd: '1' }), createDecline('unverified'));
});

test('the card becomes active once the chain has its terms', async () => {
  const { user } = await createInactiveCardholder(stack);
  const submitted = await activateCard(user);
  assert.deepEqual([submitted.status, submitted.pendingTerms], ['inactive', DEFAULT_CARD_TERMS]);

  await stack.waitUntilIdle();
  const confirmed = await getCard(user);
  assert.deepEqual([confirmed.status, confirmed.pendingTerms], ['active', null]);
  const chainLimit = await createPublicClient({ transport: http(stack.chain.rpcUrl) }).readContract(
    {
      address: user.profile.wallet.address,
      abi: parseAbi(['function dailyLimit() view returns (uint256)']),
      functionName: 'dailyLimit',
    },
  );
  assert.equal(chainLimit, 1_000_000_000n);
});

test('terms other than the signed ones are refused', async () => {
  const { user } = await createInactiveCardholder(stack);
  const body = await signTerms(user, { dailyLimitUsd: '10' });
  await assert.rejects(sendChange(user, { ...body, terms: DEFAULT_CARD_TERMS }), {
    code: 'passkey_required',
  });
});

test('invalid terms are refused on the field at fault', async () => {
  const { user } = await createInactiveCardholder(stack);
  const body = await signTerms(user, {});
  for (const [name, value] of [
    ['dailyLimitUsd', '20000'],
    ['monthlyLimitUsd', 'x'],
    ['autoSellOrder', ['USDC']],
  ]) {
    const terms = { ...DEFAULT_CARD_TERMS, [name]: value };
    await assert.rejects(sendChange(user, { ...body, terms }), {
      code: 'invalid',
      field: `terms.${name}`,
    });
  }
});

test('a lowered limit binds before the chain confirms it', async () => {
  const { user, terminal } = await createCardholder(stack);
  await storePendingTerms(user, { dailyLimitUsd: '10.00' });
  assert.deepEqual(await terminal.authorize({ ref: 'a', usd: '11' }), createDecline('limit'));
});

test('a raised limit waits for the chain', async () => {
  const { user } = await createCardholder(stack);
  const submitted = await sendChange(user, await signTerms(user, { dailyLimitUsd: '5000' }));
  assert.equal(submitted.terms.dailyLimitUsd, '1000.00');
  await stack.waitUntilIdle();
  assert.equal((await getCard(user)).terms.dailyLimitUsd, '5000.00');
});

test('new terms are refused while others are pending', async () => {
  const { user } = await createInactiveCardholder(stack);
  await storePendingTerms(user, {});
  await assert.rejects(activateCard(user), { code: 'conflict' });
});

test('voided terms are reported, and keep only their restrictions', async () => {
  const { user } = await createCardholder(stack);
  await storePendingTerms(user, { dailyLimitUsd: '10.00', monthlyLimitUsd: '20000.00' });
  await runLocked(user, cardTermsHandler.onVoided);
  const { terms, pendingTerms, termsChangeFailed } = await getCard(user);
  assert.deepEqual(
    { terms, pendingTerms, termsChangeFailed },
    {
      terms: { ...DEFAULT_CARD_TERMS, dailyLimitUsd: '10.00' },
      pendingTerms: null,
      termsChangeFailed: true,
    },
  );
});

test('terms sent straight to the contract are capped, and lose unsupported tokens', async () => {
  const { user } = await createInactiveCardholder(stack);
  const autoSellTokens = [user.profile.wallet.address, NATIVE_TOKEN_ADDRESS, NATIVE_TOKEN_ADDRESS];
  const action = { type: 'SetCardTerms', dailyLimit: 0n, monthlyLimit: maxUint256, autoSellTokens };
  await runLocked(user, (transaction) => cardTermsHandler.onDirectAction(transaction, action));
  assert.deepEqual((await getCard(user)).terms, {
    dailyLimitUsd: '0.00',
    monthlyLimitUsd: '50000.00',
    autoSellOrder: ['ETH'],
  });
});

test('a frozen card declines until it is unfrozen', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '50' });
  assert.equal((await sendChange(user, { change: 'freeze' })).status, 'frozen');
  assert.deepEqual(await terminal.authorize({ ref: 'a', usd: '10' }), createDecline('frozen'));
  await updateCard(user, { frozen: false });
  assert.deepEqual(await terminal.authorize({ ref: 'b', usd: '10' }), APPROVED);
});

test('an assertion for another operation does not unfreeze the card', async () => {
  const { user } = await createInactiveCardholder(stack);
  await updateCard(user, { frozen: true });
  const authorization = await user.signAction({ type: 'Approve', operation: 'showCardDetails' });
  await assert.rejects(sendChange(user, { change: 'unfreeze', authorization }), {
    code: 'passkey_required',
  });
  assert.equal((await getCard(user)).frozenByUser, true);
});

test('an exit notice freezes the card while it is live', async () => {
  const { user, terminal } = await createCardholder(stack);
  const exitNoticeExpiresAt = addHours(stack.clock.now(), 2);
  await updateUser(stack.context.database, user.profile.id, { exitNoticeExpiresAt });
  assert.equal((await getCard(user)).exitNoticeExpiresAt, exitNoticeExpiresAt.toISOString());
  assert.deepEqual(await terminal.authorize({ ref: 'a', usd: '1' }), createDecline('frozen'));

  await stack.advanceTime(exitNoticeExpiresAt);
  assert.equal((await getCard(user)).status, 'active');
});

test("the details hold a Luhn-valid number on the operator's BIN", async () => {
  const { user } = await createInactiveCardholder(stack);
  const { number } = await revealCardDetails(user);
  const { last4 } = await getCard(user);
  assert.match(number, new RegExp(`^${stack.environment.CARD_BIN}\\d{6}${last4}$`));
  assert.equal(number.at(-1), String(calculateLuhnCheckDigit(number.slice(0, -1))));
});

test('an assertion reveals the details only once', async () => {
  const { user } = await createInactiveCardholder(stack);
  const body = {
    authorization: await user.signAction({ type: 'Approve', operation: 'showCardDetails' }),
  };
  await user.sendRequest('POST /card/details', { body });
  await assert.rejects(user.sendRequest('POST /card/details', { body }), {
    code: 'passkey_required',
  });
});

test('a number that was revealed and paid with is nowhere in the database', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '5' });
  const { number } = await revealCardDetails(user);
  const merchant = { name: 'Kiosk', mcc: '5499' };
  const answer = await terminal.sendMessage({
    type: 'authorization',
    card: { number },
    purchaseRef: 'a',
    amountUsd: '5',
    merchant,
  });
  assert.deepEqual(answer, APPROVED);
  assert.deepEqual(await findTablesContaining(stack, number), []);
});

test('a closed card declines purchases and still receives refunds', async () => {
  const { user, terminal } = await createCardholder(stack);
  await runLocked(user, closeCard);
  assert.deepEqual(await terminal.refund({ ref: 'a', usd: '5' }), APPROVED);
  assert.deepEqual(await terminal.authorize({ ref: 'b', usd: '1' }), createDecline('unverified'));
});

test('a closed card reopens inactive, with its number', async () => {
  const { user } = await createCardholder(stack);
  const details = await revealCardDetails(user);
  await runLocked(user, closeCard);
  await runLocked(user, issueCard);
  assert.equal((await getCard(user)).status, 'inactive');
  assert.deepEqual(await revealCardDetails(user), details);
});
