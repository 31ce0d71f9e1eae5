import { Injectable } from '@nestjs/common';
import { ProvidesUserData, type UserDataSource } from '../../accounts/users/user-data-source.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { Database } from '../../database/database.js';
import { findProfessionalOfUser } from '../professionals/professional-access.js';
import {
  listPatientReviews,
  listPublishedReviews,
  unlinkPublishedReviews,
} from './reviews.queries.js';
import { toReview } from './reviews.schema.js';

@Injectable()
@ProvidesUserData({ tableNames: ['reviews'] })
export class ReviewsUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  exportRecords(user: UserRow) {
    const professional = findProfessionalOfUser(this.database, user);
    return {
      reviews: listPatientReviews(this.database, user.id).map((row) => ({
        ...row,
        ...toReview(row),
      })),
      listingReviews:
        professional && listPublishedReviews(this.database, professional.id).map(toReview),
    };
  }

  /** The cascade from `appointments` deletes the reviews that are not published. */
  deleteRecords(user: UserRow): void {
    unlinkPublishedReviews(this.database, user.id);
  }
}
