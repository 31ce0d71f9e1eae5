import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { formatDuration } from '@/formatting/family';

/** One wording for the minor and the guardian, who see the same history. */
export function describeEvent(t: TFunction, event: Schemas['FamilyEvent']): string {
  const limit = formatDuration(event.minuteCount ?? 0);
  return t(`family.events.${event.kind}`, { name: event.professionalName ?? '', limit });
}
