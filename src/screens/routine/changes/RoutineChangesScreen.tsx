import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routine } from '@/api/routine';
import { type ConcernCoverage, useRoutineConcerns } from '@/api/routineSuggestions';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { BackHeader, SectionHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { RootScreenProps } from '@/navigation/types';
import { enqueueSeenUpdate } from '@/store/seenUpdateQueue';
import { ConcernPlanCard } from '../plan/ConcernPlanCard';
import { RoutineQueryView } from '../RoutineQueryView';
import { RoutineUpdateSection } from './RoutineUpdateSection';

interface ConcernSectionProps {
  title: string;
  routine: Routine;
  concerns: ConcernCoverage[];
}

function ConcernSection({ title, routine, concerns }: ConcernSectionProps) {
  if (concerns.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {concerns.map((coverage) => (
        <ConcernPlanCard key={coverage.concern} routine={routine} coverage={coverage} />
      ))}
    </>
  );
}

function hasIncreased({ skinChanges }: Schemas['RoutineUpdate'], { concern }: ConcernCoverage) {
  return skinChanges.some(
    (change) => change.kind === 'severity' && change.concern === concern && change.to > change.from,
  );
}

function Changes({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const concerns = useRoutineConcerns().data ?? [];
  const { updates } = routine;
  useEffect(() => {
    for (const { id, isSeen } of updates) if (!isSeen) enqueueSeenUpdate(id);
  }, [updates]);

  const [latestUpdate, ...olderUpdates] = updates;
  if (!latestUpdate) return <Notice message={t('routine.changes.empty')} />;
  return (
    <>
      <RoutineUpdateSection update={latestUpdate} />
      <ConcernSection
        title={t('routine.plan.expectations')}
        routine={routine}
        concerns={concerns.filter(
          (coverage) => coverage.steps.length > 0 && hasIncreased(latestUpdate, coverage),
        )}
      />
      <ConcernSection
        title={t('routine.coverage.gapsTitle')}
        routine={routine}
        concerns={concerns.filter(({ steps }) => steps.length === 0)}
      />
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
