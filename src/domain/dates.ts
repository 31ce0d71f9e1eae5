import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The date in the device's time zone, as YYYY-MM-DD. */
export function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** The YYYY-MM part of a YYYY-MM-DD date. */
export function toIsoMonth(isoDate: string): string {
  return isoDate.slice(0, 7);
}

export function addDaysToDate(isoDate: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(isoDate), dayCount));
}
