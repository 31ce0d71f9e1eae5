import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { createIdColumn } from '../../database/columns.js';
import { professionals } from '../professionals/professionals.tables.js';

const createProfessionalIdColumn = () =>
  text()
    .notNull()
    .references(() => professionals.id, { onDelete: 'cascade' });

export const slots = sqliteTable(
  'slots',
  {
    id: createIdColumn(),
    professionalId: createProfessionalIdColumn(),
    startsAt: text().notNull(),
    minutes: integer().notNull(),
    /** Whether the slot starts on one of `blockedDays`. The search reads only this column. */
    isBlocked: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    uniqueIndex('slots_professional_id_starts_at').on(table.professionalId, table.startsAt),
  ],
);

/** The dates, in the professional's time zone, on which no slot can be added or booked. */
export const blockedDays = sqliteTable(
  'blocked_days',
  { professionalId: createProfessionalIdColumn(), date: text().notNull() },
  (table) => [primaryKey({ columns: [table.professionalId, table.date] })],
);

export type SlotRow = typeof slots.$inferSelect;
export type NewSlotRow = Omit<SlotRow, 'isBlocked'>;
