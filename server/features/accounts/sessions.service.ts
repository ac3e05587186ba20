import { addHours } from 'date-fns/addHours';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';

import { ApiError } from '@common/api/api-error';
import type { ServerContext } from '@server/context';
import type { Executor } from '@server/database/client';
import { bindParameter, definePreparedQuery } from '@server/database/prepared-query';
import { publishStreamEvent } from '@server/database/stream-events';
import type { Callers } from '@server/http/route-handlers';

import { sessions, type Passkey } from './accounts.schema';

export type Session = Callers['user'] & { expiresAt: Date };

const SESSION_LIFETIME_HOURS = 30 * 24;

const sessionQuery = definePreparedQuery((db) =>
  db
    .select({
      sessionId: sessions.id,
      userId: sessions.userId,
      passkeyId: sessions.passkeyId,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, bindParameter('tokenHash')),
        gt(sessions.expiresAt, bindParameter('now')),
      ),
    )
    .prepare('session'),
);

function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function createSession(
  db: Executor,
  passkey: Passkey,
  now: Date,
): Promise<{ token: string; expiresAt: string }> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addHours(now, SESSION_LIFETIME_HOURS);
  await db.insert(sessions).values({
    userId: passkey.userId,
    passkeyId: passkey.id,
    tokenHash: hashToken(token),
    expiresAt,
  });
  return { token, expiresAt: expiresAt.toISOString() };
}

export async function authenticateSession(
  { database, clock }: ServerContext,
  token: string,
): Promise<Session> {
  const [session] = await sessionQuery(database).execute({
    tokenHash: hashToken(token),
    now: clock.now(),
  });
  if (!session) throw new ApiError('unauthenticated', 'Your session has ended. Sign in again.');
  return session;
}

/** Ends the user's sessions, or only those with `sessionId` or `passkeyId`, and closes their streams. */
export async function endSessions(
  db: Executor,
  userId: string,
  { sessionId, passkeyId }: { sessionId?: string; passkeyId?: string } = {},
): Promise<void> {
  const conditions: SQL[] = [eq(sessions.userId, userId)];
  if (sessionId) conditions.push(eq(sessions.id, sessionId));
  if (passkeyId) conditions.push(eq(sessions.passkeyId, passkeyId));
  const ended = await db
    .delete(sessions)
    .where(and(...conditions))
    .returning({ id: sessions.id });
  for (const { id } of ended) await publishStreamEvent(db, { userId, endedSessionId: id });
}

export async function deleteExpiredSessions(db: Executor, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
