import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Settings } from './settings';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Returns IV, ciphertext and tag. `userId` is authenticated, so a value copied to another user's row fails to decrypt. */
export function encryptUserData(
  settings: Settings,
  userId: string,
  plaintext: Buffer | string,
): Buffer {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(settings.dataEncryptionKey, 'hex'), iv);
  cipher.setAAD(Buffer.from(userId));
  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptUserData(settings: Settings, userId: string, encrypted: Buffer): Buffer {
  const key = Buffer.from(settings.dataEncryptionKey, 'hex');
  const decipher = createDecipheriv(ALGORITHM, key, encrypted.subarray(0, IV_LENGTH));
  decipher.setAAD(Buffer.from(userId));
  decipher.setAuthTag(encrypted.subarray(-TAG_LENGTH));
  return Buffer.concat([
    decipher.update(encrypted.subarray(IV_LENGTH, -TAG_LENGTH)),
    decipher.final(),
  ]);
}
