import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { toIsoDate } from '@/domain/dates';

/** Every date from `firstDate` to `lastDate`, inclusive. */
export function listDates(firstDate: string, lastDate: string): string[] {
  return eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) }).map(toIsoDate);
}
