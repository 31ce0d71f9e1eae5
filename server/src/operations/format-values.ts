import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { toLocalTime } from '../common/dates/local-time.js';

const STAFF_TIME_ZONE = 'America/Sao_Paulo';

/** "1128,29", which the importers read back. */
export const formatAmount = (cents: number) => (cents / 100).toFixed(2).replace('.', ',');

/** Converts YYYY-MM-DD to DD/MM/YYYY. */
export const formatDate = (date: string) => date.split('-').reverse().join('/');

export function formatInstant(instant: string) {
  const { localDate, localTime } = toLocalTime(instant, STAFF_TIME_ZONE);
  return { date: formatDate(localDate), time: localTime, seconds: instant.slice(17, 19) };
}

/** "(81) 99123-4567", or with its country code outside Brazil. */
export function formatPhone(e164Number: string): string {
  const phone = parsePhoneNumberFromString(e164Number);
  if (!phone) return e164Number;
  return phone.country === 'BR' ? phone.formatNational() : phone.formatInternational();
}
