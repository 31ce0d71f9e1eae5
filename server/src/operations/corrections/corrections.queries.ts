import { and, count, desc, eq } from 'drizzle-orm';
import { professionals } from '../../booking/professionals/professionals.tables.js';
import { reviews } from '../../booking/reviews/reviews.tables.js';
import type { Database } from '../../database/database.js';
import { matchWords, type RowRange } from '../search.queries.js';

export interface ReviewFilter {
  query: string;
  professionalId?: string;
}

/** Newest first. It scans the reviews, so the server runs it in a worker. */
export function searchPublishedReviews(database: Database, filter: ReviewFilter, range: RowRange) {
  const { orm } = database;
  const isOfProfessional = eq(professionals.id, reviews.professionalId);
  const matches = and(
    eq(reviews.status, 'published'),
    filter.professionalId ? eq(reviews.professionalId, filter.professionalId) : undefined,
    matchWords(database, [professionals.name, reviews.text], filter.query),
  );
  const { name, timeZone } = professionals;
  return {
    items: orm
      .select({ review: reviews, professional: { name, timeZone } })
      .from(reviews)
      .innerJoin(professionals, isOfProfessional)
      .where(matches)
      .orderBy(desc(reviews.createdAt), reviews.id)
      .limit(range.limit)
      .offset(range.offset)
      .all(),
    totalCount:
      orm
        .select({ count: count() })
        .from(reviews)
        .innerJoin(professionals, isOfProfessional)
        .where(matches)
        .get()?.count ?? 0,
  };
}
