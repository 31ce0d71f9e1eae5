import { addDaysToDate, getIsoWeekday } from '../../common/dates/calendar-date.js';
import { toMinuteOfDay } from '../../common/dates/local-time.js';
import type { SlotPattern } from './slots.schema.js';

export interface LocalStart {
  date: string;
  minuteOfDay: number;
}

/** The starts of the back-to-back slots that fit between `startTime` and `endTime`, in order. */
export function expandSlotPattern(pattern: SlotPattern): LocalStart[] {
  const { startDate, weekCount, weekdays, minutes } = pattern;
  const firstMinute = toMinuteOfDay(pattern.startTime);
  const dailyCount = Math.floor((toMinuteOfDay(pattern.endTime) - firstMinute) / minutes);

  return Array.from({ length: weekCount * 7 }, (_, dayIndex) => addDaysToDate(startDate, dayIndex))
    .filter((date) => weekdays.includes(getIsoWeekday(date)))
    .flatMap((date) =>
      Array.from({ length: dailyCount }, (_, slotIndex) => ({
        date,
        minuteOfDay: firstMinute + slotIndex * minutes,
      })),
    );
}
