import { StyleSheet, View } from 'react-native';
import type { ListedProduct } from '@/api/products';
import type { Schemas } from '@/api/types';
import { PriceDropBadge } from '@/components/products/PriceDropBadge';
import { ProductImage } from '@/components/products/ProductImage';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing } from '@/theme';
import { FavoriteButton } from './FavoriteButton';
import { MatchBadge, MismatchLabel } from './FitLabels';
import { ProductPrice } from './ProductPrice';
import { useOpenProduct } from './useOpenProduct';

const IMAGE_HEIGHTS = { short: 124, tall: 156 };
const CARD_PADDING = 6;

interface ProductCardProps {
  product: ListedProduct;
  /** The concern for which the product is shown. */
  concern?: Schemas['ConcernKey'];
}

/** The heart lies over the card and not in it, because a control must hold no other. */
export function ProductCard({ product, concern }: ProductCardProps) {
  const openProduct = useOpenProduct();
  const imageHeight = IMAGE_HEIGHTS[useIsShortScreen() ? 'short' : 'tall'];
  const { fit, priceDrop, lowestPriceCents } = product;

  return (
    <View style={styles.frame}>
      <Card style={styles.card} onPress={() => openProduct(product)}>
        <ProductImage product={product} size={imageHeight} variant="wide" />
        {fit && <MatchBadge fit={fit} concern={concern} />}
        <Column gap="xs" style={styles.details}>
          <Text variant="label" color="textSecondary">
            {product.brand}
          </Text>
          <Text variant="smallStrong">{product.name}</Text>
          {fit && <MismatchLabel fit={fit} />}
          <Column gap="xs" style={styles.price}>
            {priceDrop && lowestPriceCents !== null && (
              <PriceDropBadge priceDrop={priceDrop} priceCents={lowestPriceCents} />
            )}
            <ProductPrice product={product} />
          </Column>
        </Column>
      </Card>
      {/* A list reuses this card for other products, and a pending write belongs to one. */}
      <FavoriteButton key={product.id} isCompact product={product} style={styles.favorite} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  card: { flexGrow: 1, padding: CARD_PADDING, gap: spacing.md },
  details: { flexGrow: 1, paddingHorizontal: CARD_PADDING, paddingBottom: spacing.sm },
  price: { marginTop: 'auto', paddingTop: spacing.xs, alignItems: 'flex-start' },
  favorite: { position: 'absolute', top: CARD_PADDING, right: CARD_PADDING },
});
