import type { Language } from '../common/language.js';
import { CONCERN_KEYS, SCORE_KEYS, ZONES } from '../common/skin-options.js';
import { type AdviceRecipient, findStrongAdviceKey, getAdvice } from './advice.js';
import type { Analysis } from './analysis.schema.js';
import type { AnalysisRow, StoredConcern } from './analysis.tables.js';
import { getSeverities, getSeverityLevel, getTopConcerns } from './concerns.js';
import { getMeasurementNoise, getRanges } from './measurement-noise.js';
import { rankConcerns } from './rank-concerns.js';
import { getRefinementDeadline } from './refinement.js';

function mergeCheeks(zones: StoredConcern['zones']): StoredConcern['zones'] {
  const { left_cheek: left = zones.right_cheek, right_cheek: right = zones.left_cheek } = zones;
  if (left === undefined || right === undefined) return zones;
  const intensity = Math.round((left + right) / 2);
  return { ...zones, left_cheek: intensity, right_cheek: intensity };
}

function listZones({ zones }: StoredConcern, mayBeMirrored: boolean) {
  const intensities = mayBeMirrored ? mergeCheeks(zones) : zones;
  return ZONES.flatMap((zone) => {
    const intensity = intensities[zone];
    return intensity === undefined ? [] : { zone, intensity };
  });
}

export function toAnalysis(
  row: AnalysisRow,
  recipient: AdviceRecipient,
  language: Language,
): Analysis {
  const topConcerns = getTopConcerns(row);
  const rankedConcerns = rankConcerns(row, recipient.profile);
  const strongAdviceKey = findStrongAdviceKey(rankedConcerns, recipient);
  const concerns = topConcerns.map((concern) => {
    const { key, severity, confidence } = concern;
    const level = getSeverityLevel(severity);
    const rank = rankedConcerns.findIndex((rankedConcern) => rankedConcern.key === key);
    return {
      key,
      severity,
      level,
      rank: rank === -1 ? null : rank,
      advice: getAdvice(key, level, { language, isStrongAllowed: key === strongAdviceKey }),
      confidence,
      zones: listZones(concern, row.mayBeMirrored),
    };
  });
  return {
    ...row,
    concerns,
    otherConcerns: CONCERN_KEYS.flatMap((key) => {
      const concern = row.concerns[key];
      const isOther = concern && !topConcerns.some((topConcern) => topConcern.key === key);
      return isOther ? { key, zones: listZones(concern, row.mayBeMirrored) } : [];
    }),
    severities: getSeverities(row),
    ranges: getRanges(row),
    measurementNoise: getMeasurementNoise(row),
    hiddenScores: SCORE_KEYS.flatMap((key) => {
      const reason = row.hiddenScores[key];
      return reason ? { key, reason } : [];
    }),
    // An analysis of model 2 stored no reading of its one photo.
    photoCount: row.source === 'app' ? Math.max(1, row.readingCount) : 0,
    refinableUntil: getRefinementDeadline(row),
  };
}
