import { randomUUID } from 'node:crypto';
import type { CellProblem, ProblemCode } from '../../csv/import-problems.js';
import type { Importer, RecordChange } from '../../csv/importer.js';
import {
  applyImportedDetails,
  EMPTY_PRACTICE_COLUMNS,
  type PracticeField,
} from '../professionals/practice-details.js';
import {
  PROFESSIONAL_COLUMN_ALIASES,
  type ProfessionalImportRow,
  professionalRowSchema,
} from './professional-row.schema.js';
import {
  findProfessionalByPhone,
  prepareProfessionalUpsert,
} from '../professionals/professionals.queries.js';
import type { ProfessionalRow } from '../professionals/professionals.tables.js';
import { requiresRqe } from '../professionals/specialties.js';
import { PRACTICE_COLUMNS, toPracticeDetails } from './practice-cells.js';
import { applyTimeZoneChange } from './time-zone-change.js';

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

function listNotices(
  row: ProfessionalImportRow,
  { record, stored }: RecordChange<ProfessionalRow>,
  keptFields: PracticeField[],
): CellProblem[] {
  const { name, phone } = row;
  const notices: CellProblem[] = [];
  const addNotice = (code: ProblemCode, column: string, text: string) =>
    notices.push({ code, column, message: `${name} ${text}`, parameters: { name } });

  if (record.specialty !== row.specialty) {
    addNotice(
      'specialty_without_rqe',
      'specialty',
      'has no rqe, so the specialty is general_medicine.',
    );
  }
  if (record.retiredAt !== null) {
    addNotice(
      'stays_retired',
      'phone',
      `stays retired until you run restore-professional ${phone}.`,
    );
  }
  for (const field of keptFields) {
    addNotice(
      'own_edit_kept',
      PRACTICE_COLUMNS[field],
      'edited this in the app, and that value stays.',
    );
  }
  if (stored && record.timeZone !== stored.timeZone) {
    addNotice(
      'time_zone_changed',
      'time_zone',
      `moves to ${record.timeZone}. Existing slots keep their instants.`,
    );
  }
  if (
    stored?.streetAddress &&
    record.streetAddress === stored.streetAddress &&
    record.city !== stored.city
  ) {
    addNotice('street_address_kept', 'city', 'changes city and keeps the street address.');
  }
  return notices;
}

/** See `applyImportedDetails` for `replacesOwnEdits`. */
export const createProfessionalsImporter = ({ replacesOwnEdits = false } = {}): Importer<
  ProfessionalImportRow,
  ProfessionalRow
> => ({
  rowSchema: professionalRowSchema,
  columnAliases: PROFESSIONAL_COLUMN_ALIASES,
  keyColumn: 'phone',
  getRowKey: (row) => row.phone,

  createRowPlanner: (database) => (row) => {
    const stored = findProfessionalByPhone(database, row.phone);
    const merged = applyImportedDetails(
      mergeProfessional(row, stored),
      toPracticeDetails(row),
      replacesOwnEdits,
    );
    const change = { record: merged.row, stored };
    return { ...change, notices: listNotices(row, change, merged.keptFields) };
  },

  prepareSave(database, changes) {
    const upsertProfessional = prepareProfessionalUpsert(database);
    return () => {
      for (const { record, stored } of changes) {
        upsertProfessional(record);
        if (stored && stored.timeZone !== record.timeZone) {
          applyTimeZoneChange(database, record.id, record.timeZone);
        }
      }
    };
  },
});

export const professionalsImporter = createProfessionalsImporter();
