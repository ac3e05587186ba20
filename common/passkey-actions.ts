import { base64urlnopad, hex } from '@scure/base';

import type { Registration } from './api/webauthn';
import type { ChainAction, PublicKey } from './signed-actions';

// WebAuthn requires canonical CBOR and no optional fields, so every ES256 key has this one layout:
// { kty: EC2, alg: ES256, crv: P-256, x: <32 bytes>, y: <32 bytes> }.
const COSE_KEY_PATTERN = 'a5010203262001215820([0-9a-f]{64})225820([0-9a-f]{64})';

function convertToHex(base64Url: string): string {
  return hex.encode(base64urlnopad.decode(base64Url));
}

/**
 * Reads the key from the new credential itself, so that a server cannot have the user sign for
 * another key. The key follows the credential id in the attestation object. `getPublicKey()` of
 * react-native-passkeys is no alternative: it is optional, and its format differs by platform.
 */
export function readCredentialPublicKey({ id, response }: Registration): PublicKey {
  const pattern = new RegExp(convertToHex(id) + COSE_KEY_PATTERN);
  const [, x, y] = pattern.exec(convertToHex(response.attestationObject)) ?? [];
  if (!x || !y) throw new Error('attestationObject has no ES256 public key for the credential id');
  return { x: `0x${x}`, y: `0x${y}` };
}

export function buildAddPasskeyAction({ x, y }: PublicKey): ChainAction {
  return { type: 'AddPasskey', x, y };
}

export function buildRemovePasskeyAction({ x, y }: PublicKey): ChainAction {
  return { type: 'RemovePasskey', x, y };
}
