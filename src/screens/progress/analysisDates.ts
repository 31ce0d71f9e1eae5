import { isThisYear } from 'date-fns/isThisYear';
import type { Analysis } from '@/api/analysis';
import { formatDate, toIsoDate } from '@/formatting/dates';

/** The day of the analysis in the device's time zone, as YYYY-MM-DD. */
export function getAnalysisDate({ createdAt }: Analysis): string {
  return toIsoDate(new Date(createdAt));
}

/** Names an analysis by its day, and adds the year and the time where `history` needs them. */
export function formatAnalysisDate(
  analysis: Analysis,
  history: Analysis[],
  pattern: 'day' | 'shortDay',
): string {
  const createdAt = new Date(analysis.createdAt);
  const date = getAnalysisDate(analysis);
  const index = history.indexOf(analysis);
  const isDayShared = [history[index - 1], history[index + 1]].some(
    (neighbor) => neighbor && getAnalysisDate(neighbor) === date,
  );
  const day = isThisYear(createdAt)
    ? formatDate(createdAt, pattern)
    : `${formatDate(createdAt, 'shortDay')} ${createdAt.getFullYear()}`;
  return isDayShared ? `${day}, ${formatDate(createdAt, 'time')}` : day;
}
