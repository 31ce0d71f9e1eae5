import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from '../../accounts/users/users.tables.js';
import type { Active } from '../../catalog/ingredients/actives.js';
import type { ProductCategory } from '../../catalog/product-options.js';
import { createTimestampColumn } from '../../database/columns.js';

/** A product as its owner typed it. Its traits are derived on each read, so rule changes apply. */
export interface ProductDescription {
  name: string;
  category: ProductCategory;
  actives: Active[];
  spf: number | null;
  ingredients: string[];
  isMedicine: boolean;
}

export const ownedProducts = sqliteTable(
  'owned_products',
  {
    userId: createUserIdColumn(),
    /** The catalogue product's id, or a new one for a custom product. */
    id: text().notNull(),
    /** `null` for a catalogue product. */
    description: text({ mode: 'json' }).$type<ProductDescription>(),
    createdAt: createTimestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export type OwnedProductRow = typeof ownedProducts.$inferSelect;
