import { addMinutes } from 'date-fns/addMinutes';
import { randomBytes } from 'node:crypto';

import type { CreationOptions, RequestOptions } from '@common/api/webauthn';
import { PASSKEY_PROMPT_TIMEOUT_MS } from '@common/passkey-authenticator';
import type { ServerContext } from '@server/context';

import type { Challenge } from './accounts.schema';
import { insertChallenge, listActiveCredentialIds } from './credentials.repository';
import { getRelyingPartyId, PASSKEY_ALGORITHM } from './webauthn';

const CHALLENGE_LIFETIME_MINUTES = 5;

async function issueChallenge(
  { database, clock }: ServerContext,
  purpose: Challenge['purpose'],
  userHandle: string | null,
): Promise<string> {
  // A challenge is not 32 bytes long, so a sign-in assertion can never pass as a signed action.
  const challenge = randomBytes(33).toString('base64url');
  const expiresAt = addMinutes(clock.now(), CHALLENGE_LIFETIME_MINUTES);
  await insertChallenge(database, { challenge, purpose, userHandle, expiresAt });
  return challenge;
}

export async function issueCreationOptions(
  context: ServerContext,
  purpose: 'register' | 'addPasskey',
  userId: string,
): Promise<CreationOptions> {
  const credentialIds = await listActiveCredentialIds(context.database, userId);
  // An account has no user name, so part of its id tells two accounts apart in the passkey chooser.
  const name = `Onefold account ${userId.slice(0, 4).toUpperCase()}`;
  return {
    challenge: await issueChallenge(context, purpose, userId),
    rp: { id: getRelyingPartyId(context.settings), name: 'Onefold' },
    user: { id: Buffer.from(userId).toString('base64url'), name, displayName: name },
    pubKeyCredParams: [{ type: 'public-key', alg: PASSKEY_ALGORITHM }],
    excludeCredentials: credentialIds.map((id) => ({ id, type: 'public-key' })),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    attestation: 'none',
    timeout: PASSKEY_PROMPT_TIMEOUT_MS,
  };
}

export async function issueLoginOptions(context: ServerContext): Promise<RequestOptions> {
  return {
    challenge: await issueChallenge(context, 'login', null),
    rpId: getRelyingPartyId(context.settings),
    allowCredentials: [],
    userVerification: 'required',
    timeout: PASSKEY_PROMPT_TIMEOUT_MS,
  };
}
