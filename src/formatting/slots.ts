import type { Schemas } from '@/api/types';
import { formatDate } from './dates';
import { capitalize } from './text';

/** The start of a slot or an appointment, in the professional's time zone. */
export type LocalStart = Pick<
  Schemas['Slot'],
  'startsAt' | 'localDate' | 'localTime' | 'utcOffsetMinutes'
>;

/** As in "Qui, 14 jan · 09:30". */
export function formatSlotStart({
  localDate,
  localTime,
}: Pick<LocalStart, 'localDate' | 'localTime'>): string {
  return `${capitalize(formatDate(localDate, 'shortWeekdayDay'))} · ${localTime}`;
}

/** As in "GMT-5", or `undefined` when the device has the same UTC offset. */
export function formatForeignOffset({ startsAt, utcOffsetMinutes }: LocalStart) {
  if (utcOffsetMinutes === -new Date(startsAt).getTimezoneOffset()) return undefined;
  return `GMT${utcOffsetMinutes < 0 ? '' : '+'}${utcOffsetMinutes / 60}`;
}
