import type { AnalysisRow } from '../../analysis/analysis.tables.js';
import { LEVEL_THRESHOLDS } from '../../analysis/concerns.js';
import { CONCERN_KEYS, type ConcernKey } from '../../common/skin-options.js';
import type { SkinChange } from '../routine-update.schema.js';

const MIN_SEVERITY_CHANGE = 15;

type SkinReading = Pick<AnalysisRow, 'skinType' | 'concerns' | 'modelVersion'>;

/** Each model version has its own scale. A clinic's analysis has no model version. */
export function shareScale(left: SkinReading, right: SkinReading): boolean {
  return !left.modelVersion || !right.modelVersion || left.modelVersion === right.modelVersion;
}

/**
 * The changes that start a new routine version. Each is reported against the first of
 * `references` that shows it. A severity that was not measured, or that another model version
 * measured, is never compared.
 */
export function findSkinChanges(latest: SkinReading, references: SkinReading[]): SkinChange[] {
  const changes: SkinChange[] = [];
  const previousType = references[0]?.skinType ?? latest.skinType;
  if (previousType !== latest.skinType)
    changes.push({ kind: 'skin_type', from: previousType, to: latest.skinType });

  for (const concern of CONCERN_KEYS) {
    const to = latest.concerns[concern]?.severity;
    if (to === undefined) continue;
    const from = references
      .filter((reference) => shareScale(reference, latest))
      .flatMap((reference) => reference.concerns[concern]?.severity ?? [])
      .find((severity) => Math.abs(to - severity) >= MIN_SEVERITY_CHANGE);
    if (from !== undefined) changes.push({ kind: 'severity', concern, from, to });
  }
  return changes;
}

const isMeasured = (analysis: AnalysisRow, key: ConcernKey) =>
  analysis.concerns[key] !== null && !analysis.hiddenScores[key];

/**
 * Whether `latest` measures a concern that none of `references` did. Near `mild`, one photo's noise
 * would decide, so the severity must exceed that threshold by `MIN_SEVERITY_CHANGE`.
 */
export function revealsConcern(latest: AnalysisRow, references: AnalysisRow[]): boolean {
  return CONCERN_KEYS.some(
    (key) =>
      isMeasured(latest, key) &&
      !references.some((reference) => isMeasured(reference, key)) &&
      (latest.concerns[key]?.severity ?? 0) >= LEVEL_THRESHOLDS.mild + MIN_SEVERITY_CHANGE,
  );
}
