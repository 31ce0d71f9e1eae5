import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { formatList } from '@/formatting/lists';

export function formatZones(t: TFunction, zones: Schemas['Zone'][]): string {
  const hasBothCheeks = zones.includes('left_cheek') && zones.includes('right_cheek');
  const keys = zones.map((zone) => (hasBothCheeks && zone.endsWith('_cheek') ? 'cheeks' : zone));
  return formatList(
    t,
    [...new Set(keys)].map((key) => t(`analysis.zone.${key}`)),
  );
}
