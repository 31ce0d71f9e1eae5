import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalysisHistory } from '@/api/analysis';
import { ResultLayout } from '@/components/analysis/result/ResultLayout';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { RootScreenProps } from '@/navigation/types';

/** The button appears where the one that created the account was, under a possible second tap. */
const CONTINUE_DELAY_MS = 800;

/** The first screen of a clinic patient's account, until it has a profile. */
export function ClinicResultScreen({ navigation }: RootScreenProps<'ClinicResult'>) {
  const { t } = useTranslation();
  const { data: history, error, refetch } = useAnalysisHistory();
  const [canContinue, setCanContinue] = useState(false);
  const analysis = history?.[0];
  const isHistoryEmpty = history?.length === 0;

  useEffect(() => {
    const timer = setTimeout(() => setCanContinue(true), CONTINUE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (isHistoryEmpty) navigation.replace('ProfileSetup');
  }, [isHistoryEmpty, navigation]);

  if (!analysis) {
    return (
      <Screen>
        {error ? (
          <ErrorState error={error} onRetry={() => refetch()} />
        ) : (
          <Skeleton>
            <SkeletonBlock height={260} />
            <SkeletonBlock height={130} />
          </Skeleton>
        )}
      </Screen>
    );
  }

  const openProfileSetup = () => navigation.replace('ProfileSetup');
  return (
    <ResultLayout
      analysis={analysis}
      onClose={openProfileSetup}
      actions={
        <Button label={t('common.continue')} isDisabled={!canContinue} onPress={openProfileSetup} />
      }
    />
  );
}
