import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from '../../accounts/users/users.tables.js';
import { professionals } from '../../booking/professionals/professionals.tables.js';
import { createIdColumn, createTimestampColumn } from '../../database/columns.js';
import { staff } from '../staff/staff.tables.js';
import type { AuditAction, AuditReason, AuditTopic, FieldChange, ImportTotals } from './audit.js';

/** Who did what, and when. No column identifies a user or a professional. */
export const auditEntries = sqliteTable(
  'audit_entries',
  {
    id: createIdColumn(),
    createdAt: createTimestampColumn(),
    /** `null` for a command. */
    staffId: text().references(() => staff.id),
    topic: text().$type<AuditTopic>().notNull(),
    action: text().$type<AuditAction>().notNull(),
    reason: text().$type<AuditReason>(),
    importTotals: text({ mode: 'json' }).$type<ImportTotals>(),
  },
  (table) => [index('audit_entries_topic').on(table.topic)],
);

/** The records that an entry changed. A row is deleted with the person whom it is about. */
export const auditSubjects = sqliteTable(
  'audit_subjects',
  {
    id: integer().primaryKey(),
    entryId: text()
      .notNull()
      .references(() => auditEntries.id),
    recordId: text().notNull(),
    label: text().notNull(),
    changes: text({ mode: 'json' }).$type<FieldChange[]>().notNull(),
    /** What the staff member typed with the reason. */
    note: text(),
    userId: text().references(() => users.id, { onDelete: 'cascade' }),
    professionalId: text().references(() => professionals.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index('audit_subjects_entry_id').on(table.entryId),
    index('audit_subjects_record_id').on(table.recordId),
    index('audit_subjects_user_id').on(table.userId),
    index('audit_subjects_professional_id').on(table.professionalId),
  ],
);

export type AuditEntryRow = typeof auditEntries.$inferSelect;
export type AuditSubjectRow = typeof auditSubjects.$inferSelect;
