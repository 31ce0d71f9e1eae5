import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns.js';
import { createUserIdColumn } from '../users/users.tables.js';
import { FAMILY_EVENT_KINDS } from './family-event-kinds.js';

/** The history that a minor and the linked guardian both see. */
export const familyEvents = sqliteTable(
  'family_events',
  {
    id: createIdColumn(),
    /** The minor. */
    userId: createUserIdColumn(),
    kind: text({ enum: FAMILY_EVENT_KINDS }).notNull(),
    professionalName: text(),
    minuteCount: integer(),
    /** By the audience of `kind`. */
    isSeen: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: createTimestampColumn(),
  },
  (table) => [
    index('family_events_user_id_created_at').on(table.userId, table.createdAt),
    index('family_events_created_at').on(table.createdAt),
  ],
);

export type FamilyEventRow = typeof familyEvents.$inferSelect;

export type NewFamilyEvent = typeof familyEvents.$inferInsert;
