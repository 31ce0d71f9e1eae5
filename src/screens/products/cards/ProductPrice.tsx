import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProductSummary } from '@/api/products';
import { describeSize } from '@/components/products/describeSize';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/formatting/numbers';

/** The lowest price, with the size and the unit price. */
export function ProductPrice({ product }: { product: ProductSummary }) {
  const { t } = useTranslation();
  const { lowestPriceCents, lowestPriceStaleAt } = product;
  const size = describeSize(product);
  return (
    <View>
      {lowestPriceStaleAt && isPast(lowestPriceStaleAt) && (
        <Text variant="caption" color="warning">
          {t('products.card.stale')}
        </Text>
      )}
      {lowestPriceCents === null ? (
        <Text variant="smallStrong" color="textSecondary">
          {t('products.noOffer')}
        </Text>
      ) : (
        <Text variant="price">{formatPrice(lowestPriceCents)}</Text>
      )}
      {size !== '' && (
        <Text variant="caption" color="textSecondary">
          {size}
        </Text>
      )}
    </View>
  );
}
