import type { Icon } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'card' | 'onDark' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  accessibilityLabel,
  onPress,
  variant = 'card',
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <ButtonIcon size={20} color={variant === 'onDark' ? colors.onDark : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  onDark: { backgroundColor: colors.onDarkSurface },
  plain: {},
});
