import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createIdColumn } from '../../database/columns.js';
import type { GuardianContact } from '../users/guardians.tables.js';
import { type UserRow, users } from '../users/users.tables.js';

const VERIFICATION_PURPOSES = [
  'sign_up',
  'password_reset',
  'password_recovery',
  'phone_change',
  'guardian',
  'new_guardian',
  'current_guardian',
] as const;
export type VerificationPurpose = (typeof VERIFICATION_PURPOSES)[number];

/** What a sign-up submitted. It becomes an account only once the phone is verified. */
export interface PendingSignUp extends Pick<
  UserRow,
  'passwordHash' | 'birthDate' | 'consentAt' | 'disclaimerAt'
> {
  guardian?: GuardianContact;
}

/** One row for each SMS code that was sent and not yet used. */
export const verifications = sqliteTable(
  'verifications',
  {
    id: createIdColumn(),
    purpose: text({ enum: VERIFICATION_PURPOSES }).notNull(),
    phone: text().notNull(),
    userId: text().references(() => users.id, { onDelete: 'cascade' }),
    /** `null` when the phone received a notice or nothing instead of a code, so that no code matches. */
    codeHash: text(),
    wrongAttemptCount: integer().notNull().default(0),
    pendingSignUp: text({ mode: 'json' }).$type<PendingSignUp>(),
    expiresAt: text().notNull(),
  },
  (table) => [
    index('verifications_phone').on(table.phone),
    index('verifications_user_id').on(table.userId),
  ],
);

export type VerificationRow = typeof verifications.$inferSelect;
