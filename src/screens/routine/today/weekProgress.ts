import type { Period, StepKey } from '@/api/routine';
import type { StepLog } from '@/api/stepLogs';

export interface DayProgress {
  date: string;
  doneCount: number;
  dueCount: number;
}

interface StepHistory {
  /** The server's due steps. The current routine does not apply to past dates. */
  dueDays: { date: string; steps: StepKey[] }[];
  /** Saved and queued. */
  doneLogs: StepLog[];
  queuedLogs: StepLog[];
}

/** The progress of `period` on a past `date`. Both counts are 0 if `dueDays` lacks the date. */
export function getPastDayProgress(
  date: string,
  period: Period,
  { dueDays, doneLogs, queuedLogs }: StepHistory,
): DayProgress {
  const dueDay = dueDays.find((day) => day.date === date);
  if (!dueDay) return { date, doneCount: 0, dueCount: 0 };

  const listCategories = (steps: StepKey[]) =>
    steps.filter((step) => step.period === period).map((step) => step.category);
  const doneCategories = listCategories(doneLogs.filter((log) => log.date === date));
  const queuedCategories = listCategories(queuedLogs.filter((log) => log.date === date));
  // On a step's first day, the server lists it as due only after it has received a done step log.
  const unsentCategories = doneCategories.filter((category) => queuedCategories.includes(category));
  const dueCategories = new Set([...listCategories(dueDay.steps), ...unsentCategories]);

  return {
    date,
    doneCount: doneCategories.filter((category) => dueCategories.has(category)).length,
    dueCount: dueCategories.size,
  };
}
