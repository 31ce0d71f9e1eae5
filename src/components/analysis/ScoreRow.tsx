import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isConcernKey, type MetricKey } from '@/domain/comparison';
import { spacing } from '@/theme';
import { describeRange, getMetricColor, getMetricLabel } from './metricPresentation';
import { ScoreBar } from './ScoreBar';

interface ScoreRowProps {
  metricKey: MetricKey;
  value: number;
  range: Schemas['ScoreRange'] | null;
  previousRange?: Schemas['ScoreRange'] | null;
  note?: string;
}

/** One score on its scale. Texture and oiliness name both ends, because neither has a "none". */
export function ScoreRow({ metricKey, value, range, previousRange, note }: ScoreRowProps) {
  const { t } = useTranslation();
  const label = getMetricLabel(t, metricKey);
  const rangeText = describeRange(t, range);
  const description = [t('analysis.result.score', { label, value }), rangeText, note]
    .filter(Boolean)
    .join(', ');

  return (
    <Column accessible role="group" aria-label={description} gap="xs" style={styles.row}>
      <Row gap="sm" isWrapping style={styles.spread}>
        <Text variant="smallStrong">{label}</Text>
        <Text variant="smallStrong">
          {value}
          {rangeText && (
            <Text variant="caption" color="textSecondary">
              {` · ${rangeText}`}
            </Text>
          )}
        </Text>
      </Row>
      <ScoreBar
        value={value}
        range={range}
        previousRange={previousRange}
        color={getMetricColor(metricKey)}
      />
      {note && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
      {!note && !isConcernKey(metricKey) && (
        <Row style={styles.spread}>
          {(['low', 'high'] as const).map((end) => (
            <Text key={end} variant="caption" color="textSecondary">
              {t(`analysis.result.scale.${metricKey}.${end}`)}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  spread: { justifyContent: 'space-between', rowGap: 0 },
});
