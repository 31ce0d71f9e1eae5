import type { Analysis, Concern } from '@/api/analysis';
import { listScores } from '@/domain/comparison';

/** A confirmed change moves a severity by more than this; an ordinary photo moves it less. */
const MAX_ORDINARY_CHANGE = 8;

interface RefinementOutcome {
  kind: 'repeated' | 'confirmed' | 'dismissed' | 'unconfirmed' | 'narrowed' | 'added';
  concernKeys: Concern['key'][];
}

/** The total width of the ranges of `analysis`, over the scores that `other` has too. */
function sumRangeWidths(analysis: Analysis, other: Analysis): number {
  return listScores(analysis).reduce(
    (sum, { metricKey, range }) =>
      range && other.ranges[metricKey] ? sum + range.high - range.low : sum,
    0,
  );
}

/** What one more photo did to the analysis `before`. */
export function getRefinementOutcome(before: Analysis, after: Analysis): RefinementOutcome {
  if (after.photoCount === before.photoCount) return { kind: 'repeated', concernKeys: [] };

  const settledKeys = before.unconfirmedConcerns.filter(
    (key) => !after.unconfirmedConcerns.includes(key),
  );
  const confirmedKeys = settledKeys.filter(
    (key) =>
      Math.abs((after.severities[key] ?? 0) - (before.severities[key] ?? 0)) > MAX_ORDINARY_CHANGE,
  );
  if (confirmedKeys.length > 0) return { kind: 'confirmed', concernKeys: confirmedKeys };
  if (after.unconfirmedConcerns.length > 0) {
    return { kind: 'unconfirmed', concernKeys: after.unconfirmedConcerns };
  }
  if (settledKeys.length > 0) return { kind: 'dismissed', concernKeys: settledKeys };

  const hasNarrowed = sumRangeWidths(after, before) < sumRangeWidths(before, after);
  return { kind: hasNarrowed ? 'narrowed' : 'added', concernKeys: [] };
}
