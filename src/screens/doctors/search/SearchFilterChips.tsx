import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useTranslation } from 'react-i18next';
import type { SearchFilters, Specialty } from '@/api/professionals';
import { formatNumber } from '@/formatting/numbers';
import { FilterChip } from './FilterChip';

const SPECIALTIES: Specialty[] = [
  'dermatology',
  'general_medicine',
  'allergy',
  'plastic_surgery',
  'aesthetics',
];
const MIN_RATINGS = [4.5, 4, 3];

interface SearchFilterChipsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function SearchFilterChips({ filters, onChange }: SearchFilterChipsProps) {
  const { t } = useTranslation();
  const { specialty, minRating } = filters;
  return (
    <>
      <FilterChip
        label={t(specialty ? `doctors.specialty.${specialty}` : 'doctors.search.specialtyFilter')}
        title={t('doctors.search.specialtyTitle')}
        options={[
          { value: undefined, label: t('doctors.search.anySpecialty') },
          ...SPECIALTIES.map((value) => ({ value, label: t(`doctors.specialty.${value}`) })),
        ]}
        value={specialty}
        onChange={(value) => onChange({ ...filters, specialty: value })}
      />
      <FilterChip
        label={minRating ? `${formatNumber(minRating, 1)}+` : t('doctors.search.ratingFilter')}
        icon={StarIcon}
        title={t('doctors.search.ratingTitle')}
        options={[
          { value: undefined, label: t('doctors.search.anyRating') },
          ...MIN_RATINGS.map((value) => ({
            value,
            label: t('doctors.search.ratingOption', { rating: formatNumber(value, 1) }),
          })),
        ]}
        value={minRating}
        onChange={(value) => onChange({ ...filters, minRating: value })}
      />
    </>
  );
}
