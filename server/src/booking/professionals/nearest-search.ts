import { and, between, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { isListingActive } from './professionals.queries.js';
import { professionals } from './professionals.tables.js';
import type { Specialty } from './specialties.js';

const EARTH_RADIUS_KM = 6371;
const MAX_DISTANCE_KM = Math.PI * EARTH_RADIUS_KM;
const DEGREES_PER_RADIAN = 180 / Math.PI;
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

/** Spans every longitude when the circle holds a pole or crosses the antimeridian. */
function getBoundingBox({ lat, lng }: Coordinates, radiusKm: number) {
  const radiusRadians = radiusKm / EARTH_RADIUS_KM;
  const latOffset = radiusRadians * DEGREES_PER_RADIAN;
  const lngOffset =
    Math.asin(Math.sin(radiusRadians) / Math.cos(lat / DEGREES_PER_RADIAN)) * DEGREES_PER_RADIAN;
  const isBounded = Math.abs(lat) + latOffset < 90 && Math.abs(lng) + lngOffset < 180;
  const [west, east] = isBounded ? [lng - lngOffset, lng + lngOffset] : [-180, 180];
  return { south: lat - latOffset, north: lat + latOffset, west, east };
}

/**
 * Returns the `count` nearest active listings, nearest first. The radius grows until it holds
 * enough of them, and each attempt computes distances only inside that radius's bounding box.
 */
export function findNearestListings({ orm }: Database, search: NearestSearch) {
  const { origin, specialty, minRating, count } = search;
  const [afterDistanceKm, afterId] = search.after ?? [0, ''];
  const distanceKm = getDistanceKmSql(origin).as('distance_km');

  const query = orm
    .select({ id: professionals.id, distanceKm })
    .from(professionals)
    .where(
      and(
        isListingActive,
        between(professionals.lat, sql.placeholder('south'), sql.placeholder('north')),
        between(professionals.lng, sql.placeholder('west'), sql.placeholder('east')),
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
    const rows = query.all(getBoundingBox(origin, radiusKm));
    // A row beyond the radius may be farther than one outside the box.
    const farthestKm = rows[count - 1]?.distanceKm ?? Infinity;
    if (farthestKm <= radiusKm || radiusKm >= MAX_DISTANCE_KM) return rows;
  }
}
