import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';

import type { Executor } from './client';

/** Memoizes a query built with Drizzle's `.prepare(name)`, once per executor. */
export function definePreparedQuery<Query>(
  buildQuery: (db: Executor) => Query,
): (db: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (db) => {
    const query = queries.get(db) ?? buildQuery(db);
    queries.set(db, query);
    return query;
  };
}

/** A placeholder whose value pg encodes. Drizzle's column encoders fail on null. */
export function bindParameter(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** Returns one placeholder per insertable column, named as the column's property. */
export function bindRow<Source extends Table>(
  table: Source,
): Record<keyof Source['$inferInsert'], SQL> {
  const entries = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generatedIdentity)
    .map(([name]) => [name, bindParameter(name)]);
  return Object.fromEntries(entries);
}
