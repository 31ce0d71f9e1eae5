import { isDeepStrictEqual } from 'node:util';
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database.js';

/**
 * Returns a function that writes a whole row unless it equals `storedRow`. Building a query for
 * each row would make a large import hold the write lock several times longer.
 */
export function prepareUpsert<Table extends SQLiteTable>(
  { orm }: Database,
  table: Table,
  keyColumns: SQLiteColumn[],
) {
  const placeholders = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((name) => [name, sql.placeholder(name)]),
  );
  const statement = orm
    .insert(table)
    .values(placeholders as SQLiteInsertValue<Table>)
    .onConflictDoUpdate({ target: keyColumns, set: placeholders as Partial<Table['$inferInsert']> })
    .prepare();

  return (row: Table['$inferSelect'], storedRow: Table['$inferSelect'] | undefined) => {
    if (isDeepStrictEqual(row, storedRow)) return 'unchanged';
    statement.run(row);
    return storedRow ? 'updated' : 'created';
  };
}
