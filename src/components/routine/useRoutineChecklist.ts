import { useAdapters } from '@/adapters/adapters';
import type { Period, Routine, RoutineStep } from '@/api/routine';
import { useDoneStepLogs } from '@/api/stepLogs';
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

/** Today's steps of `selectedPeriod`, or of the current period, with their done state. */
export function useRoutineChecklist(routine: Routine, selectedPeriod?: Period) {
  const { haptics } = useAdapters();
  const now = useCurrentMinute();
  const period = selectedPeriod ?? getCurrentPeriod(now);
  const date = getStepDate(period, now);
  const stepLogs = useDoneStepLogs().filter(
    (stepLog) => stepLog.date === date && stepLog.period === period,
  );

  const isDone = (step: RoutineStep) =>
    stepLogs.some((stepLog) => stepLog.category === step.category);
  const steps = getPeriodSteps(routine, period);
  const dueSteps = steps.filter((step) => !isRestDay(step, date));
  const doneCount = dueSteps.filter(isDone).length;

  function toggleStep(step: RoutineStep) {
    const loggedAt = new Date();
    const done = !isDone(step);
    enqueueStepLog({
      date: getStepDate(period, loggedAt),
      period,
      category: step.category,
      stepOrder: step.order,
      done,
      loggedAt: loggedAt.toISOString(),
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
