import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/client';

/** Joins as in "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(t: TFunction, items: string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  return t('analysis.pair', { first: items.slice(0, -1).join(', '), last });
}

export function formatZones(t: TFunction, zones: Schemas['Zone'][]): string {
  const hasBothCheeks = zones.includes('left_cheek') && zones.includes('right_cheek');
  const keys = zones.map((zone) => (hasBothCheeks && zone.endsWith('_cheek') ? 'cheeks' : zone));
  return formatList(
    t,
    [...new Set(keys)].map((key) => t(`analysis.zone.${key}`)),
  );
}
