import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createIdColumn } from '../database/columns.js';

export const clinics = sqliteTable('clinics', {
  id: createIdColumn(),
  /** The patient reads it in the SMS. */
  name: text().notNull().unique(),
});

export type ClinicRow = typeof clinics.$inferSelect;
