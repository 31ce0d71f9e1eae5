import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import {
  createStaffBrowser,
  listStaffActions,
  startWithOperator,
  uploadSheet,
} from './support/admin.js';
import {
  createCatalog,
  createCatalogWithOffer,
  OFFER_CELLS,
  PRODUCT_CELLS,
  toCsv,
} from './support/catalog-import.js';
import { limitDiskSpace, startServerOnFile } from './support/database-file.js';

const APPLY = 'Aplicar no app';

async function startWithEmptyCatalog() {
  const { server, operator } = await startWithOperator();
  const uploadProducts = (...rows: object[]) =>
    uploadSheet(operator, 'products', toCsv(PRODUCT_CELLS, ...rows));
  return { server, operator, uploadProducts, catalog: createCatalog(server.database) };
}

async function startWithOffer() {
  const { server, operator } = await startWithOperator();
  const uploadOffer = (cells: object, values?: Record<string, string>) =>
    uploadSheet(operator, 'offers', toCsv(OFFER_CELLS, cells), values);
  return { uploadOffer, catalog: createCatalogWithOffer(server.database) };
}

describe('the preview of an upload', () => {
  it('saves nothing', async () => {
    const { uploadProducts, catalog } = await startWithEmptyCatalog();

    const preview = await uploadProducts({ sku: 'A-1' }, { sku: 'A-2' });

    expect(preview.text).toContain('2 cadastros novos');
    expect(catalog.listProducts()).toEqual([]);
  });

  it('shows the stored and the new value of a changed cell', async () => {
    const { uploadOffer } = await startWithOffer();

    const preview = await uploadOffer({ price: 'R$ 64,50' });

    expect(preview.rows[0]).toContain('Preço de 59,90 para 64,50');
  });

  it('shows an error with its line and column, and no apply button', async () => {
    const { uploadProducts } = await startWithEmptyCatalog();

    const preview = await uploadProducts({ sku: 'A-1' }, { sku: 'A-2', brand: '' });

    expect(preview.rows).toEqual([expect.stringMatching(/^3.*MarcaNão pode ficar em branco/)]);
    expect(preview.text).not.toContain(APPLY);
  });

  it('shows a price outlier, and no apply button', async () => {
    const { uploadOffer } = await startWithOffer();

    const preview = await uploadOffer({ price: '5,99' });

    expect(preview.rows[0]).toContain('muito longe do último preço nesta loja, R$ 59,90');
    expect(preview.text).not.toContain(APPLY);
  });

  it('does not open for another operator', async () => {
    const { server, uploadProducts } = await startWithEmptyCatalog();
    const { path } = await uploadProducts();

    const page = await (await createStaffBrowser(server)).open(path);

    expect(page.response.status).toBe(404);
  });
});

describe('applying an upload', () => {
  it('saves the rows and records the operator', async () => {
    const { server, uploadProducts, catalog } = await startWithEmptyCatalog();

    await (await uploadProducts({ sku: 'A-1' }, { sku: 'A-2' })).submit(APPLY);

    expect(catalog.listProducts()).toHaveLength(2);
    expect(listStaffActions(server)).toEqual(['Marina: imported']);
  });

  it('links the result to each new record', async () => {
    const { operator } = await startWithOperator();
    const preview = await uploadSheet(operator, 'stores', 'Loja;Site\nLoja Nova;nova.example.com');

    const page = await (await preview.submit(APPLY)).follow('Loja Nova');

    expect(page.title).toBe('Loja Nova');
  });

  it('maps an unknown value in every row', async () => {
    const { uploadProducts, catalog } = await startWithEmptyCatalog();
    const preview = await uploadProducts(
      { sku: 'A-1', category: 'Máscara' },
      { sku: 'A-2', category: 'mascara' },
    );

    const mapped = await preview.submit('Usar estas respostas', { 'mapping-0': 'treatment' });
    await mapped.submit(APPLY);

    expect(catalog.listProducts()).toMatchObject([
      { category: 'treatment' },
      { category: 'treatment' },
    ]);
  });

  it('omits the rows with errors on request', async () => {
    const { uploadProducts, catalog } = await startWithEmptyCatalog();
    const preview = await uploadProducts({ sku: 'A-1' }, { sku: 'A-2', brand: '' });

    await (await preview.submit('Seguir sem esta linha')).submit(APPLY);

    expect(catalog.listProducts()).toMatchObject([{ sku: 'A-1' }]);
  });

  it('saves a confirmed outlier', async () => {
    const { uploadOffer, catalog } = await startWithOffer();
    const preview = await uploadOffer({ price: '5,99' });

    await (await preview.submit('Salvar respostas', { 'line-2': 'confirm' })).submit(APPLY);

    expect(catalog.listOffers()).toMatchObject([{ priceCents: 599 }]);
  });

  it('dates every price now when the operator has checked them all', async () => {
    const { uploadOffer, catalog } = await startWithOffer();
    const startTime = Date.now();

    await (await uploadOffer({ checked_at: '01/01/2026' }, { isCheckedNow: 'yes' })).submit(APPLY);

    expect(Date.parse(catalog.listOffers()[0].checkedAt)).toBeGreaterThanOrEqual(startTime);
  });

  it('shows a new preview when a record changed after the first', async () => {
    const { uploadOffer, catalog } = await startWithOffer();
    const preview = await uploadOffer({ price: '64,50' });
    catalog.importOffers({ price: '70,00' });

    const page = await preview.submit(APPLY);

    expect(page.rows[0]).toContain('de 70,00 para 64,50');
    expect(catalog.listOffers()).toMatchObject([{ priceCents: 7000 }]);
  });

  it('runs in a worker for a database file', async () => {
    const { server, operator } = await startWithOperator(await startServerOnFile());

    await (await uploadSheet(operator, 'products', toCsv(PRODUCT_CELLS))).submit(APPLY);

    expect(createCatalog(server.database).listProducts()).toMatchObject([{ sku: 'A-1' }]);
  });
});

describe('a failed upload', () => {
  it.each([
    ['an empty file', '', 'Não encontramos a linha de títulos'],
    ['a missing column', 'Código;Nome;Marca;Categoria;Ingredientes\n1;a;b;c;d', 'Falta a coluna'],
    ['an image', readFileSync('../assets/icon.png'), 'Não encontramos a linha de títulos'],
    [
      'a truncated workbook',
      readFileSync('test/workbooks/catalog.xlsx').subarray(0, 5000),
      'Não foi possível abrir o arquivo',
    ],
    ['too many rows', 'a\n'.repeat(100_001), 'passa de 100.000 linhas'],
  ])('names the cause for %s', async (_, content, expectedText) => {
    const { operator } = await startWithOperator();

    const page = await uploadSheet(operator, 'products', content);

    expect(page.getError('file')).toContain(expectedText);
  });

  it('rejects a file over 20 MB', async () => {
    const { operator } = await startWithOperator();

    const page = await uploadSheet(operator, 'products', new Uint8Array(20 * 1024 * 1024 + 1));

    expect(page.title).toBe('Arquivo grande demais');
  });

  it('saves no row when the disk fills during the import', async () => {
    const { server, uploadProducts, catalog } = await startWithEmptyCatalog();
    const rows = Array.from({ length: 200 }, (_, index) => ({ sku: `A-${index}` }));
    const preview = await uploadProducts(...rows);
    limitDiskSpace(server);

    const page = await preview.submit(APPLY);

    expect(page.response.status).toBeGreaterThanOrEqual(500);
    expect(catalog.listProducts()).toEqual([]);
    expect(listStaffActions(server)).toEqual([]);
  });
});
