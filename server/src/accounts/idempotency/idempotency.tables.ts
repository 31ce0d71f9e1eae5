import { blob, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sessions } from '../auth/sessions.tables.js';

/**
 * `committed`: the write has committed and its response is not stored yet, or was lost in a crash.
 * `completed`: the response is stored. `erased`: the response was stored, then deleted.
 * `cancelled`: the client resolved the key before any write committed with it.
 */
const RECORD_STATES = ['committed', 'completed', 'erased', 'cancelled'] as const;

/** Holds nothing readable without the key, which is never stored; see `IdempotencyKey`. */
export const idempotencyRecords = sqliteTable(
  'idempotency_records',
  {
    id: text().primaryKey(),
    state: text({ enum: RECORD_STATES }).notNull(),
    fingerprint: text(),
    /** `null` for a response without a body. */
    encryptedResponse: blob({ mode: 'buffer' }),
    /** The session that sent the write or that the write started. Ending it deletes the row. */
    sessionTokenHash: text().references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    expiresAt: text().notNull(),
  },
  (table) => [
    index('idempotency_records_session').on(table.sessionTokenHash),
    index('idempotency_records_expires_at').on(table.expiresAt),
  ],
);

export type IdempotencyRecord = typeof idempotencyRecords.$inferSelect;
