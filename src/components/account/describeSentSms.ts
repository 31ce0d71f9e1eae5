import type { TFunction } from 'i18next';

/** Keeps the number on one line, with no-break spaces and a word joiner after its hyphen. */
export function describeSentSms(t: TFunction, phoneText: string): string {
  const phone = phoneText.replaceAll(' ', '\u00A0').replaceAll('-', '-\u2060');
  return t('auth.smsCode.description', { phone });
}
