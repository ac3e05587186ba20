import { sql, type NotNull } from 'drizzle-orm';
import {
  date,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import type { Address } from 'viem';

import type { KycStatus } from '@common/api/accounts.api';
import type { PublicKey } from '@common/signed-actions';

import { bytesColumn, centsColumn, instantColumn, wideIntegerColumn } from './columns';

/** The row that a money write locks. It holds the state that every such write may need. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    createdAt: instantColumn().notNull(),
    timeZone: text().notNull(),
    /** The account contract's address, with its EIP-55 checksum. */
    address: text().$type<Address>().notNull().unique(),
    /** The first passkey's key, from which `address` follows and with which the account is deployed. */
    firstPublicKey: jsonb().$type<PublicKey>().notNull(),
    encryptedEmail: bytesColumn(),
    country: text(),
    kycStatus: text().$type<KycStatus>().notNull().default('none'),
    deletionRequestedAt: instantColumn(),
    /** While this is in the future, an on-chain exit notice is live and the card is frozen. */
    exitNoticeExpiresAt: instantColumn(),
    /** The local date that new journal entries belong to. Earlier dates are closed. */
    openDate: date().notNull(),
    openDateStartsAt: instantColumn().notNull(),
    openDateEndsAt: instantColumn().notNull(),
    /** Interest below one cent, in USD scaled by 10^`PRICE_DECIMALS`. */
    accruedInterest: wideIntegerColumn()
      .notNull()
      .default(sql`0`),
    paidInterest: centsColumn()
      .notNull()
      .default(sql`0`),
  },
  (table) => [index().on(table.openDateEndsAt)],
);

export type User = typeof users.$inferSelect;

/** Deleting a user cascades through this column, which is how erasure reaches every table. */
export function userIdColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
