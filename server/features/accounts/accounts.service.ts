import { randomUUID } from 'node:crypto';

import type { SessionGrant } from '@common/api/accounts.api';
import { ApiError } from '@common/api/api-error';
import type { Assertion, Registration } from '@common/api/webauthn';
import { getLocalDate } from '@common/local-date';
import { computeAccountAddress } from '@server/chain/accounts/account-address';
import type { ServerContext } from '@server/context';
import { runTransaction } from '@server/database/client';
import { insertUser } from '@server/database/users.repository';
import { getOpenDay } from '@server/ledger/day-close';

import type { Passkey } from './accounts.schema';
import {
  consumeChallenge,
  findActivePasskey,
  insertPasskey,
  updatePasskey,
} from './credentials.repository';
import { getProfile } from './profile.service';
import { createSession } from './sessions.service';
import { createPasskeyError, readChallenge, verifyAssertion, verifyRegistration } from './webauthn';

async function grantSession(context: ServerContext, passkey: Passkey): Promise<SessionGrant> {
  const session = await createSession(context.database, passkey, context.clock.now());
  return { ...session, user: await getProfile(context, passkey.userId) };
}

export async function registerUser(
  context: ServerContext,
  registration: Registration,
  timeZone: string,
): Promise<SessionGrant> {
  const { database, settings, catalogue, clock } = context;
  const now = clock.now();
  const challenge = readChallenge(registration);
  const credential = await verifyRegistration(settings, registration, challenge);
  const issued = await consumeChallenge(database, challenge, 'register', now);
  if (!issued?.userHandle) throw createPasskeyError();

  const user = {
    id: issued.userHandle,
    createdAt: now,
    timeZone,
    address: computeAccountAddress(catalogue, credential.publicKey),
    firstPublicKey: credential.publicKey,
    ...getOpenDay(getLocalDate(now, timeZone), timeZone),
  };
  const passkey: Passkey = {
    ...credential,
    id: randomUUID(),
    userId: user.id,
    label: 'First passkey',
    status: 'active',
    pendingActionId: null,
    createdAt: now,
    lastUsedAt: now,
  };
  await runTransaction(database, async (db) => {
    const isNew = (await insertUser(db, user)) && (await insertPasskey(db, passkey));
    if (!isNew)
      throw new ApiError('conflict', 'This passkey already has an account. Sign in instead.');
  });
  return grantSession(context, passkey);
}

export async function signInUser(
  context: ServerContext,
  assertion: Assertion,
): Promise<SessionGrant> {
  const { database, settings, clock } = context;
  const passkey = await findActivePasskey(database, assertion.id);
  if (!passkey) throw createPasskeyError();

  const challenge = readChallenge(assertion);
  const { synced } = await verifyAssertion(settings, passkey, assertion, challenge);
  const issued = await consumeChallenge(database, challenge, 'login', clock.now());
  if (!issued) throw createPasskeyError();

  await updatePasskey(database, passkey.id, { synced, lastUsedAt: clock.now() });
  return grantSession(context, passkey);
}
