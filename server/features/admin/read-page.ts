import type { AdminListQuery, AdminPage } from '@common/api/admin.api';
import type { Executor } from '@server/database/client';

/** Reads one row beyond `query.limit` to learn whether another page follows. The cursor is a row's `sequence`. */
export async function readPage<
  Query extends AdminListQuery,
  Row extends { sequence: number },
  Item,
>(
  db: Executor,
  query: Query,
  listRows: (db: Executor, query: Query) => Promise<Row[]>,
  serializeRow: (row: Row) => Item,
): Promise<AdminPage<Item>> {
  const rows = await listRows(db, { ...query, limit: query.limit + 1 });
  const lastRow = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit).map(serializeRow),
    nextCursor: lastRow ? String(lastRow.sequence) : null,
  };
}
