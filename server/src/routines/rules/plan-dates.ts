import { addDaysToDate } from '../../common/dates/calendar-date.js';

const PLAN_DAY_COUNT = 56;

/** An analysis this many days early still counts as the one that the plan asks for. */
const ANALYSIS_TOLERANCE_DAYS = 7;

/**
 * The eight weeks that began on `startDate`, with an analysis due after the fourth and the eighth.
 * The analysis that ends one plan begins the next.
 */
export function getPlanDates(startDate: string, latestAnalysisDate = startDate) {
  const isAnalyzedBy = (dayCount: number) =>
    latestAnalysisDate >= addDaysToDate(startDate, dayCount - ANALYSIS_TOLERANCE_DAYS);
  const currentStartDate = isAnalyzedBy(PLAN_DAY_COUNT) ? latestAnalysisDate : startDate;
  const isHalfwayAnalyzed = currentStartDate === startDate && isAnalyzedBy(PLAN_DAY_COUNT / 2);
  return {
    startDate: currentStartDate,
    nextAnalysisDate: addDaysToDate(
      currentStartDate,
      isHalfwayAnalyzed ? PLAN_DAY_COUNT : PLAN_DAY_COUNT / 2,
    ),
  };
}
