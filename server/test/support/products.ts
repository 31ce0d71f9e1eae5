import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { generateSampleCatalog } from '../../dev/sample-catalog/generate-sample-catalog.js';
import {
  type CatalogProduct,
  toCatalogProduct,
  toProductDocument,
} from '../../src/catalog/catalog-product.js';
import {
  createOfferChange,
  deleteOffers,
  saveOffers,
  saveProducts,
} from '../../src/catalog/catalog-writes.js';
import { findOffer, getProductRow } from '../../src/catalog/catalog.queries.js';
import { offers, type ProductRow, stores } from '../../src/catalog/catalog.tables.js';
import { createIndexEntry } from '../../src/catalog/product-index/index-entry.js';
import { SKIN_TYPES } from '../../src/common/skin-options.js';
import type { TestServer } from './test-server.js';

type Server = Pick<TestServer, 'database'>;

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
    isIngredientListComplete: true,
    keyIngredients: [],
    texture: null,
    spf: columns.category === 'sunscreen' ? 50 : null,
    isTinted: false,
    size: null,
    imageUrl: null,
    imageId: null,
    retiredAt: null,
    ...columns,
  };
}

/** A product for pure rules, which is in no database. */
export function buildProduct({
  lowestPriceCents = 5000,
  offerCount = 1,
  ...columns
}: Partial<ProductRow & Pick<CatalogProduct, 'lowestPriceCents' | 'offerCount'>> = {}) {
  const price = { lowestPriceCents, offerCount, lowestPriceCheckedAt: new Date().toISOString() };
  return toCatalogProduct(toProductDocument(buildProductRow(columns)), price);
}

/** The sample catalogue for pure rules. */
export function buildSampleProducts(productCount: number): CatalogProduct[] {
  const catalog = generateSampleCatalog(productCount);
  return catalog.products.map((row) => {
    const prices = catalog.offers
      .filter((offer) => offer.productId === row.id)
      .map((offer) => offer.priceCents);
    const lowestPriceCents = prices.length > 0 ? Math.min(...prices) : null;
    return buildProduct({ ...row, lowestPriceCents, offerCount: prices.length });
  });
}

/** Adds or changes the offer of the store `store`, which is created on first use. */
export function createOffer(
  { database }: Server,
  productId: string,
  { store = 'Loja Teste', priceCents = 5000, checkedAt = new Date().toISOString() } = {},
) {
  const host = 'loja.example.com';
  const { id: storeId } = database.orm
    .insert(stores)
    .values({ name: store, host })
    .onConflictDoUpdate({ target: stores.name, set: { host } })
    .returning()
    .get();
  const offer = { productId, storeId, priceCents, url: `https://${host}/${productId}`, checkedAt };
  saveOffers(database, [createOfferChange(offer, findOffer(database, { productId, storeId }))]);
}

/** Inserts a product with one offer of `priceCents`, or with none when that is `null`. */
export function createProduct(
  server: Server,
  { priceCents = 5000, ...columns }: Partial<ProductRow> & { priceCents?: number | null } = {},
): ProductRow {
  const row = buildProductRow(columns);
  saveProducts(server.database, [createIndexEntry(row)]);
  if (priceCents !== null) createOffer(server, row.id, { priceCents });
  return row;
}

export function changeProduct({ database }: Server, id: string, columns: Partial<ProductRow>) {
  saveProducts(database, [createIndexEntry({ ...getProductRow(database, id), ...columns })]);
}

function removeOffers({ database }: Server, productId: string) {
  const rows = database.orm.select().from(offers).where(eq(offers.productId, productId)).all();
  deleteOffers(database, rows);
}

/** Leaves the product with one offer, of `priceCents`. */
export function setProductPrice(server: Server, productId: string, priceCents: number) {
  removeOffers(server, productId);
  createOffer(server, productId, { priceCents });
}

export function retireProduct(server: Server, { id }: { id: string }) {
  changeProduct(server, id, { retiredAt: new Date().toISOString() });
}
