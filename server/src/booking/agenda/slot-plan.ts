import { UnprocessableEntityException } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { subMinutes } from 'date-fns/subMinutes';
import { toInstant } from '../../common/dates/local-time.js';
import type { Database } from '../../database/database.js';
import type { ProfessionalRow } from '../professionals/professionals.tables.js';
import {
  createConflictFinder,
  type SlotCandidate,
  type SlotConflict,
} from '../slots/slot-conflicts.js';
import { expandSlotPattern, type LocalStart } from '../slots/slot-pattern.js';
import { getEndsAt } from '../slots/slot-time.js';
import { listBlockedDates } from '../slots/slots.queries.js';
import {
  MAX_DAYS_AHEAD,
  MAX_SLOT_MINUTES,
  type SlotPattern,
  type SlotPatternResult,
} from '../slots/slots.schema.js';
import { listOccupiedTimeSpans } from './agenda.queries.js';

const MAX_PATTERN_SLOT_COUNT = 1500;

export interface PlannedSlot extends SlotCandidate {
  minuteOfDay: number;
  conflict: SlotConflict | undefined;
}

/** Checks slots of `minutes` at `starts`, which are in order, against the agenda. Writes nothing. */
export function planSlots(
  database: Database,
  { id, timeZone }: ProfessionalRow,
  starts: LocalStart[],
  minutes: number,
): PlannedSlot[] {
  const candidates = starts.map(({ date, minuteOfDay }) => ({
    localDate: date,
    minuteOfDay,
    startsAt: toInstant(date, minuteOfDay, timeZone),
    minutes,
  }));
  const [first, last] = [candidates[0], candidates.at(-1)];
  if (!first || !last) return [];
  if (last.startsAt > addDays(new Date(), MAX_DAYS_AHEAD).toISOString()) {
    throw new UnprocessableEntityException(`A slot must start within ${MAX_DAYS_AHEAD} days.`, {
      errorCode: 'slot_too_far_ahead',
    });
  }
  const findConflict = createConflictFinder({
    slots: listOccupiedTimeSpans(database, id, {
      start: subMinutes(first.startsAt, MAX_SLOT_MINUTES).toISOString(),
      end: getEndsAt(last),
    }),
    blockedDates: listBlockedDates(database, id, { from: first.localDate, to: last.localDate }),
  });
  return candidates.map((candidate) => ({ ...candidate, conflict: findConflict(candidate) }));
}

export function planPattern(
  database: Database,
  professional: ProfessionalRow,
  pattern: SlotPattern,
) {
  const starts = expandSlotPattern(pattern);
  if (starts.length === 0 || starts.length > MAX_PATTERN_SLOT_COUNT) {
    throw new UnprocessableEntityException(
      `The pattern yields ${starts.length} slots; expected 1 to ${MAX_PATTERN_SLOT_COUNT}.`,
      { errorCode: starts.length === 0 ? 'empty_pattern' : 'pattern_too_large' },
    );
  }
  return planSlots(database, professional, starts, pattern.minutes);
}

function formatTime(minuteOfDay: number): string {
  return new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);
}

export function summarizePlan(plan: PlannedSlot[]): SlotPatternResult {
  const listSlots = (conflict?: SlotConflict) => plan.filter((slot) => slot.conflict === conflict);
  const listDates = (conflict?: SlotConflict) => [
    ...new Set(listSlots(conflict).map(({ localDate }) => localDate)),
  ];
  const [createdCount, pastCount] = [listSlots().length, listSlots('past').length];
  return {
    createdCount,
    skippedCount: plan.length - createdCount - pastCount,
    duplicateCount: listSlots('duplicate').length,
    overlapCount: listSlots('overlap').length,
    blockedCount: listSlots('blocked').length,
    pastCount,
    times: [...new Set(plan.map(({ minuteOfDay }) => minuteOfDay))].map(formatTime),
    dates: listDates(),
    overlapDates: listDates('overlap'),
  };
}
