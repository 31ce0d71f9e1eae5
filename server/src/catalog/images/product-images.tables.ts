import { blob, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Uploaded images are in the database, so that a backup and a restore cover them. */
export const productImages = sqliteTable('product_images', {
  id: text().primaryKey(),
  /** WebP, without metadata. */
  bytes: blob({ mode: 'buffer' }).notNull(),
});
