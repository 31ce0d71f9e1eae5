import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createTimestampColumn } from '../../database/columns.js';
import { createUserIdColumn } from '../users/users.tables.js';

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn(),
    createdAt: createTimestampColumn(),
    expiresAt: text().notNull(),
  },
  (table) => [index('sessions_user_id').on(table.userId)],
);
