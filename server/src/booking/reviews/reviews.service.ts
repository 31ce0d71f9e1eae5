import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import { z } from 'zod';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { toLocalTime } from '../../common/dates/local-time.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { findAppointment } from '../appointments/appointments.queries.js';
import { getActiveProfessional, getOwnProfessional } from '../professionals/professional-access.js';
import {
  findReview,
  insertReview,
  listPendingReviewPage,
  listPublishedReviewPage,
  type ReviewPageQuery,
  updateRating,
  updateReviewStatus,
} from './reviews.queries.js';
import {
  type NewReview,
  type PendingReview,
  type Review,
  type ReviewDecision,
  type ReviewState,
  toReview,
  toReviewState,
} from './reviews.schema.js';

function toReviewPageQuery({ cursor, limit }: PageQuery): ReviewPageQuery {
  const [afterId] = decodeCursor(cursor, z.tuple([z.string()])) ?? [];
  return { afterId, rowCount: limit + 1 };
}

@Injectable()
export class ReviewsService {
  constructor(private readonly database: Database) {}

  listPublishedReviews(professionalId: string, query: PageQuery): Page<Review> {
    const { timeZone } = getActiveProfessional(this.database, professionalId);
    const rows = listPublishedReviewPage(this.database, professionalId, toReviewPageQuery(query));
    const items = rows.map((row) => toReview(row, timeZone));
    return createPage(items, query.limit, ({ id }) => [id]);
  }

  listPendingReviews(user: UserRow, query: PageQuery): Page<PendingReview> {
    const professional = getOwnProfessional(this.database, user);
    const rows = listPendingReviewPage(this.database, professional.id, toReviewPageQuery(query));
    const items = rows.map((row) => ({
      ...row,
      ...toLocalTime(row.startsAt, professional.timeZone),
    }));
    return createPage(items, query.limit, ({ id }) => [id]);
  }

  createReview(user: UserRow, { appointmentId, stars, text }: NewReview): Review {
    return this.database.runTransaction(() => {
      const appointment = findAppointment(this.database, appointmentId);
      if (appointment?.patientId !== user.id || appointment.professionalId === null) {
        throw new NotFoundException(`No reviewable appointment has the id ${appointmentId}.`);
      }
      if (appointment.status !== 'completed') {
        throw new ConflictException(`The appointment is ${appointment.status}, not completed.`, {
          errorCode: 'visit_not_completed',
        });
      }
      const { id: professionalId } = getActiveProfessional(
        this.database,
        appointment.professionalId,
      );
      const row = insertReview(this.database, {
        professionalId,
        appointmentId,
        stars,
        text,
        status: 'pending',
      });
      if (row) return toReview(row, appointment.timeZone);
      throw new ConflictException(`The appointment ${appointmentId} already has a review.`, {
        errorCode: 'already_reviewed',
      });
    });
  }

  decideReview(user: UserRow, id: string, { doctorVerified }: ReviewDecision): ReviewState {
    const status = doctorVerified ? 'published' : 'rejected';
    return this.database.runTransaction(() => {
      const professional = getOwnProfessional(this.database, user);
      const review = findReview(this.database, id);
      if (review?.professionalId !== professional.id) {
        throw new NotFoundException(`The professional has no review with the id ${id}.`);
      }
      if (review.status !== 'pending') {
        throw new ConflictException(`The review is already ${review.status}.`, {
          errorCode: 'review_already_decided',
        });
      }
      updateReviewStatus(this.database, id, status);
      updateRating(this.database, professional.id);
      return toReviewState({ id, status });
    });
  }
}
