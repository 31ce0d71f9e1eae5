import { and, count, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { professionals } from '../professionals/professionals.tables.js';
import { reviews } from './reviews.tables.js';

/** Recomputes the listing's stored rating from its published reviews. */
export function updateRating({ orm }: Database, professionalId: string): void {
  const rating = orm
    .select({ ratingAvg: sql<number | null>`avg(${reviews.stars})`, ratingCount: count() })
    .from(reviews)
    .where(and(eq(reviews.professionalId, professionalId), eq(reviews.status, 'published')))
    .get();
  orm
    .update(professionals)
    .set({ ...rating })
    .where(eq(professionals.id, professionalId))
    .run();
}
