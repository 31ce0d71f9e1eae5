import type { Schemas } from '@/api/types';

type Analysis = Schemas['Analysis'];

const MAX_FOCUS_COUNT = 2;
const AFFECTED_ZONE_RATIO = 0.6;

/** The concerns that a result leads with: goals first, and none that the user rejected. */
export function getFocusConcerns({ concerns }: Analysis): Analysis['concerns'] {
  return concerns
    .filter(({ rank }) => rank !== null)
    .sort((left, right) => (left.rank ?? 0) - (right.rank ?? 0))
    .slice(0, MAX_FOCUS_COUNT);
}

export function hasHighSeverity({ concerns }: Analysis): boolean {
  return concerns.some(({ level }) => level === 'high');
}

export function isRefinable({ refinableUntil }: Analysis, now: Date): boolean {
  return refinableUntil !== null && now.getTime() < Date.parse(refinableUntil);
}

/** The zones whose intensity is near the concern's highest one. */
export function getAffectedZones({ zones }: Schemas['Concern']): Schemas['Concern']['zones'] {
  const maxIntensity = Math.max(...zones.map(({ intensity }) => intensity));
  return zones.filter(({ intensity }) => intensity >= maxIntensity * AFFECTED_ZONE_RATIO);
}
