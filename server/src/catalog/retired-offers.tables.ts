import { index, integer, primaryKey, sqliteTable } from 'drizzle-orm/sqlite-core';
import { createOfferColumns } from './catalog.tables.js';

/** Kept apart from `offers`, so that no query of the app has to exclude them. */
export const retiredOffers = sqliteTable(
  'retired_offers',
  {
    ...createOfferColumns(),
    /** Restoring the store restores these offers, and not those that were retired one by one. */
    isRetiredWithStore: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.productId, table.storeId] }),
    index('retired_offers_store_id').on(table.storeId),
  ],
);

export type RetiredOfferRow = typeof retiredOffers.$inferSelect;
