import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import { getFilterOptions } from './filterOptions';
import {
  DEFAULT_FILTERS,
  FILTER_SECTIONS,
  type FilterSection,
  hasActiveFilter,
  isSectionActive,
  type ProductFilters,
} from './productFilters';

interface FilterBarProps {
  filters: ProductFilters;
  onChange: (filters: ProductFilters) => void;
  onOpenSection: (section: FilterSection) => void;
}

export function FilterBar({ filters, onChange, onOpenSection }: FilterBarProps) {
  const { t } = useTranslation();
  const activeSections = FILTER_SECTIONS.filter((section) => isSectionActive(filters, section));

  const renderSectionChip = (section: FilterSection) => {
    const title = t(`products.filters.section.${section}`);
    const isActive = isSectionActive(filters, section);
    const labels = getFilterOptions(t, section, filters)
      .filter((option) => option.isSelected)
      .map((option) => option.label);
    const selection = labels.length > 1 ? `${labels[0]} +${labels.length - 1}` : labels.join();
    return (
      <Chip
        key={section}
        label={isActive ? selection : title}
        accessibilityLabel={isActive ? `${title}: ${labels.join(', ')}` : title}
        isSelected={isActive}
        trailingIcon={CaretDownIcon}
        onPress={() => onOpenSection(section)}
      />
    );
  };

  return (
    // Active filters come first, and the key scrolls back to them.
    <ChipScroller key={activeSections.join()}>
      <Chip
        role="checkbox"
        label={t('products.filters.forMySkin')}
        icon={filters.isForMySkin ? CheckIcon : SparkleIcon}
        isSelected={filters.isForMySkin}
        onPress={() => onChange({ ...filters, isForMySkin: !filters.isForMySkin })}
      />
      {activeSections.map(renderSectionChip)}
      {FILTER_SECTIONS.filter((section) => !activeSections.includes(section)).map(
        renderSectionChip,
      )}
      {hasActiveFilter(filters) && (
        <Chip
          label={t('products.filters.clear')}
          icon={XIcon}
          onPress={() => onChange(DEFAULT_FILTERS)}
        />
      )}
    </ChipScroller>
  );
}
