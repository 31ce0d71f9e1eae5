import type { Icon } from 'phosphor-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { colors, CONTROL_MAX_FONT_SCALE, radii, sizes, spacing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for a toggle, `button` when it opens something. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: Icon;
  trailingIcon?: Icon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon: LeadingIcon,
  trailingIcon: TrailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const { haptics } = useAdapters();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {LeadingIcon && <LeadingIcon size={16} color={colors[color]} />}
      <Text
        variant="smallStrong"
        color={color}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={14} color={colors[color]} />}
    </Touchable>
  );
}

/** A horizontal list of chips that extends into the screen's gutters. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  scrollerContent: { paddingHorizontal: sizes.gutter, gap: spacing.sm },
});
