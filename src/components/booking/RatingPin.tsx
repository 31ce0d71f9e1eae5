import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radii, shadows, spacing } from '@/theme';

export function RatingPin({ label, isSelected }: { label: string; isSelected: boolean }) {
  return (
    <Row gap="xs" style={[styles.pin, isSelected && styles.selected]}>
      <StarIcon size={14} weight="fill" color={isSelected ? colors.onDarkWarning : colors.star} />
      <Text variant="smallStrong" color={isSelected ? 'onDark' : 'text'} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pin: {
    height: 34,
    marginVertical: 5,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
});
