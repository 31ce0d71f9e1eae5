import { randomUUID } from 'node:crypto';
import type { CellProblem } from '../../csv/import-problems.js';
import type { Importer } from '../../csv/importer.js';
import { EMPTY_PRACTICE_COLUMNS } from './practice-details.js';
import {
  PROFESSIONAL_COLUMN_ALIASES,
  type ProfessionalImportRow,
  professionalRowSchema,
} from './professional-row.schema.js';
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

function listNotices(row: ProfessionalImportRow, professional: ProfessionalRow): CellProblem[] {
  const { name, phone } = row;
  const notices: CellProblem[] = [];
  if (professional.specialty !== row.specialty) {
    const message = `${name} has no rqe, so the specialty is general_medicine.`;
    notices.push({
      code: 'specialty_without_rqe',
      column: 'specialty',
      message,
      parameters: { name },
    });
  }
  if (professional.retiredAt !== null) {
    const message = `${name} stays retired until you run restore-professional ${phone}.`;
    notices.push({ code: 'stays_retired', column: 'phone', message, parameters: { name } });
  }
  return notices;
}

export const professionalsImporter: Importer<ProfessionalImportRow, ProfessionalRow> = {
  rowSchema: professionalRowSchema,
  columnAliases: PROFESSIONAL_COLUMN_ALIASES,
  keyColumn: 'phone',
  getRowKey: (row) => row.phone,

  createRowPlanner: (database) => (row) => {
    const stored = findProfessionalByPhone(database, row.phone);
    const record = mergeProfessional(row, stored);
    return { record, stored, notices: listNotices(row, record) };
  },

  prepareSave(database, changes) {
    const upsertProfessional = prepareProfessionalUpsert(database);
    return () => changes.forEach(({ record }) => upsertProfessional(record));
  },
};
