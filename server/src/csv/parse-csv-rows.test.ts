import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createIntegerCell, createTextCell } from './cell-schemas.js';
import { parseCsvRows } from './parse-csv-rows.js';

const rowSchema = z.object({
  sku: createTextCell(10),
  product_name: createTextCell(20),
  spf: createIntegerCell(2, 100).nullish(),
});

const parseText = (text: string) => parseCsvRows(text, rowSchema);

describe('parseCsvRows', () => {
  it.each([
    ['commas', 'sku,product_name\nA,"Gel 0,3%"'],
    ['semicolons', 'sku;product_name\nA;Gel 0,3%'],
    ['tabs', 'sku\tproduct_name\nA\tGel 0,3%'],
    ['mixed line endings', 'sku;product_name\r\nA;Gel 0,3%\n'],
    ['blank rows', '\n;\nsku;product_name\n\n;;\nA;Gel 0,3%\n ; \n'],
    ['a title above the header', 'Preços, lojas, marcas, 2027\nsku;product_name\nA;Gel 0,3%'],
    ["Excel's delimiter hint", 'sep=;\nsku;product_name\nA;Gel 0,3%'],
    ['header case and spaces', ' SKU ;Product Name \nA;Gel 0,3%'],
    ['another column order', 'product_name;sku\nGel 0,3%;A'],
    ['a repeated header', 'sku;product_name\nA;Gel 0,3%\nsku;product_name'],
    ['trailing delimiters', 'sku;product_name;;\nA;Gel 0,3%;;'],
    ['padding and invisible characters', 'sku;product_name\n A\u200b; Gel\u00a0 0,3% '],
  ])('reads a file with %s like a clean one', (_title, text) => {
    expect(parseText(text)).toMatchObject({
      problems: [],
      rows: [{ row: { sku: 'A', product_name: 'Gel 0,3%' } }],
    });
  });

  it('distinguishes an empty cell from an absent column', () => {
    expect(parseText('sku,product_name,spf\nA,Gel,').rows[0]?.row.spf).toBeNull();
    expect(parseText('sku,product_name\nA,Gel').rows[0]?.row.spf).toBeUndefined();
  });

  it('counts lines across titles, blank rows and line breaks in cells', () => {
    const { problems } = parseText('Título\n\nsku,product_name,spf\nA,"Gel\nLeve",30\n\nB,,muito');

    expect(problems).toEqual([
      { line: 7, column: 'product_name', message: 'A value is required.' },
      { line: 7, column: 'spf', message: '"muito": Expected a whole number from 2 to 100.' },
    ]);
  });

  it.each([
    ['an unquoted delimiter', 'A,Gel 0,3%', '3', 'double quotes'],
    ['a spreadsheet error', 'A,#N/D', 'product_name', 'spreadsheet error'],
    ['corrupted accents', 'A,SÃ©rum', 'product_name', 'CSV UTF-8'],
    ['a control character', 'A,Gel\u001b', 'product_name', 'control'],
    ['a value past its limit', 'ABCDEFGHIJK,Gel', 'sku', 'at most 10'],
  ])('reports %s', (_title, row, column, cause) => {
    expect(parseText(`sku,product_name\n${row}`).problems).toEqual([
      { line: 2, column, message: expect.stringContaining(cause) },
    ]);
  });

  it('names the columns that it ignores', () => {
    expect(parseText('sku,product_name,fps\nA,Gel,30').ignoredColumns).toEqual(['fps']);
  });

  it.each([
    ['an empty file', '', 'no CSV header with the columns sku, product_name'],
    ['a header alone', 'sku,product_name\n', 'no rows'],
    ['a missing column', 'sku,spf\nA,30', 'line 1, column product_name: The header lacks'],
    ['a column given twice', 'sku,product_name,sku\nA,Gel,B', 'sku twice'],
    [
      'an unclosed quote',
      'sku,product_name\nA,Gel\nB,"Creme\nC,Gel',
      'line 3, column product_name: A quoted value',
    ],
  ])('rejects %s', (_title, text, message) => {
    expect(() => parseText(text)).toThrow(message);
  });
});
