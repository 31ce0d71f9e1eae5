import { randomUUID } from 'node:crypto';
import type { CsvImport } from '../../csv/run-csv-import.js';
import { EMPTY_PRACTICE_COLUMNS } from './practice-details.js';
import { type ProfessionalImportRow, professionalRowSchema } from './professional-row.schema.js';
import { findProfessionalByPhone, prepareProfessionalUpsert } from './professionals.queries.js';
import type { ProfessionalRow } from './professionals.tables.js';
import { requiresRqe } from './specialties.js';

/** An optional column that the file lacks keeps its stored value. */
function mergeProfessional(row: ProfessionalImportRow, stored: ProfessionalRow | undefined) {
  const { phone, name, registration, city, lat, lng } = row;
  const rqe = row.rqe === undefined ? (stored?.rqe ?? null) : row.rqe;
  const keepsTimeZone = row.time_zone === undefined && stored?.city === city.name;
  return {
    ...(stored ?? EMPTY_PRACTICE_COLUMNS),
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
      const upsertProfessional = prepareProfessionalUpsert(database);

      return (row) => {
        const stored = findProfessionalByPhone(database, row.phone);
        const professional = mergeProfessional(row, stored);
        if (professional.specialty !== row.specialty) {
          warn(
            `${row.name} has no rqe, so the specialty is general_medicine, not ${row.specialty}.`,
          );
        }
        if (professional.retiredAt !== null) {
          warn(`${row.name} stays retired until you run restore-professional ${row.phone}.`);
        }
        return upsertProfessional(professional, stored);
      };
    },
  };
}
