import { Buffer } from 'node:buffer';
import { escapeIdentifier } from 'pg';

/** Returns the name of every table, in any schema, with a row that holds `value` as text or as bytes. */
export async function findTablesContaining(stack, value) {
  const pool = stack.context.database.$client;
  const hexValue = Buffer.from(value).toString('hex');
  const patterns = typeof value === 'string' ? [`%${value}%`, `%${hexValue}%`] : [`%${hexValue}%`];
  const { rows: tables } = await pool.query(
    `select schemaname, tablename from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by tablename`,
  );

  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const table = `${escapeIdentifier(schemaname)}.${escapeIdentifier(tablename)}`;
    const { rowCount } = await pool.query(
      `select from ${table} as table_row where table_row::text ilike any($1) limit 1`,
      [patterns],
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}
