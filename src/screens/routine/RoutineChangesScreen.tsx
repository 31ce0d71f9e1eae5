import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkUpdatesSeen, useRoutine } from '@/api/routine';
import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { RootScreenProps } from '@/navigation/types';
import { RoutineSkeleton } from './RoutineSkeleton';
import { RoutineUpdateSection } from './RoutineUpdateSection';

export function RoutineChangesScreen({ navigation }: RootScreenProps<'RoutineChanges'>) {
  const { t } = useTranslation();
  const query = useRoutine();
  const markUpdatesSeen = useMarkUpdatesSeen();
  const hasUnseenUpdate = query.data?.hasUnseenUpdate;
  useEffect(() => {
    if (hasUnseenUpdate) void markUpdatesSeen();
  }, [hasUnseenUpdate, markUpdatesSeen]);

  return (
    <Screen
      header={<BackHeader title={t('routine.changes.title')} />}
      footer={<Button label={t('routine.changes.done')} onPress={() => navigation.goBack()} />}
    >
      <QueryView query={query} skeleton={<RoutineSkeleton />}>
        {(routine) =>
          routine?.updates.length ? (
            routine.updates.map((update, index) => (
              <RoutineUpdateSection key={index} update={update} />
            ))
          ) : (
            <Notice message={t('routine.changes.empty')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
