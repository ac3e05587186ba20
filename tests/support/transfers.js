import assert from 'node:assert/strict';

import { signUpUser } from '@dev/client/api-user';
import { collectChainHandlers } from '@server/chain/chain-feature';
import { runChainStep } from '@server/chain/chain-step';
import { hasUnbookedEvents } from '@server/chain/indexer/events.repository';
import { reconcileLedger } from '@server/chain/reconciler/reconciler';
import { features } from '@server/features/feature-list';

/** With this environment the server does chain work only when a test advances the chain. */
export const MANUAL_CHAIN_STEPS = { CHAIN_POLL_INTERVAL_MS: '3600000' };

/** Runs one step of the server's chain work, and mines nothing. */
export function runServerStep({ context }) {
  return runChainStep(context, collectChainHandlers(features));
}

export async function createFundedUser(stack, qtyBySymbol, signUpOptions) {
  const user = await signUpUser(stack, signUpOptions);
  for (const [symbol, qty] of Object.entries(qtyBySymbol)) {
    await stack.chain.sendAsset(symbol, getAccountAddress(user), qty);
  }
  await stack.waitUntilIdle();
  return user;
}

export function getAccountAddress(user) {
  return user.profile.wallet.address;
}

export function getBalances(user) {
  return user.sendRequest('GET /balances', {});
}

/** Returns the user's transfers, newest first. */
export async function listTransfers(user) {
  return (await user.sendRequest('GET /transfers', { query: {} })).items;
}

export async function getLatestTransfer(user) {
  return (await listTransfers(user))[0];
}

export async function listUserFindings(stack, user) {
  return (await reconcileLedger(stack.context)).filter(({ userId }) => userId === user.profile.id);
}

export async function assertReconciled(stack, user) {
  // The reconciler skips a user who has unbooked events.
  assert.equal(await hasUnbookedEvents(stack.context.database, user.profile.id), false);
  assert.deepEqual(await listUserFindings(stack, user), []);
}
