import { useTranslation } from 'react-i18next';
import type { Routine } from '@/api/routine';
import { getPlanWeek, isAnalysisDue, PLAN_WEEK_COUNT } from '@/domain/plan';
import { getRoutineDate } from '@/domain/schedule';
import { formatDate } from '@/formatting/dates';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';

/** Where today falls in the eight-week plan, as values and as text. */
export function usePlanProgress({ plan }: Routine) {
  const { t } = useTranslation();
  const date = getRoutineDate(useCurrentMinute());
  const week = getPlanWeek(plan, date);
  const isFinished = week > PLAN_WEEK_COUNT;
  const isDue = isAnalysisDue(plan, date);
  return {
    date,
    week,
    isFinished,
    isAnalysisDue: isDue,
    weekText: isFinished
      ? t('routine.plan.finished')
      : t('routine.plan.week', { week, weekCount: PLAN_WEEK_COUNT }),
    analysisText: isDue
      ? t('routine.plan.analysisDue')
      : t('routine.plan.nextAnalysis', { date: formatDate(plan.nextAnalysisDate, 'shortDay') }),
  };
}
