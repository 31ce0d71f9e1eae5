import { useState } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, fonts, radii, spacing } from '@/theme';
import { SMS_CODE_LENGTH } from './fieldSchemas';

interface SmsCodeFieldProps<Values extends FieldValues> extends UseControllerProps<Values> {
  label?: string;
  autoFocus?: boolean;
  onComplete: () => void;
}

/** One input overlays the six cells, so that autofill, paste and screen readers get one field. */
export function SmsCodeField<Values extends FieldValues>({
  label: customLabel,
  autoFocus,
  onComplete,
  ...controllerProps
}: SmsCodeFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController(controllerProps);
  const label = customLabel ?? t('auth.fields.smsCode');
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, SMS_CODE_LENGTH - 1) : undefined;

  const changeCode = (text: string) => {
    const code = text.replace(/\D/g, '').slice(0, SMS_CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === SMS_CODE_LENGTH) onComplete();
  };

  return (
    <Column gap="xs">
      <Text variant="smallStrong" aria-hidden>
        {label}
      </Text>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: SMS_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.activeCell,
                fieldState.invalid && styles.invalidCell,
              ]}
            >
              <Text variant="section" style={styles.digit}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          accessibilityLabel={label}
          value={value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          keyboardType="number-pad"
          // React Native maps this value to sms-otp on Android and oneTimeCode on iOS.
          autoComplete="one-time-code"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 56,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeCell: { borderWidth: 2, borderColor: colors.accent },
  invalidCell: { borderColor: colors.danger },
  digit: { fontFamily: fonts.medium },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.011, color: colors.card },
});
