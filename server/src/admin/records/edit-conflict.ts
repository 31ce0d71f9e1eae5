import { z } from 'zod';
import type { Database } from '../../database/database.js';
import type { FieldChange } from '../../operations/audit/audit.js';
import {
  compareCells,
  type RecordCells,
  type RecordList,
} from '../../operations/lists/record-list.js';
import { type FormValues, LIST_SEPARATOR } from '../http/posted-form.js';

/** A hidden field with the JSON of `getSnapshot` at the time that the form was rendered. */
export const SNAPSHOT_FIELD = 'snapshot';

export const STATUS_COLUMN = 'status';

export interface EditConflict {
  /** What someone else has saved since the form was rendered. */
  changes: FieldChange[];
  /** Those values, except in the fields that this user changed. */
  mergedValues: FormValues;
}

export function getSnapshot(database: Database, list: RecordList, record: unknown): RecordCells {
  return {
    ...list.toCells(database, record),
    [STATUS_COLUMN]: list.isRetired(record) ? 'Fora do app' : 'No app',
  };
}

function parseSnapshot(json = ''): RecordCells {
  try {
    return z.record(z.string(), z.string()).parse(JSON.parse(json));
  } catch {
    return {};
  }
}

/** A browser sends checkboxes in the page's order, which may differ from the stored one. */
const isSameSelection = (left = '', right = '') =>
  left.split(LIST_SEPARATOR).sort().join() === right.split(LIST_SEPARATOR).sort().join();

const CHECKBOX_COLUMNS = ['skin_types', 'concerns'];

/** `values` with the text of `cells` in each field that means the same. */
export function keepStoredOrder(values: FormValues, cells: RecordCells): FormValues {
  const columns = CHECKBOX_COLUMNS.filter(
    (column) => column in cells && isSameSelection(values[column], cells[column]),
  );
  return {
    ...values,
    ...Object.fromEntries(columns.map((column) => [column, cells[column] ?? ''])),
  };
}

export function findEditConflict(
  values: FormValues,
  current: RecordCells,
): EditConflict | undefined {
  const original = parseSnapshot(values[SNAPSHOT_FIELD]);
  const changes = compareCells(original, current);
  if (changes.length === 0) return undefined;
  const typedValues = keepStoredOrder(values, original);
  const adoptedValues = changes
    .filter(({ column, before }) => (typedValues[column] ?? '') === before)
    .map(({ column, after }) => [column, after]);
  return { changes, mergedValues: { ...typedValues, ...Object.fromEntries(adoptedValues) } };
}
