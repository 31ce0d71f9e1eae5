import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../database/database.js';
import { normalizeChoice } from './cell-schemas.js';
import { CellError, type CellProblem, type ImportProblem } from './import-problems.js';
import type { Importer, RecordChange, RowChange, TableRow } from './importer.js';
import { type ParsedRow, type ParsedTable, parseRows } from './parse-rows.js';
import type { ValueMapping } from './value-mappings.js';

export interface ImportDecisions {
  confirmedLines?: number[] | 'all';
  skippedLines?: number[];
  valueMappings?: ValueMapping[];
}

export type RowStatus =
  'created' | 'updated' | 'unchanged' | 'skipped' | 'error' | 'needs_confirmation';

export interface PlannedRow<Entity> {
  line: number;
  status: RowStatus;
  /** The errors, or the doubts to confirm. */
  problems: ImportProblem[];
  notices: ImportProblem[];
  change?: RecordChange<Entity>;
}

export interface UnknownValue {
  column: string;
  value: string;
  options: string[];
  lines: number[];
}

/** What an import would do. Making one writes nothing and takes no lock. */
export interface ImportPlan<Row, Entity> {
  rows: PlannedRow<Entity>[];
  table: ParsedTable<Row>;
  importer: Importer<Row, Entity>;
  decisions: ImportDecisions;
  revision: number | undefined;
}

function planRow<Row, Entity>(
  { line, cells }: ParsedRow<Row>,
  planChange: () => RowChange<Entity>,
  isConfirmed: boolean,
): PlannedRow<Entity> {
  const locate = (problem: CellProblem) => ({
    line,
    value: cells[problem.column] ?? null,
    ...problem,
  });
  try {
    const { confirmations = [], notices = [], ...change } = planChange();
    const plannedRow = { line, change, notices: notices.map(locate) };
    if (confirmations.length > 0 && !isConfirmed) {
      return { ...plannedRow, status: 'needs_confirmation', problems: confirmations.map(locate) };
    }
    const status = isDeepStrictEqual(change.record, change.stored) ? 'unchanged' : 'updated';
    return { ...plannedRow, status: change.stored ? status : 'created', problems: [] };
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    return { line, status: 'error', problems: [locate(error.problem)], notices: [] };
  }
}

function createRepeatedRecordError(column: string, earlierLine: number): CellError {
  const message = `Line ${earlierLine} gives other values for the same record.`;
  return new CellError({ code: 'repeated_record', column, message, parameters: { earlierLine } });
}

/** Compares parsed rows with the database. A row that repeats an earlier one exactly is dropped. */
export function planRows<Row, Entity>(
  database: Database,
  { table, importer, decisions }: Omit<ImportPlan<Row, Entity>, 'rows' | 'revision'>,
): PlannedRow<Entity>[] {
  const planChange = importer.createRowPlanner(database);
  const rowsByKey = new Map<string, ParsedRow<Row>>();
  const confirmedLines = new Set(
    decisions.confirmedLines === 'all'
      ? table.rows.map(({ line }) => line)
      : decisions.confirmedLines,
  );
  const skippedLines = new Set(decisions.skippedLines);

  return table.rows.flatMap((parsedRow): PlannedRow<Entity> | [] => {
    const { line, row, errors } = parsedRow;
    if (skippedLines.has(line)) return { line, status: 'skipped', problems: [], notices: [] };
    if (row === undefined) {
      return {
        line,
        status: errors.length > 0 ? 'error' : 'skipped',
        problems: errors,
        notices: [],
      };
    }
    const key = importer.getRowKey(row);
    const earlierRow = rowsByKey.get(key);
    if (earlierRow && isDeepStrictEqual(earlierRow.row, row)) return [];
    if (!earlierRow) rowsByKey.set(key, parsedRow);
    const planOrReject = () => {
      if (earlierRow) throw createRepeatedRecordError(importer.keyColumn, earlierRow.line);
      return planChange(row);
    };
    return planRow(parsedRow, planOrReject, confirmedLines.has(line));
  });
}

/** Throws `ImportError` only when the table has no usable header or no rows. */
export function planImport<Row, Entity>(
  database: Database,
  importer: Importer<Row, Entity>,
  tableRows: TableRow[],
  decisions: ImportDecisions = {},
): ImportPlan<Row, Entity> {
  const table = parseRows(tableRows, importer, decisions.valueMappings);
  // Read before the rows, so that a write during planning makes the plan outdated.
  const revision = importer.getRevision?.(database);
  const input = { table, importer, decisions };
  return { ...input, revision, rows: planRows(database, input) };
}

/** Each value that the operator can map or skip, once, with the lines that hold it. */
export function listUnknownValues(errors: ImportProblem[]): UnknownValue[] {
  const valuesByKey = new Map<string, UnknownValue>();
  for (const { code, line, column, value, parameters } of errors) {
    if (code !== 'unknown_value' || line === null || column === null || value === null) continue;
    const key = `${column}:${normalizeChoice(value)}`;
    const options = parameters?.options as string[];
    const unknownValue = valuesByKey.get(key) ?? { column, value, options, lines: [] };
    unknownValue.lines.push(line);
    valuesByKey.set(key, unknownValue);
  }
  return [...valuesByKey.values()];
}
