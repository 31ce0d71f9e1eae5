import type { Schemas } from '@/api/types';

/** The fields of an analysis that a comparison reads, which a professional also receives. */
type Analysis = Schemas['SharedScores'];

export type MetricKey = keyof Analysis['measurementNoise'];

/** `changed` has no verdict: a change in oiliness, or metrics that moved in both directions. */
export type Trend = 'stable' | 'improved' | 'worsened' | 'changed';

export interface MetricChange {
  metricKey: MetricKey;
  before: number;
  after: number;
  delta: number;
  trend: Trend;
}

/** The trend of a rise and of a fall. Less oil helps oily skin and harms dry skin. */
const DIRECTION_TRENDS = {
  texture: { rise: 'improved', fall: 'worsened' },
  oiliness: { rise: 'changed', fall: 'changed' },
  concern: { rise: 'worsened', fall: 'improved' },
} as const;

const METRIC_KEYS: MetricKey[] = [
  'texture',
  'oiliness',
  'acne',
  'spots',
  'redness',
  'pores',
  'dark_circles',
  'dehydration',
  'wrinkles',
];

export function isConcernKey(key: MetricKey): key is keyof Analysis['severities'] {
  return key !== 'texture' && key !== 'oiliness';
}

export function getMetricKind(key: MetricKey): keyof typeof DIRECTION_TRENDS {
  return isConcernKey(key) ? 'concern' : key;
}

/** `null` when the metric was hidden or not measured, as wrinkles never are for a minor. */
export function getMetricValue(analysis: Analysis, key: MetricKey): number | null {
  if (isConcernKey(key)) return analysis.severities[key];
  return analysis.hiddenScores.some((score) => score.key === key) ? null : analysis[key];
}

/** The measured scores of `analysis`. */
export function listScores(analysis: Analysis) {
  return METRIC_KEYS.flatMap((metricKey) => {
    const value = getMetricValue(analysis, metricKey);
    return value === null ? [] : { metricKey, value, range: analysis.ranges[metricKey] };
  });
}

export function getMeasuredMetricKeys(analyses: Analysis[]): MetricKey[] {
  return METRIC_KEYS.filter((key) =>
    analyses.some((analysis) => getMetricValue(analysis, key) !== null),
  );
}

/**
 * A change within the retake noise is `stable`. Undefined if either value is missing, or if the two
 * come from different methods.
 */
export function compareMetric(
  earlier: Analysis,
  later: Analysis,
  metricKey: MetricKey,
): MetricChange | undefined {
  const before = getMetricValue(earlier, metricKey);
  const after = getMetricValue(later, metricKey);
  if (before === null || after === null || getMethodDifference(earlier, later)) return undefined;
  // Answers set most of the oiliness, so a value from before them is on another scale.
  if (metricKey === 'oiliness' && earlier.skinTypeSource !== later.skinTypeSource) return undefined;

  const delta = after - before;
  const noise = Math.max(earlier.measurementNoise[metricKey], later.measurementNoise[metricKey]);
  const direction = delta > 0 ? 'rise' : 'fall';
  const trend =
    Math.abs(delta) <= noise ? 'stable' : DIRECTION_TRENDS[getMetricKind(metricKey)][direction];
  return { metricKey, before, after, delta, trend };
}

/** The metrics that both analyses measured: changes beyond the noise first, from the largest. */
export function compareAnalyses(earlier: Analysis, later: Analysis): MetricChange[] {
  const getMagnitude = ({ trend, delta }: MetricChange) =>
    trend === 'stable' ? 0 : Math.abs(delta);
  return METRIC_KEYS.flatMap((key) => compareMetric(earlier, later, key) ?? []).sort(
    (left, right) => getMagnitude(right) - getMagnitude(left),
  );
}

export function getOverallTrend(changes: MetricChange[]): Trend {
  const trends = new Set(changes.map(({ trend }) => trend));
  if (trends.has('improved')) return trends.has('worsened') ? 'changed' : 'improved';
  if (trends.has('worsened')) return 'worsened';
  return trends.has('changed') ? 'changed' : 'stable';
}

/** The field in which the two measurement methods differ, or undefined if they are equal. */
export function getMethodDifference(left: Analysis, right: Analysis) {
  if (left.source !== right.source) return 'source';
  if (left.modelVersion !== right.modelVersion) return 'modelVersion';
  return undefined;
}

/** The changes since the previous analysis with the same method. `history` is newest first. */
export function compareWithPrevious(analysis: Analysis, history: Analysis[]) {
  const previous = history
    .slice(history.indexOf(analysis) + 1)
    .find((other) => !getMethodDifference(other, analysis));
  return previous && compareAnalyses(previous, analysis);
}
