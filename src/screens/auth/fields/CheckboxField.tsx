import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { Checkbox } from '@/components/Checkbox';

export function CheckboxField<Values extends FieldValues>({
  label,
  ...controllerProps
}: UseControllerProps<Values> & { label: string }) {
  const { field, fieldState } = useController(controllerProps);
  return (
    <Checkbox
      label={label}
      isChecked={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
