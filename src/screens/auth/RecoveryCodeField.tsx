import type { TFunction } from 'i18next';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import type { FieldProps } from '@/components/account/fieldProps';
import { MaskedField } from '@/components/ui/MaskedField';

const CODE_TEMPLATE = '0000 0000 0000';
const CODE_MASK = [...CODE_TEMPLATE].map((symbol) => (symbol === '0' ? /\d/ : symbol));

const removeNonDigits = (text: string) => text.replace(/\D/g, '');

export function createRecoveryCodeSchema(t: TFunction) {
  const digitCount = removeNonDigits(CODE_TEMPLATE).length;
  return v.pipe(
    v.string(),
    v.transform(removeNonDigits),
    v.length(digitCount, t('auth.reset.recoveryCodeIncomplete')),
  );
}

/** The long code that replaces the usual one after too many resets. */
export function RecoveryCodeField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <MaskedField
      label={t('auth.reset.recoveryCode')}
      placeholder={CODE_TEMPLATE}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      mask={CODE_MASK}
      normalizeText={removeNonDigits}
      {...props}
    />
  );
}
