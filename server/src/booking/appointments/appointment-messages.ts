import { toLocalTime } from '../../common/dates/local-time.js';
import type { Language } from '../../common/language.js';
import type { AppointmentRow } from './appointments.tables.js';

export type AppointmentEvent =
  'requested' | 'confirmed' | 'declined' | 'cancelledByPatient' | 'cancelledByProfessional';

type Template = (when: string, professionalName: string) => string;

// A lock screen displays these, so they hold no note, specialty or analysis, and no patient's text.
const TEMPLATES: Record<Language, Record<AppointmentEvent, Template>> = {
  'pt-BR': {
    requested: (when) => `novo pedido de horário para ${when}. Responda na área profissional.`,
    confirmed: (when, name) => `seu horário de ${when} com ${name} está confirmado.`,
    declined: (when, name) => `seu pedido de ${when} com ${name} não foi aceito.`,
    cancelledByPatient: (when) => `o horário de ${when} foi cancelado e está livre de novo.`,
    cancelledByProfessional: (when, name) => `seu horário de ${when} com ${name} foi cancelado.`,
  },
  en: {
    requested: (when) => `new request for ${when}. Reply in the professional area.`,
    confirmed: (when, name) => `your booking for ${when} with ${name} is confirmed.`,
    declined: (when, name) => `your request for ${when} with ${name} was declined.`,
    cancelledByPatient: (when) => `the booking for ${when} was cancelled, and the slot is free.`,
    cancelledByProfessional: (when, name) => `your booking for ${when} with ${name} was cancelled.`,
  },
};

export function formatAppointmentMessage(
  event: AppointmentEvent,
  appointment: AppointmentRow,
  language: Language,
): string {
  const { localDate, localTime } = toLocalTime(appointment.startsAt, appointment.timeZone);
  const day = new Date(localDate).toLocaleDateString(language, {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'long',
  });
  const when = `${day} ${language === 'en' ? 'at' : 'às'} ${localTime}`;
  return `Viço: ${TEMPLATES[language][event](when, appointment.professionalName)}`;
}
