import Papa from 'papaparse';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './find-header.js';
import { ImportError } from './import-problems.js';
import type { TableFormat, TableRow } from './importer.js';

const DELIMITERS = [',', ';', '\t', '|'];

/** `rowLimit` 0 reads every row. */
function splitRows(text: string, delimiter: string, rowLimit = 0) {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: rowLimit,
  });
  let nextLine = 1;
  const rows = data.map((cells): TableRow => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells };
  });
  return { rows, errors };
}

/** The delimiter is the one under which a row names the most required columns of `format`. */
export function parseCsvTable<Row>(text: string, format: TableFormat<Row>): TableRow[] {
  const unixText = text.replace(/\r+\n|\r/g, '\n');
  const [best] = DELIMITERS.flatMap((delimiter) => {
    const header = findHeader(splitRows(unixText, delimiter, HEADER_SEARCH_ROW_COUNT).rows, format);
    return header ? { delimiter, header } : [];
  }).sort((left, right) => left.header.missingColumns.length - right.header.missingColumns.length);
  if (!best) return [];
  const { rows, errors } = splitRows(unixText, best.delimiter);

  // Past a broken quote the cell boundaries are unknown, so only the first one is reported.
  const [quoteError] = errors;
  if (!quoteError) return rows;
  const cellCount = rows[quoteError.row ?? 0]?.cells.length ?? 1;
  throw new ImportError([
    {
      code: 'unclosed_quote',
      line: unixText.slice(0, quoteError.index).split('\n').length,
      column: best.header.columns[cellCount - 1] ?? `${cellCount}`,
      value: null,
      message: 'A quoted value is not closed, or holds a quote that is not doubled.',
    },
  ]);
}
