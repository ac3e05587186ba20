import { base64urlnopad } from '@scure/base';
import { toBytes } from 'ox/Hex';

import type { Profile } from './api/accounts.api';
import type {
  Assertion,
  Authorization,
  CreationOptions,
  Registration,
  RequestOptions,
} from './api/webauthn';
import { hashAction, type Action, type ActionDomain, type ActionGuard } from './signed-actions';

export const PASSKEY_PROMPT_TIMEOUT_MS = 120_000;

/** Both methods reject when the user cancels or the device has no passkey support. */
export type PasskeyAuthenticator = {
  createCredential(options: CreationOptions): Promise<Registration>;
  getAssertion(options: RequestOptions): Promise<Assertion>;
};

export function getActionChallenge(
  domain: ActionDomain,
  action: Action,
  guard: ActionGuard,
): string {
  return base64urlnopad.encode(toBytes(hashAction(domain, action, guard)));
}

/** Prompts once for a passkey assertion whose challenge is the hash of `action`. */
export async function signAction(
  authenticator: PasskeyAuthenticator,
  { wallet, passkeys }: Pick<Profile, 'wallet' | 'passkeys'>,
  action: Action,
  guard: ActionGuard,
): Promise<Authorization> {
  const domain = { chainId: wallet.chainId, account: wallet.address };
  const assertion = await authenticator.getAssertion({
    challenge: getActionChallenge(domain, action, guard),
    rpId: passkeys.rpId,
    allowCredentials: passkeys.credentialIds.map((id) => ({ id, type: 'public-key' })),
    userVerification: 'required',
    timeout: PASSKEY_PROMPT_TIMEOUT_MS,
  });
  return { ...guard, assertion };
}
