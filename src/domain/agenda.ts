import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Schemas } from '@/api/types';
import { addDaysToDate, toIsoDate } from './dates';

type Agenda = Schemas['Agenda'];
type Slot = Schemas['Slot'];
type Appointment = Schemas['Visit'];

/** Free slots that follow each other with no gap. */
export interface FreePeriod {
  startTime: string;
  endTime: string;
  slots: Slot[];
}

export interface AgendaDay {
  date: string;
  isBlocked: boolean;
  appointments: Appointment[];
  freeSlots: Slot[];
  /** The appointments and the free periods, in order. */
  timeline: (Appointment | FreePeriod)[];
}

/** The Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return toIsoDate(startOfISOWeek(parseISO(date)));
}

export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, dayIndex) => addDaysToDate(weekStart, dayIndex));
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** As HH:mm, by the professional's clock. */
export function getEndTime({ localTime, minutes }: Pick<Slot, 'localTime' | 'minutes'>): string {
  return new Date((toMinuteOfDay(localTime) + minutes) * 60_000).toISOString().slice(11, 16);
}

export function isFreePeriod(item: Appointment | FreePeriod): item is FreePeriod {
  return 'slots' in item;
}

function createTimeline(entries: Agenda['entries']): AgendaDay['timeline'] {
  const timeline: AgendaDay['timeline'] = [];
  for (const { slot, visit: appointment } of entries) {
    const last = timeline.at(-1);
    if (appointment) {
      timeline.push(appointment);
    } else if (last && isFreePeriod(last) && last.endTime === slot.localTime) {
      last.slots.push(slot);
      last.endTime = getEndTime(slot);
    } else {
      timeline.push({ startTime: slot.localTime, endTime: getEndTime(slot), slots: [slot] });
    }
  }
  return timeline;
}

export function getAgendaDay(agenda: Agenda, date: string): AgendaDay {
  const entries = agenda.entries.filter(({ slot }) => slot.localDate === date);
  return {
    date,
    isBlocked: agenda.blockedDates.includes(date),
    appointments: entries.flatMap(({ visit }) => visit ?? []),
    freeSlots: entries.flatMap(({ slot, visit }) => (visit ? [] : slot)),
    timeline: createTimeline(entries),
  };
}
