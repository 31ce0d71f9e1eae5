import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MaskArray } from 'react-native-mask-input';
import { MaskedField } from '@/components/ui/MaskedField';
import { normalizePhone } from '@/domain/phone';
import { formatPhone } from '@/formatting/phone';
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

/** Reduces a complete Brazilian number to its national form, however it was typed or pasted. */
function normalizePhoneText(text: string): string {
  const phone = normalizePhone(text);
  return (phone ? formatPhone(phone) : text).replace(/[^+\d]/g, '');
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
