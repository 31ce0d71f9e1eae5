import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { getLanguage } from '@/locales/i18n';

const DATE_PATTERNS = {
  time: { 'pt-BR': 'HH:mm', en: 'HH:mm' },
  weekday: { 'pt-BR': 'EEEEEE', en: 'EEE' },
  weekdayInitial: { 'pt-BR': 'EEEEE', en: 'EEEEE' },
  month: { 'pt-BR': 'MMMM', en: 'MMMM' },
  shortMonth: { 'pt-BR': 'MMM', en: 'MMM' },
  monthYear: { 'pt-BR': "MMMM 'de' yyyy", en: 'MMMM yyyy' },
  shortDay: { 'pt-BR': 'd MMM', en: 'd MMM' },
  day: { 'pt-BR': "d 'de' MMMM", en: 'd MMMM' },
  shortWeekdayDay: { 'pt-BR': 'EEEEEE, d MMM', en: 'EEE, d MMM' },
  weekdayDay: { 'pt-BR': "EEEE, d 'de' MMMM", en: 'EEEE, d MMMM' },
  full: { 'pt-BR': "d 'de' MMMM 'de' yyyy", en: 'd MMMM yyyy' },
};

function getDateLocale() {
  return getLanguage() === 'en' ? enGB : ptBR;
}

/** A string without an offset, such as YYYY-MM-DD, is read in the device's time zone. */
export function formatDate(date: Date | string, pattern: keyof typeof DATE_PATTERNS): string {
  const value = typeof date === 'string' ? parseISO(date) : date;
  const text = format(value, DATE_PATTERNS[pattern][getLanguage()], { locale: getDateLocale() });
  // date-fns omits the accent from the short form of "sábado".
  return text.replace(/\bsab\b/, 'sáb');
}
