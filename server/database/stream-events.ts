import { sql } from 'drizzle-orm';

import type { StreamMessage } from '@common/api/stream';

import type { Executor } from './client';

export const STREAM_CHANNEL = 'stream_events';

export type StreamEvent =
  // A null `userId` addresses every connected user.
  { userId: string | null; message: StreamMessage } | { userId: string; endedSessionId: string };

/** Every server process receives `event` when the transaction commits. Its JSON must be under 8,000 bytes. */
export async function publishStreamEvent(db: Executor, event: StreamEvent): Promise<void> {
  await db.execute(sql`select pg_notify(${STREAM_CHANNEL}, ${JSON.stringify(event)})`);
}

export function publishAccountChange(db: Executor, userId: string): Promise<void> {
  return publishStreamEvent(db, { userId, message: { type: 'accountChanged' } });
}
