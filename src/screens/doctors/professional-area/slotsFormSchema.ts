import type { TFunction } from 'i18next';
import * as z from 'zod/mini';

export interface SlotsFormValues {
  mode: 'single' | 'weekly';
  date: string;
  startTime: string;
  minutes: number;
  /** The fields below apply to the weekly mode only. */
  endTime: string;
  weekdays: number[];
  weekCount: number;
}

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function createSlotsFormSchema(t: TFunction) {
  return z.custom<SlotsFormValues>().check(
    z.superRefine(({ mode, startTime, endTime, minutes, weekdays }, context) => {
      const addIssue = (name: keyof SlotsFormValues, message: string) =>
        context.addIssue({ code: 'custom', path: [name], message });

      if (!TIME_PATTERN.test(startTime)) addIssue('startTime', t('doctors.area.slots.invalidTime'));
      if (mode === 'single') return;
      if (weekdays.length === 0) addIssue('weekdays', t('doctors.area.slots.weekdaysRequired'));
      if (!TIME_PATTERN.test(endTime)) {
        addIssue('endTime', t('doctors.area.slots.invalidTime'));
      } else if (toMinuteOfDay(endTime) - toMinuteOfDay(startTime) < minutes) {
        addIssue('endTime', t('doctors.area.slots.endTooEarly'));
      }
    }),
  );
}
