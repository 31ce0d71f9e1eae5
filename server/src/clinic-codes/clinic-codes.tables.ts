import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from '../accounts/users/users.tables.js';
import { createTimestampColumn } from '../database/columns.js';
import type { ClinicAnalysis } from './clinic-analysis.js';

export const clinicCodes = sqliteTable(
  'clinic_codes',
  {
    codeHash: text().primaryKey(),
    phone: text().notNull(),
    birthDate: text().notNull(),
    /** `null` once used, so that deleting the imported analysis leaves no copy here. */
    analysisPayload: text({ mode: 'json' }).$type<ClinicAnalysis>(),
    usedBy: text().references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn(),
    expiresAt: text().notNull(),
  },
  (table) => [
    index('clinic_codes_phone').on(table.phone),
    index('clinic_codes_used_by').on(table.usedBy),
  ],
);

export type ClinicCodeRow = typeof clinicCodes.$inferSelect;
