import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Routine, useRoutine } from '@/api/routine';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { RoutineSkeleton } from './RoutineSkeleton';

/** The content of a screen that needs the routine, which another phone may have deleted. */
export function RoutineQueryView({ children }: { children: (routine: Routine) => ReactNode }) {
  const { t } = useTranslation();
  return (
    <QueryView query={useRoutine()} skeleton={<RoutineSkeleton />}>
      {(routine) =>
        routine ? children(routine) : <Notice message={t('routine.errors.routine_not_found')} />
      }
    </QueryView>
  );
}
