import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeChange,
  getChangeIcon,
  getMetricLabel,
  TREND_TONES,
} from '@/components/analysis/metricPresentation';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/List';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isConcernKey, type MetricChange } from '@/domain/comparison';
import { concernColors, radii, spacing } from '@/theme';

function MetricChangeRow({ change }: { change: MetricChange }) {
  const { t } = useTranslation();
  const { metricKey, before, after, trend } = change;
  const metric = getMetricLabel(t, metricKey);
  const description = describeChange(t, change);

  return (
    <Row
      accessible
      role="group"
      aria-label={t('progress.compare.metricLabel', { metric, before, after, description })}
      gap="md"
      style={styles.row}
    >
      <Column isFlexible gap="xs" style={styles.texts}>
        <Row gap="sm">
          <Text variant="cardTitle" style={styles.title}>
            {metric}
          </Text>
          {isConcernKey(metricKey) && (
            <View style={[styles.swatch, { backgroundColor: concernColors[metricKey] }]} />
          )}
        </Row>
        <Badge label={description} tone={TREND_TONES[trend]} icon={getChangeIcon(change)} />
      </Column>
      <Row gap="xs">
        <Text variant="section" color="textSecondary">
          {before}
        </Text>
        <Text variant="small" color="textSecondary">
          →
        </Text>
        <Text variant="section">{after}</Text>
      </Row>
    </Row>
  );
}

/** Each metric's two values and its change in words. The swatches match the zone maps. */
export function MetricChangeList({ changes }: { changes: MetricChange[] }) {
  return (
    <ListCard>
      {changes.map((change) => (
        <MetricChangeRow key={change.metricKey} change={change} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  texts: { alignItems: 'flex-start' },
  title: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
