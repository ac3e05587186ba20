import { bigint, boolean, index, pgTable, text } from 'drizzle-orm/pg-core';

import type { DeletionRequest } from '@common/api/deletion.api';
import { instantColumn } from '@server/database/columns';
import { userIdColumn } from '@server/database/users.schema';

/** One row per user. A new request reuses the row, so that it cannot shed a legal hold. */
export const deletionRequests = pgTable(
  'deletion_requests',
  {
    userId: userIdColumn().primaryKey(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique(),
    status: text().$type<DeletionRequest['status']>().notNull(),
    requestedAt: instantColumn().notNull(),
    eraseAfter: instantColumn().notNull(),
    legalHold: boolean().notNull().default(false),
  },
  (table) => [index().on(table.status, table.eraseAfter)],
);

export type DeletionRequestRow = typeof deletionRequests.$inferSelect;
