import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ActivityGroup } from '@common/activity-groups';
import type { Activity, SpendingCategory } from '@common/api/activity-item';
import { instantColumn } from '@server/database/columns';
import { userIdColumn } from '@server/database/users.schema';

/** Each item as the user sees it, with the columns that lists filter and sort by. */
export const activities = pgTable(
  'activities',
  {
    userId: userIdColumn(),
    id: uuid().notNull(),
    at: instantColumn().notNull(),
    /** Orders items that share `at`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    group: text('activity_group').$type<ActivityGroup>().notNull(),
    symbol: text(),
    category: text().$type<SpendingCategory>(),
    hasFee: boolean().notNull(),
    item: jsonb().$type<Activity>().notNull(),
  },
  ({ userId, id, at, sequence, group, symbol, category }) => [
    primaryKey({ columns: [userId, id] }),
    index('activities_time_index').on(userId, at, sequence),
    index('activities_group_index').on(userId, group, at, sequence),
    index('activities_symbol_index')
      .on(userId, symbol, at, sequence)
      .where(sql`symbol is not null`),
    index('activities_category_index')
      .on(userId, category, at, sequence)
      .where(sql`category is not null`),
    index('activities_fee_index')
      .on(userId, at, sequence)
      .where(sql`has_fee`),
    index('activities_purchase_index')
      .on(userId, sql`(item ->> 'purchaseId')`, at, sequence)
      .where(sql`item ->> 'purchaseId' is not null`),
    index('activities_recent_index')
      .on(userId, at, sequence)
      .where(sql`activity_group <> 'interest'`),
  ],
);
