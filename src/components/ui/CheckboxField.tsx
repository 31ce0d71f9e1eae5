import { useImperativeHandle } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '@/store/toast';
import { Checkbox } from './Checkbox';

/** The required checkbox that ends a form. */
export function CheckboxField<Values extends FieldValues>({
  label,
  ...controllerProps
}: UseControllerProps<Values> & { label: string }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController(controllerProps);

  // The form focuses its first invalid field. A checkbox takes no focus, and may be out of view.
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      showToast(t('common.checkboxRequired'));
    },
  }));

  return (
    <Checkbox
      label={label}
      isChecked={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}
