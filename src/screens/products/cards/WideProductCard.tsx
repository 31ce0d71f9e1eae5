import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ProductSummary } from '@/api/products';
import { ProductImage } from '@/components/products/ProductImage';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';
import { ProductPrice } from './ProductPrice';
import { useOpenProduct } from './useOpenProduct';

const IMAGE_HEIGHT = 136;

interface WideProductCardProps {
  product: ProductSummary;
  /** The reason why the product is shown. */
  badge: ReactNode;
  /** Below the product. */
  children?: ReactNode;
}

export function WideProductCard({ product, badge, children }: WideProductCardProps) {
  const openProduct = useOpenProduct();
  return (
    <Card style={styles.card} onPress={() => openProduct(product)}>
      <Row gap="md">
        <ProductImage product={product} size={IMAGE_HEIGHT} variant="portrait" />
        <Column isFlexible gap="xs" style={styles.details}>
          {badge}
          <Text variant="label" color="textSecondary">
            {product.brand}
          </Text>
          <Text variant="smallStrong">{product.name}</Text>
          <ProductPrice product={product} />
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 6, gap: spacing.sm, justifyContent: 'space-between' },
  details: { alignItems: 'flex-start', paddingVertical: spacing.xs },
});
