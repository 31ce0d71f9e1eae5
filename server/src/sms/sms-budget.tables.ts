import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const SMS_POOLS = ['new_phone', 'reset', 'recovery', 'notification'] as const;
export type SmsPool = (typeof SMS_POOLS)[number];

/** The number of messages sent on each server date. */
export const smsCounts = sqliteTable(
  'sms_counts',
  {
    date: text().notNull(),
    pool: text({ enum: SMS_POOLS }).notNull(),
    messageCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.pool] })],
);
