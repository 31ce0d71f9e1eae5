import { z } from 'zod';
import { toLocalTime } from '../../common/dates/local-time.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { localTimeSpanSchema } from './slot-time.js';
import type { SlotRow } from './slots.tables.js';

/** At this length a day's slots fit in one page of 100. */
const MIN_SLOT_MINUTES = 15;
export const MAX_SLOT_MINUTES = 240;
const MAX_PATTERN_WEEK_COUNT = 12;

export const localDateSchema = z.iso.date().regex(/^2/, 'expected a year from 2000 to 2999');
const localTimeSchema = z.iso.time({ precision: -1 });
const slotMinutesSchema = z.int().min(MIN_SLOT_MINUTES).max(MAX_SLOT_MINUTES);

export const slotSchema = localTimeSpanSchema
  .extend({ id: z.uuid(), professionalId: z.uuid(), taken: z.boolean() })
  .meta({ id: 'Slot' });
export type Slot = z.infer<typeof slotSchema>;

export function toSlot(row: SlotRow, timeZone: string, taken = false): Slot {
  return { ...row, ...toLocalTime(row.startsAt, timeZone), taken };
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
    skippedCount: z.int().describe('Future slots that would overlap an existing one.'),
  })
  .meta({ id: 'SlotPatternResult' });
export type SlotPatternResult = z.infer<typeof slotPatternResultSchema>;
