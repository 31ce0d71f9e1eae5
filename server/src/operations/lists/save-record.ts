import { hashText } from '../../common/text/hash-text.js';
import { applyImport } from '../../csv/apply-import.js';
import type { ImportProblem } from '../../csv/import-problems.js';
import { planImport } from '../../csv/plan-import.js';
import type { Database } from '../../database/database.js';
import type { ActorId } from '../audit/audit.js';
import { recordAudit } from '../audit/audit.queries.js';
import { compareCells, type RecordCells, type RecordList } from './record-list.js';

/** Thrown to roll back a form's record. With only `doubts`, the user may confirm them and save. */
export class RecordRejectedError extends Error {
  constructor(
    readonly errors: ImportProblem[],
    readonly doubts: ImportProblem[] = [],
  ) {
    super([...errors, ...doubts].map(({ message }) => message).join(' '));
  }
}

interface RecordEdit {
  /** `undefined` creates a record. */
  stored: unknown;
  cells: RecordCells;
  /** The `getDoubtKey` of each doubt that the user has accepted. */
  confirmedDoubtKeys: string[];
  actorId: ActorId;
}

/** It includes the value, so that a confirmation does not pass to a value that is typed later. */
export const getDoubtKey = ({ code, column, value }: ImportProblem) =>
  hashText(`${code}:${column}:${value}`);

/** A form is a table of one row, so it has exactly the rules of an import. */
function planRecord(database: Database, list: RecordList, cells: RecordCells, isConfirmed = false) {
  const table = [
    { line: 1, cells: Object.keys(cells) },
    { line: 2, cells: Object.values(cells) },
  ];
  const importer = list.formImporter ?? list.importer;
  const plan = planImport(database, importer, table, { confirmedLines: isConfirmed ? 'all' : [] });
  const [row] = plan.rows;
  if (!row?.change) throw new RecordRejectedError(row?.problems ?? []);
  return { plan, row, change: row.change };
}

function createKeyProblem(
  list: RecordList,
  cells: RecordCells,
  code: 'key_in_use' | 'key_changed',
): ImportProblem {
  const column = list.importer.keyColumn;
  const message =
    code === 'key_in_use' ? `Another record has this ${column}.` : `The ${column} changes.`;
  return { code, line: null, column, value: cells[column] ?? null, message };
}

/** Rejects a key that another record has, and moves `stored` to a new one. Returns the doubts. */
function applyKey(
  database: Database,
  list: RecordList,
  { stored, cells }: RecordEdit,
): ImportProblem[] {
  const { change } = planRecord(database, list, cells);
  const getId = (record: unknown) => record && list.toSubject(database, record).recordId;
  if (change.stored && getId(change.stored) !== getId(stored)) {
    throw new RecordRejectedError([createKeyProblem(list, cells, 'key_in_use')]);
  }
  if (!stored || change.stored || !list.changeKey) return [];
  list.changeKey(database, stored, change.record);
  return [createKeyProblem(list, cells, 'key_changed')];
}

/** The notices that the record had before the edit, which the user is not asked about again. */
function listKnownNoticeCodes(database: Database, list: RecordList, storedCells?: RecordCells) {
  try {
    return storedCells
      ? planRecord(database, list, storedCells).row.notices.map(({ code }) => code)
      : [];
  } catch (error) {
    // A record from an earlier release may break today's rules, and must stay editable.
    if (error instanceof RecordRejectedError) return [];
    throw error;
  }
}

/** Returns the saved record. `applyImport` may plan again, which gives a new record another id. */
function applyRecord(database: Database, list: RecordList, cells: RecordCells): unknown {
  let record: unknown;
  applyImport(database, planRecord(database, list, cells, true).plan, ([row]) => () => {
    record = row?.change?.record;
  });
  return record;
}

/** Creates or updates one record, and returns its id. Throws `RecordRejectedError` to save nothing. */
export function saveRecord(database: Database, list: RecordList, edit: RecordEdit): string {
  const { stored, cells, confirmedDoubtKeys, actorId } = edit;
  return database.runTransaction(() => {
    const storedCells = stored ? list.toCells(database, stored) : undefined;
    const knownNoticeCodes = listKnownNoticeCodes(database, list, storedCells);
    const keyDoubts = applyKey(database, list, edit);
    const { row } = planRecord(database, list, cells);
    const newNotices = row.notices.filter(({ code }) => !knownNoticeCodes.includes(code));
    const doubts = [...keyDoubts, ...row.problems, ...newNotices];
    if (doubts.some((doubt) => !confirmedDoubtKeys.includes(getDoubtKey(doubt)))) {
      throw new RecordRejectedError([], doubts);
    }

    const record = applyRecord(database, list, cells);
    const subject = list.toSubject(database, record);
    const changes = storedCells ? compareCells(storedCells, list.toCells(database, record)) : [];
    const isRestored = Boolean(stored) && list.isRetired(stored) && !list.isRetired(record);
    if (!stored || isRestored || changes.length > 0) {
      const action = !stored ? 'created' : isRestored ? 'restored' : 'updated';
      recordAudit(database, actorId, { topic: list.name, action }, [{ ...subject, changes }]);
    }
    return subject.recordId;
  });
}
