import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NearbyProfessional } from '@/api/professionals';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radii, shadows } from '@/theme';
import type { AddressGroup } from './nearby';

interface AddressPagerProps {
  group: AddressGroup;
  selected: NearbyProfessional;
  onSelect: (id: string) => void;
}

/** Steps through the professionals at one address. Renders nothing when there is only one. */
export function AddressPager({ group, selected, onSelect }: AddressPagerProps) {
  const { t } = useTranslation();
  if (group.length === 1) return null;
  const index = group.indexOf(selected);
  const selectNeighbor = (offset: number) =>
    onSelect((group.at((index + offset) % group.length) ?? selected).id);

  return (
    <Row style={styles.pager}>
      <IconButton
        variant="plain"
        icon={CaretLeftIcon}
        accessibilityLabel={t('booking.search.previousAtAddress')}
        onPress={() => selectNeighbor(-1)}
      />
      <Text variant="smallStrong" isCentered style={styles.label}>
        {t('booking.search.atAddress', { number: index + 1, total: group.length })}
      </Text>
      <IconButton
        variant="plain"
        icon={CaretRightIcon}
        accessibilityLabel={t('booking.search.nextAtAddress')}
        onPress={() => selectNeighbor(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: {
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1 },
});
