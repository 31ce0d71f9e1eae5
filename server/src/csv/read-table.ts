import { findHeader } from './find-header.js';
import { createFileError } from './import-problems.js';
import type { TableFormat, TableRow } from './importer.js';
import { parseCsvTable } from './parse-csv-table.js';
import { decodeCsvBytes } from './read-csv-text.js';
import type { Sheet } from './read-workbook.js';

const ZIP_SIGNATURE = '504b0304';
/** An .xls file, or an .xlsx file with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export interface Table {
  rows: TableRow[];
  /** `null` for a CSV file. */
  sheetName: string | null;
  /** The sheets whose header suits the format, the closest first. */
  candidateSheetNames: string[];
}

interface ReadOptions {
  /** Defaults to the first candidate. */
  sheetName?: string;
  maxRowCount?: number;
}

function checkRowCount(rowCount: number, maxRowCount: number | undefined): void {
  if (maxRowCount === undefined || rowCount <= maxRowCount) return;
  const message = `The file has over ${maxRowCount} rows. Split it into smaller files.`;
  throw createFileError({ code: 'too_many_rows', message, parameters: { maxRowCount } });
}

function listCandidateSheets<Row>(sheets: Sheet[], format: TableFormat<Row>): Sheet[] {
  const matches = sheets.flatMap((sheet) => {
    const header = findHeader(sheet.rows, format);
    if (!header) return [];
    const unreadCount = header.columns.filter((column) => !column).length;
    return { sheet, missingCount: header.missingColumns.length, unreadCount };
  });
  const lowestMissingCount = Math.min(...matches.map(({ missingCount }) => missingCount));
  return matches
    .filter(({ missingCount }) => missingCount === lowestMissingCount)
    .sort((left, right) => left.unreadCount - right.unreadCount)
    .map(({ sheet }) => sheet);
}

/** Reads a CSV file or one sheet of an Excel workbook. The content decides which, not the name. */
export async function readTable<Row>(
  bytes: Buffer,
  format: TableFormat<Row>,
  { sheetName, maxRowCount }: ReadOptions = {},
): Promise<Table> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature !== ZIP_SIGNATURE && signature !== COMPOUND_FILE_SIGNATURE) {
    const text = decodeCsvBytes(bytes);
    if (maxRowCount) checkRowCount(text.split(/\r*\n|\r/, maxRowCount + 1).length, maxRowCount);
    return { rows: parseCsvTable(text, format), sheetName: null, candidateSheetNames: [] };
  }

  // Loading the library would slow the start of every command.
  const { readWorkbook } = await import('./read-workbook.js');
  const sheets = await readWorkbook(bytes, { isZip: signature === ZIP_SIGNATURE });
  const candidates = listCandidateSheets(sheets, format);
  const sheet = sheetName ? sheets.find(({ name }) => name === sheetName) : candidates[0];
  if (sheetName && !sheet) {
    const message = `The workbook has no visible sheet named ${sheetName}.`;
    throw createFileError({ code: 'unknown_sheet', message });
  }
  const rows = sheet?.rows ?? [];
  checkRowCount(rows.length, maxRowCount);
  return {
    rows,
    sheetName: sheet?.name ?? null,
    candidateSheetNames: candidates.map(({ name }) => name),
  };
}
