import { and, eq, gt, lte } from 'drizzle-orm';

import type { Executor } from '@server/database/client';

import { challenges, passkeys, usedNonces, type Challenge, type Passkey } from './accounts.schema';

const isActive = eq(passkeys.status, 'active');

export async function insertChallenge(db: Executor, challenge: Challenge): Promise<void> {
  await db.insert(challenges).values(challenge);
}

/** Deletes and returns the unexpired challenge, so that it is accepted once. */
export async function consumeChallenge(
  db: Executor,
  challenge: string,
  purpose: Challenge['purpose'],
  now: Date,
): Promise<Challenge | undefined> {
  const [consumed] = await db
    .delete(challenges)
    .where(
      and(
        eq(challenges.challenge, challenge),
        eq(challenges.purpose, purpose),
        gt(challenges.expiresAt, now),
      ),
    )
    .returning();
  return consumed;
}

export async function deleteExpiredChallenges(db: Executor, now: Date): Promise<void> {
  await db.delete(challenges).where(lte(challenges.expiresAt, now));
}

/** Returns false if the user has used `nonce` before. */
export async function consumeNonce(db: Executor, userId: string, nonce: string): Promise<boolean> {
  const result = await db
    .insert(usedNonces)
    .values({ userId, nonce: nonce.toLowerCase() })
    .onConflictDoNothing();
  return result.rowCount === 1;
}

/** Returns false if the credential is already registered. */
export async function insertPasskey(db: Executor, passkey: Passkey): Promise<boolean> {
  const result = await db.insert(passkeys).values(passkey).onConflictDoNothing();
  return result.rowCount === 1;
}

export async function findActivePasskey(
  db: Executor,
  credentialId: string,
): Promise<Passkey | undefined> {
  const [passkey] = await db
    .select()
    .from(passkeys)
    .where(and(eq(passkeys.credentialId, credentialId), isActive));
  return passkey;
}

export function listPasskeys(db: Executor, userId: string): Promise<Passkey[]> {
  return db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.sequence);
}

export async function listActiveCredentialIds(db: Executor, userId: string): Promise<string[]> {
  return (await listPasskeys(db, userId))
    .filter((passkey) => passkey.status === 'active')
    .flatMap((passkey) => passkey.credentialId ?? []);
}

/** The passkey's sessions are deleted with it. */
export async function deletePasskey(db: Executor, passkeyId: string): Promise<void> {
  await db.delete(passkeys).where(eq(passkeys.id, passkeyId));
}

export async function updatePasskey(
  db: Executor,
  passkeyId: string,
  changes: Partial<Passkey>,
): Promise<void> {
  await db.update(passkeys).set(changes).where(eq(passkeys.id, passkeyId));
}
