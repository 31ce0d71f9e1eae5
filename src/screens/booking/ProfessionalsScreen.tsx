import { useNavigation } from '@react-navigation/native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import type { MapRegion } from '@/adapters/map';
import { useAccount } from '@/api/account';
import type { SearchFilters } from '@/api/professionals';
import { Button } from '@/components/ui/Button';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { getCityOptions } from '@/formatting/cities';
import { updateSearchPreferences, useSearchPreferences } from '@/store/searchPreferences';
import { LocationPicker } from './search/LocationPicker';
import { SearchFilterChips } from './search/SearchFilterChips';
import { SearchResults, type SearchView } from './search/SearchResults';
import { useIsMapCramped } from './search/useIsMapCramped';
import { type DevicePositionState, useDevicePosition } from './search/useDevicePosition';

/** The chosen city, else the device position, else the profile's city. */
function useSearchOrigin(position: DevicePositionState, chosenCity: string | undefined) {
  const profileCity = useAccount().data?.profile?.city;
  if (chosenCity) return { city: chosenCity };
  if (position.coordinates) return position.coordinates;
  return profileCity ? { city: profileCity } : undefined;
}

function ProfessionalsHeader(props: { overline: string; onChangeLocation: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = (
    <>
      <IconButton
        icon={MapPinIcon}
        accessibilityLabel={t('booking.location.change')}
        onPress={props.onChangeLocation}
      />
      <IconButton
        icon={CalendarBlankIcon}
        accessibilityLabel={t('booking.appointments.title')}
        onPress={() => navigation.navigate('MyAppointments')}
      />
    </>
  );
  return <TabHeader overline={props.overline} title={t('booking.title')} action={actions} />;
}

export function ProfessionalsScreen() {
  const { t } = useTranslation();
  const { map } = useAdapters();
  const isMapCramped = useIsMapCramped();
  const [view, setView] = useState<SearchView>(map.isAvailable && !isMapCramped ? 'map' : 'list');
  const { city: chosenCity, healthPlan } = useSearchPreferences();
  const [unsavedFilters, setUnsavedFilters] = useState<SearchFilters>({ specialty: 'dermatology' });
  const filters = { ...unsavedFilters, healthPlan };
  const [region, setRegion] = useState<MapRegion>();
  const [isPickingLocation, setIsPickingLocation] = useState(false);
  const position = useDevicePosition(chosenCity === undefined);
  const origin = useSearchOrigin(position, chosenCity);
  const openPicker = () => setIsPickingLocation(true);

  const changeFilters = (newFilters: SearchFilters) => {
    setUnsavedFilters(newFilters);
    updateSearchPreferences({ healthPlan: newFilters.healthPlan });
  };

  if (isPickingLocation) {
    const closePicker = () => setIsPickingLocation(false);
    const chooseCity = (city: string | undefined) => {
      updateSearchPreferences({ city });
      setRegion(undefined);
      closePicker();
    };
    return <LocationPicker position={position} onChoose={chooseCity} onClose={closePicker} />;
  }

  if (!origin) {
    const overline = t('booking.search.noOrigin');
    return (
      <Screen header={<ProfessionalsHeader overline={overline} onChangeLocation={openPicker} />}>
        <EmptyState
          subject="location"
          title={t('booking.location.promptTitle')}
          message={t('booking.location.promptMessage')}
        >
          <Button label={t('booking.location.chooseCity')} onPress={openPicker} />
        </EmptyState>
      </Screen>
    );
  }

  const originText =
    'city' in origin
      ? t('booking.search.nearCity', getCityOptions(origin.city))
      : t('booking.search.nearYou');
  const otherView = view === 'map' ? 'list' : 'map';
  const header = (
    <>
      <ProfessionalsHeader
        overline={region ? t('booking.search.inArea') : originText}
        onChangeLocation={openPicker}
      />
      <ChipScroller>
        {map.isAvailable && (
          <Chip
            icon={otherView === 'map' ? MapTrifoldIcon : ListBulletsIcon}
            label={t(`booking.search.view.${otherView}`)}
            onPress={() => setView(otherView)}
          />
        )}
        {region && (
          <Chip
            isSelected
            label={t('booking.search.areaFilter')}
            accessibilityLabel={t('booking.search.clearArea')}
            trailingIcon={XIcon}
            onPress={() => setRegion(undefined)}
          />
        )}
        <SearchFilterChips origin={origin} filters={filters} onChange={changeFilters} />
      </ChipScroller>
    </>
  );
  return (
    <SearchResults
      header={header}
      view={view}
      origin={origin}
      filters={filters}
      region={region}
      onSearchRegion={setRegion}
      onClearFilters={() => {
        changeFilters({});
        setRegion(undefined);
      }}
    />
  );
}
