import { useAnalysis } from '@/api/analysis';
import { ErrorState } from '@/components/ErrorState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import type { RootScreenProps } from '@/navigation/types';
import { CloseButton } from './CloseButton';
import { hasHighSeverity } from './result/ConcernList';
import { ResultActions } from './result/ResultActions';
import { ResultLayout } from './result/ResultLayout';
import { ResultLinks } from './result/ResultLinks';
import { CoverageNotices, RoutineBasisNotices } from './result/ResultNotices';

export function AnalysisResultScreen({ route, navigation }: RootScreenProps<'AnalysisResult'>) {
  const { data: analysis, error, refetch } = useAnalysis(route.params.analysisId);

  if (!analysis) {
    return (
      <Screen header={<CloseButton />}>
        {error ? (
          <ErrorState error={error} onRetry={() => refetch()} />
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

  return (
    <ResultLayout
      analysis={analysis}
      beforeConcerns={
        <>
          <OfflineBanner />
          <RoutineBasisNotices analysis={analysis} />
        </>
      }
      afterConcerns={
        <>
          <CoverageNotices analysis={analysis} />
          <ResultLinks source={analysis.source} />
        </>
      }
      actions={
        <ResultActions
          isProfessionalPrimary={hasHighSeverity(analysis)}
          onOpenTab={(screen) => navigation.popTo('Tabs', { screen })}
        />
      }
    />
  );
}
