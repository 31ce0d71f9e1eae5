import { isExists } from 'date-fns/isExists';
import { getServerDate } from './server-date.js';

const MONTH_PREFIXES =
  'jan fe[vb] mar a[bp]r ma[iy] jun jul a(?:go|ug) se[tp] o[uc]t nov de[zc]'.split(' ');
const NAMED_MONTH_DATE = /^(\d{1,2})º?(?: de |[ /.-])(\p{L}{3,9})\.?(?: de |[ /.-])(?=\d)/iu;

const DATE_FORMATS = [
  /^(?<day>\d{1,2}) ?[/. -] ?(?<month>\d{1,2}) ?[/. -] ?(?<year>\d{4}|\d{2})$/,
  /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4}|\d{2})$/,
  /^(?<year>\d{4})-(?<month>\d{2})-(?<day>\d{2})$/,
];

/** Rewrites the start of "18/mar/25" or "18 de março de 2025" as "18/3/". */
export function replaceMonthName(text: string): string {
  return text.replace(NAMED_MONTH_DATE, (_, day: string, name: string) => {
    const monthIndex = MONTH_PREFIXES.findIndex((prefix) =>
      new RegExp(`^${prefix}`, 'i').test(name),
    );
    return `${day}/${monthIndex + 1}/`;
  });
}

/** A year of two digits is the latest such year up to the current one. */
function expandYear(digits: string): number {
  if (digits.length === 4) return Number(digits);
  const currentYear = Number(getServerDate().slice(0, 4));
  return currentYear - ((currentYear - Number(digits)) % 100);
}

/** Reads a past date as Brazilians type it, such as 17/05/1990 or 170590. Returns YYYY-MM-DD. */
export function parseTypedDate(text: string): string | undefined {
  const numericText = replaceMonthName(text.trim());
  const parts = DATE_FORMATS.map((format) => format.exec(numericText)?.groups).find(Boolean);
  if (!parts) return undefined;
  const { day = '', month = '', year: yearDigits = '' } = parts;
  const year = expandYear(yearDigits);
  if (year < 1000 || !isExists(year, Number(month) - 1, Number(day))) return undefined;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
