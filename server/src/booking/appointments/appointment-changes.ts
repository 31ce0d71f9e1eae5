import { getVerifiedPhone } from '../../accounts/users/phone-status.js';
import { findUser, findUserByPhone } from '../../accounts/users/users.queries.js';
import { toLocalTime } from '../../common/dates/local-time.js';
import type { Language } from '../../common/language.js';
import type { Database } from '../../database/database.js';
import { queueSms } from '../../sms/sms-outbox.queries.js';
import { findProfessional } from '../professionals/professionals.queries.js';
import type { InstantRange } from '../slots/slot-time.js';
import {
  type AppointmentEvent,
  EVENT_RECIPIENTS,
  formatAppointmentMessage,
} from './appointment-messages.js';
import { listUpcomingAppointments, updateStatus, updateTimeZones } from './appointments.queries.js';
import type { AppointmentRow } from './appointments.tables.js';
import { getReminderTime } from './reminder-time.js';
import { recordSharingWithdrawal } from './sharing.js';
import type { AppointmentStatus, Party } from './transitions.js';

function findRecipient(
  database: Database,
  party: Party,
  appointment: AppointmentRow,
): { phone: string; language: Language } | undefined {
  if (party === 'patient') {
    const patient = findUser(database, appointment.patientId);
    const phone = patient && getVerifiedPhone(patient);
    return phone ? { phone, language: patient.language } : undefined;
  }
  const professional =
    appointment.professionalId && findProfessional(database, appointment.professionalId);
  if (!professional) return undefined;
  const { phone } = professional;
  return { phone, language: findUserByPhone(database, phone)?.language ?? 'pt-BR' };
}

export function queueAppointmentSms(
  database: Database,
  event: AppointmentEvent,
  appointment: AppointmentRow,
): void {
  const recipient = findRecipient(database, EVENT_RECIPIENTS[event], appointment);
  if (!recipient) return;
  const text = formatAppointmentMessage(event, appointment, recipient.language);
  queueSms(database, { to: recipient.phone, text });
}

function getEvent(status: AppointmentStatus, party: Party): AppointmentEvent | undefined {
  if (status === 'confirmed' || status === 'declined') return status;
  if (status !== 'cancelled') return undefined;
  return party === 'patient' ? 'cancelledByPatient' : 'cancelledByProfessional';
}

/** Stores `status` and queues its SMS. Call it in the transaction that read `appointment`. */
export function changeStatus(
  database: Database,
  appointment: AppointmentRow,
  { status, party }: { status: AppointmentStatus; party: Party },
): AppointmentRow {
  const endsAnalysisAccess = ['cancelled', 'declined', 'no_show'].includes(status);
  const columns = {
    status,
    remindAt: status === 'confirmed' ? getReminderTime(appointment) : null,
    sharedAnalysisId: endsAnalysisAccess ? null : appointment.sharedAnalysisId,
  };
  updateStatus(database, appointment.id, columns);
  recordSharingWithdrawal(database, appointment, { ...appointment, ...columns });
  const event = getEvent(status, party);
  if (event) queueAppointmentSms(database, event, appointment);
  return { ...appointment, ...columns };
}

/** Cancels the party's open appointments that have not started, and returns their number. */
export function cancelUpcomingAppointments(
  database: Database,
  party: Party,
  partyId: string,
  range?: InstantRange,
): number {
  return database.runTransaction(() => {
    const rows = listUpcomingAppointments(database, party, partyId, range);
    for (const row of rows) changeStatus(database, row, { status: 'cancelled', party });
    return rows.length;
  });
}

/** Keeps every instant, and notifies each patient whose upcoming appointment gets another local time. */
export function changeAppointmentTimeZones(
  database: Database,
  professionalId: string,
  timeZone: string,
): void {
  for (const row of listUpcomingAppointments(database, 'professional', professionalId)) {
    const [before, after] = [row.timeZone, timeZone].map((zone) => toLocalTime(row.startsAt, zone));
    if (before?.localTime === after?.localTime) continue;
    queueAppointmentSms(database, 'timeZoneChanged', { ...row, timeZone });
  }
  updateTimeZones(database, professionalId, timeZone);
}
