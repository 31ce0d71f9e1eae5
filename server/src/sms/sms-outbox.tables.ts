import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * SMS messages written in the transaction of their change and deleted once the gateway accepts
 * them. A rolled-back change therefore sends none, and the CLI can notify without an SMS gateway.
 */
export const smsOutbox = sqliteTable(
  'sms_outbox',
  {
    // Never reused, because an attempt refers to its row across an await.
    id: integer().primaryKey({ autoIncrement: true }),
    recipient: text().notNull(),
    text: text().notNull(),
    attemptCount: integer().notNull().default(0),
    /** The default sorts before every instant, so a new message is due. */
    nextAttemptAt: text().notNull().default(''),
  },
  (table) => [index('sms_outbox_recipient').on(table.recipient)],
);

export type OutboxRow = typeof smsOutbox.$inferSelect;
