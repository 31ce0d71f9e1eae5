import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProductFacets } from '@/api/products';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/formatting/numbers';
import { getFilterOptions } from './filterOptions';
import {
  clearSection,
  DEFAULT_FILTERS,
  type FilterSection,
  type ProductFilters,
} from './productFilters';

/** Brands come last, because their list is the longest. */
const SHEET_SECTIONS: FilterSection[] = [
  'sort',
  'concern',
  'category',
  'price',
  'skinType',
  'brand',
];
const BRAND_SKELETON_HEIGHT = 96;

interface FilterSheetProps {
  isOpen: boolean;
  /** The only section to show; without it, the sheet shows all of them. */
  section: FilterSection | undefined;
  filters: ProductFilters;
  /** Undefined while the results of `filters` are unknown. */
  resultCount: number | undefined;
  onChange: (filters: ProductFilters) => void;
  onClose: () => void;
  onShowResults: () => void;
}

export function FilterSheet({
  isOpen,
  section,
  filters,
  resultCount,
  onChange,
  onClose,
  onShowResults,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const facets = useProductFacets();
  const showLabel =
    resultCount === undefined
      ? t('products.filters.showResults')
      : t('products.filters.show', {
          count: resultCount,
          formattedCount: formatNumber(resultCount),
        });

  const renderOptions = (optionSection: FilterSection, brands?: string[]) => (
    <Row isWrapping gap="sm">
      {getFilterOptions(t, optionSection, filters, brands).map(({ label, isSelected, change }) => (
        <Chip
          key={label}
          role={optionSection === 'sort' ? 'radio' : 'checkbox'}
          label={label}
          icon={isSelected ? CheckIcon : undefined}
          isSelected={isSelected}
          onPress={() => onChange({ ...filters, ...change })}
        />
      ))}
    </Row>
  );

  const footer = (
    <Row gap="sm">
      <Button
        variant="link"
        label={t('products.filters.clear')}
        onPress={() => onChange(section ? clearSection(filters, section) : DEFAULT_FILTERS)}
      />
      <Button label={showLabel} onPress={onShowResults} style={styles.showButton} />
    </Row>
  );

  return (
    <Sheet
      footer={footer}
      isOpen={isOpen}
      onClose={onClose}
      title={section ? t(`products.filters.section.${section}`) : t('products.filters.title')}
    >
      {(section ? [section] : SHEET_SECTIONS).map((visibleSection) => (
        <Column key={visibleSection} gap="sm">
          {!section && (
            <Text role="heading" variant="label" color="textSecondary">
              {t(`products.filters.section.${visibleSection}`)}
            </Text>
          )}
          {visibleSection === 'brand' ? (
            <InlineQueryView query={facets} skeletonHeight={BRAND_SKELETON_HEIGHT}>
              {({ brands }) => renderOptions('brand', brands)}
            </InlineQueryView>
          ) : (
            renderOptions(visibleSection)
          )}
        </Column>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ showButton: { flex: 1 } });
