import type { Schemas } from '@/api/types';
import { formatPrice } from './numbers';

/** As in "R$ 320", with the cents only when there are any. */
export function formatFee(feeCents: number): string {
  return formatPrice(feeCents).replace(/,00$/, '');
}

export function formatArea({ addressArea, city }: Schemas['Professional']): string {
  return `${addressArea} · ${city}`;
}
