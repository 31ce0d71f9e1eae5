import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Analysis, Concern } from '@/api/analysis';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { concernColors, spacing } from '@/theme';
import { AnalysisZoneMap } from '../AnalysisZoneMap';
import { describeRange } from '../metricPresentation';
import { ScoreBar } from '../ScoreBar';
import { describeZones } from './formatZones';

interface ConcernCardProps {
  analysis: Analysis;
  concern: Concern;
  /** Follows the advice. */
  children?: ReactNode;
}

export function ConcernCard({ analysis, concern, children }: ConcernCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { key, severity, level, advice, confidence } = concern;
  const zones = describeZones(t, concern, analysis);
  const rangeText = describeRange(t, analysis.ranges[key]);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        {zones && !isLargeText && (
          <AnalysisZoneMap analysis={analysis} concern={concern} width={54} />
        )}
        <Column isFlexible>
          <Text role="heading" variant="cardTitle">
            {t(`terms.concern.${key}`)}
          </Text>
          {zones && (
            <Text variant="small" color="textSecondary">
              {zones}
            </Text>
          )}
        </Column>
      </Row>
      <Column gap="sm">
        <Row gap="sm" isWrapping>
          <Badge
            tone={level === 'mild' ? 'neutral' : 'warning'}
            label={`${t(`analysis.level.${level}`)} · ${severity}`}
          />
          {analysis.unconfirmedConcerns.includes(key) && (
            <Badge tone="accent" label={t('analysis.result.unconfirmed')} />
          )}
          {rangeText && (
            <Text variant="caption" color="textSecondary">
              {rangeText}
            </Text>
          )}
        </Row>
        <ScoreBar value={severity} range={analysis.ranges[key]} color={concernColors[key]} />
      </Column>
      <Text variant="small">{advice}</Text>
      {confidence === 'low' && (
        <Text variant="caption" color="textSecondary">
          {t('analysis.result.roughEstimate')}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
