import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { TFunction } from 'i18next';
import type { Reminder } from '@/adapters/reminders';
import { type Period, PERIODS, type Routine } from '@/api/routine';
import type { StepLog } from '@/api/stepLogs';
import {
  findFeaturedActive,
  getPeriodSteps,
  getStepDate,
  isRestDay,
  WEEK_DAY_COUNT,
} from '@/domain/schedule';
import type { ReminderSetting } from '@/store/reminderSettings';

/** Two periods, seven weekdays and this many weeks stay within the 64 reminders of iOS. */
const WEEK_COUNT = 4;

interface ReminderInput {
  settings: Record<Period, ReminderSetting>;
  routine: Routine | null | undefined;
  doneLogs: StepLog[];
  now: Date;
}

/** The first release's ids were `routine-am` and `routine-pm`. */
export function findReminderPeriod(id: string): Period | undefined {
  return PERIODS.find((period) => id.startsWith(`routine-${period}`));
}

/** `undefined` when every due step of that occurrence is done. */
function findBody(t: TFunction, { routine, doneLogs }: ReminderInput, period: Period, time: Date) {
  const date = getStepDate(period, time);
  const steps = routine ? getPeriodSteps(routine, period, date) : [];
  const isDone = ({ category }: (typeof steps)[number]) =>
    doneLogs.some((log) => log.date === date && log.period === period && log.category === category);
  if (steps.length > 0 && steps.every((step) => isDone(step) || isRestDay(step, date)))
    return undefined;

  const featured = findFeaturedActive(steps, date);
  if (!featured) return t(`routine.reminders.notificationBody.${period}`);
  const active = t(`products.active.${featured.active}.name`);
  return t(
    featured.isResting ? 'routine.reminders.restBody' : `routine.reminders.activeBody.${period}`,
    { active },
  );
}

/**
 * A weekday whose next weeks all read the same gets one weekly reminder, which never runs out.
 * A weekly reminder cannot skip a week or change its text, so any other weekday gets dated ones.
 */
function planWeekday(
  t: TFunction,
  input: ReminderInput,
  period: Period,
  firstTime: Date,
): Reminder[] {
  const title = t(`routine.reminders.notificationTitle.${period}`);
  const id = `routine-${period}-${firstTime.getDay()}`;
  const datedReminders = Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const time = addDays(firstTime, weekIndex * WEEK_DAY_COUNT);
    const body = findBody(t, input, period, time);
    return body
      ? { id: `${id}-${time.getTime()}`, title, body, firstTime: time, isWeekly: false }
      : [];
  }).flat();

  const [first] = datedReminders;
  const isSameEveryWeek =
    datedReminders.filter(({ body }) => body === first?.body).length === WEEK_COUNT;
  return first && isSameEveryWeek ? [{ ...first, id, isWeekly: true }] : datedReminders;
}

/** Every reminder that the phone should hold at `input.now`. */
export function planReminders(t: TFunction, input: ReminderInput): Reminder[] {
  const { settings, now } = input;
  return PERIODS.filter((period) => settings[period].isEnabled).flatMap((period) => {
    const { hour: hours, minute: minutes } = settings[period];
    const timeToday = set(now, { hours, minutes, seconds: 0, milliseconds: 0 });
    const nextTime = timeToday > now ? timeToday : addDays(timeToday, 1);
    return Array.from({ length: WEEK_DAY_COUNT }, (_, dayIndex) =>
      planWeekday(t, input, period, addDays(nextTime, dayIndex)),
    ).flat();
  });
}
