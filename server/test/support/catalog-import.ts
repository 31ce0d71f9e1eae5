import Papa from 'papaparse';
import { onTestFinished } from 'vitest';
import { findProductBySku } from '../../src/catalog/catalog.queries.js';
import { offers, products, stores } from '../../src/catalog/catalog.tables.js';
import { offersImporter } from '../../src/catalog/import/offers.import.js';
import { productsImporter } from '../../src/catalog/import/products.import.js';
import { storesImporter } from '../../src/catalog/import/stores.import.js';
import { findCatalogProduct } from '../../src/catalog/product-index/product-index.queries.js';
import { getProductBySku, setProductRetired } from '../../src/catalog/retirement.js';
import { Database } from '../../src/database/database.js';
import { importCsv } from './csv.js';

export type Cells = Record<string, string>;

export const PRODUCT_CELLS = {
  sku: 'A-1',
  name: 'Sérum',
  brand: 'Aurela',
  category: 'serum',
  skin_types: 'oily',
  ingredients: 'Aqua, Niacinamide, Phenoxyethanol',
};
const STORE_CELLS = { store: 'Farmácia Modelo', host: 'loja.example.com' };
export const OFFER_CELLS = {
  sku: 'A-1',
  store: 'Farmácia Modelo',
  price: '59,90',
  url: 'https://loja.example.com/a',
};

/** Each row is `defaults` with its own cells on top. */
export function toCsv(defaults: Cells, ...rows: Cells[]) {
  return Papa.unparse((rows.length > 0 ? rows : [{}]).map((row) => ({ ...defaults, ...row })));
}

function openDatabase() {
  const database = new Database(':memory:');
  onTestFinished(() => database.onApplicationShutdown());
  return database;
}

export function createCatalog(database = openDatabase()) {
  return {
    database,
    importStores: (...rows: Cells[]) =>
      importCsv(database, storesImporter, toCsv(STORE_CELLS, ...rows)),
    importProducts: (...rows: Cells[]) =>
      importCsv(database, productsImporter, toCsv(PRODUCT_CELLS, ...rows)),
    importOffers: (...rows: Cells[]) =>
      importCsv(database, offersImporter, toCsv(OFFER_CELLS, ...rows)),
    listStores: () => database.orm.select().from(stores).all(),
    listProducts: () => database.orm.select().from(products).all(),
    listOffers: () => database.orm.select().from(offers).all(),
    setRetired: (isRetired: boolean) =>
      setProductRetired(database, getProductBySku(database, PRODUCT_CELLS.sku), isRetired),
    findProduct: (sku = PRODUCT_CELLS.sku) =>
      findCatalogProduct(database, findProductBySku(database, sku)?.id ?? ''),
  };
}

export function createCatalogWithOffer(database?: Database) {
  const catalog = createCatalog(database);
  catalog.importStores();
  catalog.importProducts();
  catalog.importOffers();
  return catalog;
}
