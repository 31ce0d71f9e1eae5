import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { type City, useCitySearch } from '@/api/cities';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListCard, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { colors } from '@/theme';

interface CitySearchProps {
  onSelect: (city: City) => void;
}

function CityResults({ query, onSelect }: CitySearchProps & { query: string }) {
  const { t } = useTranslation();
  const { data: cities, error, refetch } = useCitySearch(query);

  if (error) {
    return (
      <>
        <ErrorNotice error={error} />
        <Button variant="secondary" label={t('common.retry')} onPress={refetch} />
      </>
    );
  }
  if (!cities) {
    return (
      <Skeleton>
        <SkeletonBlock height={288} />
      </Skeleton>
    );
  }
  if (cities.length === 0) {
    return (
      <Notice tone="neutral" icon={MagnifyingGlassIcon} message={t('profile.citySearch.empty')} />
    );
  }
  return (
    <>
      {query === '' && (
        <Text variant="label" color="textSecondary">
          {t('profile.citySearch.capitals')}
        </Text>
      )}
      <ListCard>
        {cities.map((city) => (
          <ListRow
            key={city.name}
            title={city.name}
            leading={<MapPinIcon size={20} color={colors.accent} />}
            onPress={() => {
              Keyboard.dismiss();
              onSelect(city);
            }}
          />
        ))}
      </ListCard>
    </>
  );
}

/** A search field with the matching Brazilian cities below it. Belongs in a scrolling `Screen`. */
export function CitySearch({ onSelect }: CitySearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  return (
    <Column gap="md">
      <SearchField label={t('profile.citySearch.label')} value={text} onChangeText={setText} />
      <CityResults query={query} onSelect={onSelect} />
    </Column>
  );
}
