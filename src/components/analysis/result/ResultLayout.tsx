import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import type { Analysis, Concern } from '@/api/analysis';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBottomMargin } from '@/hooks/useBottomInset';
import { colors, sizes, spacing } from '@/theme';
import { ConcernList } from './ConcernList';
import { ResultHero } from './ResultHero';
import { ResultTopBar } from './ResultTopBar';

interface ResultLayoutProps {
  analysis: Analysis;
  beforeConcerns?: ReactNode;
  afterConcerns?: ReactNode;
  /** Stays below the scrolling content, under the disclaimer. */
  actions: ReactNode;
}

/** A result with the disclaimer and the warning that every result shows. Needs no session. */
export function ResultLayout({
  analysis,
  beforeConcerns,
  afterConcerns,
  actions,
}: ResultLayoutProps) {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<Concern['key']>();
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const paddingBottom = useBottomMargin();

  return (
    <Column isFlexible style={styles.screen}>
      <ResultTopBar
        title={t(`terms.skinTypeTitle.${analysis.skinType}`)}
        scrollOffset={scrollOffset}
      />
      <Animated.ScrollView
        onScroll={trackScroll}
        bounces={false}
        showsVerticalScrollIndicator={false}
      >
        <ResultHero analysis={analysis} selectedConcernKey={selectedKey} />
        <Column gap="md" style={styles.content}>
          {beforeConcerns}
          <ConcernList analysis={analysis} selectedKey={selectedKey} onSelect={setSelectedKey} />
          <Notice icon={StethoscopeIcon} message={t('analysis.result.changingMark')} />
          {afterConcerns}
        </Column>
      </Animated.ScrollView>
      <Column gap="sm" style={[styles.footer, { paddingBottom }]}>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('analysis.result.disclaimer')}
        </Text>
        {actions}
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
