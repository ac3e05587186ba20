import {
  bigint,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Hash, Hex, TransactionSerializedEIP1559 } from 'viem';

import { instantColumn, wideIntegerColumn } from '@server/database/columns';
import { userIdColumn } from '@server/database/users.schema';

import type { AccountCall, ActionCall } from './accounts/account-calls';
import type { ChainEvent } from './indexer/event-types';

/** JSON in which each bigint is written as `{ "bigint": "123" }`. */
const bigintJsonColumn = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'text',
  toDriver: (data) =>
    JSON.stringify(data, (_key, value) =>
      typeof value === 'bigint' ? { bigint: String(value) } : value,
    ),
  fromDriver: (json) =>
    JSON.parse(json, (_key, value) => (value?.bigint ? BigInt(value.bigint) : value)),
});

/** The newest block that the indexer has scanned, and the newest with the required confirmations. */
export const chainCursors = pgTable('chain_cursors', {
  chainId: bigint({ mode: 'number' }).primaryKey(),
  headNumber: bigint({ mode: 'bigint' }).notNull(),
  headHash: text().$type<Hash>().notNull(),
  confirmedNumber: bigint({ mode: 'bigint' }).notNull(),
  confirmedHash: text().$type<Hash>().notNull(),
});

/** What the indexer has seen and the ledger has not booked. The transaction that books a row deletes it. */
export const chainEvents = pgTable(
  'chain_events',
  {
    userId: userIdColumn(),
    id: uuid().notNull(),
    /** Null once a reorganization has removed the event. */
    blockNumber: bigint({ mode: 'bigint' }),
    logIndex: integer().notNull(),
    nativeChange: wideIntegerColumn().notNull(),
    event: bigintJsonColumn().$type<ChainEvent>().notNull(),
    /** The event next needs work when the cursor's head reaches this block. */
    dueBlockNumber: bigint({ mode: 'bigint' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** Each account's native balance at the cursor's head. It is independent of the ledger, which it helps to check. */
export const nativeBalances = pgTable('native_balances', {
  userId: userIdColumn().primaryKey(),
  quantity: wideIntegerColumn().notNull(),
});

/** Signed actions whose outcome is open. */
export const chainActions = pgTable(
  'chain_actions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: userIdColumn(),
    referenceId: uuid().notNull(),
    /** `relaying` means that a relay carries either the action or the revocation of its nonce. */
    status: text().$type<'stored' | 'toExecute' | 'toRevoke' | 'relaying'>().notNull(),
    call: bigintJsonColumn().$type<ActionCall>().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.status), index().on(table.expiresAt)],
);

/** Calls to `Desk.relayCall`, from before their first broadcast until their outcome is booked. */
export const chainRelays = pgTable(
  'chain_relays',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: userIdColumn(),
    /** Null for a settlement. */
    actionId: bigint({ mode: 'number' }),
    call: bigintJsonColumn().$type<AccountCall>().notNull(),
    signedTransaction: text().$type<TransactionSerializedEIP1559>(),
  },
  (table) => [index().on(table.userId), index().on(table.sequence)],
);

/** Successful relays that the chain has and `chainRelays` never had, as after a restore that lost commits. */
export const unknownRelays = pgTable(
  'unknown_relays',
  { userId: userIdColumn(), txHash: text().$type<Hash>().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.txHash] })],
);

/** The user's settlement can make no progress. It is retried at `retryAt`, or when `unsettledCash` changes. */
export const settlementDeferrals = pgTable('settlement_deferrals', {
  userId: userIdColumn().primaryKey(),
  retryAt: instantColumn().notNull(),
  unsettledCash: wideIntegerColumn().notNull(),
});

export const exitNotices = pgTable(
  'exit_notices',
  {
    userId: userIdColumn(),
    nonce: text().$type<Hex>().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  // Two actions can be signed with one nonce and different deadlines.
  (table) => [primaryKey({ columns: [table.userId, table.nonce, table.expiresAt] })],
);

/** The differences that the latest reconciliation found. */
export const findings = pgTable(
  'findings',
  {
    userId: userIdColumn(),
    symbol: text().notNull(),
    chainQuantity: wideIntegerColumn().notNull(),
    ledgerQuantity: wideIntegerColumn().notNull(),
    unsettledQuantity: wideIntegerColumn().notNull(),
    foundAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.symbol] })],
);

export type Cursor = typeof chainCursors.$inferSelect;
export type StoredEvent = typeof chainEvents.$inferSelect;
export type StoredAction = typeof chainActions.$inferSelect;
export type Relay = typeof chainRelays.$inferSelect;
export type UnknownRelay = typeof unknownRelays.$inferSelect;
export type Finding = typeof findings.$inferSelect;
