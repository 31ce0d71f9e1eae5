import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { routineKeys, useRoutine } from '@/api/routine';
import { stepLogKeys } from '@/api/stepLogs';
import { TabHeader } from '@/components/ui/Headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { NoRoutine } from './NoRoutine';
import { RoutineSkeleton } from './RoutineSkeleton';
import { RoutineView } from './RoutineView';

export function RoutineScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useRoutine();
  const refresh = () =>
    Promise.all([query.refetch(), queryClient.invalidateQueries({ queryKey: stepLogKeys.all })]);

  // A tab stays mounted, so returning to it would not pick up a catalogue change by itself.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: routineKeys.all, stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  if (query.data) return <RoutineView routine={query.data} onRefresh={refresh} />;
  return (
    <Screen
      header={<TabHeader overline={t('routine.overline')} title={t('routine.title')} />}
      onRefresh={refresh}
    >
      <QueryView query={query} skeleton={<RoutineSkeleton />}>
        {() => <NoRoutine />}
      </QueryView>
    </Screen>
  );
}
