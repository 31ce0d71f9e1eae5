import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '@/api/favorites';
import { useProducts, useShop } from '@/api/products';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { formatNumber } from '@/formatting/numbers';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { FilterBar } from './list/FilterBar';
import { FilterSheet } from './list/FilterSheet';
import {
  DEFAULT_FILTERS,
  type FilterSection,
  type ProductFilters,
  toProductQuery,
} from './list/productFilters';
import { SearchResults } from './list/SearchResults';
import { ShopRows } from './shop/ShopRows';

/** Opens on the user's rows, and shows a list while there is a search text or a choice of filters. */
export function ProductsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const isCramped = useIsCrampedText();
  const [searchText, setSearchText] = useState('');
  const [chosenFilters, setFilters] = useState<ProductFilters>();
  const [sheet, setSheet] = useState<{ isOpen: boolean; section?: FilterSection }>({
    isOpen: false,
  });
  const debouncedText = useDebouncedValue(searchText);
  const filters = chosenFilters ?? DEFAULT_FILTERS;
  const productQuery = toProductQuery(searchText && debouncedText, filters);
  const isListing = chosenFilters !== undefined || productQuery.query !== undefined;

  const shop = useShop();
  const favorites = useFavorites();
  const results = useProducts(productQuery, { isEnabled: isListing });
  const count = isListing ? results.data?.totalCount : shop.data?.productCount;

  const showShop = () => {
    setSearchText('');
    setFilters(undefined);
  };
  useAndroidBack(isListing ? showShop : undefined);

  const header = (
    <>
      <TabHeader
        title={t('products.title')}
        overline={
          count === undefined
            ? t('products.overline')
            : t('products.count', { count, formattedCount: formatNumber(count) })
        }
      >
        <IconButton
          icon={HeartIcon}
          accessibilityLabel={t('products.favorites.title')}
          onPress={() => navigation.navigate('Favorites')}
        />
      </TabHeader>
      <Row gap="sm">
        {isListing && (
          <IconButton
            icon={CaretLeftIcon}
            accessibilityLabel={t('products.shop.back')}
            onPress={showShop}
          />
        )}
        <Column isFlexible>
          <SearchField
            label={t(isCramped || isListing ? 'products.shortSearch' : 'products.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        {!(isListing && isNarrowScreen) && (
          <IconButton
            icon={SlidersHorizontalIcon}
            accessibilityLabel={t('products.filters.title')}
            onPress={() => setSheet({ isOpen: true })}
          />
        )}
      </Row>
      {isListing && (
        <FilterBar
          filters={filters}
          onChange={setFilters}
          onOpenSection={(section) => setSheet({ isOpen: true, section })}
        />
      )}
    </>
  );

  return (
    <>
      <Screen
        header={header}
        isScrollable={!isListing}
        onRefresh={() => Promise.all([shop.refetch(), favorites.refetch()])}
      >
        {isListing ? (
          <SearchResults
            key={JSON.stringify(productQuery)}
            query={results}
            isForMySkin={filters.isForMySkin}
            onClear={showShop}
          />
        ) : (
          <ShopRows
            query={shop}
            onBrowse={(change) => setFilters({ ...DEFAULT_FILTERS, ...change })}
          />
        )}
      </Screen>
      <FilterSheet
        isOpen={sheet.isOpen}
        section={sheet.section}
        filters={filters}
        resultCount={count}
        onChange={setFilters}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        onShowResults={() => {
          setFilters(filters);
          setSheet({ ...sheet, isOpen: false });
        }}
      />
    </>
  );
}
