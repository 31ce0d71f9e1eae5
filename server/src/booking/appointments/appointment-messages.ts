import { toLocalTime } from '../../common/dates/local-time.js';
import { type Language, LANGUAGES } from '../../common/language.js';
import { mapKeys } from '../../common/map-keys.js';
import { composeSms, type SmsText } from '../../sms/compose-sms.js';
import type { AppointmentRow } from './appointments.tables.js';
import type { Party } from './transitions.js';

export const EVENT_RECIPIENTS = {
  requested: 'professional',
  rescheduled: 'professional',
  cancelledByPatient: 'professional',
  confirmed: 'patient',
  declined: 'patient',
  cancelledByProfessional: 'patient',
  reminder: 'patient',
  timeZoneChanged: 'patient',
} satisfies Record<string, Party>;
export type AppointmentEvent = keyof typeof EVENT_RECIPIENTS;

type Template = (texts: { when: string; previousWhen: string; name: string }) => string;

// A lock screen displays these, so they hold no note, specialty or analysis, and no patient's text.
const TEMPLATES: Record<Language, Record<AppointmentEvent, Template>> = {
  'pt-BR': {
    requested: ({ when }) => `novo pedido para ${when}. Responda no app.`,
    rescheduled: ({ when, previousWhen }) =>
      `um paciente pediu para trocar ${previousWhen} por ${when}. Responda no app.`,
    cancelledByPatient: ({ when }) => `um paciente cancelou a consulta de ${when}.`,
    confirmed: ({ when, name }) => `consulta confirmada com ${name} em ${when}. Detalhes no app.`,
    declined: ({ when, name }) => `seu pedido de ${when} com ${name} não foi aceito.`,
    cancelledByProfessional: ({ when, name }) =>
      `sua consulta de ${when} com ${name} foi cancelada.`,
    reminder: ({ when, name }) =>
      `lembrete da sua consulta com ${name} em ${when}. Detalhes no app.`,
    timeZoneChanged: ({ when, name }) =>
      `o fuso da agenda de ${name} mudou. Sua consulta será em ${when}.`,
  },
  en: {
    requested: ({ when }) => `new request for ${when}. Reply in the app.`,
    rescheduled: ({ when, previousWhen }) =>
      `a patient asked to move from ${previousWhen} to ${when}. Reply in the app.`,
    cancelledByPatient: ({ when }) => `the patient cancelled the booking for ${when}.`,
    confirmed: ({ when, name }) => `your booking for ${when} with ${name} is confirmed.`,
    declined: ({ when, name }) => `your request for ${when} with ${name} was declined.`,
    cancelledByProfessional: ({ when, name }) =>
      `your booking for ${when} with ${name} was cancelled.`,
    reminder: ({ when, name }) => `reminder of your booking for ${when} with ${name}.`,
    timeZoneChanged: ({ when, name }) =>
      `the time zone of ${name} changed. Your booking is on ${when}.`,
  },
};

const BRASILIA_UTC_OFFSET_MINUTES = -180;
const TIME_WORDS = {
  'pt-BR': { at: 'às', brasilia: 'horário de Brasília', local: 'horário local' },
  en: { at: 'at', brasilia: 'Brasília time', local: 'local time' },
};

const DAY_FORMATS = mapKeys(
  LANGUAGES,
  (language) =>
    new Intl.DateTimeFormat(language, { timeZone: 'UTC', day: 'numeric', month: 'long' }),
);

function formatStart(startsAt: string, timeZone: string, language: Language): string {
  const { localDate, localTime } = toLocalTime(startsAt, timeZone);
  return `${DAY_FORMATS[language].format(new Date(localDate))} ${TIME_WORDS[language].at} ${localTime}`;
}

function formatTimeZone(startsAt: string, timeZone: string, language: Language): string {
  const { utcOffsetMinutes } = toLocalTime(startsAt, timeZone);
  if (utcOffsetMinutes === BRASILIA_UTC_OFFSET_MINUTES) return TIME_WORDS[language].brasilia;
  const sign = utcOffsetMinutes < 0 ? '' : '+';
  return `${TIME_WORDS[language].local}, GMT${sign}${utcOffsetMinutes / 60}`;
}

export function formatAppointmentMessage(
  event: AppointmentEvent,
  appointment: AppointmentRow,
  language: Language,
): SmsText {
  const { startsAt, previousStartsAt, timeZone, professionalName } = appointment;
  const start = formatStart(startsAt, timeZone, language);
  const when = `${start} (${formatTimeZone(startsAt, timeZone, language)})`;
  const previousWhen = formatStart(previousStartsAt ?? startsAt, timeZone, language);
  const render = TEMPLATES[language][event];
  return composeSms((name) => `Viço: ${render({ when, previousWhen, name })}`, professionalName);
}
