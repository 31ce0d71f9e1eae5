import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

/** Returns a mobile number in E.164 format, reading a number without `+` as Brazilian. */
export function normalizePhone(input: string): string | undefined {
  const phone = parsePhoneNumberFromString(input, 'BR');
  return phone?.isValid() ? phone.number : undefined;
}

export const phoneSchema = z
  .string()
  .max(40)
  .transform((input, context) => {
    const phone = normalizePhone(input);
    if (phone === undefined) context.addIssue('expected a mobile phone number');
    return phone ?? z.NEVER;
  });
