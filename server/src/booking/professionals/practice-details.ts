import { isDeepStrictEqual } from 'node:util';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { joinHealthPlanKeys } from './health-plans.js';

/** The fields that both the operator and the professional can set. */
export interface PracticeDetails {
  streetAddress: string | null;
  /** E.164. */
  practicePhone: string | null;
  feeCents: number | null;
  healthPlans: string[];
  biography: string | null;
  focusAreas: string[];
}
export type PracticeField = keyof PracticeDetails;

export const PRACTICE_LIMITS = {
  streetAddressLength: 160,
  biographyLength: 600,
  feeCents: 1_000_000,
  /** Of one health plan or focus area. */
  labelLength: 40,
  healthPlanCount: 30,
  focusAreaCount: 8,
};

interface PracticeColumns extends PracticeDetails {
  healthPlanKeys: string;
  replacedDetails: Partial<PracticeDetails>;
}

export const EMPTY_PRACTICE_COLUMNS: PracticeColumns = {
  streetAddress: null,
  practicePhone: null,
  feeCents: null,
  healthPlans: [],
  biography: null,
  focusAreas: [],
  healthPlanKeys: '',
  replacedDetails: {},
};

/** Returns a landline, mobile or toll-free number in E.164 format. */
export function normalizePracticePhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'BR', extract: false });
  return phone?.isValid() && !phone.ext ? phone.number : undefined;
}

function listChangedFields(stored: PracticeDetails, changes: Partial<PracticeDetails>) {
  return (Object.keys(changes) as PracticeField[]).filter(
    (field) => changes[field] !== undefined && !isDeepStrictEqual(changes[field], stored[field]),
  );
}

function pickFields(details: Partial<PracticeDetails>, fields: PracticeField[]) {
  const entries = fields.map((field) => [field, details[field]]);
  return Object.fromEntries(entries) as Partial<PracticeDetails>;
}

function applyChanges<Row extends PracticeColumns>(row: Row, changes: Partial<PracticeDetails>) {
  const healthPlanKeys = joinHealthPlanKeys(changes.healthPlans ?? row.healthPlans);
  return { ...row, ...changes, healthPlanKeys };
}

/** Applies the professional's `changes`, and records the operator's values that they replace. */
export function applyOwnDetails<Row extends PracticeColumns>(
  row: Row,
  changes: Partial<PracticeDetails>,
): Row {
  const fields = listChangedFields(row, changes);
  const replacedDetails = { ...pickFields(row, fields), ...row.replacedDetails };
  return { ...applyChanges(row, pickFields(changes, fields)), replacedDetails };
}

/**
 * Applies the operator's `cells`. A field that the professional edited changes only for a new
 * value: an empty cell, or the value that the professional replaced, puts it in `keptFields`.
 * `replacesOwnEdits` is for an operator who has seen the professional's values.
 */
export function applyImportedDetails<Row extends PracticeColumns>(
  row: Row,
  cells: Partial<PracticeDetails>,
  replacesOwnEdits = false,
): { row: Row; keptFields: PracticeField[] } {
  const isOutdated = (field: PracticeField) =>
    !replacesOwnEdits &&
    field in row.replacedDetails &&
    [row.replacedDetails[field], EMPTY_PRACTICE_COLUMNS[field]].some((value) =>
      isDeepStrictEqual(cells[field], value),
    );
  const changedFields = listChangedFields(row, cells);
  const appliedFields = changedFields.filter((field) => !isOutdated(field));
  const ownFields = (Object.keys(row.replacedDetails) as PracticeField[]).filter(
    (field) => !appliedFields.includes(field),
  );
  return {
    row: {
      ...applyChanges(row, pickFields(cells, appliedFields)),
      replacedDetails: pickFields(row.replacedDetails, ownFields),
    },
    keptFields: changedFields.filter(isOutdated),
  };
}
