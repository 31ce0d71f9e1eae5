import type { Icon } from 'phosphor-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { type ColorName, colors, CONTROL_MAX_FONT_SCALE, radii, sizes, spacing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onDark', style: { backgroundColor: colors.text } },
  secondary: {
    color: 'text',
    style: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  },
  danger: { color: 'onDark', style: { backgroundColor: colors.danger } },
  /** The primary action on a dark surface. */
  light: { color: 'text', style: { backgroundColor: colors.card } },
  translucent: { color: 'onDark', style: { backgroundColor: colors.onDarkSurface } },
  link: { color: 'accent', style: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm } },
} satisfies Record<string, { color: ColorName; style: ViewStyle }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { color, style: variantStyle } = VARIANTS[variant];
  // With large text, a full-size label needs the icon's width to stay on one line.
  const isIconShown = (!useIsLargeText() || isCompact) && !isLoading;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, isCompact && styles.compact, variantStyle, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[color]} />}
      {isIconShown && ButtonIcon && <ButtonIcon size={isCompact ? 18 : 20} color={colors[color]} />}
      <Text
        variant={isCompact ? 'smallStrong' : 'cardTitle'}
        color={color}
        isCentered
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
