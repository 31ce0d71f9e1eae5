import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { offers, products, stores } from '../../src/catalog/catalog.tables.js';
import type { Database } from '../../src/database/database.js';
import { generateSampleCatalog, SAMPLE_PRODUCT_COUNT } from './generate-sample-catalog.js';

/** Keeps one statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

function insertRows<Table extends SQLiteTable>(
  { orm }: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): void {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    orm
      .insert(table)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .run();
  }
}

export function insertSampleCatalog(database: Database, productCount = SAMPLE_PRODUCT_COUNT): void {
  const catalog = generateSampleCatalog(productCount);
  database.runTransaction(() => {
    insertRows(database, stores, catalog.stores);
    insertRows(database, products, catalog.products);
    insertRows(database, offers, catalog.offers);
  });
}
