import { Injectable, UnprocessableEntityException } from '@nestjs/common';
import { and, count, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { profiles, type UserRow } from '../../accounts/users/users.tables.js';
import { getCity } from '../../cities/cities.js';
import { getDistinctLocalDates } from '../../common/dates/local-time.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { type Coordinates, findNearestListings } from '../professionals/nearest-search.js';
import { findOwnedListing, getActiveListing } from '../professionals/professionals.queries.js';
import {
  type NearbyProfessional,
  type ProfessionalDetail,
  type SearchQuery,
  toProfessional,
} from '../professionals/professionals.schema.js';
import { professionals, slots } from '../professionals/professionals.tables.js';
import { reviews } from '../reviews/reviews.tables.js';
import { isSlotBookable } from '../slots/slots.queries.js';
import { toSlot } from '../slots/slots.schema.js';

const NEXT_SLOT_COUNT = 3;

const searchCursorSchema = z.tuple([z.number().min(0), z.string()]);

@Injectable()
export class ProfessionalsService {
  // Prepared once, because a search runs them for each of its results.
  private readonly listingQuery;
  private readonly nextSlotsQuery;

  constructor(private readonly database: Database) {
    const id = sql.placeholder('id');
    this.listingQuery = database.orm
      .select()
      .from(professionals)
      .where(eq(professionals.id, id))
      .prepare();
    this.nextSlotsQuery = database.orm
      .select()
      .from(slots)
      .where(isSlotBookable(id, sql.placeholder('now')))
      .orderBy(slots.startsAt)
      .limit(NEXT_SLOT_COUNT)
      .prepare();
  }

  searchProfessionals(user: UserRow, query: SearchQuery): Page<NearbyProfessional> {
    const matches = findNearestListings(this.database, {
      origin: this.getOrigin(user, query),
      specialty: query.specialty,
      minRating: query.minRating,
      after: decodeCursor(query.cursor, searchCursorSchema),
      count: query.limit + 1,
    });
    const page = createPage(matches, query.limit, ({ distanceKm, id }) => [distanceKm, id]);
    const now = new Date().toISOString();

    const items = page.items.flatMap(({ id, distanceKm }) =>
      this.listingQuery.all({ id }).map((listing) => ({
        ...toProfessional(listing),
        distanceKm,
        nextSlots: this.nextSlotsQuery.all({ id, now }).map((row) => toSlot(row, listing.timeZone)),
      })),
    );
    return { ...page, items };
  }

  getProfessional(user: UserRow, id: string): ProfessionalDetail {
    const { orm } = this.database;
    const listing = getActiveListing(this.database, id);
    const freeSlots = orm
      .select({ startsAt: slots.startsAt })
      .from(slots)
      .where(isSlotBookable(id, new Date().toISOString()))
      .orderBy(slots.startsAt)
      .all();
    const starCounts = orm
      .select({ stars: reviews.stars, count: count() })
      .from(reviews)
      .where(and(eq(reviews.professionalId, id), eq(reviews.status, 'published')))
      .groupBy(reviews.stars)
      .all();

    return {
      ...toProfessional(listing),
      isOwnListing: findOwnedListing(this.database, user)?.id === id,
      availableDates: getDistinctLocalDates(freeSlots, listing.timeZone),
      ratingDistribution: [5, 4, 3, 2, 1].map(
        (stars) => starCounts.find((row) => row.stars === stars) ?? { stars, count: 0 },
      ),
    };
  }

  /** The coordinates in the query, else its city, else the profile's city. */
  private getOrigin(user: UserRow, { lat, lng, city }: SearchQuery): Coordinates {
    if (lat !== undefined && lng !== undefined) return { lat, lng };
    if (city !== undefined) return getCity(city);

    const { orm } = this.database;
    const profile = orm.select().from(profiles).where(eq(profiles.userId, user.id)).get();
    if (profile?.city) return getCity(profile.city);
    throw new UnprocessableEntityException('Expected lat and lng, city, or a profile city.', {
      errorCode: 'location_required',
    });
  }
}
