import { type RouteProp, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { routineKeys, useRoutine } from '@/api/routine';
import { stepLogKeys } from '@/api/stepLogs';
import { TabHeader } from '@/components/ui/Headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { TabRoutes } from '@/navigation/types';
import { RoutineSkeleton } from './RoutineSkeleton';
import { NoRoutine } from './today/NoRoutine';
import { RoutineView } from './today/RoutineView';
import { useSelectedPeriod } from './today/useSelectedPeriod';

export function RoutineScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useRoutine();
  const [period, selectPeriod] = useSelectedPeriod(
    useRoute<RouteProp<TabRoutes, 'Routine'>>().params,
  );
  const refreshRoutine = () =>
    Promise.all(
      [routineKeys.all, stepLogKeys.all].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );

  if (query.data) {
    return (
      <RoutineView
        routine={query.data}
        isOutdated={query.data.isOutdated && !query.isFetching}
        period={period}
        onSelectPeriod={selectPeriod}
        onRefresh={refreshRoutine}
      />
    );
  }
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
