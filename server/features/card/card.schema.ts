import { boolean, date, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { CardTerms } from '@common/card-terms';
import { bytesColumn, centsColumn, instantColumn } from '@server/database/columns';
import { userIdColumn } from '@server/database/users.schema';

export const cards = pgTable('cards', {
  id: uuid().primaryKey().defaultRandom(),
  userId: userIdColumn().unique('cards_user_id_unique'),
  last4: text().notNull(),
  /** `CardDetails` as JSON. */
  encryptedDetails: bytesColumn().notNull(),
  /** A keyed hash, which keeps numbers unique and finds a card without decrypting any. */
  numberFingerprint: text().notNull().unique('cards_number_fingerprint_unique'),
  /** Never more permissive than the terms on chain. Null until the first terms execute there. */
  terms: jsonb().$type<CardTerms>(),
  pendingTerms: jsonb().$type<CardTerms>(),
  termsChangeFailed: boolean().notNull().default(false),
  frozenByUser: boolean().notNull().default(false),
  issuedAt: instantColumn().notNull(),
  closedAt: instantColumn(),
});

/** The amount that counts against the limits per local day, so that a check reads at most 31 rows. */
export const cardLimitUsage = pgTable(
  'card_limit_usage',
  { userId: userIdColumn(), date: date().notNull(), amount: centsColumn().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

export type StoredCard = typeof cards.$inferSelect;
