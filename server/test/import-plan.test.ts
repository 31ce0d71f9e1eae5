import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { offersImporter } from '../src/catalog/import/offers.import.js';
import { productsImporter } from '../src/catalog/import/products.import.js';
import { storesImporter } from '../src/catalog/import/stores.import.js';
import { retireOffers } from '../src/catalog/retirement.js';
import { applyImport } from '../src/csv/apply-import.js';
import { listUnknownValues } from '../src/csv/plan-import.js';
import {
  createCatalog,
  createCatalogWithOffer,
  OFFER_CELLS,
  PRODUCT_CELLS,
  toCsv,
} from './support/catalog-import.js';
import { getImportError, importCsv, planCsv } from './support/csv.js';
import { setCurrentTime } from './support/test-server.js';

describe('a plan', () => {
  it('gives each row a status', () => {
    const catalog = createCatalog();
    catalog.importProducts({ sku: 'A' }, { sku: 'B' }, { sku: '0017' });
    const rows = [
      { sku: 'A' },
      { sku: 'B', name: 'Novo' },
      { sku: 'C' },
      { sku: '17' },
      { sku: '' },
    ];

    const plan = planCsv(catalog.database, productsImporter, toCsv(PRODUCT_CELLS, ...rows));

    expect(plan.rows.map((row) => row.status)).toEqual([
      'unchanged',
      'updated',
      'created',
      'needs_confirmation',
      'error',
    ]);
  });

  it('saves nothing', () => {
    const catalog = createCatalog();

    planCsv(catalog.database, productsImporter, toCsv(PRODUCT_CELLS));

    expect(catalog.listProducts()).toEqual([]);
  });

  it('does not undo a write that was made between planning and applying', () => {
    const catalog = createCatalogWithOffer();
    const plan = planCsv(
      catalog.database,
      productsImporter,
      toCsv(PRODUCT_CELLS, { name: 'Novo' }),
    );
    catalog.setRetired(true);

    applyImport(catalog.database, plan);

    expect(catalog.findProduct()).toMatchObject({ name: 'Novo', isRetired: true });
  });

  it('creates nothing twice when it is applied twice', () => {
    const catalog = createCatalog();
    const plan = planCsv(catalog.database, productsImporter, toCsv(PRODUCT_CELLS));
    applyImport(catalog.database, plan);

    expect(applyImport(catalog.database, plan)).toMatchObject({ created: 0, unchanged: 1 });
  });
});

describe('Portuguese headers and label wording', () => {
  const HEADER = 'SKU;Nome;Marca;Categoria;Tipo de pele;Ingredientes;Quantidade';
  const EVERY_TYPE = ['dry', 'oily', 'combination', 'normal', 'sensitive'];

  it.each([
    ['água micelar;todos os tipos', { category: 'cleanser', skinTypes: EVERY_TYPE }],
    [
      'tratamento antiacne;"acneica; oleosa"',
      { category: 'treatment', skinTypes: ['oily'], concerns: ['acne'] },
    ],
    [
      'tratamento para área dos olhos;"madura; com olheiras"',
      { category: 'eye', skinTypes: EVERY_TYPE, concerns: ['wrinkles', 'dark_circles'] },
    ],
    [
      'Rosto > Tratamento > Sérum;normal a seca',
      { category: 'serum', skinTypes: ['dry', 'normal'] },
    ],
    ['demaquilante para olhos;peles sensíveis', { category: 'cleanser', skinTypes: ['sensitive'] }],
    ['hidratante com protetor solar;extrasseca', { category: 'moisturizer', skinTypes: ['dry'] }],
    [
      'protetor solar hidratante;todas as peles oleosas',
      { category: 'sunscreen', skinTypes: ['oily'] },
    ],
    ['creme anti-idade;mista com tendência a acne', { concerns: ['wrinkles', 'acne'] }],
  ])('reads %s', (cells, expectedProduct) => {
    const catalog = createCatalog();

    importCsv(catalog.database, productsImporter, `${HEADER}\nA-1;Gel;Aurela;${cells};Aqua;200ml`);

    expect(catalog.findProduct()).toMatchObject(expectedProduct);
  });

  it.each(['hidratante labial', 'protetor labial', 'sabonete corporal', 'máscara de limpeza'])(
    'rejects the category %s',
    (category) => {
      expect(() => createCatalog().importProducts({ category })).toThrow(
        `"${category}": There is no such category in the catalogue.`,
      );
    },
  );

  it('reads the headers of stores and offers', () => {
    const catalog = createCatalog();
    catalog.importProducts();

    importCsv(catalog.database, storesImporter, 'Loja;Site\nFarma;farma.example.com');
    const offer = 'A-1;Farma;42,90;https://farma.example.com/a';
    importCsv(catalog.database, offersImporter, `Código;Loja;Preço (R$);Link\n${offer}`);

    expect(catalog.findProduct()?.lowestPriceCents).toBe(4290);
  });

  it('does not show a stock count as the size', () => {
    const catalog = createCatalog();

    const { notices } = catalog.importProducts({ quantidade: '12' });

    expect(notices).toMatchObject([{ code: 'unreadable_size', value: '12' }]);
    expect(catalog.findProduct()?.size).toBeNull();
  });
});

describe('unknown values', () => {
  const text = toCsv(
    PRODUCT_CELLS,
    { sku: 'A', category: 'Máscara', skin_types: 'oleosa, bonita' },
    { sku: 'B', category: 'mascara' },
  );
  const skipSkinType = { column: 'skin_types', value: 'bonita', option: null };

  it('are listed once each', () => {
    const { errors } = getImportError(() =>
      importCsv(createCatalog().database, productsImporter, text),
    );

    expect(listUnknownValues(errors)).toMatchObject([
      { column: 'category', value: 'Máscara', lines: [2, 3] },
      { column: 'skin_types', value: 'bonita', lines: [2] },
    ]);
  });

  it('are mapped to an option, or dropped from a list', () => {
    const catalog = createCatalog();
    const valueMappings = [{ column: 'category', value: 'máscara', option: 'toner' }, skipSkinType];

    importCsv(catalog.database, productsImporter, text, { valueMappings });

    expect(catalog.findProduct('A')).toMatchObject({ category: 'toner', skinTypes: ['oily'] });
  });

  it('skip the rows whose required value is skipped', () => {
    const valueMappings = [{ column: 'category', value: 'máscara', option: null }];

    const summary = importCsv(createCatalog().database, productsImporter, text, { valueMappings });

    expect(summary).toMatchObject({ created: 0, skipped: 2 });
  });
});

describe('a price that moved from R$ 59,90', () => {
  it.each(['5,99', '29,94', '119,81'])('needs confirmation at %s', (price) => {
    const catalog = createCatalogWithOffer();

    expect(getImportError(() => catalog.importOffers({ price })).confirmations).toMatchObject([
      { line: 2, code: 'price_jump', value: price, parameters: { lastPriceCents: 5990 } },
    ]);
    expect(catalog.findProduct()?.lowestPriceCents).toBe(5990);
  });

  it.each(['29,95', '119,80'])('needs no confirmation at %s', (price) => {
    expect(createCatalogWithOffer().importOffers({ price }).updated).toBe(1);
  });

  it('needs confirmation after the offer was removed on a later day', () => {
    const catalog = createCatalogWithOffer();
    setCurrentTime(addDays(new Date(), 1));
    retireOffers(catalog.database, catalog.listOffers());

    expect(() => catalog.importOffers({ price: '5,99' })).toThrow('needs confirmation');
  });

  it("needs confirmation as another store's first price", () => {
    const catalog = createCatalogWithOffer();
    catalog.importStores({ store: 'Outra' });

    const error = getImportError(() => catalog.importOffers({ store: 'Outra', price: '5,99' }));

    expect(error.confirmations).toMatchObject([{ code: 'price_outlier' }]);
  });

  it('is saved once its line is confirmed', () => {
    const catalog = createCatalogWithOffer();
    const text = toCsv(OFFER_CELLS, { price: '5,99' });

    importCsv(catalog.database, offersImporter, text, { confirmedLines: [2] });

    expect(catalog.findProduct()?.lowestPriceCents).toBe(599);
  });

  it('is not confirmed by another line', () => {
    const { database } = createCatalogWithOffer();
    const text = toCsv(OFFER_CELLS, { price: '5,99' });

    expect(() => importCsv(database, offersImporter, text, { confirmedLines: [3] })).toThrow(
      'line 2',
    );
  });
});

describe('a sku that differs only by leading zeros', () => {
  it.each([
    ['0017', '17'],
    ['17', '0017'],
  ])('needs confirmation when %s is stored and %s is new', (storedSku, sku) => {
    const catalog = createCatalog();
    catalog.importProducts({ sku: storedSku });

    expect(getImportError(() => catalog.importProducts({ sku })).confirmations).toMatchObject([
      { code: 'sku_leading_zeros', parameters: { similarSku: storedSku } },
    ]);
  });

  it('needs no confirmation once both products exist', () => {
    const catalog = createCatalog();
    const text = toCsv(PRODUCT_CELLS, { sku: '0017' }, { sku: '17' });
    importCsv(catalog.database, productsImporter, text, { confirmedLines: 'all' });

    expect(importCsv(catalog.database, productsImporter, text).unchanged).toBe(2);
  });

  it('is named in the error of an offer', () => {
    const catalog = createCatalogWithOffer();
    catalog.importProducts({ sku: '0017' });

    expect(() => catalog.importOffers({ sku: '17' })).toThrow('0017 differs only by leading zeros');
  });
});
