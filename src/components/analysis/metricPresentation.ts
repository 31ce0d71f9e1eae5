import type { TFunction } from 'i18next';
import { EqualsIcon } from 'phosphor-react-native/src/icons/Equals';
import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { isConcernKey, type MetricChange, type MetricKey, type Trend } from '@/domain/comparison';
import type { Tone } from '@/theme';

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

/** The change in words, such as "Improved by 16 points". */
export function describeChange(t: TFunction, { trend, delta }: MetricChange): string {
  if (trend === 'stable') return t('progress.trend.stable');
  const direction = delta > 0 ? 'rose' : 'fell';
  return t(`progress.change.${trend === 'changed' ? direction : trend}`, {
    count: Math.abs(delta),
  });
}
