import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import type { MapPin } from '@/adapters/map';
import type { NearbyProfessional } from '@/api/professionals';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Column } from '@/components/ui/Stack';
import { formatNumber } from '@/formatting/numbers';
import { useBottomInset } from '@/hooks/useBottomInset';
import { sizes, spacing } from '@/theme';
import { getInitialRegion, isNearby } from './nearby';
import { NobodyNearbyNotice } from './NobodyNearbyNotice';
import { ProfessionalCard } from './ProfessionalCard';

/** The usual height of the card. A constant keeps the map's padding the same for every pin. */
const CARD_HEIGHT = 176;

/** The pins of `professionals`, and the card of the selected one, at first the nearest. */
export function ResultsMap({ professionals }: { professionals: NearbyProfessional[] }) {
  const { t } = useTranslation();
  const { map, haptics } = useAdapters();
  const bottom = useBottomInset() + spacing.md;
  const [selectedId, setSelectedId] = useState<string>();
  const selected = professionals.find(({ id }) => id === selectedId) ?? professionals[0];

  const pins = professionals.map(({ id, lat, lng, name, ratingAvg, ratingCount }): MapPin => {
    if (ratingAvg === null) {
      return { id, lat, lng, label: t('booking.search.newPin'), accessibilityLabel: name };
    }
    const label = formatNumber(ratingAvg, 1);
    const rating = t('booking.search.ratingLabel', { rating: label, count: ratingCount });
    return { id, lat, lng, label, accessibilityLabel: `${name}. ${rating}` };
  });

  return (
    <View style={styles.map}>
      <map.PinMap
        initialRegion={getInitialRegion(professionals)}
        pins={pins}
        selectedPinId={selected?.id}
        onSelectPin={(id) => {
          haptics.play('selection');
          setSelectedId(id);
        }}
        bottomPadding={bottom + CARD_HEIGHT}
      />
      <Column gap="sm" style={[styles.overlay, { bottom }]}>
        <OfflineBanner />
        {!professionals.some(isNearby) && <NobodyNearbyNotice />}
        {selected && <ProfessionalCard key={selected.id} professional={selected} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  overlay: { position: 'absolute', left: sizes.gutter, right: sizes.gutter },
});
