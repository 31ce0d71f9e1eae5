import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { createIdColumn } from '../../database/columns.js';
import { professionals } from '../professionals/professionals.tables.js';

export const slots = sqliteTable(
  'slots',
  {
    id: createIdColumn(),
    professionalId: text()
      .notNull()
      .references(() => professionals.id, { onDelete: 'cascade' }),
    startsAt: text().notNull(),
    minutes: integer().notNull(),
  },
  (table) => [
    uniqueIndex('slots_professional_id_starts_at').on(table.professionalId, table.startsAt),
  ],
);

export type SlotRow = typeof slots.$inferSelect;
