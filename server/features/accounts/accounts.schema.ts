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

import type { PasskeyItem } from '@common/api/passkeys.api';
import type { PublicKey } from '@common/signed-actions';
import { instantColumn } from '@server/database/columns';
import { userIdColumn } from '@server/database/users.schema';

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: userIdColumn(),
    /** Null for a key that was added directly on chain, where only its coordinates appear. */
    credentialId: text().unique(),
    publicKey: jsonb().$type<PublicKey>().notNull(),
    label: text().notNull(),
    /** The platform backs the passkey up, so it survives the loss of the device. */
    synced: boolean().notNull(),
    /** Only an active passkey signs. The other two states wait for the chain. */
    status: text().$type<PasskeyItem['status']>().notNull(),
    /** The reference id of the AddPasskey or RemovePasskey action that `status` waits for. */
    pendingActionId: uuid(),
    createdAt: instantColumn().notNull(),
    lastUsedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    passkeyId: uuid()
      .notNull()
      .references(() => passkeys.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.passkeyId), index().on(table.expiresAt)],
);

export const challenges = pgTable('challenges', {
  challenge: text().primaryKey(),
  purpose: text().$type<'register' | 'login' | 'addPasskey'>().notNull(),
  /** The WebAuthn user handle: the id of the user who exists or is about to. */
  userHandle: uuid(),
  expiresAt: instantColumn().notNull(),
});

export const usedNonces = pgTable(
  'used_nonces',
  { userId: userIdColumn(), nonce: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.nonce] })],
);

export type Passkey = Omit<typeof passkeys.$inferSelect, 'sequence'>;
export type Challenge = typeof challenges.$inferSelect;
