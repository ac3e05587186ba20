import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { ApiError } from '@common/api/api-error';
import { MAX_PASSKEY_COUNT, type PasskeyItem } from '@common/api/passkeys.api';
import type { CreationOptions } from '@common/api/webauthn';
import { buildAddPasskeyAction, buildRemovePasskeyAction } from '@common/passkey-actions';
import { submitAction } from '@server/chain/actions/actions.service';
import type { ServerContext } from '@server/context';
import { publishAccountChange } from '@server/database/stream-events';
import type { Passkey } from '@server/features/accounts/accounts.schema';
import { authorizeAction } from '@server/features/accounts/authorize-action';
import { issueCreationOptions } from '@server/features/accounts/ceremony-options';
import {
  consumeChallenge,
  insertPasskey,
  listActiveCredentialIds,
  listPasskeys,
  updatePasskey,
} from '@server/features/accounts/credentials.repository';
import { endSessions } from '@server/features/accounts/sessions.service';
import {
  createPasskeyError,
  readChallenge,
  verifyRegistration,
} from '@server/features/accounts/webauthn';
import { cancelOrdersOfRemovedPasskey } from '@server/features/trading/resting-orders';
import type { Callers, RouteRequest } from '@server/http/route-handlers';
import type { UserTransaction } from '@server/ledger/user-transaction';

function serializePasskey(passkey: Passkey, sessionPasskeyId: string): PasskeyItem {
  return {
    id: passkey.id,
    label: passkey.label,
    status: passkey.status,
    synced: passkey.synced,
    current: passkey.id === sessionPasskeyId,
    external: passkey.credentialId === null,
    publicKey: passkey.publicKey,
    createdAt: passkey.createdAt.toISOString(),
    lastUsedAt: passkey.lastUsedAt.toISOString(),
  };
}

function requireBelowLimit(passkeys: Passkey[]): void {
  if (passkeys.length >= MAX_PASSKEY_COUNT) {
    throw new ApiError(
      'conflict',
      `You can have at most ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
    );
  }
}

export async function listPasskeyItems(
  { database }: ServerContext,
  { userId, passkeyId }: Callers['user'],
): Promise<PasskeyItem[]> {
  const passkeys = await listPasskeys(database, userId);
  return passkeys.map((passkey) => serializePasskey(passkey, passkeyId));
}

/** Checks the limit before the prompt, so that the device stores no passkey that would be refused. */
export async function issueAddOptions(
  context: ServerContext,
  userId: string,
): Promise<CreationOptions> {
  requireBelowLimit(await listPasskeys(context.database, userId));
  return issueCreationOptions(context, 'addPasskey', userId);
}

export async function addPasskey(
  transaction: UserTransaction,
  { passkeyId, body: { label, registration, authorization } }: RouteRequest<'POST /passkeys'>,
): Promise<PasskeyItem> {
  const { context, db, user, now } = transaction;
  const passkeys = await listPasskeys(db, user.id);
  // A retry after a lost response gets the passkey that it added.
  const addedPasskey = passkeys.find(({ credentialId }) => credentialId === registration.id);
  if (addedPasskey) return serializePasskey(addedPasskey, passkeyId);

  const issued = await consumeChallenge(db, readChallenge(registration), 'addPasskey', now);
  if (issued?.userHandle !== user.id) throw createPasskeyError();
  const credential = await verifyRegistration(context.settings, registration, issued.challenge);
  const action = buildAddPasskeyAction(credential.publicKey);
  const signedAction = await authorizeAction(transaction, action, authorization);

  requireBelowLimit(passkeys);
  const pendingActionId = randomUUID();
  const passkey: Passkey = {
    ...credential,
    id: randomUUID(),
    userId: user.id,
    label,
    status: 'adding',
    pendingActionId,
    createdAt: now,
    lastUsedAt: now,
  };
  const hasKey = passkeys.some(({ publicKey }) => isDeepStrictEqual(publicKey, passkey.publicKey));
  if (hasKey || !(await insertPasskey(db, passkey))) {
    throw new ApiError('conflict', 'This passkey is already in use. Create a new one.');
  }

  await submitAction(transaction, pendingActionId, signedAction);
  await publishAccountChange(db, user.id);
  return serializePasskey(passkey, passkeyId);
}

/** The server stops accepting the passkey at once, without waiting for the chain. */
export async function removePasskey(
  transaction: UserTransaction,
  { passkeyId, params, body }: RouteRequest<'DELETE /passkeys/:id'>,
): Promise<PasskeyItem> {
  const { db, user } = transaction;
  const passkey = (await listPasskeys(db, user.id)).find(({ id }) => id === params.id);
  if (!passkey) throw new ApiError('not_found', 'This passkey is not on your account.');
  const action = buildRemovePasskeyAction(passkey.publicKey);
  const signedAction = await authorizeAction(transaction, action, body.authorization);

  if (passkey.status === 'removing') return serializePasskey(passkey, passkeyId);
  if (passkey.status === 'adding') {
    throw new ApiError('conflict', 'This passkey is still being added. Try again in a moment.');
  }
  const activeCredentialIds = await listActiveCredentialIds(db, user.id);
  if (activeCredentialIds.every((credentialId) => credentialId === passkey.credentialId)) {
    throw new ApiError('conflict', 'This is your last passkey. Add another before you remove it.');
  }

  const changes = { status: 'removing', pendingActionId: randomUUID() } as const;
  await updatePasskey(db, passkey.id, changes);
  await endSessions(db, user.id, { passkeyId: passkey.id });
  await cancelOrdersOfRemovedPasskey(transaction, passkey.publicKey);
  await submitAction(transaction, changes.pendingActionId, signedAction);
  await publishAccountChange(db, user.id);
  return serializePasskey({ ...passkey, ...changes }, passkeyId);
}
