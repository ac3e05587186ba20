import { create, get } from 'react-native-passkeys';

import type { PasskeyAuthenticator } from '@common/passkey-authenticator';

/** The platform's passkey prompt. */
export const deviceAuthenticator: PasskeyAuthenticator = {
  async createCredential(options) {
    const credential = await create(options);
    if (!credential) throw new Error('The authenticator returned no credential');
    const { clientDataJSON, attestationObject } = credential.response;
    return { id: credential.id, response: { clientDataJSON, attestationObject } };
  },

  async getAssertion(options) {
    const credential = await get(options);
    if (!credential) throw new Error('The authenticator returned no assertion');
    const { clientDataJSON, authenticatorData, signature } = credential.response;
    return { id: credential.id, response: { clientDataJSON, authenticatorData, signature } };
  },
};
