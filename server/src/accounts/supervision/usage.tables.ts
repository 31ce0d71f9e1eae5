import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from '../users/users.tables.js';

/** A linked minor's time in the app. */
export const usageDays = sqliteTable(
  'usage_days',
  {
    userId: createUserIdColumn(),
    /** In the minor's time zone. */
    date: text().notNull(),
    /** Minutes since the Unix epoch. As a set, it counts no minute twice across devices and retries. */
    epochMinutes: text({ mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    index('usage_days_date').on(table.date),
  ],
);

export type UsageDayRow = typeof usageDays.$inferSelect;
