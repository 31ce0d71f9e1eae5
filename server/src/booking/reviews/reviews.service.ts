import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { toLocalTime } from '../../common/dates/local-time.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { appointments } from '../appointments/appointments.tables.js';
import { getActiveListing, getOwnedListing } from '../professionals/professionals.queries.js';
import {
  type NewReview,
  type PendingReview,
  type Review,
  type ReviewDecision,
  type ReviewState,
  toReview,
  toReviewState,
} from './reviews.schema.js';
import { reviews } from './reviews.tables.js';
import { updateRating } from './update-rating.js';

/** Selects the reviews after `cursor` in newest-first order. The cursor holds no timestamp. */
function isAfterCursor(cursor: string | undefined) {
  const [id] = decodeCursor(cursor, z.tuple([z.string()])) ?? [];
  if (id === undefined) return undefined;
  return sql`(${reviews.createdAt}, ${reviews.id}) < (select created_at, id from reviews where id = ${id})`;
}

const NEWEST_FIRST = [desc(reviews.createdAt), desc(reviews.id)];

@Injectable()
export class ReviewsService {
  constructor(private readonly database: Database) {}

  listPublishedReviews(professionalId: string, { cursor, limit }: PageQuery): Page<Review> {
    getActiveListing(this.database, professionalId);
    const rows = this.database.orm
      .select()
      .from(reviews)
      .where(
        and(
          eq(reviews.professionalId, professionalId),
          eq(reviews.status, 'published'),
          isAfterCursor(cursor),
        ),
      )
      .orderBy(...NEWEST_FIRST)
      .limit(limit + 1)
      .all();
    return createPage(rows.map(toReview), limit, ({ id }) => [id]);
  }

  /** Selects the visit only, so that confirming it cannot filter out bad reviews. */
  listPendingReviews(user: UserRow, { cursor, limit }: PageQuery): Page<PendingReview> {
    const listing = getOwnedListing(this.database, user);
    const { patientName, startsAt, minutes } = appointments;
    const rows = this.database.orm
      .select({ id: reviews.id, appointmentId: appointments.id, patientName, startsAt, minutes })
      .from(reviews)
      .innerJoin(appointments, eq(appointments.id, reviews.appointmentId))
      .where(
        and(
          eq(reviews.professionalId, listing.id),
          eq(reviews.status, 'pending'),
          isAfterCursor(cursor),
        ),
      )
      .orderBy(...NEWEST_FIRST)
      .limit(limit + 1)
      .all();
    const items = rows.map((row) => ({ ...row, ...toLocalTime(row.startsAt, listing.timeZone) }));
    return createPage(items, limit, ({ id }) => [id]);
  }

  createReview(user: UserRow, { appointmentId, stars, text }: NewReview): Review {
    const { orm } = this.database;
    return this.database.runTransaction(() => {
      const appointment = orm
        .select()
        .from(appointments)
        .where(and(eq(appointments.id, appointmentId), eq(appointments.patientId, user.id)))
        .get();
      if (!appointment?.professionalId) {
        throw new NotFoundException(`No reviewable appointment has the id ${appointmentId}.`);
      }
      if (appointment.status !== 'completed') {
        throw new ConflictException(`The appointment is ${appointment.status}, not completed.`, {
          errorCode: 'visit_not_completed',
        });
      }
      const { id: professionalId } = getActiveListing(this.database, appointment.professionalId);
      const [row] = orm
        .insert(reviews)
        .values({ professionalId, appointmentId, stars, text, status: 'pending' })
        .onConflictDoNothing()
        .returning()
        .all();
      if (row) return toReview(row);
      throw new ConflictException(`The appointment ${appointmentId} already has a review.`, {
        errorCode: 'already_reviewed',
      });
    });
  }

  decideReview(user: UserRow, id: string, { doctorVerified }: ReviewDecision): ReviewState {
    const { orm } = this.database;
    const status = doctorVerified ? 'published' : 'rejected';
    return this.database.runTransaction(() => {
      const listing = getOwnedListing(this.database, user);
      const isOwnReview = and(eq(reviews.id, id), eq(reviews.professionalId, listing.id));
      const review = orm.select({ status: reviews.status }).from(reviews).where(isOwnReview).get();
      if (!review) throw new NotFoundException(`The listing has no review with the id ${id}.`);
      if (review.status !== 'pending') {
        throw new ConflictException(`The review is already ${review.status}.`, {
          errorCode: 'review_already_decided',
        });
      }
      orm.update(reviews).set({ status }).where(isOwnReview).run();
      updateRating(this.database, listing.id);
      return toReviewState({ id, status });
    });
  }
}
