import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { StyleSheet } from 'react-native';
import type { MapPin } from '@/adapters/map';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radii, shadows, spacing } from '@/theme';

export function RatingPin({ pin, isSelected }: { pin: MapPin; isSelected: boolean }) {
  return (
    <Row gap="xs" style={[styles.pin, isSelected && styles.selected]}>
      {pin.isShared ? (
        <UsersIcon
          size={16}
          weight="fill"
          color={isSelected ? colors.onDarkAccent : colors.accent}
        />
      ) : (
        <StarIcon size={14} weight="fill" color={isSelected ? colors.onDarkWarning : colors.star} />
      )}
      <Text variant="smallStrong" color={isSelected ? 'onDark' : 'text'} maxFontSizeMultiplier={1}>
        {pin.label}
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
