import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { UserDataRegistry, type UserDataSource } from '../../accounts/users/user-data.registry.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { Database } from '../../database/database.js';
import { appointments } from '../appointments/appointments.tables.js';
import { findListingOfUser } from '../professionals/professionals.queries.js';
import { toReview } from './reviews.schema.js';
import { reviews } from './reviews.tables.js';

const isPublished = eq(reviews.status, 'published');

@Injectable()
export class ReviewsUserData implements UserDataSource, OnModuleInit {
  readonly tables = [reviews];

  constructor(
    private readonly database: Database,
    private readonly registry: UserDataRegistry,
  ) {}

  onModuleInit(): void {
    this.registry.register(this);
  }

  exportRecords(user: UserRow): Record<string, unknown> {
    const { orm } = this.database;
    const writtenRows = orm.select().from(reviews).where(this.isWrittenBy(user)).all();
    const listing = findListingOfUser(this.database, user);
    const receivedRows =
      listing &&
      orm
        .select()
        .from(reviews)
        .where(and(eq(reviews.professionalId, listing.id), isPublished))
        .all();
    return {
      reviews: writtenRows.map((row) => ({ ...row, ...toReview(row) })),
      listingReviews: receivedRows?.map(toReview),
    };
  }

  /**
   * Unlinks the published reviews; the cascade from `appointments` deletes the others. The exact
   * time is erased too, because it could be matched with a visit.
   */
  deleteRecords(user: UserRow): void {
    const monthStart = sql`substr(${reviews.createdAt}, 1, 7) || '-01T00:00:00.000Z'`;
    this.database.orm
      .update(reviews)
      .set({ appointmentId: null, createdAt: monthStart })
      .where(and(this.isWrittenBy(user), isPublished))
      .run();
  }

  private isWrittenBy(user: UserRow) {
    const appointmentIds = this.database.orm
      .select({ id: appointments.id })
      .from(appointments)
      .where(eq(appointments.patientId, user.id));
    return inArray(reviews.appointmentId, appointmentIds);
  }
}
