import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import type { Analysis } from '@/api/analysis';
import {
  describeChange,
  getChangeIcon,
  getMetricLabel,
  TREND_TONES,
} from '@/components/analysis/metricPresentation';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  compareMetric,
  getMethodDifference,
  getMetricKind,
  getMetricValue,
  type MetricKey,
} from '@/domain/comparison';
import { colors, spacing } from '@/theme';
import { formatAnalysisDate } from './analysisDates';
import { LineChart } from './chart/LineChart';
import { getItemAt } from './getItemAt';

/** The analyses that measured `metricKey`, oldest first. */
function getPoints(history: Analysis[], metricKey: MetricKey) {
  return history
    .flatMap((analysis) => {
      const value = getMetricValue(analysis, metricKey);
      const time = Date.parse(analysis.createdAt);
      const isFromClinic = analysis.source === 'clinic';
      return value === null ? [] : { analysis, time, value, isFromClinic };
    })
    .reverse();
}

/** One metric over time. At least one analysis in `history` measured it. */
export function MetricCard({ history, metricKey }: { history: Analysis[]; metricKey: MetricKey }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const [selectedId, setSelectedId] = useState<string>();
  const formatDay = (analysis: Analysis) => formatAnalysisDate(analysis, history, 'shortDay');

  const points = getPoints(history, metricKey);
  const first = getItemAt(points, 0);
  const last = getItemAt(points, -1);
  const selected = points.find(({ analysis }) => analysis.id === selectedId) ?? last;
  const baseline = points.find(({ analysis }) => !getMethodDifference(analysis, selected.analysis));
  const change =
    baseline && baseline !== selected
      ? compareMetric(baseline.analysis, selected.analysis, metricKey)
      : undefined;

  const metric = getMetricLabel(t, metricKey);
  const values = points.map(({ value }) => value);
  const summary = t('progress.chart.summary', {
    count: points.length,
    metric,
    firstValue: first.value,
    firstDate: formatDay(first.analysis),
    lastValue: last.value,
    lastDate: formatDay(last.analysis),
    min: Math.min(...values),
    max: Math.max(...values),
  });
  const caption = t(selected.isFromClinic ? 'progress.chart.clinicPoint' : 'progress.chart.point', {
    metric,
    date: formatDay(selected.analysis),
  });

  return (
    <Card style={styles.card}>
      <Column>
        <Text variant="small" color="textSecondary">
          {caption}
        </Text>
        <Row gap="sm" style={styles.reading}>
          <Text variant="display">{selected.value}</Text>
          {baseline && change && (
            <Column isFlexible gap="xs" style={styles.change}>
              <Badge
                label={describeChange(t, change)}
                tone={TREND_TONES[change.trend]}
                icon={getChangeIcon(change)}
              />
              <Text variant="caption" color="textSecondary">
                {t('progress.chart.since', { date: formatDay(baseline.analysis) })}
              </Text>
            </Column>
          )}
        </Row>
      </Column>
      <LineChart
        points={points}
        selectedIndex={points.indexOf(selected)}
        onSelect={(index) => {
          haptics.play('selection');
          setSelectedId(points[index]?.analysis.id);
        }}
        accessibilityLabel={t('progress.chart.label', { metric })}
        selectedPointText={`${caption}: ${selected.value}`}
      />
      <Text variant="caption" color="textSecondary">
        {summary} {t(`progress.chart.scale.${getMetricKind(metricKey)}`)}
      </Text>
      {points.some(({ isFromClinic }) => isFromClinic) && (
        <Row gap="sm">
          <View style={styles.clinicMarker} />
          <Text variant="caption" color="textSecondary">
            {t('progress.chart.clinicLegend')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  reading: { minHeight: 64 },
  change: { alignItems: 'flex-end' },
  clinicMarker: { width: 9, height: 9, borderWidth: 2, borderColor: colors.accentGraphic },
});
