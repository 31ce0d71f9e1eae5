import type { TFunction } from 'i18next';
import type { Analysis, Concern } from '@/api/analysis';
import type { Schemas } from '@/api/types';
import { getAffectedZones } from '@/domain/concerns';
import { formatList } from '@/formatting/lists';
import { capitalize } from '@/formatting/text';

function getZoneKeys(zones: Schemas['Zone'][], { mayBeMirrored }: Analysis) {
  const hasBothCheeks = zones.includes('left_cheek') && zones.includes('right_cheek');
  const keys = zones.map((zone) => {
    if (zone !== 'left_cheek' && zone !== 'right_cheek') return zone;
    if (hasBothCheeks) return 'cheeks';
    return mayBeMirrored ? 'one_cheek' : zone;
  });
  return [...new Set(keys)];
}

export function formatCoveredZones(t: TFunction, analysis: Analysis): string {
  const keys = getZoneKeys(analysis.coveredZones, analysis);
  return formatList(
    t,
    keys.map((key) => t(`analysis.zone.${key}`)),
  );
}

/** Such as "Mostly on the cheeks and on the chin"; undefined for a concern without zones. */
export function describeZones(t: TFunction, concern: Concern, analysis: Analysis) {
  const zones = getAffectedZones(concern).map(({ zone }) => zone);
  const phrases = getZoneKeys(zones, analysis).map((key) => t(`analysis.inZone.${key}`));
  if (zones.length === 0) return undefined;
  const list = formatList(t, phrases);
  return concern.zones.length > 1 ? t('analysis.result.zones', { zones: list }) : capitalize(list);
}
