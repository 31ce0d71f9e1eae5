import { CONCERN_KEYS } from '../common/skin-options.js';
import type { Database } from '../database/database.js';
import { findNearestConcern } from './analysis.queries.js';
import type { AnalysisRow } from './analysis.tables.js';

/**
 * Returns `row` with a severity for each concern that its photos hid: the last one measured before
 * it, or else the first one after it. Otherwise the light would add and remove routine steps.
 */
export function fillHiddenConcerns(database: Database, row: AnalysisRow): AnalysisRow {
  const concerns = { ...row.concerns };
  for (const key of CONCERN_KEYS) {
    if (row.hiddenScores[key]) concerns[key] = findNearestConcern(database, row, key) ?? null;
  }
  return { ...row, concerns };
}
