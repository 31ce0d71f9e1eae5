import { describe, expect, it } from 'vitest';
import { type Cells, createCatalog, createCatalogWithOffer } from './support/catalog-import.js';
import { getImportError } from './support/csv.js';
import { setCurrentTime } from './support/test-server.js';

const createProblem = (column: string, code: string, line = 2) => ({ line, column, code });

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
    [
      { key_ingredients: 'não informado', spf: '-' },
      { keyIngredients: [], spf: null },
    ],
    [
      { min_tone: 'IV', size: '200ML' },
      { minTone: 4, size: '200 ml' },
    ],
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
    [{ category: 'maquiagem' }, 'category', 'unknown_value'],
    [{ skin_types: 'oleosa|bonita' }, 'skin_types', 'unknown_value'],
    [{ ingredients: 'Aqua, Tretinoína' }, 'ingredients', 'medicine'],
    [{ name: 'Creme Hidroquinona 4%' }, 'name', 'medicine'],
    [{ skin_types: 'todas, exceto sensível' }, 'skin_types', 'unknown_value'],
    [{ min_tone: '5', max_tone: '2' }, 'min_tone', 'inverted_tone_range'],
    [{ sku: '7,89123E+12' }, 'sku', 'scientific_notation'],
    [{ image_url: 'http://example.com/a.jpg' }, 'image_url', 'invalid_url'],
  ])('rejects %j', (cells, column, code) => {
    const catalog = createCatalog();

    expect(getImportError(() => catalog.importProducts(cells)).errors).toMatchObject([
      createProblem(column, code),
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

    const problems = getImportError(() =>
      catalog.importProducts({ name: 'Gel' }, { name: 'Creme' }),
    ).errors;

    expect(problems).toMatchObject([createProblem('sku', 'repeated_record', 3)]);
  });

  it('reads a row that is repeated exactly as one', () => {
    expect(createCatalog().importProducts({}, {})).toMatchObject({ created: 1, unchanged: 0 });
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

      expect(getImportError(() => catalog.importStores({ host })).errors).toMatchObject([
        createProblem('host', 'invalid_host'),
      ]);
    },
  );

  it('rejects a new host while the store has offers on the old one', () => {
    const catalog = createCatalogWithOffer();

    const problems = getImportError(() =>
      catalog.importStores({ host: 'nova.example.com' }),
    ).errors;

    expect(problems).toMatchObject([createProblem('host', 'host_in_use')]);
  });
});

describe('import-offers', () => {
  it('updates an offer by sku and store, ignoring case and accents', () => {
    const catalog = createCatalogWithOffer();

    catalog.importOffers({ sku: 'a-1', store: 'FARMACIA MODELO', price: 'R$ 98,29' });

    expect(catalog.listOffers()).toMatchObject([{ priceCents: 9829 }]);
  });

  it('dates an offer without checked_at at the import', () => {
    const catalog = createCatalogWithOffer();
    setCurrentTime('2030-05-01T10:00:00.000Z');

    catalog.importOffers();

    expect(catalog.listOffers()).toMatchObject([{ checkedAt: '2030-05-01T10:00:00.000Z' }]);
  });

  it.each<[Cells, string, string]>([
    [{ price: '' }, 'price', 'required'],
    [{ url: 'http://loja.example.com/a' }, 'url', 'invalid_url'],
    [{ url: 'https://outra.example.com/a' }, 'url', 'wrong_host'],
    [{ url: 'https://loja.example.com.example.org/a' }, 'url', 'wrong_host'],
    [{ url: 'https://loja.example.com:8443/a' }, 'url', 'wrong_host'],
    [{ url: 'https://loja.example.com@example.org/a' }, 'url', 'url_credentials'],
    [{ url: 'https://loja.example.com/a?utm_source=x' }, 'url', 'tracking_parameter'],
    [{ store: 'Outra' }, 'store', 'unknown_store'],
  ])('rejects %j', (cells, column, code) => {
    const catalog = createCatalogWithOffer();

    expect(getImportError(() => catalog.importOffers(cells)).errors).toMatchObject([
      createProblem(column, code),
    ]);
  });

  it('reports wrong cells and unknown references together', () => {
    const catalog = createCatalogWithOffer();

    const problems = getImportError(() =>
      catalog.importOffers({ price: '1.128' }, { sku: 'B-2' }),
    ).errors;

    expect(problems).toMatchObject([
      createProblem('price', 'ambiguous_price'),
      createProblem('sku', 'unknown_sku', 3),
    ]);
  });
});

describe('retirement', () => {
  it('keeps a product retired when a file lists it again', () => {
    const catalog = createCatalogWithOffer();
    catalog.setRetired(true);

    catalog.importProducts({ name: 'Novo' });

    expect(catalog.listProducts()).toMatchObject([{ retiredAt: expect.any(String) }]);
  });

  it('restores a product with its offers', () => {
    const catalog = createCatalogWithOffer();
    catalog.setRetired(true);

    catalog.setRetired(false);

    expect(catalog.listProducts()).toMatchObject([{ retiredAt: null }]);
    expect(catalog.listOffers()).toHaveLength(1);
  });
});
