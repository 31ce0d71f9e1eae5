import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { productImages } from './product-images.tables.js';

export function findImageBytes({ orm }: Database, id: string): Buffer | undefined {
  return orm.select().from(productImages).where(eq(productImages.id, id)).get()?.bytes;
}

export function insertImage({ orm }: Database, id: string, bytes: Buffer): void {
  orm.insert(productImages).values({ id, bytes }).run();
}

export function deleteImage({ orm }: Database, id: string): void {
  orm.delete(productImages).where(eq(productImages.id, id)).run();
}
