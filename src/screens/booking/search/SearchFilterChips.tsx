import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useTranslation } from 'react-i18next';
import type { SearchFilters, SearchOrigin, Specialty } from '@/api/professionals';
import { useIsMinor } from '@/api/supervision';
import { formatNumber } from '@/formatting/numbers';
import { FilterChip } from './FilterChip';
import { HealthPlanChip } from './HealthPlanChip';

const MINOR_SPECIALTIES: Specialty[] = ['dermatology', 'general_medicine'];
const SPECIALTIES: Specialty[] = [...MINOR_SPECIALTIES, 'allergy', 'plastic_surgery', 'aesthetics'];
const MIN_RATINGS = [4.5, 4, 3];

interface SearchFilterChipsProps {
  origin: SearchOrigin;
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function SearchFilterChips({ origin, filters, onChange }: SearchFilterChipsProps) {
  const { t } = useTranslation();
  const { specialty, minRating, healthPlan } = filters;
  const specialties = useIsMinor() ? MINOR_SPECIALTIES : SPECIALTIES;
  return (
    <>
      <FilterChip
        label={t(specialty ? `booking.specialty.${specialty}` : 'booking.search.specialtyTitle')}
        title={t('booking.search.specialtyTitle')}
        options={[
          { value: undefined, label: t('booking.search.anySpecialty') },
          ...specialties.map((value) => ({ value, label: t(`booking.specialty.${value}`) })),
        ]}
        value={specialty}
        onChange={(value) => onChange({ ...filters, specialty: value })}
      />
      <HealthPlanChip
        origin={origin}
        value={healthPlan}
        onChange={(value) => onChange({ ...filters, healthPlan: value })}
      />
      <FilterChip
        label={minRating ? `${formatNumber(minRating, 1)}+` : t('booking.search.ratingFilter')}
        icon={StarIcon}
        title={t('booking.search.ratingTitle')}
        options={[
          { value: undefined, label: t('booking.search.anyRating') },
          ...MIN_RATINGS.map((value) => ({
            value,
            label: t('booking.search.ratingOption', { rating: formatNumber(value, 1) }),
          })),
        ]}
        value={minRating}
        onChange={(value) => onChange({ ...filters, minRating: value })}
      />
    </>
  );
}
