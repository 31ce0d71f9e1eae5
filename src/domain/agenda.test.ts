import { expect, it } from '@jest/globals';
import { createAgenda } from '@test/professionals';
import { getAgendaDay, getWeekStart } from './agenda';

it('collapses free slots until an appointment or a gap', () => {
  const agenda = createAgenda([
    '08:00',
    '08:30',
    { localTime: '09:00' },
    '09:30',
    '14:00',
    '14:30',
  ]);

  expect(getAgendaDay(agenda, '2027-03-10').timeline).toMatchObject([
    { startTime: '08:00', endTime: '09:00' },
    { localTime: '09:00' },
    { startTime: '09:30', endTime: '10:00' },
    { startTime: '14:00', endTime: '15:00' },
  ]);
});

it.each([
  ['2027-03-08', '2027-03-08'],
  ['2027-03-14', '2027-03-08'],
  ['2027-01-01', '2026-12-28'],
])('starts the week of %s on %s', (date, weekStart) => {
  expect(getWeekStart(date)).toBe(weekStart);
});
