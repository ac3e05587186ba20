import {
  bigint,
  customType,
  numeric,
  timestamp,
  type PgBigInt64BuilderInitial,
  type PgNumericBigIntBuilderInitial,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

// These are named as nouns, like Drizzle's own column builders.

export function instantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** A `Quantity`, a `Price` or another integer of up to 256 bits. */
export function wideIntegerColumn(): PgNumericBigIntBuilderInitial<''> {
  return numeric({ precision: 78, scale: 0, mode: 'bigint' });
}

export function centsColumn(): PgBigInt64BuilderInitial<''> {
  return bigint({ mode: 'bigint' });
}

export const bytesColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
