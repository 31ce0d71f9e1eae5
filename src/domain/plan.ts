import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '@/api/types';
import { addDaysToDate } from './dates';
import { WEEK_DAY_COUNT } from './schedule';

type Plan = Schemas['Routine']['plan'];

export const PLAN_WEEK_COUNT = 8;

/** Each phase lasts two weeks. */
const PHASES = ['habit', 'adjustment', 'firstSigns', 'review'] as const;

/** The weeks of use that a concern needs before a change is likely to show. */
const WEEKS_TO_FIRST_SIGNS: Record<Schemas['ConcernKey'], number> = {
  acne: 6,
  spots: 8,
  redness: 3,
  wrinkles: 12,
  pores: 4,
  dehydration: 2,
  dark_circles: 6,
};

/** From 1. It exceeds `PLAN_WEEK_COUNT` until a new analysis starts the next plan. */
export function getPlanWeek({ startDate }: Plan, date: string): number {
  const dayCount = differenceInCalendarDays(parseISO(date), parseISO(startDate));
  return Math.max(0, Math.floor(dayCount / WEEK_DAY_COUNT)) + 1;
}

export function getPlanPhase(week: number) {
  return PHASES[Math.floor((week - 1) / 2)] ?? 'finished';
}

export function getPlanEndDate({ startDate }: Plan): string {
  return addDaysToDate(startDate, PLAN_WEEK_COUNT * WEEK_DAY_COUNT);
}

export function isAnalysisDue({ nextAnalysisDate }: Plan, date: string): boolean {
  return date >= nextAnalysisDate;
}

/** Counted from the first of `steps` with an active, or else from the first of any kind. */
export function getFirstSignsDate(
  concern: Schemas['ConcernKey'],
  steps: Schemas['RoutineStep'][],
  plan: Plan,
): string {
  const activeSteps = steps.filter(({ active }) => active);
  const [startDate = plan.startDate] = (activeSteps.length > 0 ? activeSteps : steps)
    .map((step) => step.startDate ?? plan.startDate)
    .sort();
  return addDaysToDate(startDate, WEEKS_TO_FIRST_SIGNS[concern] * WEEK_DAY_COUNT);
}
