import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { type RoutineStep, useAlternatives } from '@/api/routine';
import type { Schemas } from '@/api/types';
import { ProductImage } from '@/components/products/ProductImage';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatPrice } from '@/formatting/numbers';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { colors, spacing } from '@/theme';
import { describeMainReason, getProductName } from './describeStep';
import { useProductSwap } from './useProductSwap';

type Alternative = Schemas['ProductAlternative'];

const SORT_ORDERS = ['fit', 'price'] as const;

const compareByPrice = (left: Alternative, right: Alternative) =>
  left.priceDifferenceCents - right.priceDifferenceCents;

interface SwapSheetProps {
  step: RoutineStep;
  isOpen: boolean;
  onClose: () => void;
}

function PriceDifference({ cents }: { cents: number }) {
  const { t } = useTranslation();
  const price = formatPrice(Math.abs(cents));
  if (cents < 0) return <Badge tone="success" label={t('routine.swap.cheaper', { price })} />;
  return (
    <Badge label={cents > 0 ? t('routine.swap.dearer', { price }) : t('routine.swap.samePrice')} />
  );
}

interface AlternativeRowProps {
  alternative: Alternative;
  isDisabled: boolean;
  isSaving: boolean;
  onPress: () => void;
}

function AlternativeRow({ alternative, isDisabled, isSaving, onPress }: AlternativeRowProps) {
  const { t } = useTranslation();
  const imageSize = useIsNarrowScreen() ? 48 : 68;
  const { product, reasons, priceDifferenceCents } = alternative;
  // The alternatives of one step share most reasons, and differ in the concerns that they match.
  const concernReasons = reasons.filter(({ code }) => code === 'concern');
  return (
    <Touchable aria-busy={isSaving} disabled={isDisabled} onPress={onPress} style={styles.row}>
      <ProductImage product={product} size={imageSize} />
      <Column isFlexible gap="xs">
        <Text variant="smallStrong">{product.name}</Text>
        <Text variant="caption" color="textSecondary">
          {`${product.brand} · ${describeMainReason(t, [...concernReasons, ...reasons])}`}
        </Text>
        <Row gap="sm" isWrapping>
          <Text variant="price">{formatPrice(product.lowestPriceCents ?? 0)}</Text>
          <PriceDifference cents={priceDifferenceCents} />
        </Row>
      </Column>
      {isSaving && <ActivityIndicator aria-hidden size={18} color={colors.accent} />}
    </Touchable>
  );
}

function AlternativeList({ step, onClose }: Omit<SwapSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const query = useAlternatives(step);
  const { swapProduct, savingProductId } = useProductSwap(onClose);
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>('fit');

  const renderAlternatives = ({ items }: { items: Alternative[] }) => {
    if (items.length === 0) {
      return (
        <Notice title={t('routine.swap.emptyTitle')} message={t('routine.swap.emptyMessage')} />
      );
    }
    const sortedItems = sortOrder === 'price' ? [...items].sort(compareByPrice) : items;
    const isShared = items.some(({ periods }) => periods.length > 1);
    return (
      <>
        <Text variant="small" color="textSecondary">
          {isShared ? t('routine.swap.sharedDescription') : t('routine.swap.description')}
        </Text>
        <SegmentedControl
          options={SORT_ORDERS.map((value) => ({ value, label: t(`routine.swap.sort.${value}`) }))}
          value={sortOrder}
          onChange={setSortOrder}
        />
        <ListCard>
          {sortedItems.map((alternative) => (
            <AlternativeRow
              key={alternative.product.id}
              alternative={alternative}
              isDisabled={savingProductId !== undefined}
              isSaving={savingProductId === alternative.product.id}
              onPress={() => swapProduct(step, alternative.product.id)}
            />
          ))}
        </ListCard>
      </>
    );
  };

  return (
    <QueryView
      query={query}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={96} />
          <SkeletonBlock height={96} />
          <SkeletonBlock height={96} />
        </Skeleton>
      }
    >
      {renderAlternatives}
    </QueryView>
  );
}

export function SwapSheet({ step, isOpen, onClose }: SwapSheetProps) {
  const { t } = useTranslation();
  const price = formatPrice(step.product?.lowestPriceCents ?? 0);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('routine.swap.title')}>
      <Text variant="smallStrong">
        {t('routine.swap.current', { product: getProductName(t, step), price })}
      </Text>
      <AlternativeList step={step} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
