import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { clinics } from '../../clinic-codes/clinics.tables.js';
import { createIdColumn, createTimestampColumn } from '../../database/columns.js';

export const STAFF_ROLES = ['operator', 'clinic'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/** An account is disabled and never deleted, because the audit log refers to it. */
export const staff = sqliteTable('staff', {
  id: createIdColumn(),
  /** Lower case. It serves only to sign in. */
  email: text().notNull().unique(),
  name: text().notNull(),
  role: text({ enum: STAFF_ROLES }).notNull(),
  /** `null` for an operator. */
  clinicId: text().references(() => clinics.id),
  passwordHash: text().notNull(),
  /** `null` once the staff member has chosen a password. */
  temporaryPasswordExpiresAt: text(),
  disabledAt: text(),
  createdAt: createTimestampColumn(),
});

export const staffSessions = sqliteTable('staff_sessions', {
  tokenHash: text().primaryKey(),
  staffId: text()
    .notNull()
    .references(() => staff.id),
  expiresAt: text().notNull(),
});

export type StaffRow = typeof staff.$inferSelect;
