import { blob, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { staffSessions } from '../../operations/staff/staff.tables.js';

/** The outcome of each applied form, which a repeated request receives in place of a second effect. */
export const formSubmissions = sqliteTable(
  'form_submissions',
  {
    key: text().primaryKey(),
    sessionTokenHash: text()
      .notNull()
      .references(() => staffSessions.tokenHash, { onDelete: 'cascade' }),
    encryptedOutcome: blob({ mode: 'buffer' }).notNull(),
  },
  (table) => [index('form_submissions_session_token_hash').on(table.sessionTokenHash)],
);
