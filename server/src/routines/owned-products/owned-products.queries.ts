import { and, asc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { type OwnedProductRow, ownedProducts } from './owned-products.tables.js';

const getOwnedProductsQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(ownedProducts)
    .where(eq(ownedProducts.userId, sql.placeholder('userId')))
    .orderBy(asc(sql`rowid`))
    .prepare(),
);

/** Oldest first. */
export function listOwnedProductRows(database: Database, userId: string): OwnedProductRow[] {
  return getOwnedProductsQuery(database).all({ userId });
}

export function upsertOwnedProduct(
  { orm }: Database,
  row: Omit<OwnedProductRow, 'createdAt'>,
): void {
  orm
    .insert(ownedProducts)
    .values(row)
    .onConflictDoUpdate({
      target: [ownedProducts.userId, ownedProducts.id],
      set: { description: row.description },
    })
    .run();
}

export function deleteOwnedProduct({ orm }: Database, userId: string, id: string): void {
  orm
    .delete(ownedProducts)
    .where(and(eq(ownedProducts.userId, userId), eq(ownedProducts.id, id)))
    .run();
}
