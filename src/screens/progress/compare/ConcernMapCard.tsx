import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolateColor, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Analysis, Concern } from '@/api/analysis';
import { FaceMap } from '@/components/analysis/FaceMap';
import { describeRange } from '@/components/analysis/metricPresentation';
import { useSkinTraits } from '@/components/analysis/useSkinTraits';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { getFacePalette, intensityColors, motion, radii, spacing } from '@/theme';
import { type AnalysisPair, type Side, SIDES } from './analysisPair';

/** An intensity in the middle of each level, from the highest. */
const LEGEND_INTENSITIES = { high: 85, moderate: 55, mild: 30, none: 0 };

/** One scale for both dates and every concern, so that a deeper colour is always more intense. */
function getZoneFill(intensity: number) {
  const { mild, moderate, high } = LEGEND_INTENSITIES;
  return {
    color: interpolateColor(intensity, [0, mild, moderate, high], [...intensityColors]),
    opacity: Math.min(1, intensity / mild),
  };
}

function listZones({ concerns, otherConcerns }: Analysis, concernKey: Concern['key']) {
  return [...concerns, ...otherConcerns].find(({ key }) => key === concernKey)?.zones ?? [];
}

function Legend({ tone }: { tone: number }) {
  const { t } = useTranslation();
  const levels = Object.keys(LEGEND_INTENSITIES) as (keyof typeof LEGEND_INTENSITIES)[];
  return (
    <Column gap="xs">
      {levels.map((level) => {
        const { color, opacity } = getZoneFill(LEGEND_INTENSITIES[level]);
        const backgroundColor = opacity > 0 ? color : getFacePalette(tone).skin;
        return (
          <Row key={level} gap="sm">
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="caption" color="textSecondary" style={styles.legendLabel}>
              {t(`analysis.level.${level}`)}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

/** One concern on one large face, which fades between the two dates. */
export function ConcernMapCard({
  pair,
  concernKey,
}: {
  pair: AnalysisPair;
  concernKey: Concern['key'];
}) {
  const { t } = useTranslation();
  const [side, setSide] = useState<Side>('after');
  const { tone } = useSkinTraits(pair.after);
  const mapWidth = useIsNarrowScreen() ? 140 : 190;
  const afterStyle = useAnimatedStyle(() => ({
    opacity: withTiming(side === 'after' ? 1 : 0, { duration: motion.durationMs.slow }),
  }));

  const renderMap = (analysis: Analysis) => {
    const highlights = listZones(analysis, concernKey).map(({ zone, intensity }) => ({
      zone,
      ...getZoneFill(intensity),
    }));
    return <FaceMap tone={tone} highlights={highlights} width={mapWidth} />;
  };

  const analysis = pair[side];
  const severity = analysis.severities[concernKey];
  const missingMap = severity === null ? 'unmeasured' : analysis.source === 'clinic' && 'clinicMap';
  const mapLabel = t('progress.compare.map', {
    concern: t(`terms.concern.${concernKey}`),
    side: t(`progress.compare.side.${side}`).toLowerCase(),
  });

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <View accessible role="img" aria-label={mapLabel}>
          {renderMap(pair.before)}
          <Animated.View style={[StyleSheet.absoluteFill, afterStyle]}>
            {renderMap(pair.after)}
          </Animated.View>
        </View>
        <Column isFlexible gap="lg">
          <Column>
            <Text variant="display">{severity ?? '–'}</Text>
            <Text variant="caption" color="textSecondary">
              {missingMap
                ? t(`progress.compare.${missingMap}`)
                : describeRange(t, analysis.ranges[concernKey])}
            </Text>
          </Column>
          <Legend tone={tone} />
        </Column>
      </Row>
      <SegmentedControl
        options={SIDES.map((value) => ({ value, label: t(`progress.compare.side.${value}`) }))}
        value={side}
        onChange={setSide}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  swatch: { width: 16, height: 16, borderRadius: radii.pill },
  legendLabel: { flexShrink: 1 },
});
