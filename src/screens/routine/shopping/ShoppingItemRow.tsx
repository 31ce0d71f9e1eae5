import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnCatalogProduct } from '@/api/ownedProducts';
import type { Schemas } from '@/api/types';
import { describeSize } from '@/components/products/describeSize';
import { PriceDropBadge } from '@/components/products/PriceDropBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { formatPrice } from '@/formatting/numbers';
import { useActionToast } from '@/hooks/useActionToast';
import { spacing } from '@/theme';
import { StalePriceNote } from '../prices';
import { ProductRow } from '../ProductRow';

const DAYS_PER_MONTH = 30;

function describeDuration(t: TFunction, dayCount: number): string {
  return dayCount < 2 * DAYS_PER_MONTH
    ? t('routine.shopping.lastsWeeks', { count: Math.max(1, Math.round(dayCount / 7)) })
    : t('routine.shopping.lastsMonths', { count: Math.round(dayCount / DAYS_PER_MONTH) });
}

export function ShoppingItemRow({
  item,
  isFirst,
}: {
  item: Schemas['ShoppingItem'];
  isFirst: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownProduct = useOwnCatalogProduct();
  const reportOutcome = useActionToast();
  const { product, startDate, durationDays, monthlyCostCents, priceDrop } = item;
  const priceCents = product.lowestPriceCents ?? 0;

  const monthlyCost = t('routine.shopping.perMonth', { price: formatPrice(monthlyCostCents) });

  return (
    <Column>
      <ProductRow
        image={{ category: product.category, product, ownedProduct: null }}
        name={product.name}
        note={[product.brand, describeSize(product)].filter(Boolean).join(' · ')}
        onPress={() =>
          navigation.navigate('ProductDetail', { productId: product.id, summary: product })
        }
      >
        <Row gap="sm" isWrapping>
          <Text variant="price">{formatPrice(priceCents)}</Text>
          {isFirst && <Badge tone="accent" label={t('routine.shopping.first')} />}
          {startDate && (
            <Badge
              label={t('routine.shopping.neededOn', { date: formatDate(startDate, 'shortDay') })}
            />
          )}
          {priceDrop && <PriceDropBadge priceDrop={priceDrop} priceCents={priceCents} />}
        </Row>
        <StalePriceNote staleAt={product.lowestPriceStaleAt} />
      </ProductRow>
      <Row gap="sm" isWrapping style={styles.footer}>
        <Column style={styles.estimate}>
          <Text variant="captionStrong">{monthlyCost}</Text>
          <Text variant="caption" color="textSecondary">
            {describeDuration(t, durationDays)}
          </Text>
        </Column>
        <Button
          variant="secondary"
          isCompact
          label={t('routine.owned.badge')}
          accessibilityLabel={t('routine.shopping.ownProduct', { product: product.name })}
          isLoading={ownProduct.isPending}
          onPress={() =>
            reportOutcome(ownProduct.mutateAsync(product.id), t('routine.owned.added'))
          }
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingBottom: spacing.md },
  estimate: { flexGrow: 1, flexBasis: 140 },
});
