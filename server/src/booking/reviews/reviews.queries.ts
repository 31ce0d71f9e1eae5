import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { iteratePages } from '../../database/iterate-pages.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { appointments } from '../appointments/appointments.tables.js';
import { updateProfessional } from '../professionals/professionals.queries.js';
import { type ReviewRow, reviews } from './reviews.tables.js';

const isPublished = eq(reviews.status, 'published');

const NEWEST_FIRST = [desc(reviews.createdAt), desc(reviews.id)];

export interface ReviewPageQuery {
  /** The last review of the previous page. A cursor holds no timestamp, which could identify a patient. */
  afterId?: string;
  rowCount: number;
}

function matchPage(
  professionalId: string,
  status: ReviewRow['status'],
  afterId: string | undefined,
) {
  const followsCursor = sql`(${reviews.createdAt}, ${reviews.id}) < (select created_at, id from reviews where id = ${afterId})`;
  return and(
    eq(reviews.professionalId, professionalId),
    eq(reviews.status, status),
    afterId === undefined ? undefined : followsCursor,
  );
}

export function findReview({ orm }: Database, id: string): ReviewRow | undefined {
  return orm.select().from(reviews).where(eq(reviews.id, id)).get();
}

export function listPublishedReviewPage(
  { orm }: Database,
  professionalId: string,
  { afterId, rowCount }: ReviewPageQuery,
): ReviewRow[] {
  return orm
    .select()
    .from(reviews)
    .where(matchPage(professionalId, 'published', afterId))
    .orderBy(...NEWEST_FIRST)
    .limit(rowCount)
    .all();
}

/** Selects neither stars nor text, so that a professional cannot reject only the bad reviews. */
export function listPendingReviewPage(
  { orm }: Database,
  professionalId: string,
  { afterId, rowCount }: ReviewPageQuery,
) {
  const { patientName, startsAt, minutes } = appointments;
  return orm
    .select({ id: reviews.id, appointmentId: appointments.id, patientName, startsAt, minutes })
    .from(reviews)
    .innerJoin(appointments, eq(appointments.id, reviews.appointmentId))
    .where(matchPage(professionalId, 'pending', afterId))
    .orderBy(...NEWEST_FIRST)
    .limit(rowCount)
    .all();
}

export function countPendingReviews({ orm }: Database, professionalId: string): number {
  const isPending = matchPage(professionalId, 'pending', undefined);
  return orm.select({ count: count() }).from(reviews).where(isPending).get()?.count ?? 0;
}

export function iteratePublishedReviews({ orm }: Database, professionalId: string) {
  const sortColumns = [reviews.createdAt, reviews.id];
  return iteratePages<ReviewRow>((lastRow, rowCount) =>
    orm
      .select()
      .from(reviews)
      .where(
        and(
          eq(reviews.professionalId, professionalId),
          isPublished,
          lastRow && sql`${sortColumns} > ${[lastRow.createdAt, lastRow.id]}`,
        ),
      )
      .orderBy(...sortColumns)
      .limit(rowCount)
      .all(),
  );
}

export function listPatientReviews({ orm }: Database, patientId: string) {
  return orm
    .select({ review: reviews, timeZone: appointments.timeZone })
    .from(reviews)
    .innerJoin(appointments, eq(appointments.id, reviews.appointmentId))
    .where(eq(appointments.patientId, patientId))
    .all();
}

const getStarCountsQuery = definePreparedQuery((orm) =>
  orm
    .select({ stars: reviews.stars, count: count() })
    .from(reviews)
    .where(and(eq(reviews.professionalId, sql.placeholder('professionalId')), isPublished))
    .groupBy(reviews.stars)
    .prepare(),
);

/** The number of published reviews for each star value that has one. */
export function countReviewsByStars(database: Database, professionalId: string) {
  return getStarCountsQuery(database).all({ professionalId });
}

/** Returns `undefined` when the appointment already has a review. */
export function insertReview(
  { orm }: Database,
  columns: typeof reviews.$inferInsert,
): ReviewRow | undefined {
  return orm.insert(reviews).values(columns).onConflictDoNothing().returning().get();
}

export function updateReviewStatus(
  { orm }: Database,
  id: string,
  status: ReviewRow['status'],
): void {
  orm.update(reviews).set({ status }).where(eq(reviews.id, id)).run();
}

/** The row stays, so that the appointment cannot be reviewed again. */
export function markReviewRemoved({ orm }: Database, id: string): void {
  orm.update(reviews).set({ status: 'removed', text: '' }).where(eq(reviews.id, id)).run();
}

/** Recomputes the professional's stored rating from the published reviews. */
export function updateRating(database: Database, professionalId: string): void {
  const rating = database.orm
    .select({ ratingAvg: sql<number | null>`avg(${reviews.stars})`, ratingCount: count() })
    .from(reviews)
    .where(and(eq(reviews.professionalId, professionalId), isPublished))
    .get();
  updateProfessional(database, professionalId, { ...rating });
}

/** Also erases the exact time, because it could be matched with an appointment. */
export function anonymizeReview({ orm }: Database, id: string, month: string): void {
  orm
    .update(reviews)
    .set({ appointmentId: null, createdAt: `${month}-01T00:00:00.000Z` })
    .where(eq(reviews.id, id))
    .run();
}
