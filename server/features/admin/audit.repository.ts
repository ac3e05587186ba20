import { and, desc, eq, lt } from 'drizzle-orm';

import type { AdminListQuery } from '@common/api/admin.api';
import type { Executor } from '@server/database/client';

import { auditEvents, type AuditEventRow } from './admin.schema';

export async function recordAuditEvent(
  db: Executor,
  at: Date,
  event: Omit<typeof auditEvents.$inferInsert, 'at'>,
): Promise<void> {
  await db.insert(auditEvents).values({ ...event, at });
}

export function listAuditEvents(
  db: Executor,
  { userId, cursor, limit }: AdminListQuery,
): Promise<AuditEventRow[]> {
  return db
    .select()
    .from(auditEvents)
    .where(
      and(
        userId ? eq(auditEvents.userId, userId) : undefined,
        cursor ? lt(auditEvents.sequence, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(auditEvents.sequence))
    .limit(limit);
}
