import { describe, expect, it, onTestFinished } from 'vitest';
import { offers, products, stores } from '../src/catalog/catalog.tables.js';
import { offersImport } from '../src/catalog/import/offers.import.js';
import { productsImport } from '../src/catalog/import/products.import.js';
import { storesImport } from '../src/catalog/import/stores.import.js';
import { retireOffer, retireStore, setProductsRetired } from '../src/catalog/retirement.js';
import { runCsvImport } from '../src/csv/run-csv-import.js';
import { Database } from '../src/database/database.js';
import { getCsvProblems } from './support/csv.js';
import { setCurrentTime } from './support/test-server.js';

type Cells = Record<string, string>;

const PRODUCT = {
  sku: 'A-1',
  name: 'Sérum',
  brand: 'Aurela',
  category: 'serum',
  skin_types: 'oily',
  ingredients: 'Aqua, Niacinamide',
};
const STORE = { store: 'Farmácia Modelo', host: 'loja.example.com' };
const OFFER = {
  sku: 'A-1',
  store: 'Farmácia Modelo',
  price: '59,90',
  url: 'https://loja.example.com/a',
};

/** Each row is `defaults` with its own cells on top. */
function toCsv(defaults: Cells, rows: Cells[]) {
  const records = (rows.length > 0 ? rows : [{}]).map((row) => ({ ...defaults, ...row }));
  const lines = [Object.keys(records[0] ?? {}), ...records.map((record) => Object.values(record))];
  return lines.map((cells) => cells.join(';')).join('\n');
}

function createCatalog() {
  const database = new Database(':memory:');
  onTestFinished(() => database.onApplicationShutdown());
  return {
    database,
    importStores: (...rows: Cells[]) => runCsvImport(database, storesImport, toCsv(STORE, rows)),
    importProducts: (...rows: Cells[]) =>
      runCsvImport(database, productsImport, toCsv(PRODUCT, rows)),
    importOffers: (...rows: Cells[]) => runCsvImport(database, offersImport, toCsv(OFFER, rows)),
    listStores: () => database.orm.select().from(stores).all(),
    listProducts: () => database.orm.select().from(products).all(),
    listOffers: () => database.orm.select().from(offers).all(),
  };
}

function createCatalogWithOffer() {
  const catalog = createCatalog();
  catalog.importStores();
  catalog.importProducts();
  catalog.importOffers();
  return catalog;
}

const createProblem = (column: string, cause: string, line = 2) => ({
  line,
  column,
  message: expect.stringContaining(cause),
});

describe('import-products', () => {
  it('counts created, updated and unchanged rows', () => {
    const catalog = createCatalog();
    catalog.importProducts({ sku: 'A' }, { sku: 'B' });

    const summary = catalog.importProducts({ sku: 'A' }, { sku: 'B', name: 'Novo' }, { sku: 'C' });

    expect(summary).toMatchObject({ created: 1, updated: 1, unchanged: 1 });
  });

  it('updates a product by sku, in any case, and keeps its id', () => {
    const catalog = createCatalog();
    catalog.importProducts({ sku: 'A-1' });
    const [product] = catalog.listProducts();

    catalog.importProducts({ sku: 'a-1', name: 'Novo' });

    expect(catalog.listProducts()).toEqual([{ ...product, name: 'Novo' }]);
  });

  it.each<[Cells, object]>([
    [{ category: 'Protetor Solar' }, { category: 'sunscreen' }],
    [
      { skin_types: 'Pele mista, Oleosa e sensível' },
      { skinTypes: ['oily', 'combination', 'sensitive'] },
    ],
    [
      { skin_types: 'Todos os tipos' },
      { skinTypes: ['dry', 'oily', 'combination', 'normal', 'sensitive'] },
    ],
    [{ concerns: 'Olheiras|cravos e espinhas' }, { concerns: ['dark_circles', 'acne'] }],
    [
      { texture: 'Gel-creme', is_tinted: 'SIM', spf: 'FPS 50+' },
      { texture: 'gel_cream', isTinted: true, spf: 50 },
    ],
    [{ name: 'Fluido FPS 60' }, { spf: 60 }],
    [{ ingredients: 'não informado' }, { ingredients: [] }],
  ])('reads %j', (cells, expectedColumns) => {
    const catalog = createCatalog();

    catalog.importProducts(cells);

    expect(catalog.listProducts()).toMatchObject([expectedColumns]);
  });

  it('keeps the stored values of optional columns that the file omits', () => {
    const catalog = createCatalog();
    catalog.importProducts({
      concerns: 'spots',
      min_tone: '4',
      max_tone: '5',
      key_ingredients: 'Niacinamida',
      texture: 'gel',
      spf: '30',
      is_tinted: 'yes',
      size: '30 ml',
      image_url: 'https://example.com/a.jpg',
    });
    const storedProducts = catalog.listProducts();

    catalog.importProducts();

    expect(catalog.listProducts()).toEqual(storedProducts);
  });

  it('resets an optional value whose cell is empty', () => {
    const catalog = createCatalog();
    catalog.importProducts({ size: '30 ml', min_tone: '4' });

    catalog.importProducts({ size: '', min_tone: '' });

    expect(catalog.listProducts()).toMatchObject([{ size: null, minTone: 1 }]);
  });

  it.each<[Cells, string, string]>([
    [{ category: 'maquiagem' }, 'category', 'Expected one of cleanser'],
    [{ skin_types: 'oleosa|madura' }, 'skin_types', 'Unknown value "madura"'],
    [{ ingredients: 'Aqua, Tretinoína' }, 'ingredients', 'Tretinoína is a medicine'],
    [{ name: 'Creme Hidroquinona 4%' }, 'name', 'medicine'],
    [{ ingredients: 'Aqua, Glycerin...' }, 'ingredients', 'incomplete'],
    [{ min_tone: '5', max_tone: '2' }, 'min_tone', 'exceeds max_tone'],
    [{ sku: '7,89123E+12' }, 'sku', 'scientific notation'],
    [{ image_url: 'http://example.com/a.jpg' }, 'image_url', 'https://'],
  ])('rejects %j', (cells, column, cause) => {
    const catalog = createCatalog();

    expect(getCsvProblems(() => catalog.importProducts(cells))).toEqual([
      createProblem(column, cause),
    ]);
  });

  it('saves nothing when one row is wrong', () => {
    const catalog = createCatalog();

    expect(() => catalog.importProducts({ sku: 'A' }, { sku: 'B', brand: '' })).toThrow(
      'line 3, column brand',
    );
    expect(catalog.listProducts()).toEqual([]);
  });

  it('rejects two rows that give one sku different values', () => {
    const catalog = createCatalog();

    const problems = getCsvProblems(() =>
      catalog.importProducts({ name: 'Gel' }, { name: 'Creme' }),
    );

    expect(problems).toEqual([createProblem('sku', 'Line 2', 3)]);
  });

  it('reads a row that is repeated exactly as one', () => {
    expect(createCatalog().importProducts({}, {})).toMatchObject({ created: 1, unchanged: 0 });
  });

  it('reports the outcome of a dry run and saves nothing', () => {
    const catalog = createCatalog();

    const summary = runCsvImport(catalog.database, productsImport, toCsv(PRODUCT, []), {
      isDryRun: true,
    });

    expect(summary.created).toBe(1);
    expect(catalog.listProducts()).toEqual([]);
  });
});

describe('import-stores', () => {
  it.each(['LOJA.example.com', 'www.loja.example.com', 'https://loja.example.com/'])(
    'reads the host %s',
    (host) => {
      const catalog = createCatalog();

      catalog.importStores({ host });

      expect(catalog.listStores()).toMatchObject([{ host: 'loja.example.com' }]);
    },
  );

  it.each(['loja', 'loja.example.com/ofertas', 'http://loja.example.com', '192.0.2.1'])(
    'rejects the host %s',
    (host) => {
      const catalog = createCatalog();

      expect(getCsvProblems(() => catalog.importStores({ host }))).toEqual([
        createProblem('host', 'host name'),
      ]);
    },
  );

  it('rejects a new host while the store has offers on the old one', () => {
    const catalog = createCatalogWithOffer();

    const problems = getCsvProblems(() => catalog.importStores({ host: 'nova.example.com' }));

    expect(problems).toEqual([createProblem('host', 'retire-store')]);
  });
});

describe('import-offers', () => {
  it('updates an offer by sku and store, ignoring case and accents', () => {
    const catalog = createCatalogWithOffer();

    catalog.importOffers({ sku: 'a-1', store: 'FARMACIA MODELO', price: 'R$ 1.128,29' });

    expect(catalog.listOffers()).toMatchObject([{ priceCents: 112_829 }]);
  });

  it('dates an offer without checked_at at the import', () => {
    const catalog = createCatalogWithOffer();
    setCurrentTime('2030-05-01T10:00:00.000Z');

    catalog.importOffers();

    expect(catalog.listOffers()).toMatchObject([{ checkedAt: '2030-05-01T10:00:00.000Z' }]);
  });

  it.each<[Cells, string, string]>([
    [{ price: '' }, 'price', 'required'],
    [{ url: 'http://loja.example.com/a' }, 'url', 'https://'],
    [{ url: 'https://outra.example.com/a' }, 'url', 'is on loja.example.com'],
    [{ url: 'https://loja.example.com.example.org/a' }, 'url', 'is on loja.example.com'],
    [{ url: 'https://loja.example.com:8443/a' }, 'url', 'is on loja.example.com'],
    [{ url: 'https://loja.example.com@example.org/a' }, 'url', 'user name'],
    [{ url: 'https://loja.example.com/a?utm_source=x' }, 'url', 'tracking'],
    [{ store: 'Outra' }, 'store', 'import-stores'],
  ])('rejects %j', (cells, column, cause) => {
    const catalog = createCatalogWithOffer();

    expect(getCsvProblems(() => catalog.importOffers(cells))).toEqual([
      createProblem(column, cause),
    ]);
  });

  it('reports wrong cells and unknown references together', () => {
    const catalog = createCatalogWithOffer();

    const problems = getCsvProblems(() => catalog.importOffers({ price: '1.128' }, { sku: 'B-2' }));

    expect(problems).toEqual([createProblem('price', 'Ambiguous'), createProblem('sku', 'B-2', 3)]);
  });
});

describe('retirement', () => {
  it('keeps a product retired when a file lists it again', () => {
    const catalog = createCatalogWithOffer();
    setProductsRetired(catalog.database, ['a-1'], true);

    catalog.importProducts({ name: 'Novo' });

    expect(catalog.listProducts()).toMatchObject([{ retiredAt: expect.any(String) }]);
  });

  it('restores a product with its offers', () => {
    const catalog = createCatalogWithOffer();
    setProductsRetired(catalog.database, ['A-1'], true);

    setProductsRetired(catalog.database, ['A-1'], false);

    expect(catalog.listProducts()).toMatchObject([{ retiredAt: null }]);
    expect(catalog.listOffers()).toHaveLength(1);
  });

  it('retires nothing when one sku is unknown', () => {
    const catalog = createCatalogWithOffer();

    expect(() => setProductsRetired(catalog.database, ['A-1', 'B-2'], true)).toThrow('B-2');
    expect(catalog.listProducts()).toMatchObject([{ retiredAt: null }]);
  });

  it('removes only the offer of the named store', () => {
    const catalog = createCatalogWithOffer();
    catalog.importStores({ store: 'Outra' });
    catalog.importOffers({ store: 'Outra', price: '70,00' });

    retireOffer(catalog.database, 'A-1', 'farmacia modelo');

    expect(catalog.listOffers()).toMatchObject([{ priceCents: 7000 }]);
  });

  it('removes a store with its offers', () => {
    const catalog = createCatalogWithOffer();

    expect(retireStore(catalog.database, 'Farmácia Modelo')).toBe(1);
    expect([...catalog.listStores(), ...catalog.listOffers()]).toEqual([]);
  });
});
