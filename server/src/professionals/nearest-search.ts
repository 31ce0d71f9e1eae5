import { and, between, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { isListingActive } from './listing.queries.js';
import { professionals } from './professionals.tables.js';
import type { Specialty } from './specialties.js';

const EARTH_RADIUS_KM = 6371;
const MAX_DISTANCE_KM = Math.PI * EARTH_RADIUS_KM;
const KM_PER_LATITUDE_DEGREE = MAX_DISTANCE_KM / 180;
const FIRST_MARGIN_KM = 0.5;
const MARGIN_GROWTH_FACTOR = 2.5;

export interface Coordinates {
  lat: number;
  lng: number;
}

interface NearestSearch {
  origin: Coordinates;
  specialty?: Specialty;
  minRating?: number;
  /** The distance and id of the last result of the previous page. */
  after?: [distanceKm: number, id: string];
  count: number;
}

/** The haversine formula. */
function getDistanceKmSql({ lat, lng }: Coordinates) {
  return sql<number>`${2 * EARTH_RADIUS_KM} * asin(min(1, sqrt(
    pow(sin(radians(${professionals.lat} - ${lat}) / 2), 2) +
    cos(radians(${lat})) * cos(radians(${professionals.lat})) *
    pow(sin(radians(${professionals.lng} - ${lng}) / 2), 2))))`;
}

/**
 * Returns the `count` nearest active listings, nearest first. The radius grows until it holds
 * enough of them, and each attempt reads only that radius's latitude band of the index.
 */
export function findNearestListings({ orm }: Database, search: NearestSearch) {
  const { origin, specialty, minRating, count } = search;
  const [afterDistanceKm, afterId] = search.after ?? [0, ''];
  const distanceKm = getDistanceKmSql(origin).as('distance_km');
  const bandDegrees = sql`(${sql.placeholder('radiusKm')} / ${KM_PER_LATITUDE_DEGREE})`;

  const query = orm
    .select({ id: professionals.id, distanceKm })
    .from(professionals)
    .where(
      and(
        isListingActive,
        between(
          professionals.lat,
          sql`${origin.lat} - ${bandDegrees}`,
          sql`${origin.lat} + ${bandDegrees}`,
        ),
        specialty && eq(professionals.specialty, specialty),
        // The app shows one decimal, so a 4.46 shown as 4.5 passes a filter of 4.5.
        minRating ? sql`round(${professionals.ratingAvg}, 1) >= ${minRating}` : undefined,
        search.after &&
          sql`(${distanceKm}, ${professionals.id}) > (${afterDistanceKm}, ${afterId})`,
      ),
    )
    .orderBy(sql`${distanceKm}`, professionals.id)
    .limit(count)
    .prepare();

  for (let marginKm = FIRST_MARGIN_KM; ; marginKm *= MARGIN_GROWTH_FACTOR) {
    const radiusKm = afterDistanceKm + marginKm;
    const rows = query.all({ radiusKm });
    // A row beyond the radius may be farther than one outside the band.
    const farthestKm = rows[count - 1]?.distanceKm ?? Infinity;
    if (farthestKm <= radiusKm || radiusKm >= MAX_DISTANCE_KM) return rows;
  }
}
