const PAGE_ROW_COUNT = 250;

/**
 * Yields every row of a keyset query, and reads each page only when it is needed. No statement stays
 * open between two pages, so the consumer may await.
 */
export function* iteratePages<Row>(
  listPage: (lastRow: Row | undefined, rowCount: number) => Row[],
): Generator<Row> {
  let rows: Row[] = [];
  do {
    rows = listPage(rows.at(-1), PAGE_ROW_COUNT);
    yield* rows;
  } while (rows.length === PAGE_ROW_COUNT);
}
