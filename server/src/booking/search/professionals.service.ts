import { Injectable, UnprocessableEntityException } from '@nestjs/common';
import { z } from 'zod';
import { getAccountRows } from '../../accounts/users/users.queries.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { getCity } from '../../cities/cities.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import type { Coordinates } from '../professionals/bounding-box.js';
import {
  findOwnProfessional,
  getActiveProfessional,
} from '../professionals/professional-access.js';
import { findProfessional } from '../professionals/professionals.queries.js';
import { toProfessional } from '../professionals/professionals.schema.js';
import { countReviewsByStars } from '../reviews/reviews.queries.js';
import { getDateRange, getDistinctLocalDates } from '../slots/slot-time.js';
import { type Slot, type SlotQuery, toSlot } from '../slots/slots.schema.js';
import { listFreeSlots } from './free-slots.queries.js';
import { findNearestProfessionals } from './nearest-search.js';
import type { NearbyProfessional, ProfessionalDetail, SearchQuery } from './search.schema.js';

const NEXT_SLOT_COUNT = 3;

const searchCursorSchema = z.tuple([z.number().min(0), z.string()]);

@Injectable()
export class ProfessionalsService {
  constructor(private readonly database: Database) {}

  searchProfessionals(user: UserRow, query: SearchQuery): Page<NearbyProfessional> {
    const matches = findNearestProfessionals(this.database, {
      origin: this.getOrigin(user, query),
      specialty: query.specialty,
      minRating: query.minRating,
      after: decodeCursor(query.cursor, searchCursorSchema),
      rowCount: query.limit + 1,
    });
    const page = createPage(matches, query.limit, ({ distanceKm, id }) => [distanceKm, id]);
    const items = page.items.flatMap(({ id, distanceKm }) => {
      const professional = findProfessional(this.database, id);
      if (!professional) return [];
      const slotRows = listFreeSlots(this.database, id, { rowCount: NEXT_SLOT_COUNT });
      const nextSlots = slotRows.map((row) => toSlot(row, professional.timeZone));
      return { ...toProfessional(professional), distanceKm, nextSlots };
    });
    return { ...page, items };
  }

  getProfessional(user: UserRow, id: string): ProfessionalDetail {
    const professional = getActiveProfessional(this.database, id);
    const freeSlots = listFreeSlots(this.database, id);
    const starCounts = countReviewsByStars(this.database, id);

    return {
      ...toProfessional(professional),
      isOwnListing: findOwnProfessional(this.database, user)?.id === id,
      availableDates: getDistinctLocalDates(freeSlots, professional.timeZone),
      ratingDistribution: [5, 4, 3, 2, 1].map(
        (stars) => starCounts.find((row) => row.stars === stars) ?? { stars, count: 0 },
      ),
    };
  }

  listFreeSlots(professionalId: string, { date, cursor, limit }: SlotQuery): Page<Slot> {
    const { timeZone } = getActiveProfessional(this.database, professionalId);
    const [after] = decodeCursor(cursor, z.tuple([z.string()])) ?? [];
    const range = date === undefined ? undefined : getDateRange(date, timeZone);
    const rows = listFreeSlots(this.database, professionalId, {
      range,
      after,
      rowCount: limit + 1,
    });
    const freeSlots = rows.map((row) => toSlot(row, timeZone));
    return createPage(freeSlots, limit, (slot) => [slot.startsAt]);
  }

  /** The coordinates in the query, else its city, else the profile's city. */
  private getOrigin(user: UserRow, { lat, lng, city }: SearchQuery): Coordinates {
    if (lat !== undefined && lng !== undefined) return { lat, lng };
    if (city !== undefined) return getCity(city);

    const { profile } = getAccountRows(this.database, user.id);
    if (profile?.city) return getCity(profile.city);
    throw new UnprocessableEntityException('Expected lat and lng, city, or a profile city.', {
      errorCode: 'location_required',
    });
  }
}
