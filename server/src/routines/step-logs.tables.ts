import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from '../accounts/users/users.tables.js';
import { createStepKeyColumns } from './routines.tables.js';

export const stepLogs = sqliteTable(
  'step_logs',
  {
    userId: createUserIdColumn(),
    /** YYYY-MM-DD, as the device set it. */
    date: text().notNull(),
    ...createStepKeyColumns(),
    /** The step's position when it was logged; `null` if the routine did not have the step. */
    stepOrder: integer(),
    done: integer({ mode: 'boolean' }).notNull(),
    loggedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date, table.period, table.category] })],
);

export type StepLogRow = typeof stepLogs.$inferSelect;
