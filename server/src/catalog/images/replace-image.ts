import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database.js';
import { saveProducts } from '../catalog-writes.js';
import type { ProductRow } from '../catalog.tables.js';
import { createIndexEntry } from '../product-index/index-entry.js';
import { deleteImage, insertImage } from './product-images.queries.js';

/** `null` removes the image. Each image has a new id, so that phones may cache it for ever. */
export function replaceImage(database: Database, product: ProductRow, bytes: Buffer | null): void {
  const imageId = bytes && randomUUID();
  database.runTransaction(() => {
    if (product.imageId) deleteImage(database, product.imageId);
    if (imageId) insertImage(database, imageId, bytes);
    saveProducts(database, [createIndexEntry({ ...product, imageId })]);
  });
}
