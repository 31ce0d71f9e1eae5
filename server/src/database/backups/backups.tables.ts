import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Where `backup` has written, so that its copies expire even if it never runs again. */
export const backupDirectories = sqliteTable('backup_directories', { path: text().primaryKey() });
