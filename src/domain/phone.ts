import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Returns a mobile number in E.164 format, reading a number without `+` as Brazilian. */
export function normalizePhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, 'BR');
  return phone?.isValid() ? phone.number : undefined;
}
