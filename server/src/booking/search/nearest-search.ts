import type { Database } from '../../database/database.js';
import {
  getBoundingBox,
  intersectBoxes,
  WORLD_BOUNDING_BOX,
} from '../professionals/bounding-box.js';
import { type NearestSearch, listNearestInBox } from '../professionals/professionals.queries.js';

/** How far each attempt searches beyond the last result of the previous page. */
const SEARCH_MARGINS_KM = [0.5, 1.25, 3, 8, 20, 50, 125, 300, 750];

/** Within this distance of Brazil, no bounding box reaches a pole or the antimeridian. */
const MAX_BOUNDED_RADIUS_KM = 2000;

/**
 * Returns the `rowCount` active professionals in `area` that are nearest to the center. The radius
 * grows until it holds enough of them, and each attempt computes distances only inside its box.
 */
export function findNearestProfessionals(
  database: Database,
  search: NearestSearch,
  area = WORLD_BOUNDING_BOX,
) {
  const [afterRadiusKm = 0] = search.after ?? [];
  for (const marginKm of SEARCH_MARGINS_KM) {
    const radiusKm = afterRadiusKm + marginKm;
    if (radiusKm > MAX_BOUNDED_RADIUS_KM) break;
    const box = intersectBoxes(area, getBoundingBox(search.center, radiusKm));
    const rows = listNearestInBox(database, search, box);
    // A row beyond the radius may be farther than one outside the box.
    const farthestKm = rows[search.rowCount - 1]?.radiusKm ?? Infinity;
    if (farthestKm <= radiusKm) return rows;
  }
  return listNearestInBox(database, search, area);
}
