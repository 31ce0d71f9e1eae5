import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { type Analysis, type Concern, useAnalysis } from '@/api/analysis';
import { ListCard, ListRow } from '@/components/List';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import type { RootScreenProps } from '@/navigation/types';
import { colors, sizes } from '@/theme';
import { CloseButton } from './CloseButton';
import { ConcernList, hasHighSeverity } from './result/ConcernList';
import { MethodSheet } from './result/MethodSheet';
import { ResultActions } from './result/ResultActions';
import { ResultHero } from './result/ResultHero';
import { CoverageNotices, RoutineBasisNotices } from './result/ResultNotices';
import { ResultTopBar } from './result/ResultTopBar';

type ScreenProps = RootScreenProps<'AnalysisResult'>;

function Result({
  analysis,
  navigation,
}: { analysis: Analysis } & Pick<ScreenProps, 'navigation'>) {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<Concern['key']>();
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <Column isFlexible style={styles.screen}>
      <Animated.ScrollView
        onScroll={trackScroll}
        bounces={false}
        showsVerticalScrollIndicator={false}
      >
        <ResultHero analysis={analysis} selectedConcernKey={selectedKey} />
        <Column gap="md" style={styles.content}>
          <OfflineBanner />
          <RoutineBasisNotices analysis={analysis} />
          <ConcernList analysis={analysis} selectedKey={selectedKey} onSelect={setSelectedKey} />
          <CoverageNotices analysis={analysis} />
          <Notice icon={StethoscopeIcon} message={t('analysis.result.changingMark')} />
          <ListCard>
            {analysis.source === 'app' && (
              <ListRow
                icon={QuestionIcon}
                title={t('analysis.method.title')}
                onPress={() => setIsMethodOpen(true)}
              />
            )}
            <ListRow
              icon={PencilSimpleIcon}
              title={t('analysis.result.correctTitle')}
              onPress={() => navigation.navigate('Profile')}
            />
          </ListCard>
        </Column>
      </Animated.ScrollView>
      <ResultTopBar
        title={t(`terms.skinTypeTitle.${analysis.skinType}`)}
        scrollOffset={scrollOffset}
      />
      <ResultActions
        isProfessionalPrimary={hasHighSeverity(analysis)}
        onOpenTab={(screen) => navigation.popTo('Tabs', { screen })}
      />
      <MethodSheet isOpen={isMethodOpen} onClose={() => setIsMethodOpen(false)} />
    </Column>
  );
}

export function AnalysisResultScreen({ route, navigation }: ScreenProps) {
  const query = useAnalysis(route.params.analysisId);
  if (query.data) return <Result analysis={query.data} navigation={navigation} />;

  return (
    <Screen header={<CloseButton />}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={260} />
          <SkeletonBlock height={28} width="60%" />
          <SkeletonBlock height={130} />
          <SkeletonBlock height={130} />
        </Skeleton>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
  content: { padding: sizes.gutter },
});
