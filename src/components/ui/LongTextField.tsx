import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** A multi-line field that counts its characters. Pasted text past `limit` is not truncated. */
export function LongTextField<Values extends FieldValues>({
  limit,
  ...props
}: FormTextFieldProps<Values> & { limit: number }) {
  const { t } = useTranslation();
  const text: string = useWatch({ control: props.control, name: props.name });
  const hint = t('common.characterCount', { length: text.length, limit });
  return <FormTextField multiline hint={hint} {...props} />;
}
