import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import type { Analysis } from '@/api/analysis';
import { useRoutine } from '@/api/routine';
import {
  describeChange,
  describeRange,
  getChangeIcon,
  getMetricLabel,
  TREND_TONES,
} from '@/components/analysis/metricPresentation';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CompactArea } from '@/components/ui/CompactArea';
import { LineBox } from '@/components/ui/LineBox';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  compareMetric,
  getMethodDifference,
  getMetricKind,
  getMetricValue,
  type MetricKey,
} from '@/domain/comparison';
import { spacing } from '@/theme';
import { formatAnalysisDate } from '@/components/analysis/analysisDates';
import { ChartLegend } from './chart/ChartLegend';
import { LineChart } from './chart/LineChart';
import { ProductFlagLegend } from './chart/ProductFlags';
import { listProductFlags } from './chart/listProductFlags';
import { getItemAt } from './getItemAt';

/** The analyses that measured `metricKey`, oldest first. */
function getPoints(history: Analysis[], metricKey: MetricKey) {
  return history
    .flatMap((analysis) => {
      const value = getMetricValue(analysis, metricKey);
      const time = Date.parse(analysis.createdAt);
      const isFromClinic = analysis.source === 'clinic';
      const { modelVersion, ranges } = analysis;
      return value === null
        ? []
        : { analysis, time, value, range: ranges[metricKey], isFromClinic, modelVersion };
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
  const flags = listProductFlags(useRoutine().data?.productStarts ?? [], points);
  const selected =
    points.find(({ analysis }) => analysis.id === selectedId) ?? getItemAt(points, -1);
  const series = points.filter(({ analysis }) => !getMethodDifference(analysis, selected.analysis));
  const first = getItemAt(series, 0);
  const last = getItemAt(series, -1);
  const change =
    first === selected ? undefined : compareMetric(first.analysis, selected.analysis, metricKey);

  const metric = getMetricLabel(t, metricKey);
  const values = series.map(({ value }) => value);
  const summary = t('progress.chart.summary', {
    count: series.length,
    metric,
    firstValue: first.value,
    firstDate: formatDay(first.analysis),
    lastValue: last.value,
    lastDate: formatDay(last.analysis),
    min: Math.min(...values),
    max: Math.max(...values),
  });
  const rangeText = describeRange(t, selected.range);
  const caption = t(selected.isFromClinic ? 'progress.chart.clinicPoint' : 'progress.chart.point', {
    metric,
    date: formatDay(selected.analysis),
  });

  return (
    <Card style={styles.card}>
      <CompactArea>
        <Column>
          <Text variant="small" color="textSecondary">
            {caption}
          </Text>
          <Row gap="sm" style={styles.reading}>
            <Text variant="display">{selected.value}</Text>
            {change && (
              <Column isFlexible gap="xs" style={styles.change}>
                <Badge
                  label={describeChange(t, change)}
                  tone={TREND_TONES[change.trend]}
                  icon={getChangeIcon(change)}
                />
                <Text variant="caption" color="textSecondary">
                  {t('progress.chart.since', { date: formatDay(first.analysis) })}
                </Text>
              </Column>
            )}
          </Row>
          {/* Keeps the chart still while a drag crosses a point without a range. */}
          <LineBox variant="caption">
            <Text variant="caption" color="textSecondary">
              {rangeText}
            </Text>
          </LineBox>
        </Column>
      </CompactArea>
      <LineChart
        seriesKey={metricKey}
        points={points}
        flagTimes={flags.map(({ time }) => time)}
        selectedIndex={points.indexOf(selected)}
        onSelect={(index) => {
          haptics.play('selection');
          setSelectedId(points[index]?.analysis.id);
        }}
        accessibilityLabel={t('progress.chart.label', { metric })}
        selectedPointText={`${caption}: ${selected.value}${rangeText ? `, ${rangeText}` : ''}`}
      />
      <Text variant="caption" color="textSecondary">
        {summary} {t(`progress.chart.scale.${getMetricKind(metricKey)}`)}
      </Text>
      <ChartLegend points={points} />
      <ProductFlagLegend flags={flags} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  reading: { minHeight: 64 },
  change: { alignItems: 'flex-end' },
});
