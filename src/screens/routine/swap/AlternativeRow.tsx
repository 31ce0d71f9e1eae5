import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { Schemas } from '@/api/types';
import { ProductImage } from '@/components/products/ProductImage';
import { describeMainReason, formatWeekdays } from '@/components/routine/describeStep';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isDailyStep } from '@/domain/schedule';
import { formatPrice } from '@/formatting/numbers';
import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, spacing } from '@/theme';
import { StalePriceNote } from '../prices';

function PriceDifference({ cents }: { cents: number }) {
  const { t } = useTranslation();
  const price = formatPrice(Math.abs(cents));
  if (cents < 0) return <Badge tone="success" label={t('routine.swap.cheaper', { price })} />;
  return (
    <Badge label={cents > 0 ? t('routine.swap.dearer', { price }) : t('routine.swap.samePrice')} />
  );
}

interface AlternativeRowProps {
  alternative: Schemas['ProductAlternative'];
  /** The current product is used in both periods. */
  isShared: boolean;
  /** The current product has a price to compare with. */
  hasCurrentPrice: boolean;
  isSaving: boolean;
  onPress: () => void;
}

export function AlternativeRow({
  alternative,
  isShared,
  hasCurrentPrice,
  isSaving,
  onPress,
}: AlternativeRowProps) {
  const { t } = useTranslation();
  const imageSize = useIsCrampedText() ? 44 : 72;
  const isLargeText = useIsLargeText();
  const { product, reasons, isOwned, monthlyCostCents, weekdays } = alternative;
  const [period, otherPeriod] = alternative.periods;
  // The alternatives of one step share most reasons, and differ in the concerns that they match.
  const concernReasons = reasons.filter(({ code }) => code === 'concern');
  const monthlyCost = t('routine.shopping.perMonth', { price: formatPrice(monthlyCostCents) });

  return (
    <Card aria-busy={isSaving} onPress={onPress} style={styles.card}>
      {!isLargeText && <ProductImage product={product} size={imageSize} />}
      <Column isFlexible gap="xs">
        <Text variant="smallStrong">{product.name}</Text>
        <Text variant="caption" color="textSecondary">
          {[product.brand, describeMainReason(t, [...concernReasons, ...reasons])]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Row gap="sm" isWrapping>
          {isOwned ? (
            <Badge tone="success" label={t('routine.owned.badge')} />
          ) : (
            <Text variant="price">{formatPrice(product.lowestPriceCents ?? 0)}</Text>
          )}
          {!isOwned && hasCurrentPrice && (
            <PriceDifference cents={alternative.priceDifferenceCents} />
          )}
          {isShared && period && !otherPeriod && (
            <Badge tone="accent" label={t(`routine.swap.onlyIn.${period}`)} />
          )}
        </Row>
        {!isOwned && (
          <>
            <Text variant="caption" color="textSecondary">
              {[product.size, monthlyCost].filter(Boolean).join(' · ')}
            </Text>
            <StalePriceNote staleAt={product.lowestPriceStaleAt} />
          </>
        )}
        {!isDailyStep(alternative) && (
          <Text variant="captionStrong" color="accent">
            {t('routine.swap.restNights', { days: formatWeekdays(t, weekdays) })}
          </Text>
        )}
      </Column>
      {isSaving && <ActivityIndicator aria-hidden size={18} color={colors.accent} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
