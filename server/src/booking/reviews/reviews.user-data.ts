import { Injectable } from '@nestjs/common';
import { ProvidesUserData, type UserDataSource } from '../../accounts/users/user-data-source.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { Database } from '../../database/database.js';
import { findProfessionalOfUser } from '../professionals/professional-access.js';
import type { ProfessionalRow } from '../professionals/professionals.tables.js';
import { anonymizeReview, iteratePublishedReviews, listPatientReviews } from './reviews.queries.js';
import { getReviewMonth, toReview } from './reviews.schema.js';

@Injectable()
@ProvidesUserData({ tableNames: ['reviews'] })
export class ReviewsUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  exportRecords(user: UserRow) {
    const professional = findProfessionalOfUser(this.database, user);
    return {
      reviews: listPatientReviews(this.database, user.id).map(({ review, timeZone }) => ({
        ...review,
        ...toReview(review, timeZone),
      })),
      listingReviews: professional && this.iterateReceivedReviews(professional),
    };
  }

  /** The cascade from `appointments` deletes the reviews that are not published. */
  deleteRecords(user: UserRow): void {
    for (const { review, timeZone } of listPatientReviews(this.database, user.id)) {
      if (review.status !== 'published') continue;
      anonymizeReview(this.database, review.id, getReviewMonth(review, timeZone));
    }
  }

  private *iterateReceivedReviews({ id, timeZone }: ProfessionalRow) {
    for (const review of iteratePublishedReviews(this.database, id))
      yield toReview(review, timeZone);
  }
}
