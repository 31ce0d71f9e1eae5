import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import type { Analysis, Concern } from '@/api/analysis';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useBottomMargin } from '@/hooks/useBottomInset';
import { ConcernList } from '@/screens/analysis/result/ConcernList';
import { ResultHero } from '@/screens/analysis/result/ResultHero';
import { ResultTopBar } from '@/screens/analysis/result/ResultTopBar';
import { colors, sizes, spacing } from '@/theme';

interface ClinicResultStepProps {
  analysis: Analysis;
  onContinue: () => void;
}

/** The imported analysis, before Profile setup and so without the result screen's actions. */
export function ClinicResultStep({ analysis, onContinue }: ClinicResultStepProps) {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<Concern['key']>();
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const paddingBottom = useBottomMargin();
  return (
    <Column isFlexible>
      <Animated.ScrollView
        onScroll={trackScroll}
        bounces={false}
        showsVerticalScrollIndicator={false}
      >
        <ResultHero analysis={analysis} />
        <Column gap="md" style={styles.content}>
          <ConcernList analysis={analysis} selectedKey={selectedKey} onSelect={setSelectedKey} />
          <Notice icon={StethoscopeIcon} message={t('analysis.result.changingMark')} />
        </Column>
      </Animated.ScrollView>
      <ResultTopBar
        title={t(`terms.skinTypeTitle.${analysis.skinType}`)}
        scrollOffset={scrollOffset}
      />
      <Column gap="sm" style={[styles.footer, { paddingBottom }]}>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('analysis.result.disclaimer')}
        </Text>
        <Button label={t('common.continue')} onPress={onContinue} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: sizes.gutter },
  footer: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
