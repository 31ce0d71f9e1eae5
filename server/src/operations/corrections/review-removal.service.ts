import { Injectable } from '@nestjs/common';
import { eraseStoredResponses } from '../../accounts/idempotency/idempotency.queries.js';
import { findAppointment } from '../../booking/appointments/appointments.queries.js';
import { findProfessional } from '../../booking/professionals/professionals.queries.js';
import {
  findReview,
  markReviewRemoved,
  updateRating,
} from '../../booking/reviews/reviews.queries.js';
import { Database } from '../../database/database.js';
import { Reapplies, recordRevocation } from '../../database/revocations/revocation.js';
import type { ActorId, Justification } from '../audit/audit.js';
import { recordAudit } from '../audit/audit.queries.js';

const REVIEW_REMOVAL = { kind: 'review_removal', subjectTableName: 'professionals' };

@Injectable()
export class ReviewRemovalService {
  constructor(private readonly database: Database) {}

  /** Staff see only what every user of the app can see. */
  findPublishedReview(reviewId: string) {
    const review = findReview(this.database, reviewId);
    const professional = review && findProfessional(this.database, review.professionalId);
    return review?.status === 'published' && professional ? { review, professional } : undefined;
  }

  /** Returns whether the review was published. The log keeps neither its text nor its stars. */
  removeReview(reviewId: string, { reason, note }: Justification, actorId: ActorId): boolean {
    return this.database.runTransaction(() => {
      const found = this.findPublishedReview(reviewId);
      if (!found) return false;
      const { review, professional } = found;
      this.eraseReview(professional.id, reviewId);

      const appointment = review.appointmentId
        ? findAppointment(this.database, review.appointmentId)
        : undefined;
      const userId = appointment?.patientId;
      if (userId) eraseStoredResponses(this.database, userId);
      recordAudit(this.database, actorId, { topic: 'reviews', action: 'review_removed', reason }, [
        {
          recordId: reviewId,
          label: professional.name,
          note,
          userId: userId ?? null,
          professionalId: professional.id,
        },
      ]);
      return true;
    });
  }

  @Reapplies(REVIEW_REMOVAL)
  private eraseReview(professionalId: string, reviewId: string): void {
    markReviewRemoved(this.database, reviewId);
    updateRating(this.database, professionalId);
    recordRevocation(this.database, REVIEW_REMOVAL, professionalId, reviewId);
  }
}
