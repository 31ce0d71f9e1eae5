import { and, between, count, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { prepareUpsert } from '../../database/prepare-upsert.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { type BoundingBox, type Coordinates, EARTH_RADIUS_KM } from './bounding-box.js';
import { joinHealthPlanKeys } from './health-plans.js';
import { type ProfessionalRow, professionals } from './professionals.tables.js';
import { MINOR_SPECIALTIES, type Specialty } from './specialties.js';

export const isProfessionalActive = isNull(professionals.retiredAt);

const getProfessionalQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(professionals)
    .where(eq(professionals.id, sql.placeholder('id')))
    .prepare(),
);

/** Also finds a retired professional. */
export function findProfessional(database: Database, id: string): ProfessionalRow | undefined {
  return getProfessionalQuery(database).get({ id });
}

const getProfessionalByPhoneQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(professionals)
    .where(eq(professionals.phone, sql.placeholder('phone')))
    .prepare(),
);

/** Also finds a retired professional. */
export function findProfessionalByPhone(
  database: Database,
  phone: string,
): ProfessionalRow | undefined {
  return getProfessionalByPhoneQuery(database).get({ phone });
}

export interface NearestSearch {
  /** The point that orders the results. */
  center: Coordinates;
  /** The point from which `distanceKm` is measured. */
  origin: Coordinates;
  isForMinor: boolean;
  specialty?: Specialty;
  minRating?: number;
  healthPlan?: string;
  /** The distance from `center` and the id of the last result of the previous page. */
  after?: [radiusKm: number, id: string];
  rowCount: number;
}

/** The haversine formula, from the point in the placeholders `<point>Lat` and `<point>Lng`. */
function getDistanceKmSql(point: 'center' | 'origin') {
  const [lat, lng] = [sql.placeholder(`${point}Lat`), sql.placeholder(`${point}Lng`)];
  return sql<number>`${2 * EARTH_RADIUS_KM} * asin(min(1, sqrt(
    pow(sin(radians(${professionals.lat} - ${lat}) / 2), 2) +
    cos(radians(${lat})) * cos(radians(${professionals.lat})) *
    pow(sin(radians(${professionals.lng} - ${lng}) / 2), 2))))`;
}

const isOfferedInBox = and(
  isProfessionalActive,
  sql`(not ${sql.placeholder('isForMinor')} or ${inArray(professionals.specialty, MINOR_SPECIALTIES)})`,
  between(professionals.lat, sql.placeholder('south'), sql.placeholder('north')),
  between(professionals.lng, sql.placeholder('west'), sql.placeholder('east')),
);

const getNearestQuery = definePreparedQuery((orm) => {
  const radiusKm = getDistanceKmSql('center').as('radius_km');
  const after = sql`(${sql.placeholder('afterRadiusKm')}, ${sql.placeholder('afterId')})`;
  return orm
    .select({ id: professionals.id, radiusKm, distanceKm: getDistanceKmSql('origin') })
    .from(professionals)
    .where(
      and(
        isOfferedInBox,
        sql`${professionals.specialty} = coalesce(${sql.placeholder('specialty')}, ${professionals.specialty})`,
        // The app shows one decimal, so a 4.46 shown as 4.5 passes a filter of 4.5.
        sql`round(coalesce(${professionals.ratingAvg}, 0), 1) >= ${sql.placeholder('minRating')}`,
        sql`instr(${professionals.healthPlanKeys}, ${sql.placeholder('healthPlanKey')}) > 0`,
        sql`(${radiusKm}, ${professionals.id}) > ${after}`,
      ),
    )
    .orderBy(sql`${radiusKm}`, professionals.id)
    .limit(sql.placeholder('rowCount'))
    .prepare();
});

/** The active professionals in `box` that match `search`, nearest to its center first. */
export function listNearestInBox(database: Database, search: NearestSearch, box: BoundingBox) {
  const { center, origin, specialty = null, minRating = 0, healthPlan, rowCount } = search;
  const [afterRadiusKm, afterId] = search.after ?? [-1, ''];
  return getNearestQuery(database).all({
    ...box,
    isForMinor: Number(search.isForMinor),
    centerLat: center.lat,
    centerLng: center.lng,
    originLat: origin.lat,
    originLng: origin.lng,
    specialty,
    minRating,
    // Every text contains the empty one.
    healthPlanKey: joinHealthPlanKeys(healthPlan ? [healthPlan] : []),
    afterRadiusKm,
    afterId,
    rowCount,
  });
}

const getHealthPlanCountsQuery = definePreparedQuery((orm) =>
  orm
    .select({ name: sql<string>`plan.value`, professionalCount: count() })
    .from(professionals)
    .crossJoin(sql`json_each(${professionals.healthPlans}) as plan`)
    .where(isOfferedInBox)
    .groupBy(sql`plan.value`)
    .prepare(),
);

/** The number of active professionals in `box` that accept each spelling of a health plan. */
export function countHealthPlans(database: Database, box: BoundingBox, isForMinor: boolean) {
  return getHealthPlanCountsQuery(database).all({ ...box, isForMinor: Number(isForMinor) });
}

export function prepareProfessionalUpsert(database: Database) {
  return prepareUpsert(database, professionals, [professionals.id]);
}

export function updateProfessional(
  { orm }: Database,
  id: string,
  columns: Partial<ProfessionalRow>,
): void {
  orm.update(professionals).set(columns).where(eq(professionals.id, id)).run();
}

export function deleteProfessional({ orm }: Database, id: string): void {
  orm.delete(professionals).where(eq(professionals.id, id)).run();
}
