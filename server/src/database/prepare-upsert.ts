import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database.js';

/** Drizzle encodes a placeholder's `null` like any value, which stores a boolean as 0. */
function createPlaceholder(name: string, column: SQLiteColumn): SQL {
  const mapToDriverValue = (value: unknown) =>
    value === null ? null : column.mapToDriverValue(value);
  return sql`${sql.param(sql.placeholder(name), { mapToDriverValue })}`;
}

/** A placeholder for each column of `table`, named after it. */
export function createPlaceholders<Table extends SQLiteTable>(table: Table) {
  const entries = Object.entries(getTableColumns(table)).map(([name, column]) => [
    name,
    createPlaceholder(name, column),
  ]);
  return Object.fromEntries(entries) as Record<keyof Table['$inferSelect'], SQL>;
}

/**
 * Returns a function that writes a whole row. Building a query for each row
 * would make a large import hold the write lock several times longer.
 */
export function prepareUpsert<Table extends SQLiteTable>(
  { orm }: Database,
  table: Table,
  keyColumns: SQLiteColumn[],
) {
  const placeholders = createPlaceholders(table);
  // Assigning a key, even its own value, makes SQLite search every table that references it.
  const assignments = Object.entries(getTableColumns(table))
    .filter(([, column]) => !keyColumns.includes(column))
    .map(([name]) => [name, placeholders[name]]);
  const statement = orm
    .insert(table)
    .values(placeholders as SQLiteInsertValue<Table>)
    .onConflictDoUpdate({ target: keyColumns, set: Object.fromEntries(assignments) })
    .prepare();

  return (row: Table['$inferSelect']): void => void statement.run(row);
}
