import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { centsColumn, instantColumn, wideIntegerColumn } from '@server/database/columns';
import { userIdColumn } from '@server/database/users.schema';

import type { Account } from './journal-entry';

/** Append-only: a trigger refuses every update, and every delete but the erasure of the user. */
export const journal = pgTable(
  'journal',
  {
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: userIdColumn(),
    postedAt: instantColumn().notNull(),
    referenceId: uuid().notNull(),
    symbol: text().notNull(),
    from: text('from_account').$type<Account>().notNull(),
    to: text('to_account').$type<Account>().notNull(),
    quantity: wideIntegerColumn().notNull(),
    value: centsColumn().notNull(),
    unitCost: wideIntegerColumn(),
    settlesLater: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.postedAt, table.id] }),
    check(
      'journal_moves_a_quantity',
      sql`quantity > 0 and value >= 0 and from_account <> to_account`,
    ),
  ],
);

export const balances = pgTable(
  'balances',
  {
    userId: userIdColumn(),
    symbol: text().notNull(),
    available: wideIntegerColumn().notNull(),
    held: wideIntegerColumn().notNull(),
    savings: wideIntegerColumn().notNull(),
    unsettled: wideIntegerColumn().notNull(),
    unsettledValue: centsColumn().notNull(),
    cost: wideIntegerColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.symbol] }),
    index('balances_unsettled_index')
      .on(table.userId)
      .where(sql`unsettled <> 0`),
    check(
      'balances_not_negative',
      sql`held >= 0 and savings >= 0 and (available >= 0 or symbol = 'USDC')`,
    ),
  ],
);

/** One `PeriodSummary` per local day on which the user's total changed, updated with each entry. */
export const balanceSnapshots = pgTable(
  'balance_snapshots',
  {
    userId: userIdColumn(),
    date: date().notNull(),
    // json, not jsonb: these are only read whole, and jsonb would be converted to text on each read.
    quantities: json().$type<Record<string, string>>().notNull(),
    assetInflows: json().$type<Record<string, string>>().notNull(),
    added: centsColumn().notNull(),
    withdrawn: centsColumn().notNull(),
    purchases: centsColumn().notNull(),
    refunds: centsColumn().notNull(),
    interest: centsColumn().notNull(),
    cashback: centsColumn().notNull(),
    fees: centsColumn().notNull(),
    largestPurchase: centsColumn().notNull(),
    purchaseCount: integer().notNull(),
    tradeCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

export const idempotentResponses = pgTable(
  'idempotent_responses',
  {
    userId: userIdColumn(),
    key: text().notNull(),
    requestHash: text().notNull(),
    response: jsonb().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
