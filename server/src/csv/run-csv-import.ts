import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../database/database.js';
import { CellError, CsvFileError, type CsvProblem } from './csv-errors.js';
import { type CsvRows, type CsvRowSchema, parseCsvRows } from './parse-csv-rows.js';

type RowOutcome = 'created' | 'updated' | 'unchanged';

export interface CsvImport<Row> {
  rowSchema: CsvRowSchema<Row>;
  /** The column that an error about a repeated key names. */
  keyColumn: string;
  /** Identifies the record that a row creates or updates. */
  getRowKey(row: Row): string;
  /** Called inside the transaction. The writer upserts one row, or throws `CellError`. */
  createRowWriter(database: Database): (row: Row) => RowOutcome;
}

type ImportSummary = Record<RowOutcome, number> & { ignoredColumns: string[] };

class DryRunRollback extends Error {}

function writeRows<Row>(database: Database, csvImport: CsvImport<Row>, rows: CsvRows<Row>['rows']) {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const problems: CsvProblem[] = [];
  const writeRow = csvImport.createRowWriter(database);
  const rowsByKey = new Map<string, (typeof rows)[number]>();

  for (const { line, row } of rows) {
    const key = csvImport.getRowKey(row);
    const earlier = rowsByKey.get(key);
    if (earlier && !isDeepStrictEqual(earlier.row, row)) {
      const message = `Line ${earlier.line} gives other values for the same record.`;
      problems.push({ line, column: csvImport.keyColumn, message });
    }
    if (earlier) continue;

    rowsByKey.set(key, { line, row });
    try {
      counts[writeRow(row)] += 1;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems.push({ line, column: error.column, message: error.message });
    }
  }
  return { counts, problems };
}

/** Imports every row of `text`, or none: any problem throws a `CsvFileError` that lists them all. */
export function runCsvImport<Row>(
  database: Database,
  csvImport: CsvImport<Row>,
  text: string,
  { isDryRun = false } = {},
): ImportSummary {
  const { rows, problems, ignoredColumns } = parseCsvRows(text, csvImport.rowSchema);
  const summary = { created: 0, updated: 0, unchanged: 0, ignoredColumns };
  try {
    database.runTransaction(() => {
      const result = writeRows(database, csvImport, rows);
      const allProblems = [...problems, ...result.problems];
      if (allProblems.length > 0) throw new CsvFileError(allProblems);
      Object.assign(summary, result.counts);
      if (isDryRun) throw new DryRunRollback();
    });
  } catch (error) {
    if (!(error instanceof DryRunRollback)) throw error;
  }
  return summary;
}
