import Papa from 'papaparse';
import { normalizeText } from '../common/text/normalize-text.js';
import { CsvFileError } from './csv-errors.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 50;

export interface CsvRecord {
  line: number;
  cells: string[];
}

interface CsvTable {
  /** Normalised: "Skin Types" is `skin_types`. */
  columnNames: string[];
  records: CsvRecord[];
}

function normalizeColumnName(cell: string): string {
  return normalizeText(cell).replace(/[ -]+/g, '_');
}

/** Also removes the invisible characters that text copied from a web page carries. */
function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .trim();
}

/** `rowLimit` 0 reads every row. */
function parseRecords(text: string, delimiter: string, rowLimit = 0) {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: rowLimit,
  });
  let nextLine = 1;
  const records = data.map((cells): CsvRecord => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells: cells.map(cleanCell) };
  });
  return { records, errors };
}

/** The header is the row, under any delimiter, that names the most required columns. */
function findHeader(text: string, requiredColumns: string[]) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRecords(text, delimiter, HEADER_SEARCH_ROW_COUNT).records.map(({ line, cells }) => {
      const columnNames = cells.map(normalizeColumnName);
      const missingColumns = requiredColumns.filter((column) => !columnNames.includes(column));
      return { delimiter, line, columnNames, missingColumns };
    }),
  );
  const [header] = candidates.sort(
    (left, right) => left.missingColumns.length - right.missingColumns.length,
  );
  if (!header || header.missingColumns.length === requiredColumns.length) {
    throw new Error(`The file has no CSV header with the columns ${requiredColumns.join(', ')}.`);
  }
  if (header.missingColumns.length > 0) {
    const message = 'The header lacks this required column.';
    throw new CsvFileError(
      header.missingColumns.map((column) => ({ line: header.line, column, message })),
    );
  }
  return header;
}

/** Skips rows above the header, blank rows and repetitions of the header. */
export function parseCsvTable(text: string, requiredColumns: string[]): CsvTable {
  const unixText = text.replace(/\r+\n|\r/g, '\n');
  const header = findHeader(unixText, requiredColumns);
  const { columnNames } = header;
  const { records, errors } = parseRecords(unixText, header.delimiter);

  // Past a broken quote the cell boundaries are unknown, so only the first one is reported.
  const [quoteError] = errors;
  if (quoteError) {
    const line = unixText.slice(0, quoteError.index).split('\n').length;
    const cellCount = records[quoteError.row ?? 0]?.cells.length ?? 1;
    const message = 'A quoted value is not closed, or holds a quote that is not doubled.';
    throw new CsvFileError([
      { line, column: columnNames[cellCount - 1] ?? `${cellCount}`, message },
    ]);
  }

  const isBlank = ({ cells }: CsvRecord) => cells.every((cell) => cell === '');
  const isHeader = ({ cells }: CsvRecord) =>
    cells.every((cell, index) => normalizeColumnName(cell) === columnNames[index]);
  return {
    columnNames,
    records: records.filter(
      (record) => record.line > header.line && !isBlank(record) && !isHeader(record),
    ),
  };
}
