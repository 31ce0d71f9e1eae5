import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFavorites } from '@/api/favorites';
import { type Product, type ProductSummary, useProduct } from '@/api/products';
import { describeSize } from '@/components/products/describeSize';
import { getProductColors } from '@/components/products/artwork/packageDesign';
import { PriceDropBadge } from '@/components/products/PriceDropBadge';
import { ProductImage } from '@/components/products/ProductImage';
import { RoutineProductActions } from '@/components/routine/RoutineProductActions';
import { BackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/formatting/numbers';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { FavoriteButton } from './cards/FavoriteButton';
import { FitNotice } from './detail/FitNotice';
import { FullIngredientList, KeyIngredients } from './detail/IngredientSections';
import { OfferList } from './detail/OfferList';
import { PriceHistory } from './detail/PriceHistory';
import { ProductBadges } from './detail/ProductBadges';

const IMAGE_HEIGHTS = { short: 144, tall: 216 };
const HEADING_SKELETON_HEIGHT = 240;

function ProductHeading({
  product,
  priceDrop,
}: {
  product: ProductSummary;
  priceDrop?: Product['priceDrop'];
}) {
  const imageHeight = useIsShortScreen() ? IMAGE_HEIGHTS.short : IMAGE_HEIGHTS.tall;
  const { lowestPriceCents } = product;
  return (
    <Column gap="xs">
      <ProductImage product={product} size={imageHeight} variant="plain" />
      <Text variant="label" color="textSecondary" style={styles.brand}>
        {product.brand}
      </Text>
      <Text role="heading" variant="title">
        {product.name}
      </Text>
      <Row isWrapping gap="sm">
        {lowestPriceCents !== null && <Text variant="price">{formatPrice(lowestPriceCents)}</Text>}
        <Text variant="small" color="textSecondary">
          {describeSize(product)}
        </Text>
        {priceDrop && lowestPriceCents !== null && (
          <PriceDropBadge priceDrop={priceDrop} priceCents={lowestPriceCents} />
        )}
      </Row>
    </Column>
  );
}

function ProductDetails({ product }: { product: Product }) {
  const { t } = useTranslation();
  return (
    <>
      <ProductBadges product={product} />
      <OfflineBanner />
      {product.isRetired ? (
        <Notice
          tone="neutral"
          icon={ArchiveIcon}
          title={t('products.offers.retiredTitle')}
          message={t('products.offers.retired')}
        />
      ) : (
        <>
          <FitNotice fit={product.fit} />
          <RoutineProductActions product={product} />
          <OfferList offers={product.offers} />
          {product.priceHistory && <PriceHistory history={product.priceHistory} />}
        </>
      )}
      <KeyIngredients product={product} />
      <FullIngredientList product={product} />
    </>
  );
}

export function ProductDetailScreen({ route }: RootScreenProps<'ProductDetail'>) {
  const query = useProduct(route.params.productId);
  const favorites = useFavorites();
  const summary = query.data ?? (query.error ? undefined : route.params.summary);

  const skeleton = (
    <Skeleton>
      {!summary && <SkeletonBlock height={HEADING_SKELETON_HEIGHT} />}
      <SkeletonBlock height={26} width="60%" />
      <SkeletonBlock height={84} />
      <SkeletonBlock height={220} />
    </Skeleton>
  );

  return (
    <Screen
      header={
        <BackHeader>
          {query.data && favorites.data && (
            <FavoriteButton product={query.data} style={styles.favorite} />
          )}
        </BackHeader>
      }
      tint={summary && getProductColors(summary).background}
      onRefresh={query.refetch}
    >
      {summary && <ProductHeading product={summary} priceDrop={query.data?.priceDrop} />}
      <QueryView query={query} skeleton={skeleton}>
        {(product) => <ProductDetails product={product} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: spacing.sm },
  favorite: { marginLeft: 'auto' },
});
