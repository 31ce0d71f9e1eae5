import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '@/theme';
import { FieldError } from './FieldError';
import { Column } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  hint?: string;
  error?: string;
  /** A 44-point control at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

export function TextField({ label, hint, error, trailing, multiline, ...props }: TextFieldProps) {
  return (
    <Column gap="xs">
      <Text variant="smallStrong" aria-hidden>
        {label}
      </Text>
      <View>
        <TextInput
          mode="outlined"
          accessibilityLabel={label}
          error={Boolean(error)}
          multiline={multiline}
          placeholderTextColor={colors.textSecondary}
          outlineStyle={styles.outline}
          contentStyle={[multiline && styles.multiline, trailing !== undefined && styles.padded]}
          style={styles.input}
          {...props}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.card },
  outline: { borderRadius: radii.tile },
  multiline: { minHeight: 112, paddingTop: spacing.lg, paddingBottom: spacing.lg },
  padded: { paddingRight: sizes.touchTarget + spacing.sm },
  trailing: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.xs,
    justifyContent: 'center',
  },
});
