import { isExists } from 'date-fns/isExists';
import { getLocales } from 'expo-localization';
import { getLanguage } from '@/locales/i18n';

const DATE_TEXT_PATTERN = /^\d{2}\/\d{2}\/\d{4}$/;

/** Follows the device's locale for the app's language: true for en-US, false for en-GB. */
export function isMonthFirst(): boolean {
  const locale = getLocales().find(({ languageCode }) => languageCode === getLanguage());
  const sample = new Date(2000, 11, 31).toLocaleDateString(locale?.languageTag ?? 'pt-BR');
  return sample.indexOf('12') < sample.indexOf('31');
}

/** Reorders the field's complete text into YYYY-MM-DD. */
export function toIsoBirthDate(text: string): string {
  const [first, second, year] = text.split('/');
  return isMonthFirst() ? `${year}-${first}-${second}` : `${year}-${second}-${first}`;
}

export function isExistingDate(text: string): boolean {
  if (!DATE_TEXT_PATTERN.test(text)) return false;
  const [year = 0, month = 0, day = 0] = toIsoBirthDate(text).split('-').map(Number);
  return isExists(year, month - 1, day);
}

/** Rewrites "1995-03-20" and "20.3.1995", whose digits the mask would put in the wrong parts. */
export function normalizeDateText(text: string, previousText: string): string {
  const isoDate = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text.trim());
  if (isoDate) {
    const [, year, month, day] = isoDate;
    return isMonthFirst() ? `${month}/${day}/${year}` : `${day}/${month}/${year}`;
  }
  const isDeletion = text.length === previousText.length - 1;
  return isDeletion ? text : text.replace(/\b\d(?=[/.-])/g, '0$&');
}
