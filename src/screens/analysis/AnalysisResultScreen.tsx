import { useAnalysis } from '@/api/analysis';
import { hasHighSeverity } from '@/components/analysis/result/ConcernList';
import { ResultLayout } from '@/components/analysis/result/ResultLayout';
import { CloseButton } from '@/components/ui/CloseButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { RootScreenProps } from '@/navigation/types';
import { ResultActions } from './result/ResultActions';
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
