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
  (table) => [
    index('sessions_user_id').on(table.userId),
    index('sessions_expires_at').on(table.expiresAt),
  ],
);

/** The tokens of deleted accounts, so that each device learns to erase its own copy of the data. */
export const deletedAccountTokens = sqliteTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
  expiresAt: text().notNull(),
});
