import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { ProductImage } from '@/components/products/ProductImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme';
import { ShopRow } from './ShopRow';

const TILE_SIZE = 92;

/** Each is drawn as a typical product of its category, with no brand. */
const CATEGORY_SAMPLES: Pick<Schemas['ProductSummary'], 'category' | 'keyActives' | 'spf'>[] = [
  { category: 'sunscreen', keyActives: [], spf: 50 },
  { category: 'cleanser', keyActives: ['salicylic_acid'], spf: null },
  { category: 'moisturizer', keyActives: ['hyaluronic_acid'], spf: null },
  { category: 'serum', keyActives: ['vitamin_c'], spf: null },
  { category: 'treatment', keyActives: ['retinol'], spf: null },
  { category: 'toner', keyActives: ['centella'], spf: null },
  { category: 'eye', keyActives: ['caffeine'], spf: null },
];

export function CategoryRow({
  onSelect,
}: {
  onSelect: (category: Schemas['ProductCategory']) => void;
}) {
  const { t } = useTranslation();
  return (
    <ShopRow
      title={t('products.shop.categories')}
      items={CATEGORY_SAMPLES}
      itemWidth={TILE_SIZE}
      getKey={(sample) => sample.category}
      renderItem={(sample) => (
        <Touchable onPress={() => onSelect(sample.category)} style={styles.tile}>
          <ProductImage
            product={{ ...sample, brand: '', imageUrl: null }}
            size={TILE_SIZE}
            variant="wide"
          />
          <Text variant="captionStrong" isCentered>
            {t(`terms.category.${sample.category}`)}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({ tile: { gap: spacing.sm } });
