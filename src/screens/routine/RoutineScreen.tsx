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
  const refreshRoutine = () =>
    Promise.all(
      [routineKeys.all, stepLogKeys.all].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );

  // A tab stays mounted, so refetchOnMount does not run when the user returns to it.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: routineKeys.all, stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  if (query.data) return <RoutineView routine={query.data} onRefresh={refreshRoutine} />;
  return (
    <Screen
      header={<TabHeader overline={t('routine.overline')} title={t('routine.title')} />}
      onRefresh={refreshRoutine}
    >
      <QueryView query={query} skeleton={<RoutineSkeleton />}>
        {() => <NoRoutine />}
      </QueryView>
    </Screen>
  );
}
