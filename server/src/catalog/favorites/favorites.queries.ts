import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { favorites } from './favorites.tables.js';

const getFavoritesQuery = definePreparedQuery((orm) =>
  orm
    .select({ productId: favorites.productId, createdAt: favorites.createdAt })
    .from(favorites)
    .where(eq(favorites.userId, sql.placeholder('userId')))
    .orderBy(desc(favorites.createdAt), desc(sql`rowid`))
    .prepare(),
);

/** Newest first. */
export function listFavorites(database: Database, userId: string) {
  return getFavoritesQuery(database).all({ userId });
}

export function insertFavorite({ orm }: Database, userId: string, productId: string): void {
  orm.insert(favorites).values({ userId, productId }).run();
}

export function deleteFavorite({ orm }: Database, userId: string, productId: string): void {
  orm
    .delete(favorites)
    .where(and(eq(favorites.userId, userId), eq(favorites.productId, productId)))
    .run();
}
