import type { RoutineStep } from '@/api/routine';
import type { StepLog } from '@/api/stepLogs';
import { getWeekDates, isRestDay } from '@/domain/schedule';

export interface DayProgress {
  date: string;
  doneCount: number;
  dueCount: number;
}

/** The progress of one period's `steps` on each of the seven days that end `today`. */
export function getWeekProgress(steps: RoutineStep[], ticks: StepLog[], today: string) {
  return getWeekDates(today).map((date): DayProgress => {
    const isDone = ({ period, category }: RoutineStep) =>
      ticks.some(
        (tick) => tick.date === date && tick.period === period && tick.category === category,
      );
    // A step that joined the routine later must not undo a day that was complete.
    const wasExpected = (step: RoutineStep) =>
      date === today || step.scheduledSince < date || isDone(step);
    const dueSteps = steps.filter((step) => !isRestDay(step, date) && wasExpected(step));
    return { date, doneCount: dueSteps.filter(isDone).length, dueCount: dueSteps.length };
  });
}
