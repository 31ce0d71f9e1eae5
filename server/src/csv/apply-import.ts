import type { Database } from '../database/database.js';
import { ImportError, type ImportProblem } from './import-problems.js';
import type { RecordChange } from './importer.js';
import { type ImportPlan, type PlannedRow, planRows, type RowStatus } from './plan-import.js';

export interface ImportSummary {
  created: number;
  updated: number;
  unchanged: number;
  skipped: number;
  ignoredColumns: string[];
  notices: ImportProblem[];
}

const filterRows = <Entity>(rows: PlannedRow<Entity>[], ...statuses: RowStatus[]) =>
  rows.filter(({ status }) => statuses.includes(status));

/** What applying `plan` would do. Throws `ImportError` while a row is wrong or unconfirmed. */
export function summarizePlan<Row, Entity>({
  rows,
  table,
}: ImportPlan<Row, Entity>): ImportSummary {
  const listProblems = (status: RowStatus) =>
    filterRows(rows, status).flatMap((row) => row.problems);
  const [errors, confirmations] = [listProblems('error'), listProblems('needs_confirmation')];
  if (errors.length + confirmations.length > 0) throw new ImportError(errors, confirmations);
  return {
    created: filterRows(rows, 'created').length,
    updated: filterRows(rows, 'updated').length,
    unchanged: filterRows(rows, 'unchanged').length,
    skipped: filterRows(rows, 'skipped').length,
    ignoredColumns: table.ignoredColumns,
    notices: rows.flatMap((row) => row.notices),
  };
}

/** Computes what it can in advance. The returned function runs in the import's transaction. */
export type PrepareStep<Entity> = (rows: PlannedRow<Entity>[]) => (summary: ImportSummary) => void;

export function listChanges<Entity>(rows: PlannedRow<Entity>[]): RecordChange<Entity>[] {
  return filterRows(rows, 'created', 'updated').flatMap((row) => row.change ?? []);
}

/**
 * Saves every row or none. A plan that another write has outdated is made again first.
 * `prepareStep` receives the rows that are saved, and may throw to save none.
 */
export function applyImport<Row, Entity>(
  database: Database,
  plan: ImportPlan<Row, Entity>,
  prepareStep?: PrepareStep<Entity>,
): ImportSummary {
  function prepareImport(rows: PlannedRow<Entity>[]) {
    const runStep = prepareStep?.(rows);
    const summary = summarizePlan({ ...plan, rows });
    return {
      summary,
      runStep,
      saveChanges: plan.importer.prepareSave(database, listChanges(rows)),
    };
  }

  const preparedImport = prepareImport(plan.rows);
  return database.runTransaction(() => {
    const isCurrent =
      plan.revision !== undefined && plan.revision === plan.importer.getRevision?.(database);
    const { summary, runStep, saveChanges } = isCurrent
      ? preparedImport
      : prepareImport(planRows(database, plan));
    saveChanges();
    runStep?.(summary);
    return summary;
  });
}
