import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { colors, radii, spacing } from '@/theme';
import { CheckCircle } from './CheckCircle';
import { FieldError } from './FieldError';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

/** A statement that the user accepts, such as a consent. */
export function Checkbox({ label, isChecked, onChange, error }: CheckboxProps) {
  const { haptics } = useAdapters();
  return (
    <Column gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => {
          haptics.play('selection');
          onChange(!isChecked);
        }}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        <CheckCircle isChecked={isChecked} />
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  invalid: { borderColor: colors.danger },
  label: { flex: 1 },
});
