import { type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { applyMask, type MaskRules } from './applyMask';
import type { FormTextFieldProps } from './FormTextField';
import { TextField } from './TextField';

/** A form field whose value is its text. A mid-text edit can leave that unmasked, so validate it. */
export function MaskedField<Values extends FieldValues>({
  control,
  name,
  mask,
  normalizeText,
  returnKeyType,
  ...props
}: FormTextFieldProps<Values> & MaskRules) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  // An iOS number pad has no return key, so React Native would add a toolbar labelled in English.
  const isIosNumberPad = Platform.OS === 'ios' && props.keyboardType?.endsWith('-pad');
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(applyMask(text, value, { mask, normalizeText }))}
      onBlur={onBlur}
      error={fieldState.error?.message}
      autoCorrect={false}
      returnKeyType={isIosNumberPad ? undefined : returnKeyType}
      {...props}
    />
  );
}
