import { addDaysToDate } from '../../common/dates/calendar-date.js';
import { toInstant, toLocalTime, toMinuteOfDay } from '../../common/dates/local-time.js';
import type { AppointmentRow } from './appointments.tables.js';

const EARLIEST_MINUTE_OF_DAY = 8 * 60;
const LATEST_MINUTE_OF_DAY = 20 * 60;

/**
 * The appointment's time on the day before, limited to the hours from 08:00 to 20:00. Returns `null`
 * when that has passed, because the confirmation SMS is then recent enough.
 */
export function getReminderTime({
  startsAt,
  timeZone,
}: Pick<AppointmentRow, 'startsAt' | 'timeZone'>): string | null {
  const { localDate, localTime } = toLocalTime(startsAt, timeZone);
  const minuteOfDay = Math.min(
    Math.max(toMinuteOfDay(localTime), EARLIEST_MINUTE_OF_DAY),
    LATEST_MINUTE_OF_DAY,
  );
  const remindAt = toInstant(addDaysToDate(localDate, -1), minuteOfDay, timeZone);
  return remindAt > new Date().toISOString() ? remindAt : null;
}
