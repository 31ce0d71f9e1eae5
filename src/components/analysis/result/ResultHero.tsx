import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Analysis, Concern } from '@/api/analysis';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { sizes, spacing } from '@/theme';
import { AnalysisZoneMap } from '../AnalysisZoneMap';
import { MetricTiles } from './MetricTiles';

const MAP_WIDTH_RATIO = 0.37;

/** The width of the longest word of a title, "Combination", in multiples of the font size. */
const LONGEST_WORD_EM = 4.9;

const CORNER_RADIUS = 32;

interface ResultHeroProps {
  analysis: Analysis;
  selectedConcernKey?: Concern['key'];
}

export function ResultHero({ analysis, selectedConcernKey }: ResultHeroProps) {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const mapWidth = width * MAP_WIDTH_RATIO;
  const fontSize = (width - 2 * sizes.gutter - mapWidth) / LONGEST_WORD_EM;
  const date = formatDate(analysis.createdAt, 'shortDay');

  return (
    <Column gap="lg" style={[styles.hero, { paddingTop }]}>
      <HeroBackground />
      <Row>
        <Column isFlexible gap="xs" style={styles.summary}>
          <Text variant="label" color="onDarkAccent">
            {t(`analysis.result.overline.${analysis.source}`, { date })}
          </Text>
          <Heading
            color="onDark"
            maxFontSizeMultiplier={1}
            style={{ fontSize, lineHeight: fontSize * 1.1 }}
          >
            {t(`terms.skinTypeTitle.${analysis.skinType}`)}
          </Heading>
          <Text variant="small" color="onDarkSecondary">
            {t(`analysis.result.summary.${analysis.skinType}`)}
          </Text>
        </Column>
        <AnalysisZoneMap
          analysis={analysis}
          selectedConcernKey={selectedConcernKey}
          width={mapWidth}
          isOnDark
          hasContourLines
          accessibilityLabel={t('analysis.result.zoneMap')}
        />
      </Row>
      <MetricTiles analysis={analysis} />
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: sizes.gutter,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  // Reserves space for the close button, which does not scroll.
  summary: { alignSelf: 'flex-end', paddingTop: sizes.touchTarget + spacing.lg },
});
