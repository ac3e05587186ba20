import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readCredentialPublicKey } from '@common/passkey-actions';
import { createSoftwarePasskey } from '@dev/passkeys/software-passkey';

const passkey = createSoftwarePasskey({ origin: 'http://localhost' });
const registration = await passkey.createCredential({ challenge: 'AAAA', rp: { id: 'localhost' } });

test('the public key is read from the attestation object', () => {
  assert.deepEqual(readCredentialPublicKey(registration), passkey.publicKey);
});

test('an attestation object of another credential is refused', () => {
  const { credentialId } = createSoftwarePasskey({ origin: 'http://localhost' });
  assert.throws(
    () => readCredentialPublicKey({ ...registration, id: credentialId }),
    /no ES256 public key/,
  );
});
