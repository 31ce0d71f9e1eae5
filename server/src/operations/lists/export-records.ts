import { writeWorkbook } from '../../csv/write-workbook.js';
import type { Database } from '../../database/database.js';
import { ALL_ROWS } from '../search.queries.js';
import { getColumnTitle, type ListFilter, listColumns, type RecordList } from './record-list.js';

/** A workbook of the matching records that imports again unchanged. Without records it is a template. */
export function exportRecords(
  database: Database,
  list: RecordList,
  filter: ListFilter,
  sheetName: string,
): Buffer {
  const columns = listColumns(list);
  const rows = list.searchRecords(database, filter, ALL_ROWS).items.map(({ record }) => {
    const cells = list.toCells(database, record);
    return columns.map((column) => cells[column] ?? '');
  });
  const sheetColumns = columns.map((column) => ({
    title: getColumnTitle(list, column),
    isMoney: list.moneyColumns.includes(column),
  }));
  return writeWorkbook(sheetName, sheetColumns, rows);
}
