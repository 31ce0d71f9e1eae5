import { useNavigation } from '@react-navigation/native';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '@/api/favorites';
import type { ListedProduct, useShop } from '@/api/products';
import type { Schemas } from '@/api/types';
import { PriceDropBadge } from '@/components/products/PriceDropBadge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { ProductCard } from '../cards/ProductCard';
import { SkeletonCardPair } from '../cards/ProductGrid';
import { WideProductCard } from '../cards/WideProductCard';
import { FirstAnalysisHint } from '../list/FirstAnalysisHint';
import type { ProductFilters } from '../list/productFilters';
import { CategoryRow } from './CategoryRow';
import { ShopRow } from './ShopRow';
import { TwinCard } from './TwinCard';

const PRODUCT_CARD_WIDTH = 160;
const MAX_FAVORITE_CARD_COUNT = 10;

type ProductRowProps = Pick<
  ComponentProps<typeof ShopRow<ListedProduct>>,
  'overline' | 'title' | 'items' | 'onShowAll'
> & { concern?: Schemas['ConcernKey'] };

function ProductRow({ concern, ...props }: ProductRowProps) {
  return (
    <ShopRow
      {...props}
      itemWidth={PRODUCT_CARD_WIDTH}
      getKey={(product) => product.id}
      renderItem={(product) => <ProductCard product={product} concern={concern} />}
    />
  );
}

/** Those whose price fell come first. */
function FavoritesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const products = useFavorites().data?.products;
  if (!products) return null;
  if (products.length === 0) {
    return <Notice tone="neutral" icon={HeartIcon} message={t('products.favorites.hint')} />;
  }
  const items = [
    ...products.filter((product) => product.priceDrop),
    ...products.filter((product) => !product.priceDrop),
  ];
  return (
    <ProductRow
      title={t('products.shop.favorites')}
      items={items.slice(0, MAX_FAVORITE_CARD_COUNT)}
      onShowAll={() => navigation.navigate('Favorites')}
    />
  );
}

interface ShopRowsProps {
  query: ReturnType<typeof useShop>;
  onBrowse: (filters: Partial<ProductFilters>) => void;
}

function ShopStatus({ query }: Pick<ShopRowsProps, 'query'>) {
  const { t } = useTranslation();
  if (query.data) return <OfflineBanner />;
  if (query.error && !query.isFetching) {
    return (
      <Column gap="sm">
        <ErrorNotice error={query.error} />
        <Button variant="secondary" isCompact label={t('common.retry')} onPress={query.refetch} />
      </Column>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={44} width="60%" />
      <SkeletonCardPair />
    </Skeleton>
  );
}

/** The categories and the favourites stay usable when the user's rows cannot be loaded. */
export function ShopRows({ query, onBrowse }: ShopRowsProps) {
  const { t } = useTranslation();
  const shop = query.data;

  if (shop?.productCount === 0) {
    return (
      <EmptyState
        isCompact
        subject="shopping"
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
  }

  const renderConcernRow = ({ concern, isGoal, items }: Schemas['Shop']['concernRows'][number]) => (
    <ProductRow
      key={concern}
      concern={concern}
      overline={t(isGoal ? 'products.shop.goal' : 'products.shop.fromAnalysis')}
      title={t(`products.shop.concern.${concern}`)}
      items={items}
      onShowAll={() => onBrowse({ isForMySkin: true, concerns: [concern] })}
    />
  );

  return (
    <>
      <ShopStatus query={query} />
      {shop && <FirstAnalysisHint />}
      {shop?.concernRows.slice(0, 1).map(renderConcernRow)}
      <ShopRow
        overline={t('products.shop.inRoutine')}
        title={t('products.shop.priceDrops')}
        items={shop?.routinePriceDrops ?? []}
        itemWidth="wide"
        getKey={(product) => product.id}
        renderItem={(product) => (
          <WideProductCard
            product={product}
            badge={
              product.priceDrop && (
                <PriceDropBadge
                  priceDrop={product.priceDrop}
                  priceCents={product.lowestPriceCents ?? 0}
                />
              )
            }
          />
        )}
      />
      <ShopRow
        overline={t('products.shop.twinsOverline')}
        title={t('products.shop.twins')}
        items={shop?.twins ?? []}
        itemWidth="wide"
        getKey={(twin) => twin.routineProduct.id}
        renderItem={(twin) => <TwinCard twin={twin} />}
      />
      <CategoryRow onSelect={(category) => onBrowse({ categories: [category] })} />
      {shop?.concernRows.slice(1).map(renderConcernRow)}
      <ProductRow
        overline={t('products.shop.sunscreensOverline')}
        title={t('products.shop.sunscreens')}
        items={shop?.sunscreens ?? []}
        onShowAll={() => onBrowse({ isForMySkin: true, categories: ['sunscreen'] })}
      />
      <FavoritesRow />
      <Button
        variant="secondary"
        label={t('products.shop.browseAll')}
        onPress={() => onBrowse({})}
      />
    </>
  );
}
