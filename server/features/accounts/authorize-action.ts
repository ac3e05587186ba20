import { getUnixTime } from 'date-fns/getUnixTime';

import type { Authorization } from '@common/api/webauthn';
import { getActionChallenge } from '@common/passkey-authenticator';
import { ACTION_LIFETIME_SECONDS, type Action } from '@common/signed-actions';
import type { SignedAction } from '@server/chain/actions/action-types';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { consumeNonce, findActivePasskey, updatePasskey } from './credentials.repository';
import { createPasskeyError, verifyAssertion } from './webauthn';

const CLOCK_TOLERANCE_SECONDS = 60;

/**
 * Checks that one of the user's passkeys signed exactly `action`, and consumes the nonce.
 * `maxDeadline` bounds how long a reservation can wait for the action, in Unix seconds.
 */
export async function authorizeAction<Signed extends Action>(
  { context, db, user, now }: UserTransaction,
  action: Signed,
  authorization: Authorization,
  maxDeadline: number = getUnixTime(now) + ACTION_LIFETIME_SECONDS + CLOCK_TOLERANCE_SECONDS,
): Promise<SignedAction<Signed>> {
  const { assertion, deadline, nonce } = authorization;
  const passkey = await findActivePasskey(db, assertion.id);
  if (passkey?.userId !== user.id || deadline <= getUnixTime(now) || deadline > maxDeadline) {
    throw createPasskeyError();
  }

  const domain = { chainId: context.catalogue.network.chainId, account: user.address };
  const challenge = getActionChallenge(domain, action, authorization);
  const { synced } = await verifyAssertion(context.settings, passkey, assertion, challenge);
  if (!(await consumeNonce(db, user.id, nonce))) throw createPasskeyError();

  await updatePasskey(db, passkey.id, { synced, lastUsedAt: now });
  return { action, authorization, publicKey: passkey.publicKey };
}
