import { useNavigation } from '@react-navigation/native';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Analysis, useAnalysisHistory } from '@/api/analysis';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { formatAnalysisDate, formatAnalysisMonth } from '@/components/analysis/analysisDates';
import { DeleteAnalysisSheet, type DeletionTarget } from './DeleteAnalysisSheet';
import { ProgressList } from './ProgressList';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={44} />
    <SkeletonBlock height={360} />
    <SkeletonBlock height={54} />
  </Skeleton>
);

function EmptyProgress() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      subject="progress"
      title={t('progress.empty.title')}
      message={t('progress.empty.message')}
    >
      <Button
        icon={ScanSmileyIcon}
        label={t('home.firstAnalysis.action')}
        onPress={() => navigation.navigate('AnalysisFlow')}
      />
    </EmptyState>
  );
}

export function ProgressScreen() {
  const { t } = useTranslation();
  const query = useAnalysisHistory();
  const history = query.data ?? [];
  const firstAnalysis = history.at(-1);

  // The target outlives `isConfirming`, so that the sheet keeps its text while it closes.
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget>();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDeletion = (analysis: Analysis) => {
    setDeletionTarget({
      analysisId: analysis.id,
      dateText: formatAnalysisDate(analysis, history, 'day'),
      isOnlyAnalysis: history.length === 1,
    });
    setIsConfirming(true);
  };

  const overline = firstAnalysis
    ? t('progress.analysisCount', {
        count: history.length,
        month: formatAnalysisMonth(firstAnalysis),
      })
    : t('progress.overline');

  return (
    <Screen
      header={<TabHeader overline={overline} title={t('progress.title')} />}
      isScrollable={!firstAnalysis}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={skeleton}>
        {() =>
          firstAnalysis ? (
            <ProgressList history={history} onRefresh={query.refetch} onDelete={confirmDeletion} />
          ) : (
            <EmptyProgress />
          )
        }
      </QueryView>
      {deletionTarget && (
        <DeleteAnalysisSheet
          target={deletionTarget}
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
