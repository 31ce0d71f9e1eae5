import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { useTranslation } from 'react-i18next';
import {
  type Product,
  type ProductSummary,
  useCachedProductSummary,
  useProduct,
} from '@/api/products';
import { getProductColors } from '@/components/products/artwork/packageDesign';
import { ProductImage } from '@/components/products/ProductImage';
import { BackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { RootScreenProps } from '@/navigation/types';
import { FitNotice } from './detail/FitNotice';
import { FullIngredientList, KeyIngredients } from './detail/IngredientSections';
import { OfferList } from './detail/OfferList';
import { ProductBadges } from './detail/ProductBadges';

const IMAGE_HEIGHTS = { short: 128, tall: 176 };
const HEADING_SKELETON_HEIGHT = 240;

function ProductHeading({ product }: { product: ProductSummary }) {
  const imageHeight = useIsShortScreen() ? IMAGE_HEIGHTS.short : IMAGE_HEIGHTS.tall;
  return (
    <Column gap="xs">
      <ProductImage product={product} size={imageHeight} variant="plain" />
      <Text variant="label" color="textSecondary">
        {[product.brand, product.size].filter(Boolean).join(' · ')}
      </Text>
      <Text role="heading" variant="title">
        {product.name}
      </Text>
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
          <OfferList offers={product.offers} />
        </>
      )}
      <KeyIngredients product={product} />
      <FullIngredientList product={product} />
    </>
  );
}

export function ProductDetailScreen({ route }: RootScreenProps<'ProductDetail'>) {
  const query = useProduct(route.params.productId);
  const cachedSummary = useCachedProductSummary(route.params.productId);
  const summary = query.data ?? (query.error ? undefined : cachedSummary);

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
      header={<BackHeader />}
      tint={summary && getProductColors(summary).background}
      onRefresh={query.refetch}
    >
      {summary && <ProductHeading product={summary} />}
      <QueryView query={query} skeleton={skeleton}>
        {(product) => <ProductDetails product={product} />}
      </QueryView>
    </Screen>
  );
}
