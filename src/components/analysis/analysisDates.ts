import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import type { Analysis } from '@/api/analysis';
import { toIsoDate } from '@/domain/dates';
import { formatDate } from '@/formatting/dates';

const MONTHS_PER_YEAR = 12;

/** True from 12 calendar months after `date`, when the month's name alone is ambiguous. */
function isYearRequired(date: Date): boolean {
  return differenceInCalendarMonths(new Date(), date) >= MONTHS_PER_YEAR;
}

/** The day of the analysis in the device's time zone, as YYYY-MM-DD. */
export function getAnalysisDate({ createdAt }: Analysis): string {
  return toIsoDate(new Date(createdAt));
}

/** The time of `analysis`, numbered if another analysis of `history` shares the minute. */
export function formatAnalysisTime(analysis: Analysis, history: Analysis[]): string {
  const getMinute = ({ createdAt }: Analysis) => createdAt.slice(0, 'YYYY-MM-DDTHH:mm'.length);
  const sameMinute = history.filter((other) => getMinute(other) === getMinute(analysis)).reverse();
  const time = formatDate(analysis.createdAt, 'time');
  const number = sameMinute.findIndex(({ id }) => id === analysis.id) + 1;
  return sameMinute.length > 1 ? `${time} (${number})` : time;
}

/** The day of `analysis`, with the time if another analysis of `history` shares the day. */
export function formatAnalysisDate(
  analysis: Analysis,
  history: Analysis[],
  pattern: 'day' | 'shortDay',
): string {
  const createdAt = new Date(analysis.createdAt);
  const date = getAnalysisDate(analysis);
  const index = history.findIndex(({ id }) => id === analysis.id);
  const isDayShared = [history[index - 1], history[index + 1]].some(
    (neighbor) => neighbor && getAnalysisDate(neighbor) === date,
  );
  const day = isYearRequired(createdAt)
    ? `${formatDate(createdAt, 'shortDay')} ${createdAt.getFullYear()}`
    : formatDate(createdAt, pattern);
  return isDayShared ? `${day}, ${formatAnalysisTime(analysis, history)}` : day;
}

/** The month of the analysis, or its year if it is a year old. */
export function formatAnalysisMonth(analysis: Analysis): string {
  const createdAt = new Date(analysis.createdAt);
  return isYearRequired(createdAt)
    ? String(createdAt.getFullYear())
    : formatDate(createdAt, 'month');
}
