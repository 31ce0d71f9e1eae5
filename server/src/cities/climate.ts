import { KoppenLookup } from 'koppen-climate-lookup';
import type { Climate } from '../common/profile-options.js';

// The grid has no cell on Fernando de Noronha, which lies about 360 km from the mainland.
const SEARCH_RADIUS_KM = 500;

function toClimate(koppenClass: string): Climate {
  if (koppenClass.startsWith('A')) return 'humid';
  if (koppenClass.startsWith('B')) return 'dry';
  return koppenClass === 'Cfb' ? 'cold' : 'temperate';
}

/** The climate of the nearest cell of the 0.5° Köppen-Geiger grid. */
export function getClimate(lat: number, lng: number): Climate {
  const cell = KoppenLookup.getInstance().findNearest(lat, lng, SEARCH_RADIUS_KM);
  if (!cell) throw new Error(`No Köppen cell is within ${SEARCH_RADIUS_KM} km of ${lat}, ${lng}.`);
  return toClimate(cell.koppenClass);
}
