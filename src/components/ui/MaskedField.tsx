import { type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { type Mask, useMaskedInputProps } from 'react-native-mask-input';
import type { FormTextFieldProps } from './FormTextField';
import { TextField } from './TextField';

interface MaskedFieldProps<Values extends FieldValues> extends FormTextFieldProps<Values> {
  mask: Mask;
  /** Runs before the mask, which drops unmatched characters and would corrupt pasted text. */
  normalizeText: (text: string, previousText: string) => string;
}

/** A form field whose value is the masked text. */
export function MaskedField<Values extends FieldValues>({
  control,
  name,
  mask,
  normalizeText,
  returnKeyType,
  ...props
}: MaskedFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const masked = useMaskedInputProps({ mask, value, onChangeText: (text) => onChange(text) });
  // An iOS number pad has no return key, so React Native would add a toolbar labelled in English.
  const isIosNumberPad = Platform.OS === 'ios' && props.keyboardType?.endsWith('-pad');
  return (
    <TextField
      ref={ref}
      value={masked.value}
      onChangeText={(text) => masked.onChangeText(normalizeText(text, masked.value))}
      onBlur={onBlur}
      error={fieldState.error?.message}
      autoCorrect={false}
      returnKeyType={isIosNumberPad ? undefined : returnKeyType}
      {...props}
    />
  );
}
