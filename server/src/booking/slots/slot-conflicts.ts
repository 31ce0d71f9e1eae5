import { getEndsAt, isInFuture, isOverlapping, type TimeSpan } from './slot-time.js';

export interface SlotCandidate extends TimeSpan {
  localDate: string;
}

export type SlotConflict = 'past' | 'blocked' | 'duplicate' | 'overlap';

interface Agenda {
  slots: TimeSpan[];
  blockedDates: string[];
}

function listUtcDates(timeSpan: TimeSpan): string[] {
  return [...new Set([timeSpan.startsAt.slice(0, 10), getEndsAt(timeSpan).slice(0, 10)])];
}

/** Returns a function that finds why a candidate cannot be added to `agenda`. */
export function createConflictFinder({ slots, blockedDates }: Agenda) {
  const slotsByUtcDate = new Map<string, TimeSpan[]>();
  for (const slot of slots) {
    for (const date of listUtcDates(slot)) {
      slotsByUtcDate.set(date, [...(slotsByUtcDate.get(date) ?? []), slot]);
    }
  }

  return (candidate: SlotCandidate): SlotConflict | undefined => {
    if (!isInFuture(candidate)) return 'past';
    if (blockedDates.includes(candidate.localDate)) return 'blocked';
    const neighbor = listUtcDates(candidate)
      .flatMap((date) => slotsByUtcDate.get(date) ?? [])
      .find((slot) => isOverlapping(slot, candidate));
    if (!neighbor) return undefined;
    const isSame =
      neighbor.startsAt === candidate.startsAt && neighbor.minutes === candidate.minutes;
    return isSame ? 'duplicate' : 'overlap';
  };
}
