import { randomUUID } from 'node:crypto';
import type { CsvImport } from '../../csv/run-csv-import.js';
import { prepareUpsert } from '../../database/prepare-upsert.js';
import { type ProfessionalImportRow, professionalRowSchema } from './professional-row.schema.js';
import { type ProfessionalRow, professionals } from './professionals.tables.js';
import { requiresRqe } from './specialties.js';

/** An optional column that the file lacks keeps its stored value. */
function toListing(row: ProfessionalImportRow, stored: ProfessionalRow | undefined) {
  const { phone, name, registration, city, lat, lng } = row;
  const rqe = row.rqe === undefined ? (stored?.rqe ?? null) : row.rqe;
  const keepsTimeZone = row.time_zone === undefined && stored?.city === city.name;
  return {
    id: stored?.id ?? randomUUID(),
    phone,
    name,
    specialty: requiresRqe(row.specialty) && rqe === null ? 'general_medicine' : row.specialty,
    registration,
    rqe,
    city: city.name,
    addressArea: row.address_area,
    lat,
    lng,
    timeZone: keepsTimeZone ? stored.timeZone : (row.time_zone ?? city.timeZone),
    ratingAvg: stored?.ratingAvg ?? null,
    ratingCount: stored?.ratingCount ?? 0,
    retiredAt: stored?.retiredAt ?? null,
  } satisfies ProfessionalRow;
}

/** `warn` receives a sentence about each row that will not be shown as the file describes it. */
export function createProfessionalsImport(
  warn: (message: string) => void,
): CsvImport<ProfessionalImportRow> {
  return {
    rowSchema: professionalRowSchema,
    keyColumn: 'phone',
    getRowKey: (row) => row.phone,

    createRowWriter(database) {
      const upsert = prepareUpsert(database, professionals, [professionals.id]);
      const storedRows = database.orm.select().from(professionals).all();
      const storedByPhone = new Map(storedRows.map((stored) => [stored.phone, stored]));

      return (row) => {
        const stored = storedByPhone.get(row.phone);
        const listing = toListing(row, stored);
        if (listing.specialty !== row.specialty) {
          warn(
            `${row.name} has no rqe, so the specialty is general_medicine, not ${row.specialty}.`,
          );
        }
        if (listing.retiredAt !== null) {
          warn(`${row.name} stays retired until you run restore-professional ${row.phone}.`);
        }
        return upsert(listing, stored);
      };
    },
  };
}
