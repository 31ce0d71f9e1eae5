import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnalysisHistory } from '@/api/analysis';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { RoutineSkeleton } from '../RoutineSkeleton';

function AnalysisPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      subject="selfie"
      title={t('routine.empty.noAnalysisTitle')}
      message={t('routine.empty.noAnalysisMessage')}
    >
      <Button
        label={t('routine.empty.analyse')}
        onPress={() => navigation.navigate('AnalysisFlow')}
      />
    </EmptyState>
  );
}

function BuildPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      subject="routine"
      title={t('routine.empty.noRoutineTitle')}
      message={t('routine.empty.noRoutineMessage')}
    >
      <Button
        label={t('routine.empty.build')}
        onPress={() => navigation.navigate('RoutineSetup')}
      />
    </EmptyState>
  );
}

export function NoRoutine() {
  return (
    <QueryView query={useAnalysisHistory()} skeleton={<RoutineSkeleton />}>
      {(analyses) => (analyses.length === 0 ? <AnalysisPrompt /> : <BuildPrompt />)}
    </QueryView>
  );
}
