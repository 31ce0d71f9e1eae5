import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row, once the traces of deleted rows have been erased. */
export const traceErasures = sqliteTable('trace_erasures', {
  id: integer().primaryKey(),
  /** The start of the last complete erasure. */
  startedAt: text().notNull(),
});
