import { randomUUID } from 'node:crypto';
import { generateSampleCatalog } from '../../dev/sample-catalog/generate-sample-catalog.js';
import {
  type CatalogProduct,
  createProductMapper,
  type PricedProductRow,
} from '../../src/catalog/catalog-product.js';
import { updateProduct } from '../../src/catalog/catalog.queries.js';
import { offers, type ProductRow, products, stores } from '../../src/catalog/catalog.tables.js';
import { SKIN_TYPES } from '../../src/common/skin-options.js';
import type { TestServer } from './test-server.js';

/** By default a serum for every skin type and tone, with no excluded ingredient and no concern. */
function buildProductRow(columns: Partial<ProductRow>): ProductRow {
  const id = randomUUID();
  return {
    id,
    sku: id,
    name: 'Sérum Básico',
    brand: 'Aurela',
    category: 'serum',
    skinTypes: [...SKIN_TYPES],
    concerns: [],
    minTone: 1,
    maxTone: 6,
    ingredients: ['Aqua', 'Glycerin'],
    keyIngredients: [],
    texture: null,
    spf: columns.category === 'sunscreen' ? 50 : null,
    isTinted: false,
    size: null,
    imageUrl: null,
    retiredAt: null,
    ...columns,
  };
}

/** A product for pure rules, which is in no database. */
export function buildProduct(columns: Partial<PricedProductRow> = {}): CatalogProduct {
  const row = { lowestPriceCents: 5000, offerCount: 1, ...columns, ...buildProductRow(columns) };
  return createProductMapper()(row);
}

/** The sample catalogue for pure rules. */
export function buildSampleProducts(productCount: number): CatalogProduct[] {
  const catalog = generateSampleCatalog(productCount);
  const toProduct = createProductMapper();
  return catalog.products.map((row) => {
    const prices = catalog.offers
      .filter((offer) => offer.productId === row.id)
      .map((offer) => offer.priceCents);
    const lowestPriceCents = prices.length > 0 ? Math.min(...prices) : null;
    return toProduct({ ...row, lowestPriceCents, offerCount: prices.length });
  });
}

/** Adds an offer from the store `store`, which is created on first use. */
export function createOffer(
  server: Pick<TestServer, 'database'>,
  productId: string,
  { store = 'Loja Teste', priceCents = 5000, checkedAt = new Date().toISOString() } = {},
) {
  const { orm } = server.database;
  const host = 'loja.example.com';
  const { id: storeId } = orm
    .insert(stores)
    .values({ name: store, host })
    .onConflictDoUpdate({ target: stores.name, set: { host } })
    .returning()
    .get();
  const url = `https://${host}/${productId}`;
  orm.insert(offers).values({ productId, storeId, priceCents, url, checkedAt }).run();
}

/** Inserts a product with one offer of `priceCents`, or with none when that is `null`. */
export function createProduct(
  server: Pick<TestServer, 'database'>,
  { priceCents = 5000, ...columns }: Partial<ProductRow> & { priceCents?: number | null } = {},
): ProductRow {
  const row = buildProductRow(columns);
  server.database.orm.insert(products).values(row).run();
  if (priceCents !== null) createOffer(server, row.id, { priceCents });
  return row;
}

export function retireProduct({ database }: Pick<TestServer, 'database'>, { id }: { id: string }) {
  updateProduct(database, id, { retiredAt: new Date().toISOString() });
}
