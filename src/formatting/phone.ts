import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Shows an E.164 number as "(11) 91234-5678", or with its country code outside Brazil. */
export function formatPhone(e164Phone: string): string {
  const phone = parsePhoneNumberFromString(e164Phone);
  if (!phone) return e164Phone;
  return phone.country === 'BR' ? phone.formatNational() : phone.formatInternational();
}
