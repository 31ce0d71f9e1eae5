import { millisecondsInHour } from 'date-fns/constants';

// The en-CA locale formats dates as YYYY-MM-DD.
const serverDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'America/Sao_Paulo' });

// Every request needs the date, formatting is slow, and the date changes only on the hour.
let lastResult = { hour: NaN, date: '' };

/** The date of `instant` in São Paulo, as YYYY-MM-DD. */
export function getServerDate(instant = new Date()): string {
  const hour = Math.floor(instant.getTime() / millisecondsInHour);
  if (hour !== lastResult.hour) lastResult = { hour, date: serverDateFormat.format(instant) };
  return lastResult.date;
}
