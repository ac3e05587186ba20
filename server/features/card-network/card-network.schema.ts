import { sql } from 'drizzle-orm';
import { boolean, date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { DeclineReason } from '@common/api/activity-item';
import type { Merchant, NetworkMessage, OriginalAmount } from '@common/api/card-network.api';
import { centsColumn, instantColumn } from '@server/database/columns';
import { userIdColumn } from '@server/database/users.schema';

/** The running totals of one purchase's messages. Totals do not depend on the order of arrival. */
export const cardPurchases = pgTable(
  'card_purchases',
  {
    userId: userIdColumn(),
    purchaseRef: text().notNull(),
    merchant: jsonb().$type<Merchant>(),
    /** The last foreign amount that the network reported, with its value in USD. */
    conversion: jsonb().$type<OriginalAmount & { amountUsd: string }>(),
    /** The approved authorization and increments. */
    authorized: centsColumn().notNull(),
    /** Partial reversals and lapsed holds. */
    released: centsColumn().notNull(),
    cleared: centsColumn().notNull(),
    refunded: centsColumn().notNull(),
    /** Null until the purchase's one authorization arrives. */
    authorizationOutcome: text().$type<'approved' | DeclineReason>(),
    /** A final clearing, a full reversal or an expiry arrived, so nothing is held again. */
    isFinalized: boolean().notNull(),
    /** The local date of the first hold, whose limits the purchase counts against. */
    limitDate: date(),
    /** The start and the activity item of the current hold. Both are null while nothing is held. */
    heldSince: instantColumn(),
    holdActivityId: uuid(),
    /** The item of the latest clearing, which refunds link to. */
    settledActivityId: uuid(),
    /** Earned and not taken back. */
    cashback: centsColumn().notNull(),
    /** The average rate of the clearings, weighted by their amounts. */
    cashbackRatePct: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.purchaseRef] }),
    index('card_purchases_hold_index')
      .on(table.heldSince)
      .where(sql`held_since is not null`),
  ],
);

/** Each message that was answered, so that a repeat gets the same answer. It holds no card number. */
export const cardMessages = pgTable(
  'card_messages',
  {
    userId: userIdColumn(),
    messageId: text().notNull(),
    receivedAt: instantColumn().notNull(),
    type: text().$type<NetworkMessage['type'] | 'lapse'>().notNull(),
    purchaseRef: text().notNull(),
    amount: centsColumn().notNull(),
    declineReason: text().$type<DeclineReason>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.messageId] })],
);

export type Purchase = typeof cardPurchases.$inferSelect;
export type AnsweredMessage = typeof cardMessages.$inferSelect;
