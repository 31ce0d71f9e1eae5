import type { ProductSummary } from '@/api/products';
import { formatNumber, formatUnitPrice } from '@/formatting/numbers';

/** As in "30 ml · R$ 1,99/ml". Empty when the size is unknown. */
export function describeSize({ size, quantity, lowestPriceCents }: ProductSummary): string {
  const fractionDigitCount = Number.isInteger(quantity?.amount) ? 0 : 1;
  return [
    size ?? (quantity && `${formatNumber(quantity.amount, fractionDigitCount)} ${quantity.unit}`),
    quantity && lowestPriceCents && formatUnitPrice(lowestPriceCents, quantity),
  ]
    .filter(Boolean)
    .join(' · ');
}
