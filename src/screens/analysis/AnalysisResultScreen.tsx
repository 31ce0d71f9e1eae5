import { useAnalysis, useAnalysisHistory } from '@/api/analysis';
import { formatAnalysisDate } from '@/components/analysis/analysisDates';
import { ResultLayout } from '@/components/analysis/result/ResultLayout';
import { ConcernCheck } from '@/components/routine/ConcernCheck';
import { CloseButton } from '@/components/ui/CloseButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { hasHighSeverity } from '@/domain/concerns';
import type { RootScreenProps } from '@/navigation/types';
import { MethodLink } from './result/MethodLink';
import { OlderAnalysisNotice } from './result/OlderAnalysisNotice';
import { ConfirmationCard, RefinementCard } from './result/RefinementCard';
import { ResultActions } from './result/ResultActions';

export function AnalysisResultScreen({ route, navigation }: RootScreenProps<'AnalysisResult'>) {
  const { data: analysis, error, refetch } = useAnalysis(route.params.analysisId);
  const history = useAnalysisHistory().data ?? [];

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

  const isOlder = history[0] !== undefined && history[0].createdAt > analysis.createdAt;
  const needsConfirmation = !isOlder && analysis.unconfirmedConcerns.length > 0;

  return (
    <ResultLayout
      analysis={analysis}
      dateText={formatAnalysisDate(analysis, history, 'shortDay')}
      beforeFocus={
        <>
          <OfflineBanner />
          {isOlder && <OlderAnalysisNotice analysis={analysis} />}
          {needsConfirmation && <ConfirmationCard analysis={analysis} />}
        </>
      }
      afterFocus={!isOlder && !needsConfirmation && <RefinementCard analysis={analysis} />}
      afterScores={analysis.source === 'app' && <MethodLink />}
      renderConcernControls={({ key }) => !isOlder && <ConcernCheck concernKey={key} />}
      onChangeTrait={(traitKey) => navigation.navigate('SkinQuestions', { traitKey })}
      actions={
        <ResultActions
          isProfessionalPrimary={hasHighSeverity(analysis)}
          onOpenTab={(screen) => navigation.popTo('Tabs', { screen })}
        />
      }
    />
  );
}
