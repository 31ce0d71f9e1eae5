import type { Concern } from '@/api/analysis';
import { concernColors } from '@/theme';
import type { ZoneHighlight } from './FaceMap';

/** A zone is affected when its intensity reaches this share of the concern's highest one. */
const AFFECTED_ZONE_RATIO = 0.6;

/** The opacity at intensity 0, which keeps a mild concern visible. */
const MIN_OPACITY = 0.45;

export function getAffectedZones({ zones }: Concern): Concern['zones'] {
  const maxIntensity = Math.max(...zones.map(({ intensity }) => intensity));
  return zones.filter(({ intensity }) => intensity >= maxIntensity * AFFECTED_ZONE_RATIO);
}

/** Colours each zone by its most intense concern, since mixed colours would match no concern. */
export function getZoneHighlights(concerns: Concern[]): ZoneHighlight[] {
  const highlights = concerns
    .flatMap((concern) =>
      getAffectedZones(concern).map(({ zone, intensity }) => ({
        zone,
        color: concernColors[concern.key],
        opacity: MIN_OPACITY + ((1 - MIN_OPACITY) * intensity) / 100,
      })),
    )
    .sort((left, right) => right.opacity - left.opacity);
  return highlights.filter(
    (highlight) => highlights.find(({ zone }) => zone === highlight.zone) === highlight,
  );
}
