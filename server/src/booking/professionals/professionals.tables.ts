import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createIdColumn } from '../../database/columns.js';
import type { PracticeDetails } from './practice-details.js';
import { SPECIALTIES } from './specialties.js';

export const professionals = sqliteTable(
  'professionals',
  {
    id: createIdColumn(),
    /** The account that has verified this phone is the professional's. */
    phone: text().notNull().unique(),
    name: text().notNull(),
    specialty: text({ enum: SPECIALTIES }).notNull(),
    registration: text().notNull(),
    rqe: text(),
    /** "Name, UF". */
    city: text().notNull(),
    addressArea: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    /** An IANA name, such as America/Recife. */
    timeZone: text().notNull(),
    /** Of published reviews; `null` while there is none. */
    ratingAvg: real(),
    ratingCount: integer().notNull().default(0),
    retiredAt: text(),
    streetAddress: text(),
    practicePhone: text(),
    feeCents: integer(),
    healthPlans: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** `joinHealthPlanKeys(healthPlans)`, which the search filters by. */
    healthPlanKeys: text().notNull().default(''),
    biography: text(),
    focusAreas: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** The operator's value of each field that the professional has edited since. */
    replacedDetails: text({ mode: 'json' }).$type<Partial<PracticeDetails>>().notNull().default({}),
  },
  (table) => [
    // Covers every column that the search reads.
    index('professionals_search')
      .on(table.lat, table.lng, table.specialty, table.ratingAvg, table.id, table.healthPlanKeys)
      .where(sql`retired_at is null`),
  ],
);

export type ProfessionalRow = typeof professionals.$inferSelect;
export type NewProfessional = typeof professionals.$inferInsert;
