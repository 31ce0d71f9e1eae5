import type { TFunction } from 'i18next';
import { EqualsIcon } from 'phosphor-react-native/src/icons/Equals';
import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import type { Schemas } from '@/api/types';
import { isConcernKey, type MetricChange, type MetricKey, type Trend } from '@/domain/comparison';
import { formatList } from '@/formatting/lists';
import { colors, concernColors, type Tone } from '@/theme';

/** The colour shows the trend; the icon shows only the sign of the change. */
export const TREND_TONES = {
  stable: 'neutral',
  improved: 'success',
  worsened: 'warning',
  changed: 'accent',
} as const satisfies Record<Trend, Tone>;

export function getChangeIcon({ trend, delta }: MetricChange) {
  if (trend === 'stable') return EqualsIcon;
  return delta > 0 ? TrendUpIcon : TrendDownIcon;
}

export function getMetricLabel(t: TFunction, key: MetricKey): string {
  return isConcernKey(key) ? t(`terms.concern.${key}`) : t(`terms.metric.${key}`);
}

/** The labels in lower case, for the middle of a sentence. */
export function formatMetricList(t: TFunction, keys: MetricKey[]): string {
  const labels = keys.map((key) => getMetricLabel(t, key).toLowerCase());
  // "Cravos e espinhas" counts as two items, so that the list has one conjunction.
  const items = labels.flatMap((label) => label.split(` ${t('common.and')} `));
  return formatList(t, items);
}

export function getMetricColor(key: MetricKey): string {
  return isConcernKey(key) ? concernColors[key] : colors.accentSoft;
}

/** Undefined for a score without a range, or with an exact one. */
export function describeRange(t: TFunction, range: Schemas['ScoreRange'] | null) {
  return range && range.low < range.high ? t('analysis.result.range', range) : undefined;
}

/** The change in words, such as "Improved by 16 points". */
export function describeChange(t: TFunction, { trend, delta }: MetricChange): string {
  if (trend === 'stable') return t('progress.trend.stable');
  const direction = delta > 0 ? 'rose' : 'fell';
  return t(`progress.change.${trend === 'changed' ? direction : trend}`, {
    count: Math.abs(delta),
  });
}
