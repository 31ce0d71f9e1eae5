import { addMinutes } from 'date-fns/addMinutes';

/** Adds whole UTC days to a YYYY-MM-DD date, so the process's time zone has no effect. */
export function addDaysToDate(date: string, dayCount: number): string {
  return addMinutes(new Date(date), dayCount * 24 * 60)
    .toISOString()
    .slice(0, 10);
}
