import { normalizePhone } from '@/domain/phone';
import { formatPhone } from '@/formatting/phone';

/** Formats a phone for use in a sentence, with no-break spaces and a word joiner after its hyphen. */
export function keepPhoneOnOneLine(phoneText: string): string {
  return formatPhone(normalizePhone(phoneText) ?? phoneText)
    .replaceAll(' ', '\u00A0')
    .replaceAll('-', '-\u2060');
}
