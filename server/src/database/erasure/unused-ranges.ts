/** The header length of each b-tree page type: https://sqlite.org/fileformat2.html#b_tree_pages */
const HEADER_BYTES_BY_PAGE_TYPE: Partial<Record<number, number>> = {
  0x02: 12,
  0x05: 12,
  0x0a: 8,
  0x0d: 8,
};

/**
 * Any other page in use starts with a page number, whose first byte is below every page type as long
 * as the file has fewer pages than this. That is 137 GB with pages of 4 KB.
 */
export const MAX_PAGE_COUNT = 0x02_00_00_00;

const FREEBLOCK_HEADER_BYTES = 4;

export interface ByteRange {
  start: number;
  end: number;
}

/**
 * The bytes of a b-tree page that SQLite never reads: the gap between the cell pointers and the
 * cells, and the inside of each freeblock. Any other or malformed page has none.
 */
export function listUnusedRanges(page: Buffer): ByteRange[] {
  const headerBytes = HEADER_BYTES_BY_PAGE_TYPE[page.readUInt8(0)];
  if (headerBytes === undefined) return [];
  const pointersEnd = headerBytes + 2 * page.readUInt16BE(3);
  const cellsStart = page.readUInt16BE(5) || 0x1_00_00;
  if (pointersEnd > cellsStart || cellsStart > page.length) return [];

  const ranges = [{ start: pointersEnd, end: cellsStart }];
  let previousEnd = cellsStart;
  for (let offset = page.readUInt16BE(1); offset !== 0; offset = page.readUInt16BE(offset)) {
    const start = offset + FREEBLOCK_HEADER_BYTES;
    if (offset < previousEnd || start > page.length) return [];
    const end = offset + page.readUInt16BE(offset + 2);
    if (end < start || end > page.length) return [];
    ranges.push({ start, end });
    previousEnd = end;
  }
  return ranges;
}
