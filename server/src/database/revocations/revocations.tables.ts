import { blob, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createTimestampColumn } from '../columns.js';

/** The changes that a restore must not undo. No row is readable without its subject's id. */
export const revocations = sqliteTable(
  'revocations',
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    kind: text().notNull(),
    subjectHash: text().notNull(),
    encryptedDetails: blob({ mode: 'buffer' }).notNull(),
    createdAt: createTimestampColumn(),
  },
  (table) => [index('revocations_created_at').on(table.createdAt)],
);

export type RevocationRow = typeof revocations.$inferSelect;
