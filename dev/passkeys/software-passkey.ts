import { p256 } from '@noble/curves/p256';
import { base64urlnopad } from '@scure/base';
import type { Hex } from 'viem';
import {
  bytesToHex,
  concatHex,
  hexToBytes,
  numberToHex,
  sha256,
  size,
  stringToHex,
} from 'viem/utils';

import type { PasskeyAuthenticator } from '@common/passkey-authenticator';
import type { PublicKey } from '@common/signed-actions';

export type SoftwarePasskey = PasskeyAuthenticator & {
  credentialId: string;
  publicKey: PublicKey;
  privateKey: Hex;
};

type SoftwarePasskeyOptions = { origin: string; privateKey?: Hex; verifiesUser?: boolean };

// Authenticator data flags, from section 6.1 of the WebAuthn specification.
const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const BACKED_UP = 0x18;
const HAS_CREDENTIAL_DATA = 0x40;

// The CBOR for { fmt: 'none', attStmt: {}, authData: <byte string with a one-byte length> }.
const ATTESTATION_PREFIX = '0xa363666d74646e6f6e656761747453746d74a068617574684461746158';
// The CBOR for the COSE key { kty: EC2, alg: ES256, crv: P-256, x: <32 bytes>, y: <32 bytes> }.
const COSE_X_PREFIX = '0xa5010203262001215820';
const COSE_Y_PREFIX = '0x225820';

function encodeBase64Url(data: Hex): string {
  return base64urlnopad.encode(hexToBytes(data));
}

/** A WebAuthn authenticator whose key is in memory. It produces real ES256 credentials and assertions. */
export function createSoftwarePasskey({
  origin,
  privateKey = bytesToHex(p256.utils.randomPrivateKey()),
  verifiesUser = true,
}: SoftwarePasskeyOptions): SoftwarePasskey {
  const point = p256.getPublicKey(hexToBytes(privateKey), false);
  const publicKey = { x: bytesToHex(point.subarray(1, 33)), y: bytesToHex(point.subarray(33)) };
  const rawId = sha256(point);
  const credentialId = encodeBase64Url(rawId);
  const flags = USER_PRESENT | BACKED_UP | (verifiesUser ? USER_VERIFIED : 0);

  function buildAuthenticatorData(rpId: string, extraFlags: number): Hex {
    const signatureCount = numberToHex(0, { size: 4 });
    return concatHex([
      sha256(stringToHex(rpId)),
      numberToHex(flags | extraFlags, { size: 1 }),
      signatureCount,
    ]);
  }

  function buildClientData(type: string, challenge: string): Hex {
    return stringToHex(JSON.stringify({ type, challenge, origin, crossOrigin: false }));
  }

  return {
    credentialId,
    publicKey,
    privateKey,

    async createCredential({ challenge, rp }) {
      const aaguid = numberToHex(0, { size: 16 });
      const authenticatorData = concatHex([
        buildAuthenticatorData(rp.id, HAS_CREDENTIAL_DATA),
        concatHex([aaguid, numberToHex(size(rawId), { size: 2 }), rawId]),
        concatHex([COSE_X_PREFIX, publicKey.x, COSE_Y_PREFIX, publicKey.y]),
      ]);
      const length = numberToHex(size(authenticatorData), { size: 1 });
      return {
        id: credentialId,
        response: {
          clientDataJSON: encodeBase64Url(buildClientData('webauthn.create', challenge)),
          attestationObject: encodeBase64Url(
            concatHex([ATTESTATION_PREFIX, length, authenticatorData]),
          ),
        },
      };
    },

    async getAssertion({ challenge, rpId }) {
      const authenticatorData = buildAuthenticatorData(rpId, 0);
      const clientData = buildClientData('webauthn.get', challenge);
      const digest = sha256(concatHex([authenticatorData, sha256(clientData)]), 'bytes');
      return {
        id: credentialId,
        response: {
          clientDataJSON: encodeBase64Url(clientData),
          authenticatorData: encodeBase64Url(authenticatorData),
          signature: base64urlnopad.encode(
            p256.sign(digest, hexToBytes(privateKey)).toDERRawBytes(),
          ),
        },
      };
    },
  };
}
