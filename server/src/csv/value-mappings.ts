import { normalizeChoice, splitListCell } from './cell-schemas.js';

export type Cells = Record<string, string | null>;

/** The operator's decision on a value that an `unknown_value` error named. */
export interface ValueMapping {
  column: string;
  value: string;
  /** `null` skips the value, and skips the row if that empties a required cell. */
  option: string | null;
}

function mapCell(cell: string, { value, option }: ValueMapping): string | null {
  const isMapped = (text: string) => normalizeChoice(text) === normalizeChoice(value);
  if (isMapped(cell)) return option;
  const items = splitListCell(cell);
  if (!items.some(isMapped)) return cell;
  return items.flatMap((item) => (isMapped(item) ? (option ?? []) : item)).join('|') || null;
}

/** Returns `undefined` when the row is skipped. */
export function applyValueMappings(
  cells: Cells,
  mappings: ValueMapping[],
  requiredColumns: string[],
): Cells | undefined {
  const mappedCells = { ...cells };
  for (const mapping of mappings) {
    const cell = mappedCells[mapping.column];
    if (!cell) continue;
    const mappedCell = mapCell(cell, mapping);
    if (mappedCell === null && requiredColumns.includes(mapping.column)) return undefined;
    mappedCells[mapping.column] = mappedCell;
  }
  return mappedCells;
}
