import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnalysisHistory } from '@/api/analysis';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Comparison } from './Comparison';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={360} />
    <SkeletonBlock height={260} />
  </Skeleton>
);

export function CompareScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAnalysisHistory();

  return (
    <Screen header={<BackHeader title={t('progress.compare.title')} />}>
      <QueryView query={query} skeleton={skeleton}>
        {(history) =>
          history.length > 1 ? (
            <Comparison history={history} />
          ) : (
            <EmptyState
              subject="compare"
              title={t('progress.compare.emptyTitle')}
              message={t('progress.compare.emptyMessage')}
            >
              <Button
                label={t('home.analyseAgain')}
                onPress={() => navigation.navigate('AnalysisFlow')}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
