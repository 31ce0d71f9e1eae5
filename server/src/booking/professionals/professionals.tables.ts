import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createIdColumn } from '../../database/columns.js';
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
  },
  (table) => [
    // Covers every column that the search reads.
    index('professionals_search')
      .on(table.lat, table.lng, table.specialty, table.ratingAvg, table.id)
      .where(sql`retired_at is null`),
  ],
);

export type ProfessionalRow = typeof professionals.$inferSelect;
export type NewProfessional = typeof professionals.$inferInsert;
