import type { PasskeyItem } from '@common/api/passkeys.api';
import type { PasskeyAuthenticator } from '@common/passkey-authenticator';
import {
  buildAddPasskeyAction,
  buildRemovePasskeyAction,
  readCredentialPublicKey,
} from '@common/passkey-actions';

import type { ApiUser } from './api-user';

/** The passkey that this returns is `adding` until the chain confirms it. */
export async function addPasskey(
  user: ApiUser,
  authenticator: PasskeyAuthenticator,
  label = 'Second passkey',
): Promise<PasskeyItem> {
  const options = await user.sendRequest('POST /passkeys/options', {});
  const registration = await authenticator.createCredential(options);
  const action = buildAddPasskeyAction(readCredentialPublicKey(registration));
  const authorization = await user.signAction(action);
  return user.sendRequest('POST /passkeys', { body: { label, registration, authorization } });
}

/** The passkey that this returns is `removing` until the chain confirms it. */
export async function removePasskey(
  user: ApiUser,
  { id, publicKey }: PasskeyItem,
): Promise<PasskeyItem> {
  const authorization = await user.signAction(buildRemovePasskeyAction(publicKey));
  return user.sendRequest('DELETE /passkeys/:id', { params: { id }, body: { authorization } });
}
