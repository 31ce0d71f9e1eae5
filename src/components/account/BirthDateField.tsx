import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MaskedField } from '@/components/ui/MaskedField';
import { formatDate } from '@/formatting/dates';
import { isExistingDate, normalizeDateText, toIsoBirthDate } from './birthDateText';
import type { FieldProps } from './fieldProps';
import { getBirthDateFormat } from './fieldSchemas';

const DATE_MASK = [/\d/, /\d/, '/', /\d/, /\d/, '/', /\d/, /\d/, /\d/, /\d/];

/** Shows a complete date in full, so that the user can detect a swapped day and month. */
export function BirthDateField<Values extends FieldValues>({ hint, ...props }: FieldProps<Values>) {
  const { t } = useTranslation();
  const text = useWatch({ control: props.control, name: props.name });
  return (
    <MaskedField
      label={t('auth.fields.birthDate')}
      placeholder={getBirthDateFormat(t)}
      hint={isExistingDate(text) ? formatDate(toIsoBirthDate(text), 'full') : hint}
      keyboardType="number-pad"
      // Autofill may order the day and the month differently from the field.
      autoComplete="off"
      mask={DATE_MASK}
      normalizeText={normalizeDateText}
      {...props}
    />
  );
}
