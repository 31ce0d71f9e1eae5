import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import { findHeader, type Header, listRequiredColumns } from './find-header.js';
import {
  createFileError,
  ImportError,
  type ImportProblem,
  type ProblemDescription,
} from './import-problems.js';
import type { TableFormat, TableRow } from './importer.js';
import { applyValueMappings, type Cells, type ValueMapping } from './value-mappings.js';

export interface ParsedRow<Row> {
  line: number;
  /** By column, as the file has them. */
  cells: Cells;
  /** Absent when the row has errors or is skipped. */
  row?: Row;
  errors: ImportProblem[];
}

export interface ParsedTable<Row> {
  rows: ParsedRow<Row>[];
  /** The header names that are not read. */
  ignoredColumns: string[];
}

/** Also removes the invisible characters that text copied from a web page carries. */
function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .trim();
}

function getHeader<Row>(rows: TableRow[], format: TableFormat<Row>): Header {
  const header = findHeader(rows, format);
  if (!header) {
    const columns = listRequiredColumns(format);
    const message = `The file has no header with the columns ${columns.join(', ')}.`;
    throw createFileError({ code: 'no_header', message, parameters: { columns } });
  }
  const position = { line: header.line, value: null };
  const errors = header.missingColumns.map((column): ImportProblem => {
    const message = 'The header lacks this required column.';
    return { ...position, code: 'missing_column', column, message };
  });
  if (header.repeatedColumn) {
    const message = 'The header has this column twice.';
    errors.push({ ...position, code: 'repeated_column', column: header.repeatedColumn, message });
  }
  if (errors.length > 0) throw new ImportError(errors);
  return header;
}

function describeIssue(issue: z.core.$ZodIssue): ProblemDescription & { value?: string } {
  if (issue.code === 'custom') return issue.params as ProblemDescription;
  if (issue.code !== 'too_big') return { code: 'required', message: 'A value is required.' };
  const maxLength = Number(issue.maximum);
  const message = `Expected at most ${maxLength} characters.`;
  return { code: 'too_long', message, parameters: { maxLength } };
}

/** An unquoted delimiter inside a value, as in 128,29, pushes a cell past the last column. */
function findSurplusCell({ line, cells }: TableRow, header: Header): ImportProblem | undefined {
  const columnCount = header.cells.findLastIndex((cell) => cell !== '') + 1;
  const index = cells.findIndex((cell, cellIndex) => cellIndex >= columnCount && cell !== '');
  if (index === -1) return undefined;
  return {
    code: 'surplus_cell',
    line,
    column: `${index + 1}`,
    value: null,
    message: `The header has only ${columnCount} columns. Put a value that contains the delimiter in double quotes.`,
    parameters: { columnCount },
  };
}

function toCells({ cells }: TableRow, { columns }: Header): Cells {
  const entries = cells.map((cell, index) => [columns[index], cell || null]);
  return Object.fromEntries(entries.filter(([column]) => column));
}

/** Skips rows above the header, blank rows and repetitions of the header. */
export function parseRows<Row>(
  table: TableRow[],
  format: TableFormat<Row>,
  mappings: ValueMapping[] = [],
): ParsedTable<Row> {
  const cleanRows = table.map(({ line, cells }) => ({ line, cells: cells.map(cleanCell) }));
  const header = getHeader(cleanRows, format);
  const dataRows = cleanRows.filter(
    ({ line, cells }) =>
      line > header.line && cells.some(Boolean) && !isDeepStrictEqual(cells, header.cells),
  );
  if (dataRows.length === 0) {
    throw createFileError({ code: 'no_rows', message: 'The file has no rows below its header.' });
  }

  const requiredColumns = listRequiredColumns(format);
  const rows = dataRows.map((tableRow): ParsedRow<Row> => {
    const { line } = tableRow;
    const cells = toCells(tableRow, header);
    const surplusCellError = findSurplusCell(tableRow, header);
    if (surplusCellError) return { line, cells, errors: [surplusCellError] };
    const mappedCells = applyValueMappings(cells, mappings, requiredColumns);
    if (!mappedCells) return { line, cells, errors: [] };

    const { data, error } = format.rowSchema.safeParse(mappedCells);
    const errors = (error?.issues ?? []).map((issue) => {
      const column = String(issue.path[0]);
      return { line, column, value: mappedCells[column] ?? null, ...describeIssue(issue) };
    });
    return { line, cells, row: data, errors };
  });
  const ignoredColumns = header.cells.filter((name, index) => name && !header.columns[index]);
  return { rows, ignoredColumns };
}
