import type { FieldValues } from 'react-hook-form';
import type { FormTextFieldProps } from '@/components/ui/FormTextField';

/** The props of a field that has a label of its own. */
export type FieldProps<Values extends FieldValues> = Omit<FormTextFieldProps<Values>, 'label'> & {
  label?: string;
};
