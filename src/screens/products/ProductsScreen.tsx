import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { ToteIcon } from 'phosphor-react-native/src/icons/Tote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProducts } from '@/api/products';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { formatNumber } from '@/formatting/numbers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { FilterBar } from './list/FilterBar';
import { FilterSheet } from './list/FilterSheet';
import { FirstAnalysisHint } from './list/FirstAnalysisHint';
import {
  DEFAULT_FILTERS,
  type FilterSection,
  hasActiveFilter,
  toProductQuery,
} from './list/productFilters';
import { ProductGrid } from './list/ProductGrid';

export function ProductsScreen() {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [sheet, setSheet] = useState<{ isOpen: boolean; section?: FilterSection }>({
    isOpen: false,
  });
  const productQuery = toProductQuery(useDebouncedValue(searchText), filters);
  const query = useProducts(productQuery);
  const count = query.data?.totalCount;

  const clearSearch = () => {
    setSearchText('');
    setFilters(DEFAULT_FILTERS);
  };

  // Placeholder data belongs to the previous search, so it does not imply an empty catalogue.
  const isSearching =
    Boolean(productQuery.query) || hasActiveFilter(filters) || query.isPlaceholderData;
  const emptyState = isSearching ? (
    <EmptyState
      isCompact
      icon={MagnifyingGlassIcon}
      title={t('products.noResults.title')}
      message={t('products.noResults.message')}
    >
      <Button label={t('products.noResults.action')} onPress={clearSearch} />
    </EmptyState>
  ) : (
    <EmptyState
      isCompact
      icon={ToteIcon}
      title={t('products.emptyCatalog.title')}
      message={t('products.emptyCatalog.message')}
    >
      <Button
        label={t('products.emptyCatalog.action')}
        isLoading={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );

  const header = (
    <>
      <TabHeader
        title={t('products.title')}
        overline={
          count === undefined
            ? t('products.overline')
            : t('products.count', { count, formattedCount: formatNumber(count) })
        }
      />
      <Row gap="sm">
        <Column isFlexible>
          <SearchField
            label={t(isNarrowScreen ? 'products.shortSearch' : 'products.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        <IconButton
          icon={SlidersHorizontalIcon}
          accessibilityLabel={t('products.filters.title')}
          onPress={() => setSheet({ isOpen: true })}
        />
      </Row>
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ProductGrid
        query={query}
        searchKey={JSON.stringify(productQuery)}
        emptyState={emptyState}
        header={
          <Column gap="md">
            <FilterBar
              filters={filters}
              onChange={setFilters}
              onOpenSection={(section) => setSheet({ isOpen: true, section })}
            />
            {query.data && <OfflineBanner />}
            {filters.isForMySkin && Boolean(count) && <FirstAnalysisHint />}
          </Column>
        }
      />
      <FilterSheet
        isOpen={sheet.isOpen}
        section={sheet.section}
        filters={filters}
        resultCount={count}
        onChange={setFilters}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </Screen>
  );
}
