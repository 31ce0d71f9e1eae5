import { CONCERN_KEYS, type ConcernKey } from '../common/skin-options.js';
import type { AnalysisRow, StoredConcern } from './analysis.tables.js';

export const MAX_CONCERN_COUNT = 5;

export const SEVERITY_LEVELS = ['mild', 'moderate', 'high'] as const;
export type SeverityLevel = (typeof SEVERITY_LEVELS)[number];

/** The lowest severity of each level. A severity below `mild` is not a concern. */
export const LEVEL_THRESHOLDS = { mild: 20, moderate: 40, high: 70 };

interface TopConcern extends StoredConcern {
  key: ConcernKey;
}

export function getSeverityLevel(severity: number): SeverityLevel {
  if (severity >= LEVEL_THRESHOLDS.high) return 'high';
  return severity >= LEVEL_THRESHOLDS.moderate ? 'moderate' : 'mild';
}

/** At most five concerns, by descending severity. Clear skin has none. */
export function getTopConcerns({ concerns }: Pick<AnalysisRow, 'concerns'>): TopConcern[] {
  return CONCERN_KEYS.flatMap((key) => (concerns[key] ? [{ key, ...concerns[key] }] : []))
    .filter(({ severity }) => severity >= LEVEL_THRESHOLDS.mild)
    .sort((left, right) => right.severity - left.severity)
    .slice(0, MAX_CONCERN_COUNT);
}

/** All seven severities; `null` for a concern that was not measured. */
export function getSeverities({ concerns }: Pick<AnalysisRow, 'concerns'>) {
  const entries = CONCERN_KEYS.map((key) => [key, concerns[key]?.severity ?? null]);
  return Object.fromEntries(entries) as Record<ConcernKey, number | null>;
}
