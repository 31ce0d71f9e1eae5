import type { z } from 'zod';
import type { CsvProblem } from './csv-errors.js';
import { type CsvRecord, parseCsvTable } from './parse-csv-table.js';

const MAX_QUOTED_VALUE_LENGTH = 80;

/**
 * One key per column. A cell reaches its schema as a trimmed string, as `null` when it is empty,
 * and as `undefined` when the file lacks the column. An optional column is therefore `.nullish()`.
 */
export type CsvRowSchema<Row> = z.ZodType<Row> & Pick<z.ZodObject, 'shape'>;

export interface CsvRows<Row> {
  rows: { line: number; row: Row }[];
  problems: CsvProblem[];
  /** Header names that the schema does not have. */
  ignoredColumns: string[];
}

type Cells = Record<string, string | null>;

function quoteValue(value: string): string {
  const isLong = value.length > MAX_QUOTED_VALUE_LENGTH;
  return JSON.stringify(isLong ? `${value.slice(0, MAX_QUOTED_VALUE_LENGTH)}...` : value);
}

function describeIssue(issue: z.core.$ZodIssue, cells: Cells, line: number): CsvProblem {
  const column = String(issue.path[0]);
  const value = cells[column];
  if (value) return { line, column, message: `${quoteValue(value)}: ${issue.message}` };
  return {
    line,
    column,
    message: issue.code === 'custom' ? issue.message : 'A value is required.',
  };
}

/** An unquoted delimiter inside a value, as in 128,29, pushes a cell past the last column. */
function findSurplusCell({ line, cells }: CsvRecord, columnCount: number): CsvProblem | undefined {
  const index = cells.findIndex((cell, cellIndex) => cellIndex >= columnCount && cell !== '');
  if (index === -1) return undefined;
  const message = `The header has only ${columnCount} columns. Put a value that contains the delimiter in double quotes.`;
  return { line, column: `${index + 1}`, message };
}

export function parseCsvRows<Row>(text: string, rowSchema: CsvRowSchema<Row>): CsvRows<Row> {
  const knownColumns = Object.keys(rowSchema.shape);
  const requiredColumns = knownColumns.filter(
    (column) => !rowSchema.shape[column].safeParse(undefined).success,
  );
  const { columnNames, records } = parseCsvTable(text, requiredColumns);
  if (records.length === 0) throw new Error('The file has no rows below its header.');
  const repeatedColumn = knownColumns.find(
    (column) => columnNames.indexOf(column) !== columnNames.lastIndexOf(column),
  );
  if (repeatedColumn) throw new Error(`The header has the column ${repeatedColumn} twice.`);

  const columnCount = columnNames.findLastIndex((name) => name !== '') + 1;
  const ignoredColumns = columnNames.filter((name) => name !== '' && !knownColumns.includes(name));
  const result: CsvRows<Row> = { rows: [], problems: [], ignoredColumns };

  for (const record of records) {
    const surplusCellProblem = findSurplusCell(record, columnCount);
    if (surplusCellProblem) {
      result.problems.push(surplusCellProblem);
      continue;
    }
    const { line } = record;
    const cells: Cells = Object.fromEntries(
      record.cells.map((cell, index) => [columnNames[index], cell || null]),
    );
    const { success, data, error } = rowSchema.safeParse(cells);
    if (success) result.rows.push({ line, row: data });
    else result.problems.push(...error.issues.map((issue) => describeIssue(issue, cells, line)));
  }
  return result;
}
