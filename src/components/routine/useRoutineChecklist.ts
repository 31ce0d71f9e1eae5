import { useAdapters } from '@/adapters/adapters';
import type { Period, Routine, RoutineStep } from '@/api/routine';
import { useStepLogs } from '@/api/stepLogs';
import { getCurrentPeriod, getPeriodSteps, getStepDate, isRestDay } from '@/domain/schedule';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { enqueueStepLog } from '@/store/stepLogQueue';

export interface ChecklistItem {
  step: RoutineStep;
  isDone: boolean;
  /** The step is not due today, and is not counted. */
  isRestDay: boolean;
  toggleDone: () => void;
}

/** The latest `loggedAt` wins on the server, so it must not go back when the clock does. */
function getNextLoggedAt(previousLoggedAt: string | undefined): string {
  const minInstantMs = previousLoggedAt ? Date.parse(previousLoggedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), minInstantMs)).toISOString();
}

/** Today's steps of `selectedPeriod`, or of the current period, with their done state. */
export function useRoutineChecklist(routine: Routine, selectedPeriod?: Period) {
  const { haptics } = useAdapters();
  const now = useCurrentMinute();
  const period = selectedPeriod ?? getCurrentPeriod(now);
  const date = getStepDate(period, now);
  const stepLogs = useStepLogs().filter(
    (stepLog) => stepLog.date === date && stepLog.period === period,
  );

  const findStepLog = (step: RoutineStep) =>
    stepLogs.find(({ category }) => category === step.category);
  const isDone = (step: RoutineStep) => findStepLog(step)?.done ?? false;
  const steps = getPeriodSteps(routine, period, date);
  const dueSteps = steps.filter((step) => !isRestDay(step, date));
  const doneCount = dueSteps.filter(isDone).length;

  function toggleStep(step: RoutineStep) {
    const done = !isDone(step);
    enqueueStepLog({
      date: getStepDate(period, new Date()),
      period,
      category: step.category,
      stepOrder: step.order,
      done,
      loggedAt: getNextLoggedAt(findStepLog(step)?.loggedAt),
    });
    if (done) haptics.play(doneCount + 1 === dueSteps.length ? 'success' : 'light');
  }

  const items = steps.map((step): ChecklistItem => ({
    step,
    isDone: isDone(step),
    isRestDay: isRestDay(step, date),
    toggleDone: () => toggleStep(step),
  }));
  const dueCount = dueSteps.length;
  return { period, date, items, doneCount, dueCount, isComplete: doneCount === dueCount };
}

export type Checklist = ReturnType<typeof useRoutineChecklist>;
