import { addSeconds } from 'date-fns/addSeconds';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { parseEventLogs } from 'viem';
import { privateKeyToAddress } from 'viem/accounts';

import { parseDecimal } from '@common/decimal';
import { startLocalChain } from '@dev/chain/local-chain';
import { createSoftwarePasskey } from '@dev/passkeys/software-passkey';
import { createSettableClock } from '@dev/stack/settable-clock';
import { getAsset } from '@server/catalogue';
import { computeAccountAddress, computeDeskAddress } from '@server/chain/accounts/account-address';
import { deskAbi } from '@server/chain/contract-abis';
import { encodeRelayCall } from '@server/chain/relayer/relay-calls';

import {
  createAddress,
  decodeRevert,
  readChainBalance,
  sendTransaction,
} from '../support/chain-transactions.js';
import { signCall } from '../support/direct-actions.js';

// Importing this module starts a chain, with no server, for the test file.

export const clock = createSettableClock(new Date('2026-06-01T00:00:00Z'));
export const chain = await startLocalChain({ startTime: clock.now() });
export const operatorAddress = privateKeyToAddress(chain.operatorPrivateKey);
export const deskAddress = computeDeskAddress(chain.catalogue);
after(() => chain.stop());

export async function advanceSeconds(seconds) {
  clock.setTime(addSeconds(clock.now(), seconds));
  await chain.setTime(clock.now());
}

export function getToken(symbol) {
  return getAsset(chain.catalogue, symbol).tokenAddress;
}

export function parseQuantity(symbol, qty) {
  return parseDecimal(qty, getAsset(chain.catalogue, symbol).decimals);
}

export function readBalance(symbol, address) {
  return readChainBalance(chain, symbol, address);
}

export function createPasskey(options) {
  return createSoftwarePasskey({ origin: 'http://localhost', ...options });
}

/** Returns the owner of an account that holds `qtyBySymbol` and is not deployed yet. */
export async function createOwner(qtyBySymbol = { USDC: '100' }) {
  const passkey = createPasskey();
  const address = computeAccountAddress(chain.catalogue, passkey.publicKey);
  for (const [symbol, qty] of Object.entries(qtyBySymbol))
    await chain.sendAsset(symbol, address, qty);
  const profile = {
    wallet: { chainId: chain.catalogue.network.chainId, address },
    passkeys: { rpId: 'localhost', credentialIds: [] },
  };
  return { address, passkey, firstPublicKey: passkey.publicKey, profile };
}

export function buildWithdrawal(changes = {}) {
  const amount = parseQuantity('USDC', '10');
  return {
    type: 'Withdraw',
    token: getToken('USDC'),
    to: createAddress(),
    amount,
    fee: 0n,
    ...changes,
  };
}

/** Sends `call` through the desk. If the account refuses it, rejects with the name of its error. */
export async function relayCall(
  { firstPublicKey },
  call,
  { id = randomUUID(), account = operatorAddress } = {},
) {
  const data = encodeRelayCall(chain.catalogue, { id, firstPublicKey, call });
  const { logs } = await sendTransaction(chain, { account, to: deskAddress, data });
  const [{ args }] = parseEventLogs({ abi: deskAbi, logs });
  if (!args.succeeded) throw decodeRevert(args.revertData);
}

export async function relayAction(owner, action, guard) {
  await relayCall(owner, await signCall(owner, action, guard));
}
