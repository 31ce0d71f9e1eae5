import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import type { Analysis, Concern } from '@/api/analysis';
import { CompactArea } from '@/components/ui/CompactArea';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFooterHeight } from '@/components/ui/useFooterHeight';
import { getFocusConcerns, hasHighSeverity } from '@/domain/concerns';
import { formatDate } from '@/formatting/dates';
import { useBottomMargin } from '@/hooks/useBottomInset';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, sizes, spacing } from '@/theme';
import { ConcernCard } from './ConcernCard';
import { HiddenScores } from './HiddenScores';
import { OtherScores } from './OtherScores';
import { ResultHero } from './ResultHero';
import { ResultTopBar } from './ResultTopBar';
import { type TraitKey, TraitTiles } from './TraitTiles';

interface ResultLayoutProps {
  analysis: Analysis;
  /** Defaults to the day of the analysis. */
  dateText?: string;
  beforeFocus?: ReactNode;
  afterFocus?: ReactNode;
  afterScores?: ReactNode;
  /** Renders the controls that follow a concern's advice. */
  renderConcernControls?: (concern: Concern) => ReactNode;
  onChangeTrait?: (key: TraitKey) => void;
  /** Defaults to going back. */
  onClose?: () => void;
  /** Stays below the scrolling content, under the disclaimer. */
  actions: ReactNode;
}

/** An answer on a concern changes the focus, but its card must not move from under the finger. */
function useStableFocus(analysis: Analysis): Concern[] {
  const [shownAnalysis, setShownAnalysis] = useState(analysis);
  const isSameResult =
    shownAnalysis.id === analysis.id && shownAnalysis.photoCount === analysis.photoCount;
  if (!isSameResult) setShownAnalysis(analysis);
  return getFocusConcerns(shownAnalysis).flatMap(({ key }) =>
    analysis.concerns.filter((concern) => concern.key === key),
  );
}

/** A result with the disclaimer and the warning that every result shows. */
export function ResultLayout({
  analysis,
  dateText = formatDate(analysis.createdAt, 'shortDay'),
  beforeFocus,
  afterFocus,
  afterScores,
  renderConcernControls,
  onChangeTrait,
  onClose,
  actions,
}: ResultLayoutProps) {
  const { t } = useTranslation();
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const paddingBottom = useBottomMargin();
  const [, setFooterHeight] = useFooterHeight(true);

  const focusConcerns = useStableFocus(analysis);
  const otherConcerns = analysis.concerns.filter((concern) => !focusConcerns.includes(concern));
  // With large text, traits in the hero would push the first concern off the screen.
  const areTraitsInHero = !useIsLargeText() || focusConcerns.length === 0;
  const traitTiles = <TraitTiles analysis={analysis} onChange={onChangeTrait} />;
  const renderConcern = (concern: Concern) => (
    <ConcernCard key={concern.key} analysis={analysis} concern={concern}>
      {renderConcernControls?.(concern)}
    </ConcernCard>
  );

  return (
    <Column isFlexible style={styles.screen}>
      <ResultTopBar
        title={t('analysis.result.title')}
        scrollOffset={scrollOffset}
        onClose={onClose}
      />
      <Animated.ScrollView
        onScroll={trackScroll}
        bounces={false}
        showsVerticalScrollIndicator={false}
      >
        <CompactArea>
          <ResultHero analysis={analysis} dateText={dateText}>
            {areTraitsInHero && traitTiles}
          </ResultHero>
        </CompactArea>
        <Column gap="lg" style={styles.content}>
          <CompactArea>
            {beforeFocus}
            {hasHighSeverity(analysis) && (
              <Notice
                tone="warning"
                icon={StethoscopeIcon}
                message={t('analysis.result.highSeverity')}
              />
            )}
          </CompactArea>
          {focusConcerns.map(renderConcern)}
          {!areTraitsInHero && <HeroCard>{traitTiles}</HeroCard>}
          {afterFocus}
          {otherConcerns.length > 0 && (
            <Heading variant="section">{t('analysis.result.otherConcernsTitle')}</Heading>
          )}
          {otherConcerns.map(renderConcern)}
          <HiddenScores analysis={analysis} />
          <OtherScores analysis={analysis} />
          <Notice icon={StethoscopeIcon} message={t('analysis.result.changingMark')} />
          {afterScores}
        </Column>
      </Animated.ScrollView>
      <Column
        gap="sm"
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom }]}
      >
        <CompactArea>
          <Text variant="caption" color="textSecondary" isCentered>
            {t('analysis.result.disclaimer')}
          </Text>
          {actions}
        </CompactArea>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
  content: { padding: sizes.gutter },
  footer: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
