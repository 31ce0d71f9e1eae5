import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routine } from '@/api/routine';
import { useRoutineConcerns } from '@/api/routineSuggestions';
import { Button } from '@/components/ui/Button';
import { BackHeader, SectionHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { RootScreenProps } from '@/navigation/types';
import { enqueueSeenUpdate } from '@/store/seenUpdateQueue';
import { ConcernPlanCard } from '../plan/ConcernPlanCard';
import { RoutineQueryView } from '../RoutineQueryView';
import { RoutineUpdateSection } from './RoutineUpdateSection';

/** Names every top concern that has no step. */
function UncoveredConcerns({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const concerns = useRoutineConcerns().data?.filter(({ steps }) => steps.length === 0) ?? [];
  if (concerns.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('routine.coverage.gapsTitle')} />
      {concerns.map((coverage) => (
        <ConcernPlanCard key={coverage.concern} routine={routine} coverage={coverage} />
      ))}
    </>
  );
}

function Changes({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const { updates } = routine;
  useEffect(() => {
    for (const { id, isSeen } of updates) if (!isSeen) enqueueSeenUpdate(id);
  }, [updates]);

  const [latestUpdate, ...olderUpdates] = updates;
  if (!latestUpdate) return <Notice message={t('routine.changes.empty')} />;
  return (
    <>
      <RoutineUpdateSection update={latestUpdate} />
      <UncoveredConcerns routine={routine} />
      {olderUpdates.map((update) => (
        <RoutineUpdateSection key={update.id} update={update} />
      ))}
    </>
  );
}

export function RoutineChangesScreen({ navigation }: RootScreenProps<'RoutineChanges'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<BackHeader title={t('routine.changes.title')} />}
      footer={<Button label={t('routine.changes.done')} onPress={() => navigation.goBack()} />}
    >
      <RoutineQueryView>{(routine) => <Changes routine={routine} />}</RoutineQueryView>
    </Screen>
  );
}
