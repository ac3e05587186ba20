import { getUnixTime } from 'date-fns/getUnixTime';
import { randomBytes } from 'node:crypto';
import { bytesToHex } from 'viem';

import type { SendRequest } from '@/api/backend';
import { createHttpClient } from '@/api/http-client';
import type { Profile, SessionGrant } from '@common/api/accounts.api';
import type { Authorization } from '@common/api/webauthn';
import { signAction } from '@common/passkey-authenticator';
import { ACTION_LIFETIME_SECONDS, type Action } from '@common/signed-actions';
import { createSoftwarePasskey, type SoftwarePasskey } from '@dev/passkeys/software-passkey';
import type { Clock } from '@server/context';

/** A running server, in this process or another. A `Stack` is one. */
export type ServerTarget = { url: string; appOrigin: string; clock: Clock };

/** A signed-in user who calls the HTTP routes with a software passkey, as the app would. */
export type ApiUser = {
  profile: Profile;
  token: string;
  sessionExpiresAt: Date;
  passkey: SoftwarePasskey;
  sendRequest: SendRequest;
  signAction(action: Action, deadline?: number): Promise<Authorization>;
};

export function createClient(
  target: Pick<ServerTarget, 'url'>,
  token: string | null = null,
): SendRequest {
  return createHttpClient({ baseUrl: target.url, getToken: () => token });
}

export function createApiUser(
  target: ServerTarget,
  passkey: SoftwarePasskey,
  { token, expiresAt, user }: SessionGrant,
): ApiUser {
  return {
    profile: user,
    token,
    sessionExpiresAt: new Date(expiresAt),
    passkey,
    sendRequest: createClient(target, token),
    signAction: (action, deadline = getUnixTime(target.clock.now()) + ACTION_LIFETIME_SECONDS) =>
      signAction(passkey, user, action, { nonce: bytesToHex(randomBytes(32)), deadline }),
  };
}

export async function signUpUser(
  target: ServerTarget,
  { timeZone = 'UTC', passkey = createSoftwarePasskey({ origin: target.appOrigin }) } = {},
): Promise<ApiUser> {
  const sendRequest = createClient(target);
  const registration = await passkey.createCredential(
    await sendRequest('POST /auth/register/options', {}),
  );
  return createApiUser(
    target,
    passkey,
    await sendRequest('POST /auth/register/verify', { body: { registration, timeZone } }),
  );
}

export async function signInUser(target: ServerTarget, passkey: SoftwarePasskey): Promise<ApiUser> {
  const sendRequest = createClient(target);
  const assertion = await passkey.getAssertion(await sendRequest('POST /auth/login/options', {}));
  return createApiUser(
    target,
    passkey,
    await sendRequest('POST /auth/login/verify', { body: { assertion } }),
  );
}
