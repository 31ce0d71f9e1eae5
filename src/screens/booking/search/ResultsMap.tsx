import type { TFunction } from 'i18next';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import type { MapPin, MapRegion } from '@/adapters/map';
import type { NearbyProfessional } from '@/api/professionals';
import { Button } from '@/components/ui/Button';
import { CompactArea } from '@/components/ui/CompactArea';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Column } from '@/components/ui/Stack';
import { formatNumber } from '@/formatting/numbers';
import { useBottomInset } from '@/hooks/useBottomInset';
import { shadows, sizes, spacing } from '@/theme';
import { AddressPager } from './AddressPager';
import { type AddressGroup, getInitialRegion, groupByAddress, isNearby } from './nearby';
import { NobodyNearbyNotice } from './NobodyNearbyNotice';
import { ProfessionalCard } from './ProfessionalCard';
import { useIsMapCramped } from './useIsMapCramped';

/** The usual height of the card. A constant keeps the map's padding the same for every pin. */
const CARD_HEIGHTS = { full: 230, compact: 90 };

function createPin(t: TFunction, group: AddressGroup): MapPin {
  const [{ id, lat, lng, name, ratingAvg, ratingCount }] = group;
  const pin = { id, lat, lng, isShared: group.length > 1 };
  if (pin.isShared) {
    const accessibilityLabel = t('booking.search.sharedPinLabel', { count: group.length });
    return { ...pin, label: String(group.length), accessibilityLabel };
  }
  if (ratingAvg === null) {
    return { ...pin, label: t('booking.search.unrated'), accessibilityLabel: name };
  }
  const label = formatNumber(ratingAvg, 1);
  const rating = t('booking.search.ratingLabel', { rating: label, count: ratingCount });
  return { ...pin, label, accessibilityLabel: `${name}. ${rating}` };
}

interface ResultsMapProps {
  professionals: NearbyProfessional[];
  originCity: string | undefined;
  /** The region that the results are limited to. */
  searchedRegion: MapRegion | undefined;
  isSearching: boolean;
  onSearchRegion: (region: MapRegion) => void;
}

/** One pin for each address, and the card of the selected professional, by default the first. */
export function ResultsMap(props: ResultsMapProps) {
  const { professionals, originCity, searchedRegion, isSearching, onSearchRegion } = props;
  const { t } = useTranslation();
  const { map, haptics } = useAdapters();
  const isCompact = useIsMapCramped();
  const bottom = useBottomInset() + spacing.md;
  const [selectedId, setSelectedId] = useState<string>();
  const [visibleRegion, setVisibleRegion] = useState(searchedRegion);
  const selected = professionals.find(({ id }) => id === selectedId) ?? professionals[0];
  const groups = groupByAddress(professionals);
  const selectedGroup = selected && groups.find((group) => group.includes(selected));

  const selectProfessional = (id: string) => {
    haptics.play('selection');
    setSelectedId(id);
  };

  return (
    <View style={styles.map}>
      <map.PinMap
        initialRegion={searchedRegion ?? getInitialRegion(professionals)}
        pins={groups.map((group) => createPin(t, group))}
        selectedPinId={selectedGroup?.[0].id}
        onSelectPin={selectProfessional}
        onRegionChange={setVisibleRegion}
        bottomPadding={bottom + CARD_HEIGHTS[isCompact ? 'compact' : 'full']}
      />
      {visibleRegion && (visibleRegion !== searchedRegion || isSearching) && (
        <Button
          isCompact
          icon={ArrowClockwiseIcon}
          label={t('booking.search.searchArea')}
          isLoading={isSearching}
          onPress={() => onSearchRegion(visibleRegion)}
          style={styles.searchButton}
        />
      )}
      <Column gap="sm" style={[styles.overlay, { bottom }]}>
        <CompactArea>
          <OfflineBanner />
          {!searchedRegion && !professionals.some(isNearby) && <NobodyNearbyNotice />}
          {selected && selectedGroup ? (
            <>
              <AddressPager
                group={selectedGroup}
                selected={selected}
                onSelect={selectProfessional}
              />
              <ProfessionalCard
                key={selected.id}
                professional={selected}
                originCity={originCity}
                isCompact={isCompact}
              />
            </>
          ) : (
            <Notice tone="warning" message={t('booking.search.emptyAreaHint')} />
          )}
        </CompactArea>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  searchButton: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    boxShadow: shadows.floating,
  },
  overlay: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    pointerEvents: 'box-none',
  },
});
