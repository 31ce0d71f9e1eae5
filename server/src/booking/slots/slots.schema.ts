import { z } from 'zod';
import { addDaysToDate } from '../../common/dates/calendar-date.js';
import { toLocalTime } from '../../common/dates/local-time.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { localTimeSpanSchema } from './slot-time.js';
import type { NewSlotRow } from './slots.tables.js';

/** At this length a day's slots fit in one page of 100. */
const MIN_SLOT_MINUTES = 15;
export const MAX_SLOT_MINUTES = 240;
const MAX_PATTERN_WEEK_COUNT = 12;
const MAX_DAILY_SLOT_COUNT = (24 * 60) / MIN_SLOT_MINUTES;
export const MAX_DAYS_AHEAD = 180;

export function getLastSlotDate(timeZone: string): string {
  return addDaysToDate(toLocalTime(new Date(), timeZone).localDate, MAX_DAYS_AHEAD - 1);
}

export const localDateSchema = z.iso.date().regex(/^2/, 'expected a year from 2000 to 2999');
const localTimeSchema = z.iso.time({ precision: -1 });
const slotMinutesSchema = z.int().min(MIN_SLOT_MINUTES).max(MAX_SLOT_MINUTES);

export const slotSchema = localTimeSpanSchema
  .extend({ id: z.uuid(), professionalId: z.uuid(), taken: z.boolean() })
  .meta({ id: 'Slot' });
export type Slot = z.infer<typeof slotSchema>;

export function toSlot(row: NewSlotRow, timeZone: string, taken = false): Slot {
  const { id, professionalId, startsAt, minutes } = row;
  const { localDate, localTime, utcOffsetMinutes } = toLocalTime(startsAt, timeZone);
  return { id, professionalId, startsAt, minutes, localDate, localTime, utcOffsetMinutes, taken };
}

export const slotPageSchema = createPageSchema(slotSchema);

export const slotQuerySchema = pageQuerySchema.extend({ date: localDateSchema.optional() });
export type SlotQuery = z.infer<typeof slotQuerySchema>;

export const newSlotSchema = z
  .object({ date: localDateSchema, time: localTimeSchema, minutes: slotMinutesSchema })
  .meta({ id: 'NewSlot' });
export type NewSlot = z.infer<typeof newSlotSchema>;

export const slotPatternSchema = z
  .object({
    startDate: localDateSchema,
    weekCount: z.int().min(1).max(MAX_PATTERN_WEEK_COUNT),
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7).describe('1 is Monday, 7 is Sunday.'),
    startTime: localTimeSchema,
    endTime: localTimeSchema,
    minutes: slotMinutesSchema,
  })
  .meta({ id: 'SlotPattern' });
export type SlotPattern = z.infer<typeof slotPatternSchema>;

export const slotPatternResultSchema = z
  .object({
    createdCount: z.int(),
    skippedCount: z.int().describe('The sum of duplicateCount, overlapCount and blockedCount.'),
    duplicateCount: z.int().describe('Slots that exist with the same start and length.'),
    overlapCount: z.int().describe('Slots that would overlap a different one.'),
    blockedCount: z.int().describe('Slots on blocked days.'),
    pastCount: z.int(),
    times: z.array(z.string()).describe('The local starts of one day of the pattern.'),
    dates: z.array(z.iso.date()).describe('The dates that gain a slot.'),
    overlapDates: z.array(z.iso.date()),
  })
  .meta({ id: 'SlotPatternResult' });
export type SlotPatternResult = z.infer<typeof slotPatternResultSchema>;

export const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema.describe('Inclusive.') })
  .refine(({ from, to }) => from <= to && to <= addDaysToDate(from, MAX_DAYS_AHEAD), {
    error: `expected to from 0 to ${MAX_DAYS_AHEAD} days after from`,
    when: ({ issues }) => issues.length === 0,
  });

export const slotRemovalSchema = z
  .union([z.object({ slotIds: z.array(z.uuid()).max(MAX_DAILY_SLOT_COUNT) }), dateRangeSchema])
  .meta({ id: 'SlotRemoval' });
export type SlotRemoval = z.infer<typeof slotRemovalSchema>;

export const slotRemovalResultSchema = z.object({ removedCount: z.int() });
export type SlotRemovalResult = z.infer<typeof slotRemovalResultSchema>;
