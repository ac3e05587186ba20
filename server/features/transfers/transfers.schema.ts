import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Address } from 'viem';

import { centsColumn, instantColumn, wideIntegerColumn } from '@server/database/columns';
import { userIdColumn } from '@server/database/users.schema';

export const withdrawals = pgTable(
  'withdrawals',
  {
    id: uuid().primaryKey(),
    userId: userIdColumn(),
    status: text().$type<'pending' | 'confirmed' | 'failed'>().notNull(),
    symbol: text().notNull(),
    recipient: text().$type<Address>().notNull(),
    quantity: wideIntegerColumn().notNull(),
    /** The value when requested, which the daily limit counts. */
    value: centsColumn().notNull(),
    feeQuantity: wideIntegerColumn().notNull(),
    feeValue: centsColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index('withdrawals_pending_index')
      .on(table.userId)
      .where(sql`status = 'pending'`),
  ],
);

export type Withdrawal = typeof withdrawals.$inferSelect;
