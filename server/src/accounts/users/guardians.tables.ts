import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn, users } from './users.tables.js';

export const GUARDIAN_MODES = ['supervision', 'acknowledgement'] as const;

/** A minor's guardian record, with the link to the guardian's account and its controls. */
export const guardians = sqliteTable(
  'guardians',
  {
    userId: createUserIdColumn().primaryKey(),
    name: text().notNull(),
    phone: text().notNull(),
    mode: text({ enum: GUARDIAN_MODES }).notNull(),
    confirmedAt: text(),
    /** When an SMS code, or the linked account, last proved `phone`. */
    phoneVerifiedAt: text(),
    /** When a minor of 16 or 17 asked for the link. */
    invitedAt: text(),
    /** The linked account. Its verified phone is always `phone`. */
    guardianUserId: text().references(() => users.id, { onDelete: 'set null' }),
    linkedAt: text(),
    /** What the guardian calls the minor, since accounts have no name. */
    nickname: text(),
    /** `null` until the guardian chooses; the minor's age then decides. */
    areStoreLinksAllowed: integer({ mode: 'boolean' }),
    dailyLimitMinutes: integer(),
    isAnalysisAllowed: integer({ mode: 'boolean' }).notNull().default(true),
  },
  (table) => [
    index('guardians_phone').on(table.phone),
    index('guardians_guardian_user_id').on(table.guardianUserId),
  ],
);

export type GuardianRow = typeof guardians.$inferSelect;

export type NewGuardian = typeof guardians.$inferInsert;

export type GuardianContact = Pick<GuardianRow, 'name' | 'phone'>;
