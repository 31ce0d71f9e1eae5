import { and, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/users/users.tables.js';
import type { Database } from '../../database/database.js';
import { professionals } from '../professionals/professionals.tables.js';
import { type AppointmentEvent, formatAppointmentMessage } from './appointment-messages.js';
import { type AppointmentRow, appointments, smsOutbox } from './appointments.tables.js';
import type { AppointmentStatus, Party } from './transitions.js';

export const isOpen = inArray(appointments.status, ['pending', 'confirmed']);

function findRecipient({ orm }: Database, party: Party, appointment: AppointmentRow) {
  if (party === 'patient') {
    return orm
      .select({ phone: users.phone, language: users.language })
      .from(users)
      .where(eq(users.id, appointment.patientId))
      .get();
  }
  if (appointment.professionalId === null) return undefined;
  return orm
    .select({ phone: professionals.phone, language: users.language })
    .from(professionals)
    .leftJoin(users, eq(users.phone, professionals.phone))
    .where(eq(professionals.id, appointment.professionalId))
    .get();
}

/** Adds the SMS for the party that did not cause `event` to the outbox. */
export function queueMessage(
  database: Database,
  event: AppointmentEvent,
  appointment: AppointmentRow,
): void {
  const isFromPatient = event === 'requested' || event === 'cancelledByPatient';
  const recipient = findRecipient(
    database,
    isFromPatient ? 'professional' : 'patient',
    appointment,
  );
  if (!recipient) return;
  const text = formatAppointmentMessage(event, appointment, recipient.language ?? 'pt-BR');
  database.orm.insert(smsOutbox).values({ recipient: recipient.phone, text }).run();
}

function getEvent(status: AppointmentStatus, party: Party): AppointmentEvent | undefined {
  if (status === 'confirmed' || status === 'declined') return status;
  if (status !== 'cancelled') return undefined;
  return party === 'patient' ? 'cancelledByPatient' : 'cancelledByProfessional';
}

/** Moves the appointments that match `condition` to `status` in one conditional update. */
export function changeStatus(
  database: Database,
  condition: SQL | undefined,
  { status, party }: { status: AppointmentStatus; party: Party },
): AppointmentRow[] {
  const endsAnalysisAccess = status === 'cancelled' || status === 'declined';
  const event = getEvent(status, party);
  return database.runTransaction(() => {
    const rows = database.orm
      .update(appointments)
      .set({ status, ...(endsAnalysisAccess && { sharedAnalysisId: null }) })
      .where(condition)
      .returning()
      .all();
    if (event) rows.forEach((row) => queueMessage(database, event, row));
    return rows;
  });
}

/** Cancels the open appointments that match `condition` and have not started. */
export function cancelUpcoming(database: Database, condition: SQL, party: Party): AppointmentRow[] {
  const isUpcoming = and(isOpen, gt(appointments.startsAt, new Date().toISOString()));
  return changeStatus(database, and(condition, isUpcoming), { status: 'cancelled', party });
}

/** Declines the pending requests whose slot has started. */
export function declineExpiredRequests(database: Database): void {
  const now = new Date().toISOString();
  const isExpired = and(eq(appointments.status, 'pending'), lte(appointments.startsAt, now));
  // Most calls find none, and then take no write lock.
  if (!database.orm.select({ id: appointments.id }).from(appointments).where(isExpired).get())
    return;
  changeStatus(database, isExpired, { status: 'declined', party: 'professional' });
}
