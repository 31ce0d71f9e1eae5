import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ProductDocument } from '../catalog-product.js';
import { products } from '../catalog.tables.js';
import { PRODUCT_CATEGORIES } from '../product-options.js';

// Everything here is derived from `products` and `offers`. A migration also creates the FTS5 table
// `product_search (name, tags, ingredients)`, whose rowid is `key`.

export const productDocuments = sqliteTable('product_documents', {
  key: integer().primaryKey(),
  productId: text()
    .notNull()
    .unique()
    .references(() => products.id),
  /** A hash of all that is derived from the product, which differs when a rule has changed. */
  fingerprint: text().notNull(),
  document: text({ mode: 'json' }).$type<ProductDocument>().notNull(),
});

/** One short row per product that is not retired, so that a page can scan them all. */
export const productFilters = sqliteTable(
  'product_filters',
  {
    key: integer()
      .primaryKey()
      .references(() => productDocuments.key),
    lowestPriceCents: integer(),
    skinTypeMask: integer().notNull(),
    concernMask: integer().notNull(),
    groupMask: integer().notNull(),
    /** Equal to `groupMask`, or 0 for a product that is rinsed off. */
    leaveOnGroupMask: integer().notNull(),
    hasFullIngredientList: integer({ mode: 'boolean' }).notNull(),
    minTone: integer().notNull(),
    maxTone: integer().notNull(),
    nameLength: integer().notNull(),
    category: text({ enum: PRODUCT_CATEGORIES }).notNull(),
    /** `normalizeText(brand)`. */
    brandKey: text().notNull(),
    offerCount: integer().notNull().default(0),
    lowestPriceCheckedAt: text(),
  },
  (table) => [
    index('product_filters_brand_key').on(table.brandKey),
    index('product_filters_category').on(table.category),
  ],
);

/** The candidates for correcting a typo. A word may outlive the last product that had it. */
export const searchWords = sqliteTable('search_words', { word: text().primaryKey() });

export type ProductFilterRow = typeof productFilters.$inferSelect;
