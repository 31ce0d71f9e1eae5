import { t } from 'i18next';
import type { Schemas } from '@/api/types';
import { formatDate } from './dates';

/** As in "45 min" or "1 h 30 min". */
export function formatDuration(minuteCount: number): string {
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  if (hours === 0) return t('family.minutes', { count: minutes });
  if (minutes === 0) return t('family.hours', { count: hours });
  return t('family.hoursAndMinutes', { hours, minutes });
}

/** As in "qui, 14 jan, 09:30", in the device's time zone. */
export function formatInstant(instant: string): string {
  return `${formatDate(instant, 'shortWeekdayDay')}, ${formatDate(instant, 'time')}`;
}

export function formatMinorName({ nickname, phoneSuffix }: Schemas['Minor']): string {
  return nickname ?? t('family.unnamed', { phoneSuffix });
}

export function formatLimit(limitMinutes: number | null): string {
  if (limitMinutes === null) return t('family.controls.noLimit');
  return t('family.controls.limitValue', { limit: formatDuration(limitMinutes) });
}

export function getFirstName(fullName: string): string {
  return fullName.replace(/\s.*/s, '');
}
