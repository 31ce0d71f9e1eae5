import ical, { ICalEventStatus } from 'ical-generator';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Language } from '../../common/language.js';
import type { AppointmentRow } from '../appointments/appointments.tables.js';
import type { ProfessionalRow } from '../professionals/professionals.tables.js';
import { getEndsAt } from '../slots/slot-time.js';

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
): string {
  const texts = TEXTS[language];
  const phone = practicePhone && parsePhoneNumberFromString(practicePhone)?.formatNational();
  const calendar = ical({ prodId: { company: 'Vico', product: 'Vico' } });
  calendar.createEvent({
    // With the same id and a higher sequence, a calendar can replace the earlier event.
    id: appointment.id,
    sequence: appointment.rescheduleCount,
    status: ICalEventStatus.CONFIRMED,
    start: new Date(appointment.startsAt),
    end: new Date(getEndsAt(appointment)),
    summary: `${texts.title} ${appointment.professionalName}`,
    location: [streetAddress, addressArea, city].filter(Boolean).join(', '),
    description: [phone && `${texts.phone} ${phone}`, texts.footer].filter(Boolean).join('\n'),
  });
  // RFC 5545 ends every line with CRLF, and the library omits the last one.
  return `${calendar.toString()}\r\n`;
}
