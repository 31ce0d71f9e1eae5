import { setISODay } from 'date-fns/setISODay';
import { formatDate } from '@/formatting/dates';

/** The short name of an ISO weekday, in which 1 is Monday. */
export function formatWeekday(weekday: number): string {
  return formatDate(setISODay(new Date(), weekday), 'weekday');
}
