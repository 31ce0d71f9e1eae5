import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from '../accounts/users/users.tables.js';
import { createTimestampColumn } from '../database/columns.js';
import type { ClinicAnalysis } from './clinic-analysis.js';
import { clinics } from './clinics.tables.js';

export const clinicCodes = sqliteTable(
  'clinic_codes',
  {
    codeHash: text().primaryKey(),
    /** It stays when the code is reissued. `null` for a code from before the back office. */
    id: text().unique(),
    /** `null` for a code that a command issued. */
    clinicId: text().references(() => clinics.id),
    phone: text().notNull(),
    birthDate: text().notNull(),
    /** `null` once used or revoked, so that deleting the imported analysis leaves no copy here. */
    analysisPayload: text({ mode: 'json' }).$type<ClinicAnalysis>(),
    usedBy: text().references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn(),
    expiresAt: text().notNull(),
    smsSentAt: text(),
    revokedAt: text(),
  },
  (table) => [
    index('clinic_codes_clinic_id').on(table.clinicId, table.createdAt),
    index('clinic_codes_phone').on(table.phone),
    index('clinic_codes_used_by').on(table.usedBy),
  ],
);

export type ClinicCodeRow = typeof clinicCodes.$inferSelect;
