import { describe, expect, it } from '@jest/globals';
import { addDays } from 'date-fns/addDays';
import { t } from 'i18next';
import { createRoutine, createStep, createStepLog } from '@test/routines';
import { toIsoDate } from '@/domain/dates';
import { findReminderPeriod, planReminders } from './planReminders';

const SUNDAY_MORNING = new Date('2027-01-10T06:00');
const OFF = { isEnabled: false, hour: 7, minute: 30 };
const NIGHT = { isEnabled: true, hour: 21, minute: 30 };

const cleanser = createStep({ period: 'pm' });
const retinol = createStep({
  period: 'pm',
  order: 2,
  category: 'serum',
  active: 'retinol',
  strongActive: 'retinoid',
  weekdays: [1, 4],
});

function plan(overrides = {}) {
  const routine = createRoutine({ steps: [cleanser, retinol] });
  return planReminders(t, {
    settings: { am: OFF, pm: NIGHT },
    routine,
    doneLogs: [],
    now: SUNDAY_MORNING,
    ...overrides,
  });
}

/** What the phone shows on `date` if the app is never opened again. */
function listBodiesOn(reminders, date: string) {
  const firesOnDate = ({ firstTime, isWeekly }) =>
    Array.from({ length: isWeekly ? 60 : 1 }, (_, week) =>
      toIsoDate(addDays(firstTime, 7 * week)),
    ).includes(date);
  return reminders.filter(firesOnDate).map(({ body }) => body);
}

describe('planReminders', () => {
  it.each([
    ['2027-01-11', 'Hoje é noite de retinol.'],
    ['2027-01-12', 'Hoje é noite de pausa: sem retinol.'],
    ['2027-12-02', 'Hoje é noite de retinol.'],
  ])('fires once on %s with %j', (date, body) => {
    expect(listBodiesOn(plan(), date)).toEqual([body]);
  });

  it('does not name the caffeine of an eye product', () => {
    const eyeStep = createStep({ period: 'pm', order: 2, category: 'eye', active: 'caffeine' });

    const reminders = plan({ routine: createRoutine({ steps: [cleanser, eyeStep] }) });

    expect(listBodiesOn(reminders, '2027-01-11')).toEqual([
      t('routine.reminders.notificationBody.pm'),
    ]);
  });

  it('skips a night whose due steps are done, and not that weekday of the next week', () => {
    const reminders = plan({ doneLogs: [createStepLog({ period: 'pm' })] });

    expect(listBodiesOn(reminders, '2027-01-10')).toEqual([]);
    expect(listBodiesOn(reminders, '2027-01-17')).toHaveLength(1);
  });

  it('names an upcoming active only from its start date', () => {
    const routine = createRoutine({
      steps: [cleanser],
      upcomingSteps: [{ ...retinol, startDate: '2027-01-24' }],
    });

    const reminders = plan({ routine });

    expect(listBodiesOn(reminders, '2027-01-18')).toEqual([
      t('routine.reminders.notificationBody.pm'),
    ]);
    expect(listBodiesOn(reminders, '2027-01-25')).toEqual(['Hoje é noite de retinol.']);
  });

  it("gives a reminder after midnight the previous day's active", () => {
    const reminders = plan({ settings: { am: OFF, pm: { ...NIGHT, hour: 0 } } });

    expect(listBodiesOn(reminders, '2027-01-12')).toEqual(['Hoje é noite de retinol.']);
  });

  it('stays within the 64 reminders of iOS when every weekday of both periods changes', () => {
    const upcomingSteps = ['am', 'pm'].map((period) =>
      createStep({ period, category: 'serum', active: 'niacinamide', startDate: '2027-01-24' }),
    );
    const settings = { am: { ...OFF, isEnabled: true }, pm: NIGHT };

    const reminders = plan({ settings, routine: createRoutine({ upcomingSteps }) });

    expect(new Set(reminders.map(({ id }) => id)).size).toBe(56);
  });
});

describe('findReminderPeriod', () => {
  it("reads a planned reminder's id", () => {
    expect(findReminderPeriod(plan()[0].id)).toBe('pm');
  });

  it("reads the first release's id", () => {
    expect(findReminderPeriod('routine-am')).toBe('am');
  });
});
