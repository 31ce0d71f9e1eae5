import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Analysis } from '@/api/analysis';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { isConcernKey } from '@/domain/comparison';
import { getFocusConcerns } from '@/domain/concerns';
import { sizes, spacing } from '@/theme';
import { AnalysisZoneMap } from '../AnalysisZoneMap';
import { formatMetricList } from '../metricPresentation';
import { describeZones } from './formatZones';

const MAP_WIDTH_RATIO = 0.37;

/** The width of the longest line of a headline, in multiples of the font size. */
const LONGEST_LINE_EM = 5.5;

const CORNER_RADIUS = 32;

function summarizeAnalysis(t: TFunction, analysis: Analysis) {
  const [first, second] = getFocusConcerns(analysis);
  if (first) {
    return {
      headline: t(`analysis.result.focus.${first.key}`),
      detail: second
        ? t('analysis.result.secondFocus', { concern: formatMetricList(t, [second.key]) })
        : t('analysis.result.onlyFocus'),
    };
  }
  if (analysis.unconfirmedConcerns.length > 0) {
    const concerns = formatMetricList(t, analysis.unconfirmedConcerns);
    return {
      headline: t('analysis.result.unconfirmedTitle'),
      detail: t('analysis.result.unconfirmedMessage', { concerns }),
    };
  }
  const hiddenKeys = analysis.hiddenScores.map(({ key }) => key).filter(isConcernKey);
  return {
    headline: t('analysis.result.clearTitle'),
    detail:
      hiddenKeys.length > 0
        ? t('analysis.result.clearExceptHidden', { concerns: formatMetricList(t, hiddenKeys) })
        : t('analysis.result.clearMessage'),
  };
}

interface ResultHeroProps {
  analysis: Analysis;
  dateText: string;
  children?: ReactNode;
}

/** One sentence that names the focus, beside the face, above `children`. */
export function ResultHero({ analysis, dateText, children }: ResultHeroProps) {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const mapWidth = width * MAP_WIDTH_RATIO;
  const fontSize = (width - 2 * sizes.gutter - mapWidth - spacing.lg) / LONGEST_LINE_EM;
  const { headline, detail } = summarizeAnalysis(t, analysis);
  const [concern] = getFocusConcerns(analysis);
  const zones = concern && describeZones(t, concern, analysis);

  return (
    <Column gap="lg" style={[styles.hero, { paddingTop }]}>
      <HeroBackground />
      <Row gap="lg">
        <Column isFlexible gap="xs" style={styles.texts}>
          <Text variant="label" color="onDarkAccent">
            {t(`analysis.result.overline.${analysis.source}`, { date: dateText })}
          </Text>
          <Heading
            color="onDark"
            maxFontSizeMultiplier={1}
            style={{ fontSize, lineHeight: fontSize * 1.08 }}
          >
            {headline}
          </Heading>
          <Text variant="small" color="onDarkSecondary">
            {detail}
          </Text>
        </Column>
        <AnalysisZoneMap
          analysis={analysis}
          width={mapWidth}
          accessibilityLabel={zones && t('analysis.result.zoneMap', { zones })}
        />
      </Row>
      {children}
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
  texts: { paddingTop: sizes.touchTarget + spacing.md },
});
