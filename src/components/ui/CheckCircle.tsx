import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/theme';

/** The checked indicator. The parent control sets the accessibility role and state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }) {
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <CheckIcon size={16} weight="bold" color={colors.onDark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
