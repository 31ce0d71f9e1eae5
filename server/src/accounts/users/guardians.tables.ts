import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from './users.tables.js';

export const GUARDIAN_MODES = ['supervision', 'acknowledgement'] as const;

export const guardians = sqliteTable('guardians', {
  userId: createUserIdColumn().primaryKey(),
  name: text().notNull(),
  phone: text().notNull(),
  mode: text({ enum: GUARDIAN_MODES }).notNull(),
  confirmedAt: text(),
});

export type GuardianRow = typeof guardians.$inferSelect;

export type GuardianContact = Pick<GuardianRow, 'name' | 'phone'>;
