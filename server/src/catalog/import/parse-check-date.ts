import { TZDate } from '@date-fns/tz';
import { addDays, isExists, isValid, parseISO } from 'date-fns';
import { addDaysToDate } from '../../common/dates/calendar-date.js';
import { replaceMonthName } from '../../common/dates/parse-typed-date.js';
import { type CellResult, rejectCell } from '../../csv/cell-schemas.js';

const OPERATOR_TIME_ZONE = 'America/Sao_Paulo';

const TIME =
  /(?:,?[ T]+(?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:\.\d+)?)?)?$/;
const LOCAL_FORMATS = [
  /^(?<day>\d{1,2})[/.-](?<month>\d{1,2})[/.-](?<year>20\d{2})/,
  /^(?<day>\d{1,2})\/(?<month>\d{1,2})\/(?<year>\d{2})/,
  /^(?<year>20\d{2})[/-](?<month>\d{1,2})[/-](?<day>\d{1,2})/,
].map((date) => new RegExp(date.source + TIME.source));
const ISO_WITH_OFFSET = /^20\d{2}-\d{2}-\d{2}[ T][\d:.]+(?:Z|[+-]\d{2}(?::?\d{2})?)$/;

/** The date on which a spreadsheet's count of days is 0. */
const SERIAL_DATE_EPOCH = '1899-12-30';

/** Rewrites "18/mar/25", "18 de março de 2025" and a spreadsheet's 45734 with numbers. */
function toNumericDate(text: string): string {
  if (/^[3-7]\d{4}$/.test(text)) return addDaysToDate(SERIAL_DATE_EPOCH, Number(text));
  return replaceMonthName(text);
}

function parseLocalDate(text: string): Date | undefined {
  const parts = LOCAL_FORMATS.map((format) => format.exec(text)?.groups).find(Boolean);
  if (!parts) return undefined;
  const getPart = (name: string) => Number(parts[name] ?? 0);
  const date = [2000 + (getPart('year') % 100), getPart('month') - 1, getPart('day')] as const;
  const time = [getPart('hour'), getPart('minute'), getPart('second')] as const;
  return isExists(...date) ? new Date(new TZDate(...date, ...time, OPERATOR_TIME_ZONE)) : undefined;
}

/** Returns an ISO instant. The day comes before the month, and a local time is São Paulo's. */
export function parseCheckDate(text: string): CellResult<string> {
  const date = ISO_WITH_OFFSET.test(text) ? parseISO(text) : parseLocalDate(toNumericDate(text));
  if (!date || !isValid(date)) {
    return rejectCell('invalid_date', 'Expected an existing date as DD/MM/YYYY or YYYY-MM-DD.');
  }
  // One day of tolerance, for an operator in a later time zone.
  if (date > addDays(new Date(), 1)) {
    return rejectCell('future_date', 'The date is in the future. The day comes before the month.');
  }
  return { value: date.toISOString() };
}
