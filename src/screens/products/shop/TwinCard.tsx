import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { describeSize } from '@/components/products/describeSize';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/formatting/numbers';
import { colors, radii, spacing } from '@/theme';
import { WideProductCard } from '../cards/WideProductCard';

export function TwinCard({ twin }: { twin: Schemas['Twin'] }) {
  const { t } = useTranslation();
  const { product, routineProduct, savingCents } = twin;

  return (
    <WideProductCard
      product={product}
      badge={
        <Badge
          tone="success"
          label={t('products.shop.saving', { price: formatPrice(savingCents) })}
        />
      }
    >
      <Row gap="sm" style={styles.original}>
        <ArrowsLeftRightIcon size={16} color={colors.textSecondary} />
        <Column isFlexible>
          <Text variant="caption">
            {t('products.shop.insteadOf', { name: routineProduct.name })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeSize(routineProduct)}
          </Text>
        </Column>
      </Row>
    </WideProductCard>
  );
}

const styles = StyleSheet.create({
  original: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.recessed,
  },
});
