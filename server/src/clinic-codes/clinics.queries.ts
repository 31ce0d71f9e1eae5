import { normalizeText } from '../common/text/normalize-text.js';
import type { Database } from '../database/database.js';
import { type ClinicRow, clinics } from './clinics.tables.js';

/** Ignores case and accents. */
export function findClinicByName({ orm }: Database, name: string): ClinicRow | undefined {
  const rows = orm.select().from(clinics).all();
  return rows.find((row) => normalizeText(row.name) === normalizeText(name));
}

export function insertClinic({ orm }: Database, name: string): ClinicRow {
  return orm.insert(clinics).values({ name }).returning().get();
}
