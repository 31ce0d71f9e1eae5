import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CitySearch } from '@/components/cities/CitySearch';
import { Button } from '@/components/ui/Button';
import { ListCard, ListRow } from '@/components/ui/List';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { ClimateQuestion } from './ClimateQuestion';
import type { QuestionProps } from './types';

export function CityQuestion({ control }: QuestionProps) {
  const { t } = useTranslation();
  const { field: cityField } = useController({ control, name: 'city' });
  const { field: climateField } = useController({ control, name: 'climate' });

  if (cityField.value === null) {
    return (
      <CitySearch
        onSelect={(city) => {
          cityField.onChange(city.name);
          climateField.onChange(city.climate);
        }}
      />
    );
  }
  return (
    <Column gap="lg">
      <ListCard>
        <ListRow
          icon={MapPinIcon}
          title={cityField.value}
          trailing={
            <Button
              variant="link"
              isCompact
              label={t('profile.questions.city.change')}
              onPress={() => cityField.onChange(null)}
            />
          }
        />
      </ListCard>
      <Column gap="xs">
        <Heading variant="section">{t('profile.questions.city.climateTitle')}</Heading>
        <Text variant="small" color="textSecondary">
          {t('profile.questions.city.climateHint')}
        </Text>
      </Column>
      <ClimateQuestion control={control} />
    </Column>
  );
}
