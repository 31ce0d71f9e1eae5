import { normalizeText } from '../common/text/normalize-text.js';
import type { TableFormat, TableRow } from './importer.js';

export const HEADER_SEARCH_ROW_COUNT = 50;

export interface Header extends TableRow {
  /** The column that each cell of the header names, if any. */
  columns: (string | undefined)[];
  missingColumns: string[];
  repeatedColumn: string | undefined;
}

/** "Skin Types" is `skin_types`, and "Preço (R$):" is `preco`. */
function normalizeHeaderName(cell: string): string {
  const words = normalizeText(cell.replace(/\([^()]*\)|R\$/g, '')).match(/[\p{L}\d]+/gu);
  return words?.join('_') ?? '';
}

export function listRequiredColumns<Row>({ rowSchema }: TableFormat<Row>): string[] {
  return Object.keys(rowSchema.shape).filter(
    (column) => !rowSchema.shape[column].safeParse(undefined).success,
  );
}

/** Prefers a cell that is the name itself to one with a remark, as "Preço" to "Preço (antigo)". */
function findCellIndexes(cells: string[], headerName: string): number[] {
  const name = normalizeHeaderName(headerName);
  const indexes = [...cells.keys()].filter(
    (index) => normalizeHeaderName(cells[index] ?? '') === name,
  );
  const exactIndexes = indexes.filter((index) => !cells[index]?.includes('('));
  return exactIndexes.length > 0 ? exactIndexes : indexes;
}

function readHeader<Row>(row: TableRow, format: TableFormat<Row>): Header {
  const columns: Header['columns'] = row.cells.map(() => undefined);
  let repeatedColumn: string | undefined;
  for (const column of Object.keys(format.rowSchema.shape)) {
    const [cellIndex, otherIndex] =
      [column, ...(format.columnAliases[column] ?? [])]
        .map((name) => findCellIndexes(row.cells, name))
        .find((indexes) => indexes.length > 0) ?? [];
    if (cellIndex !== undefined) columns[cellIndex] = column;
    if (otherIndex !== undefined) repeatedColumn = column;
  }
  const missingColumns = listRequiredColumns(format).filter((column) => !columns.includes(column));
  return { ...row, columns, missingColumns, repeatedColumn };
}

/** The first of the top rows that names the most required columns, or `undefined` if none does. */
export function findHeader<Row>(rows: TableRow[], format: TableFormat<Row>): Header | undefined {
  let header: Header | undefined;
  let missingCount = listRequiredColumns(format).length;
  for (const row of rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
    const candidate = readHeader(row, format);
    if (candidate.missingColumns.length >= missingCount) continue;
    header = candidate;
    missingCount = candidate.missingColumns.length;
    if (missingCount === 0) break;
  }
  return header;
}
