import { addHours } from 'date-fns/addHours';
import { getUnixTime } from 'date-fns/getUnixTime';
import { randomBytes } from 'node:crypto';
import { bytesToHex, concatHex, encodeFunctionData, stringToHex } from 'viem';

import { signAction } from '@common/passkey-authenticator';
import {
  buildContractAuthorization,
  encodeAccountCall,
} from '@server/chain/accounts/account-calls';

import { compiledAbis, sendTransaction } from './chain-transactions.js';

const DISTANT_DEADLINE = getUnixTime(new Date('2100-01-01T00:00:00Z'));

export function createExitNonce() {
  return concatHex([stringToHex('onefold-exit'), bytesToHex(randomBytes(20))]);
}

/** Returns the `ActionCall` for `action`, signed by the passkey of `user` with no server involved. */
export async function signCall(
  { passkey, profile },
  action,
  { nonce = bytesToHex(randomBytes(32)), deadline = DISTANT_DEADLINE } = {},
) {
  const authorization = await signAction(passkey, profile, action, { nonce, deadline });
  const signed = { action, authorization, publicKey: passkey.publicKey };
  return { kind: 'action', action, authorization: buildContractAuthorization(signed) };
}

export function deployAccount(chain, { passkey }) {
  const args = [passkey.publicKey.x, passkey.publicKey.y];
  return sendTransaction(chain, {
    to: chain.catalogue.contracts.factoryAddress,
    data: encodeFunctionData({ abi: compiledAbis.factory, functionName: 'deployAccount', args }),
  });
}

/** Sends `call` to the account from an address that is not the desk's. */
export function sendDirectCall(chain, { profile }, call) {
  return sendTransaction(chain, { to: profile.wallet.address, data: encodeAccountCall(call) });
}

/** Returns the call, which `sendDirectCall` executes an hour later. */
export async function giveNotice(chain, user, action) {
  const call = await signCall(user, action, { nonce: createExitNonce() });
  await deployAccount(chain, user);
  await sendDirectCall(chain, user, call);
  return call;
}

/** Gives notice of `action`, advances the clock by the notice period, and executes it. */
export async function executeDirectAction(stack, user, action) {
  const call = await giveNotice(stack.chain, user, action);
  await stack.waitUntilIdle();
  await stack.advanceTime(addHours(stack.clock.now(), 1));
  await sendDirectCall(stack.chain, user, call);
  await stack.waitUntilIdle();
}
