import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from '../accounts/users/users.tables.js';
import { createIdColumn } from '../database/columns.js';
import { createStepKeyColumns } from './routines.tables.js';

/** When each step was due, kept so that adherence stays right after the routine changes. */
export const stepSchedules = sqliteTable(
  'step_schedules',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    ...createStepKeyColumns(),
    weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
    startDate: text().notNull(),
    /** Exclusive; `null` while the step is in the routine. */
    endDate: text(),
  },
  (table) => [index('step_schedules_user_id').on(table.userId, table.endDate)],
);

export type StepScheduleRow = typeof stepSchedules.$inferSelect;
