import type { Icon } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { colors, CONTROL_MAX_FONT_SCALE, radii, shadows, sizes, spacing } from '@/theme';
import { Row } from './Stack';
import { TAB_LIST_PROPS, TAB_ROLE } from './tabRoles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; icon?: Icon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { haptics } = useAdapters();
  return (
    <Row {...TAB_LIST_PROPS} style={styles.track}>
      {options.map(({ value: optionValue, label, icon: OptionIcon }) => {
        const isSelected = optionValue === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={optionValue}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(optionValue);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {OptionIcon && (
              <OptionIcon
                size={18}
                weight={isSelected ? 'fill' : 'regular'}
                color={colors[color]}
              />
            )}
            <Text
              variant="smallStrong"
              color={color}
              isCentered
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.recessed,
    alignItems: 'stretch',
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
  label: { flexShrink: 1 },
});
