import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns.js';
import { appointments } from '../appointments/appointments.tables.js';
import { professionals } from '../professionals/professionals.tables.js';

/** The professional rejects a review, and the operator removes a published one. */
export const REVIEW_STATUSES = ['pending', 'published', 'rejected', 'removed'] as const;

export const reviews = sqliteTable(
  'reviews',
  {
    id: createIdColumn(),
    professionalId: text()
      .notNull()
      .references(() => professionals.id, { onDelete: 'cascade' }),
    /** The only link to the patient; `null` once the review is anonymised. */
    appointmentId: text()
      .unique()
      .references(() => appointments.id, { onDelete: 'cascade' }),
    stars: integer().notNull(),
    text: text().notNull(),
    status: text({ enum: REVIEW_STATUSES }).notNull(),
    createdAt: createTimestampColumn(),
  },
  (table) => [
    index('reviews_professional_id_status').on(
      table.professionalId,
      table.status,
      table.createdAt,
      table.id,
    ),
  ],
);

export type ReviewRow = typeof reviews.$inferSelect;
