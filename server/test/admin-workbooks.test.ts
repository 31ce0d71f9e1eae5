import { readFileSync } from 'node:fs';
import { read } from '@e965/xlsx';
import { describe, expect, it } from 'vitest';
import { insertSampleCatalog } from '../dev/sample-catalog/insert-sample-catalog.js';
import { professionalsImporter } from '../src/booking/management/professionals.import.js';
import { LIST_NAMES } from '../src/operations/lists/record-list.js';
import { startWithOperator, uploadSheet } from './support/admin.js';
import type { Browser } from './support/browser.js';
import { createCatalog } from './support/catalog-import.js';
import { importCsv } from './support/csv.js';

const APPLY = 'Aplicar no app';

async function downloadList(operator: Browser, listName: string) {
  const path = (await operator.open(`/admin/lists/${listName}`)).getHref('Baixar esta lista');
  return new Uint8Array(await (await operator.send({ path })).arrayBuffer());
}

// LibreOffice saved both files, so that they share no code with the reader. Each has a sheet of
// notes, a hidden sheet, two sheets of products and one of prices.
describe.each(['catalog.xlsx', 'catalog.xls'])('uploading %s', (fileName) => {
  const bytes = readFileSync(`test/workbooks/${fileName}`);

  it('reads padded codes, barcodes, merged cells, formulas and booleans', async () => {
    const { server, operator } = await startWithOperator();

    await (await uploadSheet(operator, 'products', bytes)).submit(APPLY);

    expect(createCatalog(server.database).listProducts()).toMatchObject([
      { sku: '00017', brand: 'Aurela' },
      { sku: '7891234567895', brand: 'Aurela', name: 'Protetor Solar', spf: 50, isTinted: true },
      { sku: '0042', brand: 'Aurela' },
    ]);
  });

  it('reads currency cells, computed prices and dates', async () => {
    const { server, operator } = await startWithOperator();
    const catalog = createCatalog(server.database);
    catalog.importStores();
    catalog.importProducts({ sku: '00017' }, { sku: '7891234567895' }, { sku: '0042' });

    await (await uploadSheet(operator, 'offers', bytes)).submit(APPLY);

    expect(catalog.listOffers()).toMatchObject([
      { priceCents: 112_850, checkedAt: expect.stringContaining('2026-12-03') },
      { priceCents: 3647, checkedAt: '2026-12-03T17:30:00.000Z' },
      { priceCents: 3030, checkedAt: expect.stringContaining('2026-12-31') },
    ]);
  });

  it('offers each visible sheet that has the columns', async () => {
    const { operator } = await startWithOperator();

    const preview = await uploadSheet(operator, 'products', bytes);

    expect(preview.listTexts('#sheetName option')).toEqual(['Aurela', 'Solenne']);
  });

  it('rejects a row whose formula has an error', async () => {
    const { operator } = await startWithOperator();
    const preview = await uploadSheet(operator, 'products', bytes);

    const page = await preview.submit('Ler esta aba', { sheetName: 'Solenne' });

    expect(page.rows).toEqual([expect.stringContaining('FPS: “#N/A”')]);
  });
});

describe('a downloaded list', () => {
  const FORMULA_NAMES = ['=1+1', '+55 Sérum', '-2+3', '@SUM(A1)', 'Gel _x0041_ 5'];
  const FORMULA_ROWS = FORMULA_NAMES.map((name, index) => ({ sku: `00${index}`, name }));

  it.each(LIST_NAMES)('of %s imports again unchanged', async (listName) => {
    const { server, operator } = await startWithOperator();
    insertSampleCatalog(server.database, 300);
    const professionals = readFileSync('../docs/examples/professionals.csv', 'utf8');
    importCsv(server.database, professionalsImporter, professionals);

    const preview = await uploadSheet(operator, listName, await downloadList(operator, listName));

    expect(preview.getText('.verdict h2')).toBe('Esta planilha não muda nada');
  });

  it('keeps leading zeros and text that resembles a formula', async () => {
    const { server, operator } = await startWithOperator();
    createCatalog(server.database).importProducts(...FORMULA_ROWS);

    const bytes = await downloadList(operator, 'products');

    const preview = await uploadSheet(operator, 'products', bytes);
    expect(preview.text).toContain('5 linhas sem mudança');
  });

  it('holds such text in a text cell without a formula', async () => {
    const { server, operator } = await startWithOperator();
    createCatalog(server.database).importProducts({ name: '=1+1' });

    const { Sheets } = read(await downloadList(operator, 'products'), { cellNF: true });

    expect(Sheets.Produtos.B2).toMatchObject({ t: 's', v: '=1+1', z: '@' });
    expect(Sheets.Produtos.B2.f).toBeUndefined();
  });
});
