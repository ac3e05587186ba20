import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { AuditEvent } from '@common/api/admin.api';
import { instantColumn } from '@server/database/columns';
import { users } from '@server/database/users.schema';

/** Outlives the users that it mentions, so it has no free text, and erasure clears `userId`. */
export const auditEvents = pgTable(
  'audit_events',
  {
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().primaryKey(),
    at: instantColumn().notNull(),
    staffName: text().notNull(),
    action: text().$type<AuditEvent['action']>().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    caseId: uuid(),
  },
  (table) => [index().on(table.userId, table.sequence)],
);

export type AuditEventRow = typeof auditEvents.$inferSelect;
