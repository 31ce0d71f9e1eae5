import ical, { ICalEventStatus } from 'ical-generator';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Language } from '../../common/language.js';
import type { AppointmentRow } from '../appointments/appointments.tables.js';
import type { ProfessionalRow } from '../professionals/professionals.tables.js';
import { getEndsAt } from '../slots/slot-time.js';
import type { CalendarEvent } from './history.schema.js';

const TEXTS = {
  'pt-BR': {
    title: 'Consulta com',
    phone: 'Telefone do consultório:',
    footer: 'Para remarcar ou cancelar, abra o Viço.',
  },
  en: {
    title: 'Appointment with',
    phone: 'Practice phone:',
    footer: 'To reschedule or cancel, open Viço.',
  },
};

/** Calendars are often shared, so the event holds no note, specialty or analysis. */
export function createCalendarEvent(
  appointment: AppointmentRow,
  { streetAddress, addressArea, city, practicePhone }: ProfessionalRow,
  language: Language,
): CalendarEvent {
  const texts = TEXTS[language];
  const phone = practicePhone && parsePhoneNumberFromString(practicePhone)?.formatNational();
  return {
    title: `${texts.title} ${appointment.professionalName}`,
    startsAt: appointment.startsAt,
    endsAt: getEndsAt(appointment),
    location: [streetAddress, addressArea, city].filter(Boolean).join(', '),
    notes: [phone && `${texts.phone} ${phone}`, texts.footer].filter(Boolean).join('\n'),
  };
}

export function formatCalendarFile(appointment: AppointmentRow, event: CalendarEvent): string {
  const calendar = ical({ prodId: { company: 'Vico', product: 'Vico' } });
  calendar.createEvent({
    // With the same id and a higher sequence, a calendar can replace the earlier event.
    id: appointment.id,
    sequence: appointment.rescheduleCount,
    status: ICalEventStatus.CONFIRMED,
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    summary: event.title,
    location: event.location,
    description: event.notes,
  });
  // RFC 5545 ends every line with CRLF, and the library omits the last one.
  return `${calendar.toString()}\r\n`;
}
