import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ConcernKey, SkinType } from '../common/skin-options.js';
import { createIdColumn } from '../database/columns.js';
import { PRODUCT_CATEGORIES, PRODUCT_TEXTURES } from './product-options.js';

export const products = sqliteTable('products', {
  id: createIdColumn(),
  sku: text().notNull().unique(),
  name: text().notNull(),
  brand: text().notNull(),
  category: text({ enum: PRODUCT_CATEGORIES }).notNull(),
  skinTypes: text({ mode: 'json' }).$type<SkinType[]>().notNull(),
  concerns: text({ mode: 'json' }).$type<ConcernKey[]>().notNull(),
  minTone: integer().notNull(),
  maxTone: integer().notNull(),
  /** The imported cell, split into names. `isFullList` decides whether it is the label's list. */
  ingredients: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** The operator's word on `ingredients`, if given. */
  isIngredientListComplete: integer({ mode: 'boolean' }),
  keyIngredients: text({ mode: 'json' }).$type<string[]>().notNull(),
  texture: text({ enum: PRODUCT_TEXTURES }),
  spf: integer(),
  isTinted: integer({ mode: 'boolean' }).notNull(),
  size: text(),
  imageUrl: text(),
  /** An uploaded image, which the app shows in place of `imageUrl`. */
  imageId: text(),
  /** A product is retired and never deleted, because routines refer to it. */
  retiredAt: text(),
});

export const stores = sqliteTable('stores', {
  id: createIdColumn(),
  name: text().notNull().unique(),
  /** Lower case, without "www.". */
  host: text().notNull(),
  /** A retired store has no row in `offers`. */
  retiredAt: text(),
});

export const createOfferColumns = () => ({
  productId: text()
    .notNull()
    .references(() => products.id),
  storeId: text()
    .notNull()
    .references(() => stores.id, { onDelete: 'cascade' }),
  priceCents: integer().notNull(),
  url: text().notNull(),
  checkedAt: text().notNull(),
});

export const offers = sqliteTable('offers', createOfferColumns(), (table) => [
  primaryKey({ columns: [table.productId, table.storeId] }),
  index('offers_store_id').on(table.storeId),
]);

/**
 * At most one row. Triggers increment `revision` on every write to the tables above, so that a
 * result computed from them can be recognised as outdated.
 */
export const catalogRevisions = sqliteTable('catalog_revisions', {
  id: integer().primaryKey(),
  revision: integer().notNull(),
});

export type ProductRow = typeof products.$inferSelect;
export type StoreRow = typeof stores.$inferSelect;
export type OfferRow = typeof offers.$inferSelect;
export type OfferKey = Pick<OfferRow, 'productId' | 'storeId'>;
