import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  describeChange,
  formatMetricList,
  getChangeIcon,
  getMetricLabel,
  TREND_TONES,
} from '@/components/analysis/metricPresentation';
import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/Headers';
import { ListCard } from '@/components/ui/List';
import { SplitRow } from '@/components/ui/SplitRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { compareAnalyses, getMeasuredMetricKeys, type MetricChange } from '@/domain/comparison';
import { spacing } from '@/theme';
import type { AnalysisPair } from './analysisPair';

function MetricChangeRow({ change }: { change: MetricChange }) {
  const { t } = useTranslation();
  const { metricKey, before, after, trend } = change;
  const metric = getMetricLabel(t, metricKey);
  const description = describeChange(t, change);
  const values = (
    <Row gap="xs">
      <Text variant="section" color="textSecondary">
        {before}
      </Text>
      <Text variant="small" color="textSecondary">
        →
      </Text>
      <Text variant="section" color={trend === 'stable' ? 'textSecondary' : 'text'}>
        {after}
      </Text>
    </Row>
  );

  return (
    <SplitRow
      accessible
      role="group"
      aria-label={t('progress.compare.metricLabel', { metric, before, after, description })}
      style={styles.row}
      trailing={values}
    >
      <Column gap="xs" style={styles.texts}>
        <Text variant="cardTitle">{metric}</Text>
        {trend === 'stable' ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : (
          <Badge label={description} tone={TREND_TONES[trend]} icon={getChangeIcon(change)} />
        )}
      </Column>
    </SplitRow>
  );
}

/** Each metric's two values and its change in words. Empty for a pair of two methods. */
export function MetricChangeList({ pair: { before, after } }: { pair: AnalysisPair }) {
  const { t } = useTranslation();
  const changes = compareAnalyses(before, after);
  if (changes.length === 0) return null;
  const uncomparedKeys = getMeasuredMetricKeys([before, after]).filter(
    (key) => !changes.some(({ metricKey }) => metricKey === key),
  );

  return (
    <>
      <SectionHeader title={t('progress.compare.changesTitle')} />
      <ListCard>
        {changes.map((change) => (
          <MetricChangeRow key={change.metricKey} change={change} />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {t('progress.compare.footnote')}
      </Text>
      {uncomparedKeys.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('progress.compare.uncompared', { metrics: formatMetricList(t, uncomparedKeys) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  texts: { alignItems: 'flex-start' },
});
