import type { Database } from '../database/database.js';
import { ImportError, type ImportProblem } from './import-problems.js';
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

function prepareImport<Row, Entity>(database: Database, plan: ImportPlan<Row, Entity>) {
  const summary = summarizePlan(plan);
  const changes = filterRows(plan.rows, 'created', 'updated').flatMap((row) => row.change ?? []);
  return { summary, saveChanges: plan.importer.prepareSave(database, changes) };
}

/** Saves every row or none. A plan that another write has outdated is made again first. */
export function applyImport<Row, Entity>(
  database: Database,
  plan: ImportPlan<Row, Entity>,
): ImportSummary {
  const preparedImport = prepareImport(database, plan);
  return database.runTransaction(() => {
    const isCurrent =
      plan.revision !== undefined && plan.revision === plan.importer.getRevision?.(database);
    const { summary, saveChanges } = isCurrent
      ? preparedImport
      : prepareImport(database, { ...plan, rows: planRows(database, plan) });
    saveChanges();
    return summary;
  });
}
