import { type CellObject, utils, write } from '@e965/xlsx';

const TEXT_FORMAT = '@';
const MONEY_FORMAT = '#,##0.00';

/** Empty rows below the list, formatted in advance so that a code typed there keeps its zeros. */
const SPARE_ROW_COUNT = 500;

const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 48;

export interface SheetColumn {
  title: string;
  /** Its cells hold text such as "42,90", and become numbers that a formula can use. */
  isMoney: boolean;
}

function createCell(text: string, { isMoney }: SheetColumn): CellObject {
  const format = isMoney ? MONEY_FORMAT : TEXT_FORMAT;
  if (text === '') return { t: 'z', z: format };
  if (isMoney) return { t: 'n', v: Number(text.replace(',', '.')), z: format };
  // In the file format, _x0041_ means "A". Image addresses such as photo_x1000_crop.jpg have it.
  return { t: 's', v: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), z: format };
}

/** Writes an .xlsx file. Text is typed as text, so a spreadsheet runs no cell and drops no zero. */
export function writeWorkbook(sheetName: string, columns: SheetColumn[], rows: string[][]): Buffer {
  const spareRows = Array.from({ length: SPARE_ROW_COUNT }, (): string[] => []);
  const data = [
    columns.map(({ title }) => createCell(title, { title, isMoney: false })),
    ...[...rows, ...spareRows].map((row) =>
      columns.map((column, index) => createCell(row[index] ?? '', column)),
    ),
  ];
  const getRange = (rowCount: number) =>
    utils.encode_range({ r: 0, c: 0 }, { r: rowCount - 1, c: columns.length - 1 });
  const getWidth = ({ title }: SheetColumn, index: number) =>
    rows.reduce((width, row) => Math.max(width, row[index]?.length ?? 0), title.length + 4);

  const sheet = {
    '!data': data,
    '!ref': getRange(data.length),
    '!autofilter': { ref: getRange(rows.length + 1) },
    '!cols': columns.map((column, index) => ({
      wch: Math.min(Math.max(getWidth(column, index), MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH),
    })),
  };
  return write(utils.book_new(sheet, sheetName), {
    type: 'buffer',
    bookSST: true,
    compression: true,
    sheetStubs: true,
  });
}
