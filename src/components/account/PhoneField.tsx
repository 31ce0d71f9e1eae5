import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MaskArray } from 'react-native-mask-input';
import { MaskedField } from '@/components/ui/MaskedField';
import { normalizePhone } from '@/domain/phone';
import type { FieldProps } from './fieldProps';

const NATIONAL_DIGIT_COUNT = 11;
const NATIONAL_TEMPLATE = '(00) 00000-0000';
const NATIONAL_MASK = [...NATIONAL_TEMPLATE].map((symbol) => (symbol === '0' ? /\d/ : symbol));

/** Keeps every digit of a number that starts with a country, trunk or carrier code. */
const PREFIXED_MASK = [/[+\d]/, ...Array<RegExp>(16).fill(/\d/)];

function getPhoneMask(text = ''): MaskArray {
  const hasPrefix = /^[+0]/.test(text) || text.replace(/\D/g, '').length > NATIONAL_DIGIT_COUNT;
  return hasPrefix ? PREFIXED_MASK : NATIONAL_MASK;
}

/** A trunk prefix, a carrier code and the national number. */
const LONGEST_PREFIXED_DIGIT_COUNT = 14;

/**
 * Reduces a complete Brazilian number to its national form. The start of a longer number can be
 * valid too: "0 15 71 912345" as an old 8-digit one, and "0 21 91 9912345" with the area code 21.
 */
function normalizePhoneText(text: string, previousText: string): string {
  const symbols = text.replace(/[^+\d]/g, '');
  const isTyped = text.length <= previousText.length + 1;
  const mayContinue = symbols.startsWith('0') && symbols.length < LONGEST_PREFIXED_DIGIT_COUNT;
  const phone = normalizePhone(text);
  if (!phone?.startsWith('+55') || (isTyped && mayContinue)) return symbols;

  const nationalNumber = phone.slice('+55'.length);
  return nationalNumber.length === NATIONAL_DIGIT_COUNT ? nationalNumber : symbols;
}

export function PhoneField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <MaskedField
      label={t('auth.fields.phone')}
      placeholder={NATIONAL_TEMPLATE}
      keyboardType="phone-pad"
      autoComplete="tel"
      mask={getPhoneMask}
      normalizeText={normalizePhoneText}
      {...props}
    />
  );
}
