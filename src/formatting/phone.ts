import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Returns a mobile number in E.164 format, reading a number without `+` as Brazilian. */
export function normalizePhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, 'BR');
  return phone?.isValid() ? phone.number : undefined;
}

/** Shows an E.164 number as "(11) 91234-5678", or with its country code outside Brazil. */
export function formatPhone(e164Phone: string): string {
  const phone = parsePhoneNumberFromString(e164Phone);
  if (!phone) return e164Phone;
  return phone.country === 'BR' ? phone.formatNational() : phone.formatInternational();
}
