import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/Headers';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { formatPrice } from '@/formatting/numbers';
import { spacing } from '@/theme';
import { PriceChart } from './PriceChart';
import { layOutPriceChart } from './priceChartLayout';

const FULL_DAY_COUNT = 90;

/** Renders nothing for a price that was first seen today. */
export function PriceHistory({ history }: { history: Schemas['PriceHistory'] }) {
  const { t } = useTranslation();
  const layout = layOutPriceChart(history);
  if (layout.dayCount === 1) return null;
  const { lowestPriceCents, points, endDate } = history;
  const currentCents = points.at(-1)?.priceCents;
  const startDay = formatDate(layout.startDate, 'shortDay');

  const describeCurrentPrice = (priceCents: number) => {
    if (layout.highestCents === lowestPriceCents) return t('products.history.unchanged');
    if (priceCents === lowestPriceCents) return t('products.history.isLowest');
    return t('products.history.aboveLowest', { price: formatPrice(priceCents - lowestPriceCents) });
  };

  return (
    <Column gap="md">
      <SectionHeader title={t('products.history.title')} />
      <Card style={styles.card}>
        <Row gap="md" style={styles.ends}>
          <Column isFlexible>
            <Text variant="caption" color="textSecondary">
              {layout.dayCount < FULL_DAY_COUNT
                ? t('products.history.lowestSince', { date: startDay })
                : t('products.history.lowest')}
            </Text>
            <Text variant="price" color="success">
              {formatPrice(lowestPriceCents)}
            </Text>
          </Column>
          <Column style={styles.highest}>
            <Text variant="caption" color="textSecondary">
              {t('products.history.highest')}
            </Text>
            <Text variant="price">{formatPrice(layout.highestCents)}</Text>
          </Column>
        </Row>
        <Column>
          <PriceChart layout={layout} />
          <Row aria-hidden style={styles.ends}>
            <Text variant="caption" color="textSecondary">
              {startDay}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatDate(endDate, 'shortDay')}
            </Text>
          </Row>
        </Column>
        {currentCents ? <Text variant="small">{describeCurrentPrice(currentCents)}</Text> : null}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  ends: { justifyContent: 'space-between', alignItems: 'flex-end' },
  highest: { alignItems: 'flex-end' },
});
