import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type VerifyAuthenticationResponseOpts,
} from '@simplewebauthn/server';
import {
  convertCOSEtoPKCS,
  cose,
  decodeClientDataJSON,
  isoCBOR,
} from '@simplewebauthn/server/helpers';
import { ECDH } from 'node:crypto';
import { bytesToHex, hexToBytes } from 'viem';

import { ApiError } from '@common/api/api-error';
import type { Assertion, Registration } from '@common/api/webauthn';
import type { PublicKey } from '@common/signed-actions';
import type { Settings } from '@server/settings';

import type { Passkey } from './accounts.schema';

type VerifiedCredential = Pick<Passkey, 'credentialId' | 'publicKey' | 'synced'>;

/** The account contract verifies P-256 signatures only. */
export const PASSKEY_ALGORITHM = cose.COSEALG.ES256;

export function createPasskeyError(): ApiError {
  return new ApiError('passkey_required', 'Passkey required');
}

export function getRelyingPartyId({ appOrigin }: Settings): string {
  return new URL(appOrigin).hostname;
}

/** Android reports the hash of the app's signing certificate as its origin. */
function getAndroidOrigin(fingerprint: string): string {
  return `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;
}

function getExpectations(
  settings: Settings,
  expectedChallenge: string,
): Omit<VerifyAuthenticationResponseOpts, 'response' | 'credential'> {
  return {
    expectedChallenge,
    expectedOrigin: [settings.appOrigin, ...settings.androidCertFingerprints.map(getAndroidOrigin)],
    expectedRPID: getRelyingPartyId(settings),
    requireUserVerification: true,
  };
}

function parsePublicKey(cosePublicKey: Uint8Array<ArrayBuffer>): PublicKey {
  const point = convertCOSEtoPKCS(cosePublicKey);
  // Throws for a point that is not on P-256, whose account could never sign.
  ECDH.convertKey(point, 'prime256v1');
  return { x: bytesToHex(point.subarray(1, 33)), y: bytesToHex(point.subarray(33)) };
}

function encodeCosePublicKey({ x, y }: PublicKey): Uint8Array<ArrayBuffer> {
  return isoCBOR.encode(
    new Map<number, number | Uint8Array>([
      [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
      [cose.COSEKEYS.alg, PASSKEY_ALGORITHM],
      [cose.COSEKEYS.crv, cose.COSECRV.P256],
      [cose.COSEKEYS.x, hexToBytes(x)],
      [cose.COSEKEYS.y, hexToBytes(y)],
    ]),
  );
}

export function readChallenge({ response }: Assertion | Registration): string {
  try {
    return Buffer.from(
      decodeClientDataJSON(response.clientDataJSON).challenge,
      'base64url',
    ).toString('base64url');
  } catch {
    throw createPasskeyError();
  }
}

export async function verifyRegistration(
  settings: Settings,
  registration: Registration,
  challenge: string,
): Promise<VerifiedCredential> {
  try {
    const { registrationInfo } = await verifyRegistrationResponse({
      ...getExpectations(settings, challenge),
      response: {
        ...registration,
        rawId: registration.id,
        type: 'public-key',
        clientExtensionResults: {},
      },
      supportedAlgorithmIDs: [PASSKEY_ALGORITHM],
    });
    if (!registrationInfo) throw createPasskeyError();
    const { id, publicKey } = registrationInfo.credential;
    if (id !== registration.id) throw createPasskeyError();
    return {
      credentialId: id,
      publicKey: parsePublicKey(publicKey),
      synced: registrationInfo.credentialBackedUp,
    };
  } catch {
    throw createPasskeyError();
  }
}

export async function verifyAssertion(
  settings: Settings,
  passkey: Passkey,
  assertion: Assertion,
  challenge: string,
): Promise<Pick<Passkey, 'synced'>> {
  const result = await verifyAuthenticationResponse({
    ...getExpectations(settings, challenge),
    response: { ...assertion, rawId: assertion.id, type: 'public-key', clientExtensionResults: {} },
    // Synced passkeys keep no counter. Single-use challenges prevent replay instead.
    credential: { id: assertion.id, publicKey: encodeCosePublicKey(passkey.publicKey), counter: 0 },
  }).catch(() => undefined);
  if (!result?.verified) throw createPasskeyError();
  return { synced: result.authenticationInfo.credentialBackedUp };
}
