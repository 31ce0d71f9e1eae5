import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { ADULT_AGE } from '../../accounts/users/age.js';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { getVerifiedPhone } from '../../accounts/users/phone-status.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { type BoundingBox, getCenter } from '../professionals/bounding-box.js';
import { getActiveProfessional } from '../professionals/professional-access.js';
import { findProfessional } from '../professionals/professionals.queries.js';
import { toProfessional } from '../professionals/professionals.schema.js';
import { isOfferedAtAge } from '../professionals/specialties.js';
import { countReviewsByStars } from '../reviews/reviews.queries.js';
import { getDistinctLocalDates, toInstantRange } from '../slots/slot-time.js';
import { type Slot, type SlotQuery, toSlot } from '../slots/slots.schema.js';
import { listFreeSlots, listFreeStarts } from './free-slots.queries.js';
import { findNearestProfessionals } from './nearest-search.js';
import { getSearchOrigin } from './search-origin.js';
import type { NearbyProfessional, ProfessionalDetail, SearchQuery } from './search.schema.js';

const NEXT_SLOT_COUNT = 3;

const searchCursorSchema = z.tuple([z.number().min(0), z.string()]);

function findArea({ south, north, west, east }: SearchQuery): BoundingBox | undefined {
  if (south === undefined || north === undefined) return undefined;
  return west === undefined || east === undefined ? undefined : { south, north, west, east };
}

@Injectable()
export class ProfessionalsService {
  constructor(private readonly database: Database) {}

  searchProfessionals(user: AuthenticatedUser, query: SearchQuery): Page<NearbyProfessional> {
    const origin = getSearchOrigin(this.database, user.id, query);
    const area = findArea(query);
    const search = {
      origin,
      center: area ? getCenter(area) : origin,
      isForMinor: user.age < ADULT_AGE,
      specialty: query.specialty,
      minRating: query.minRating,
      healthPlan: query.healthPlan,
      after: decodeCursor(query.cursor, searchCursorSchema),
      rowCount: query.limit + 1,
    };
    const matches = findNearestProfessionals(this.database, search, area);
    const page = createPage(matches, query.limit, ({ radiusKm, id }) => [radiusKm, id]);
    const userPhone = getVerifiedPhone(user);
    const items = page.items.flatMap(({ id, distanceKm }) => {
      const professional = findProfessional(this.database, id);
      if (!professional) return [];
      const slotRows = listFreeSlots(this.database, id, { rowCount: NEXT_SLOT_COUNT });
      const nextSlots = slotRows.map((row) => toSlot(row, professional.timeZone));
      // A spread would copy every field again, for each of up to 100 results.
      return Object.assign(toProfessional(professional), {
        isOwnListing: professional.phone === userPhone,
        distanceKm,
        nextSlots,
      });
    });
    return { ...page, items };
  }

  getProfessional(user: AuthenticatedUser, id: string): ProfessionalDetail {
    const professional = getActiveProfessional(this.database, id);
    const isOffered = isOfferedAtAge(professional.specialty, user.age);
    const freeSlots = isOffered ? listFreeStarts(this.database, id) : [];
    const starCounts = countReviewsByStars(this.database, id);

    return {
      biography: professional.biography,
      isOwnListing: professional.phone === getVerifiedPhone(user),
      isOffered,
      availableDates: getDistinctLocalDates(freeSlots, professional.timeZone),
      ratingDistribution: [5, 4, 3, 2, 1].map(
        (stars) => starCounts.find((row) => row.stars === stars) ?? { stars, count: 0 },
      ),
      ...toProfessional(professional),
    };
  }

  listFreeSlots(
    user: AuthenticatedUser,
    professionalId: string,
    { date, cursor, limit }: SlotQuery,
  ): Page<Slot> {
    const { specialty, timeZone } = getActiveProfessional(this.database, professionalId);
    if (!isOfferedAtAge(specialty, user.age)) return { items: [], nextCursor: null };
    const [after] = decodeCursor(cursor, z.tuple([z.string()])) ?? [];
    const range =
      date === undefined ? undefined : toInstantRange({ from: date, to: date }, timeZone);
    const rows = listFreeSlots(this.database, professionalId, {
      range,
      after,
      rowCount: limit + 1,
    });
    const freeSlots = rows.map((row) => toSlot(row, timeZone));
    return createPage(freeSlots, limit, (slot) => [slot.startsAt]);
  }
}
