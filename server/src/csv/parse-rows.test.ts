import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createIntegerCell, createTextCell } from './cell-schemas.js';
import { parseCsvTable } from './parse-csv-table.js';
import { parseRows } from './parse-rows.js';

const rowSchema = z.object({
  sku: createTextCell(10),
  product_name: createTextCell(20),
  spf: createIntegerCell(2, 100).nullish(),
});

const format = { rowSchema, columnAliases: { product_name: ['nome', 'descrição'] } };

const parseText = (text: string) => parseRows(parseCsvTable(text, format), format);
const listErrors = (text: string) => parseText(text).rows.flatMap((row) => row.errors);

describe('parseRows', () => {
  it.each([
    ['commas', 'sku,product_name\nA,"Gel 0,3%"'],
    ['semicolons', 'sku;product_name\nA;Gel 0,3%'],
    ['tabs', 'sku\tproduct_name\nA\tGel 0,3%'],
    ['mixed line endings', 'sku;product_name\r\nA;Gel 0,3%\n'],
    ['blank rows', '\n;\nsku;product_name\n\n;;\nA;Gel 0,3%\n ; \n'],
    ['a title above the header', 'Preços, lojas, marcas, 2027\nsku;product_name\nA;Gel 0,3%'],
    ["Excel's delimiter hint", 'sep=;\nsku;product_name\nA;Gel 0,3%'],
    ['header case and spaces', ' SKU ;Product Name \nA;Gel 0,3%'],
    ['a Portuguese header', 'SKU*;Descrição (site):\nA;Gel 0,3%'],
    ['another column order', 'product_name;sku\nGel 0,3%;A'],
    ['a repeated header', 'sku;product_name\nA;Gel 0,3%\nsku;product_name'],
    ['trailing delimiters', 'sku;product_name;;\nA;Gel 0,3%;;'],
    ['padding and invisible characters', 'sku;product_name\n A\u200b; Gel\u00a0 0,3% '],
  ])('reads a file with %s like a clean one', (_title, text) => {
    expect(parseText(text).rows).toMatchObject([{ row: { sku: 'A', product_name: 'Gel 0,3%' } }]);
  });

  it.each([
    ['its English name to an alias', 'sku;nome;product_name'],
    ['an earlier alias to a later one', 'sku;descrição;nome'],
    ['a plain name to one with a remark', 'sku;Nome (antigo);Nome'],
  ])('prefers, for a column, %s', (_title, header) => {
    expect(parseText(`${header}\nA;Outro;Gel`).rows[0]?.row?.product_name).toBe('Gel');
  });

  it('reads worksheet cells that never were CSV', () => {
    const table = [
      { line: 1, cells: ['SKU', 'Nome'] },
      { line: 2, cells: ['A', 'Gel; "leve"'] },
    ];

    expect(parseRows(table, format).rows[0]?.row?.product_name).toBe('Gel; "leve"');
  });

  it('distinguishes an empty cell from an absent column', () => {
    expect(parseText('sku,product_name,spf\nA,Gel,').rows[0]?.row.spf).toBeNull();
    expect(parseText('sku,product_name\nA,Gel').rows[0]?.row.spf).toBeUndefined();
  });

  it('counts lines across titles, blank rows and line breaks in cells', () => {
    const errors = listErrors('Título\n\nsku,product_name,spf\nA,"Gel\nLeve",30\n\nB,,muito');

    expect(errors).toMatchObject([
      { line: 7, column: 'product_name', code: 'required', value: null },
      { line: 7, column: 'spf', code: 'invalid_integer', value: 'muito' },
    ]);
  });

  it.each([
    ['an unquoted delimiter', 'A,Gel 0,3%', '3', 'surplus_cell'],
    ['a spreadsheet error', 'A,#N/D', 'product_name', 'formula_error'],
    ['corrupted accents', 'A,SÃ©rum', 'product_name', 'broken_encoding'],
    ['a control character', 'A,Gel\u001b', 'product_name', 'control_character'],
    ['a value past its limit', 'ABCDEFGHIJK,Gel', 'sku', 'too_long'],
  ])('reports %s', (_title, row, column, code) => {
    expect(listErrors(`sku,product_name\n${row}`)).toMatchObject([{ line: 2, column, code }]);
  });

  it('names the columns that it ignores', () => {
    expect(parseText('sku,product_name,fps\nA,Gel,30').ignoredColumns).toEqual(['fps']);
  });

  it.each([
    ['an empty file', '', 'no header with the columns sku, product_name'],
    ['a header alone', 'sku,product_name\n', 'no rows'],
    ['a missing column', 'sku,spf\nA,30', 'line 1, column product_name: The header lacks'],
    [
      'a column given twice',
      'sku,product_name,sku\nA,Gel,B',
      'column sku: The header has this column twice',
    ],
    [
      'an unclosed quote',
      'sku,product_name\nA,Gel\nB,"Creme\nC,Gel',
      'line 3, column product_name: A quoted value',
    ],
  ])('rejects %s', (_title, text, message) => {
    expect(() => parseText(text)).toThrow(message);
  });
});
