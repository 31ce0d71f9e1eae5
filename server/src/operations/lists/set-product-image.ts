import type { ProductRow } from '../../catalog/catalog.tables.js';
import { replaceImage } from '../../catalog/images/replace-image.js';
import type { Database } from '../../database/database.js';
import type { ActorId } from '../audit/audit.js';
import { recordAudit } from '../audit/audit.queries.js';
import { productsList } from './products.list.js';

/** `bytes` come from `resizeImage`. `null` removes the uploaded image. */
export function setProductImage(
  database: Database,
  product: ProductRow,
  bytes: Buffer | null,
  actorId: ActorId,
): void {
  database.runTransaction(() => {
    replaceImage(database, product, bytes);
    const action = bytes ? 'image_uploaded' : 'image_removed';
    recordAudit(database, actorId, { topic: 'products', action }, [
      productsList.toSubject(database, product),
    ]);
  });
}
