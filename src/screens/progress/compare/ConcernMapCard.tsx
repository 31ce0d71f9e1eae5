import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { Analysis, Concern } from '@/api/analysis';
import { FaceMap } from '@/components/analysis/FaceMap';
import { FACE_VIEW_BOX } from '@/components/analysis/facePaths';
import { describeRange } from '@/components/analysis/metricPresentation';
import { Stipple } from '@/components/analysis/Stipple';
import { useSkinTraits } from '@/components/analysis/useSkinTraits';
import { Card } from '@/components/ui/Card';
import { CompactArea } from '@/components/ui/CompactArea';
import { Drawing } from '@/components/ui/Drawing';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { getFacePalette, motion, spacing } from '@/theme';
import { type AnalysisPair, type Side, SIDES } from './analysisPair';

/** An intensity in the middle of each level, from the highest. */
const LEGEND_INTENSITIES = { high: 85, moderate: 55, mild: 30, faint: 10 };

const SWATCH_VIEW_BOX = { x: 0, y: 0, width: 24, height: 24 };
const SWATCH_PATH = 'M6 0h12a6 6 0 0 1 6 6v12a6 6 0 0 1-6 6H6a6 6 0 0 1-6-6V6a6 6 0 0 1 6-6Z';

function listZones({ concerns, otherConcerns }: Analysis, concernKey: Concern['key']) {
  return [...concerns, ...otherConcerns].find(({ key }) => key === concernKey)?.zones ?? [];
}

function Legend({ tone, mapWidth }: { tone: number; mapWidth: number }) {
  const { t } = useTranslation();
  const { skin, stipple } = getFacePalette(tone);
  const levels = Object.keys(LEGEND_INTENSITIES) as (keyof typeof LEGEND_INTENSITIES)[];
  // At the map's scale, so that equal densities look equal.
  const swatchWidth = (SWATCH_VIEW_BOX.width * mapWidth) / FACE_VIEW_BOX.width;
  return (
    <Column gap="xs">
      {levels.map((level) => (
        <Row key={level} gap="sm">
          <Drawing viewBox={SWATCH_VIEW_BOX} width={swatchWidth}>
            <Path d={SWATCH_PATH} fill={skin} />
            <Stipple path={SWATCH_PATH} intensity={LEGEND_INTENSITIES[level]} color={stipple} />
          </Drawing>
          <Text variant="caption" color="textSecondary" style={styles.legendLabel}>
            {t(`analysis.level.${level}`)}
          </Text>
        </Row>
      ))}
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
  const mapWidth = useIsCrampedText() ? 140 : 190;
  const afterOpacity = useAnimatedProgress(side === 'after', {
    kind: 'fade',
    durationMs: motion.durationMs.slow,
  });
  const afterStyle = useAnimatedStyle(() => ({ opacity: afterOpacity.get() }));

  const renderMap = (analysis: Analysis) => (
    <FaceMap tone={tone} zones={listZones(analysis, concernKey)} width={mapWidth} />
  );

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
          <CompactArea>
            <Column>
              <Text variant="display">{severity ?? '–'}</Text>
              <Text variant="caption" color="textSecondary">
                {missingMap
                  ? t(`progress.compare.${missingMap}`)
                  : describeRange(t, analysis.ranges[concernKey])}
              </Text>
            </Column>
            <Legend tone={tone} mapWidth={mapWidth} />
          </CompactArea>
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
  legendLabel: { flexShrink: 1 },
});
