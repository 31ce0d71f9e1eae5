import { type CellObject, read, SSF, type WorkSheet } from '@e965/xlsx';
import { checkWorkbookSize } from './check-workbook-size.js';
import { createFileError, ImportError } from './import-problems.js';
import type { TableRow } from './importer.js';

/** A stray cell in the last column must not widen its row to 16,384 cells. */
const MAX_COLUMN_COUNT = 500;

/** A spreadsheet keeps 15 significant digits. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** A number format that pads a code, such as 00000 or 000"-"00. */
const ZERO_PADDED_FORMAT = /^0[0\\"-]*0$/;
const TWO_DECIMALS_FORMAT = /0\.00(?!0)/;

export interface Sheet {
  name: string;
  rows: TableRow[];
}

const removeFloatError = (value: number) => Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));

function formatNumber(value: number, { z: format, f: formula }: CellObject, date1904: boolean) {
  const numberFormat = String(format ?? '');
  if (SSF.is_date(numberFormat)) return SSF.format('yyyy-mm-dd hh:mm:ss', value, { date1904 });
  if (Math.abs(value) >= 10 ** SIGNIFICANT_DIGIT_COUNT) return value.toExponential();
  if (Number.isInteger(value) && ZERO_PADDED_FORMAT.test(numberFormat)) {
    return SSF.format(numberFormat, value);
  }
  // A computed price such as 42,90 * 0,85 means the cents that the sheet shows.
  const isMoney = TWO_DECIMALS_FORMAT.test(numberFormat) && (formula || numberFormat.includes('$'));
  return isMoney
    ? (Math.round(removeFloatError(value * 100)) / 100).toFixed(2)
    : `${removeFloatError(value)}`;
}

/** The text that a CSV file would hold, without the effects of a locale or a narrow column. */
function formatCell(cell: CellObject | undefined, date1904: boolean): string {
  if (!cell) return '';
  // A formula that was never calculated must not read as an empty cell, which resets a value.
  if (cell.t === 'z' || cell.v === undefined) return cell.f ? '#N/A' : '';
  if (cell.t === 'e') return cell.w ?? '#N/A';
  return typeof cell.v === 'number' ? formatNumber(cell.v, cell, date1904) : String(cell.v);
}

/** A cell that is merged downwards, such as a brand, applies to each of its rows. */
function fillMergedCells({ '!data': data = [], '!merges': merges = [] }: WorkSheet): void {
  for (const { s: start, e: end } of merges) {
    const cell = data[start.r]?.[start.c];
    if (cell) data.slice(start.r, end.r + 1).forEach((row) => (row[start.c] = cell));
  }
}

function readRows(sheet: WorkSheet, date1904: boolean): TableRow[] {
  fillMergedCells(sheet);
  // `flatMap` skips the holes that empty rows leave.
  return (sheet['!data'] ?? []).flatMap((row, rowIndex) => {
    const cells = Array.from(row.slice(0, MAX_COLUMN_COUNT), (cell) => formatCell(cell, date1904));
    return cells.some(Boolean) ? { line: rowIndex + 1, cells } : [];
  });
}

/** The visible sheets of an .xlsx or .xls file. A formula gives its stored result, and never runs. */
export async function readWorkbook(bytes: Buffer, { isZip }: { isZip: boolean }): Promise<Sheet[]> {
  try {
    if (isZip) await checkWorkbookSize(bytes);
    const workbook = read(bytes, { dense: true, cellNF: true, cellHTML: false, sheetStubs: true });
    const date1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
    return workbook.SheetNames.flatMap((name, index) => {
      const sheet = workbook.Sheets[name];
      const isHidden = workbook.Workbook?.Sheets?.[index]?.Hidden;
      return sheet && !isHidden ? { name, rows: readRows(sheet, date1904) } : [];
    });
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw createFileError({
      code: 'unreadable_workbook',
      message: `The file is not an Excel workbook, is damaged or has a password. ${String(error)}`,
    });
  }
}
