import { getVerifiedPhone } from '../../accounts/users/phone-status.js';
import { findUser, findUserByPhone } from '../../accounts/users/users.queries.js';
import { toLocalTime } from '../../common/dates/local-time.js';
import type { Language } from '../../common/language.js';
import type { Database } from '../../database/database.js';
import { queueSms } from '../../sms/sms-outbox.queries.js';
import { findProfessional } from '../professionals/professionals.queries.js';
import {
  type AppointmentEvent,
  EVENT_RECIPIENTS,
  formatAppointmentMessage,
} from './appointment-messages.js';
import {
  findRescheduleRequest,
  listUpcomingAppointments,
  type UpcomingFilter,
  updateAppointment,
  updateStatus,
  updateTimeZones,
} from './appointments.queries.js';
import type { AppointmentRow } from './appointments.tables.js';
import { NO_REQUEST } from './approval-requests.js';
import { getReminderTime } from './reminder-time.js';
import { recordSharingWithdrawal } from './sharing.js';
import { type AppointmentStatus, isFinalStatus, type Party } from './transitions.js';

/** The most appointments that a request cancels without yielding to other requests. */
export const CANCELLATION_BATCH_SIZE = 40;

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
  if (!professional || appointment.isWithheld) return undefined;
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
  if (isFinalStatus(status)) closeApprovalRequests(database, appointment);
  return { ...appointment, ...columns };
}

/** An appointment that has ended leaves the guardian nothing to decide. */
function closeApprovalRequests(database: Database, appointment: AppointmentRow): void {
  if (appointment.approvalExpiresAt) updateAppointment(database, appointment.id, NO_REQUEST);
  const request = findRescheduleRequest(database, appointment.id);
  if (request) updateAppointment(database, request.id, { ...NO_REQUEST, status: 'cancelled' });
}

/** Makes the appointment pending on another slot, and queues the SMS to its professional. */
export function moveAppointment(
  database: Database,
  appointment: AppointmentRow,
  { slotId, startsAt, minutes }: Pick<AppointmentRow, 'slotId' | 'startsAt' | 'minutes'>,
): AppointmentRow {
  const columns = {
    slotId,
    startsAt,
    minutes,
    status: 'pending' as const,
    remindAt: null,
    previousStartsAt: appointment.startsAt,
    rescheduleCount: appointment.rescheduleCount + 1,
  };
  updateAppointment(database, appointment.id, columns);
  queueAppointmentSms(database, 'rescheduled', { ...appointment, ...columns });
  return { ...appointment, ...columns };
}

/** Cancels the party's open appointments that have not started. The count omits withheld ones. */
export function cancelUpcomingAppointments(
  database: Database,
  party: Party,
  partyId: string,
  filter?: UpcomingFilter,
): number {
  return database.runTransaction(() => {
    const rows = listUpcomingAppointments(database, party, partyId, filter);
    for (const row of rows) changeStatus(database, row, { status: 'cancelled', party });
    return rows.filter(({ isWithheld }) => !isWithheld).length;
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
