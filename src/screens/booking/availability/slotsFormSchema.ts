import type { TFunction } from 'i18next';
import * as v from 'valibot';
import { toMinuteOfDay } from '@/domain/agenda';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** A mid-text edit can leave "9:00" or "0900", which the mask does not rewrite. */
const timeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/^(\d):/, '0$1:').replace(/^(\d\d)(\d\d)$/, '$1:$2')),
);

const valuesSchema = v.object({
  mode: v.picklist(['single', 'weekly']),
  date: v.string(),
  startTime: timeSchema,
  minutes: v.number(),
  // The fields below apply to the weekly mode only.
  endTime: timeSchema,
  weekdays: v.array(v.number()),
  weekCount: v.number(),
});

export type SlotsFormValues = v.InferOutput<typeof valuesSchema>;

const hasValidStart = ({ startTime }: SlotsFormValues) => TIME_PATTERN.test(startTime);

const hasWeekdays = ({ mode, weekdays }: SlotsFormValues) =>
  mode === 'single' || weekdays.length > 0;

const hasValidEnd = ({ mode, endTime }: SlotsFormValues) =>
  mode === 'single' || TIME_PATTERN.test(endTime);

function hasTimeForOneSlot({ mode, startTime, endTime, minutes }: SlotsFormValues): boolean {
  if (mode === 'single' || !TIME_PATTERN.test(startTime)) return true;
  return toMinuteOfDay(endTime) - toMinuteOfDay(startTime) >= minutes;
}

export function createSlotsFormSchema(t: TFunction) {
  const schema = v.pipe(
    valuesSchema,
    v.forward(v.check(hasValidStart, t('booking.professionalArea.slots.invalidTime')), [
      'startTime',
    ]),
    v.forward(v.check(hasWeekdays, t('booking.professionalArea.slots.weekdaysRequired')), [
      'weekdays',
    ]),
    v.forward(v.check(hasValidEnd, t('booking.professionalArea.slots.invalidTime')), ['endTime']),
    v.forward(v.check(hasTimeForOneSlot, t('booking.professionalArea.slots.endTooEarly')), [
      'endTime',
    ]),
  );
  // Otherwise the resolver stops at the first invalid field.
  return v.config(schema, { abortPipeEarly: false });
}
