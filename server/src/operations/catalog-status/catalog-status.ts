import { mapKeys } from '../../common/map-keys.js';
import type { Database } from '../../database/database.js';
import { RECORD_LISTS } from '../lists/lists.js';
import { LIST_NAMES } from '../lists/record-list.js';
import { type Audience, computeCoverage } from './routine-coverage.js';

export type CatalogStatus = ReturnType<typeof getCatalogStatus>;

/** What the operator's first page shows. It scans the catalogue, so the server runs it in a worker. */
export function getCatalogStatus(database: Database, audience: Audience) {
  const filter = { view: 'active', query: '' } as const;
  const [adultCoverage = [], coverage = adultCoverage] = computeCoverage(database, [
    ...new Set(['adults', audience] as const),
  ]);
  return {
    counts: mapKeys(
      LIST_NAMES,
      (name) => RECORD_LISTS[name].searchRecords(database, filter, { offset: 0, limit: 0 }).counts,
    ),
    adultCoverage,
    coverage,
  };
}
