import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createIdColumn } from '../../database/columns.js';

const ATTEMPT_KINDS = [
  'sms',
  'reset_sms',
  'daily_reset_sms',
  'recovery_sms',
  'guardian_sms',
  'phone_change_sms',
  'requester_sms',
  'wrong_password',
  'phone_wrong_password',
  'address_wrong_password',
  'wrong_birth_date',
  'wrong_clinic_code',
  'clinic_code_sms',
  'clinic_sender_sms',
  'staff_wrong_password',
  'staff_email_wrong_password',
] as const;
export type AttemptKind = (typeof ATTEMPT_KINDS)[number];

/** One row for each attempt that counts towards a limit, so that counts survive a restart. */
export const attempts = sqliteTable(
  'attempts',
  {
    id: createIdColumn(),
    kind: text({ enum: ATTEMPT_KINDS }).notNull(),
    /** The hash of a phone number, a client address or a user id. */
    subjectHash: text().notNull(),
    expiresAt: text().notNull(),
  },
  (table) => [
    index('attempts_subject').on(table.subjectHash, table.kind, table.expiresAt),
    index('attempts_expires_at').on(table.expiresAt),
  ],
);
