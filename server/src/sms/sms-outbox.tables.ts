import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * SMS messages written in the transaction of their change and deleted when the server sends them.
 * A rolled-back change therefore sends none, and the CLI can notify without an SMS gateway.
 */
export const smsOutbox = sqliteTable('sms_outbox', {
  id: integer().primaryKey(),
  recipient: text().notNull(),
  text: text().notNull(),
});
