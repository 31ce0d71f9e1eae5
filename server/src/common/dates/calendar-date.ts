import { millisecondsInDay } from 'date-fns/constants';

/** Adds whole UTC days to a YYYY-MM-DD date, so the process's time zone has no effect. */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Every date from `firstDate` to `lastDate`, inclusive. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const length = (Date.parse(lastDate) - Date.parse(firstDate)) / millisecondsInDay + 1;
  return Array.from({ length }, (_, dayIndex) => addDaysToDate(firstDate, dayIndex));
}
