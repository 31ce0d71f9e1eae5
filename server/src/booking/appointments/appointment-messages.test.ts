import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../common/language.js';
import { EVENT_RECIPIENTS, formatAppointmentMessage } from './appointment-messages.js';

const APPOINTMENT = {
  startsAt: '2027-09-28T15:00:00.000Z',
  previousStartsAt: '2027-02-28T15:00:00.000Z',
  timeZone: 'America/Recife',
  professionalName: `Dra. Maria Aparecida ${'Albuquerque '.repeat(6)}`,
};

describe.each(LANGUAGES)('in %s, with the longest dates and name', (language) => {
  it.each(Object.keys(EVENT_RECIPIENTS))('%s keeps its time and time zone', (event) => {
    expect(formatAppointmentMessage(event, APPOINTMENT, language)).toMatch(
      /12:00 \(.*Brasilia.*\)/,
    );
  });

  it.each(Object.keys(EVENT_RECIPIENTS).filter((event) => EVENT_RECIPIENTS[event] === 'patient'))(
    "%s keeps the start of the professional's name",
    (event) => {
      expect(formatAppointmentMessage(event, APPOINTMENT, language)).toContain(
        'Dra. Maria Aparecida',
      );
    },
  );
});
