import { applyImport, type ImportSummary, listChanges } from '../../csv/apply-import.js';
import type { RecordChange } from '../../csv/importer.js';
import type { ImportPlan, PlannedRow } from '../../csv/plan-import.js';
import type { Database } from '../../database/database.js';
import type { ActorId, AuditSubject, FieldChange } from '../audit/audit.js';
import { recordAudit } from '../audit/audit.queries.js';
import { compareCells, type RecordList } from './record-list.js';

interface ImportOptions {
  actorId: ActorId;
  fileName: string;
  /** The id of the import's audit entry. */
  entryId?: string;
  /** Receives the rows that are about to be saved, and may throw to save none. */
  checkRows?(rows: PlannedRow<unknown>[]): void;
}

/** The cells that differ from the stored record's. A new record has none. */
export function listFieldChanges(
  database: Database,
  list: RecordList,
  change: RecordChange<unknown>,
): FieldChange[] {
  const { record, stored } = change;
  return stored ? compareCells(list.toCells(database, stored), list.toCells(database, record)) : [];
}

/** A weekly check dates every offer, which would add a row for each to the log. */
const isOnlyDated = ({ changes = [] }: AuditSubject) =>
  changes.length === 1 && changes[0]?.column === 'checked_at';

/** Saves every row of `plan` or none, and records each change in the audit log. */
export function importRecords(
  database: Database,
  list: RecordList,
  plan: ImportPlan<unknown, unknown>,
  { actorId, fileName, entryId, checkRows }: ImportOptions,
): ImportSummary {
  return applyImport(database, plan, (rows) => {
    checkRows?.(rows);
    const subjects = listChanges(rows)
      .map((change) => ({
        ...list.toSubject(database, change.record),
        changes: listFieldChanges(database, list, change),
      }))
      .filter((subject) => !isOnlyDated(subject));

    return ({ created, updated, unchanged, skipped }) => {
      // An entry outlives a professional's account, and the name of a file may be theirs.
      const keptFileName = list.name === 'professionals' ? null : fileName;
      const importTotals = { fileName: keptFileName, created, updated, unchanged, skipped };
      const entry = { id: entryId, topic: list.name, action: 'imported' as const, importTotals };
      recordAudit(database, actorId, entry, subjects);
    };
  });
}
