import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProductSummary } from '@/api/products';
import { ProductImage } from '@/components/products/ProductImage';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/formatting/numbers';
import { spacing } from '@/theme';

const IMAGE_HEIGHT = 128;

export function ProductCard({ product }: { product: ProductSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lowestPriceCents, offerCount } = product;

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    >
      <ProductImage product={product} size={IMAGE_HEIGHT} variant="wide" />
      <Column gap="xs" style={styles.details}>
        <Text variant="label" color="textSecondary">
          {product.brand}
        </Text>
        <Text variant="smallStrong">{product.name}</Text>
        <View style={styles.price}>
          {lowestPriceCents !== null && (
            <Text variant="price">{formatPrice(lowestPriceCents)}</Text>
          )}
          <Text variant="caption" color="textSecondary">
            {offerCount > 0
              ? t('products.storeCount', { count: offerCount })
              : t('products.noOffer')}
          </Text>
        </View>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.sm, gap: spacing.md },
  details: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  price: { marginTop: 'auto' },
});
