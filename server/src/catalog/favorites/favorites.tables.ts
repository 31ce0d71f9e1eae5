import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from '../../accounts/users/users.tables.js';
import { createTimestampColumn } from '../../database/columns.js';
import { products } from '../catalog.tables.js';

export const favorites = sqliteTable(
  'favorites',
  {
    userId: createUserIdColumn(),
    productId: text()
      .notNull()
      .references(() => products.id),
    createdAt: createTimestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] })],
);
