import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { products } from '../catalog.tables.js';

/** A store's price from `date` on. A day keeps its last price, so a corrected typo leaves no trace. */
export const priceChanges = sqliteTable(
  'price_changes',
  {
    productId: text()
      .notNull()
      .references(() => products.id),
    /** Not a foreign key, because a product's history outlives a store. */
    storeId: text().notNull(),
    /** YYYY-MM-DD in São Paulo. */
    date: text().notNull(),
    /** `null` when the offer was removed. */
    priceCents: integer(),
  },
  (table) => [primaryKey({ columns: [table.productId, table.storeId, table.date] })],
);

export type PriceChangeRow = typeof priceChanges.$inferSelect;
