import { addDays } from 'date-fns/addDays';
import { appointments } from '../../src/booking/appointments/appointments.tables.js';
import type { AppointmentStatus } from '../../src/booking/appointments/transitions.js';
import {
  type NewProfessional,
  professionals,
} from '../../src/booking/professionals/professionals.tables.js';
import { slots } from '../../src/booking/slots/slots.tables.js';
import { startTestServer, type TestServer } from './test-server.js';
import { createUser, type TestUser } from './users.js';

export const RECIFE = { lat: -8.05389, lng: -34.88111 };

let professionalCount = 0;

export function insertProfessional(server: TestServer, columns: Partial<NewProfessional> = {}) {
  professionalCount += 1;
  return server.database.orm
    .insert(professionals)
    .values({
      phone: `+55819${91_000_000 + professionalCount}`,
      name: 'Dra. Helena Exemplo',
      specialty: 'dermatology',
      registration: 'CRM-PE 1',
      rqe: '1',
      city: 'Recife, PE',
      addressArea: 'Derby',
      ...RECIFE,
      timeZone: 'America/Recife',
      ...columns,
    })
    .returning()
    .get();
}

export type TestProfessional = ReturnType<typeof createProfessional>;

/** A signed-in user, and in `row` the professional with that phone. */
export function createProfessional(server: TestServer, columns: Partial<NewProfessional> = {}) {
  const user = createUser(server);
  return { ...user, row: insertProfessional(server, { phone: user.phone, ...columns }) };
}

let slotCount = 0;

/** Inserts a 30-minute slot, by default in the future and after every earlier one. */
export function createSlot(server: TestServer, professional: { id: string }, startsAt?: string) {
  slotCount += 1;
  return server.database.orm
    .insert(slots)
    .values({
      professionalId: professional.id,
      startsAt: startsAt ?? addDays(new Date(), slotCount).toISOString(),
      minutes: 30,
    })
    .returning()
    .get();
}

/** A server with one professional, one free slot and one patient. */
export async function startBookingScenario() {
  const server = await startTestServer();
  const professional = createProfessional(server);
  const slot = createSlot(server, professional.row);
  return { server, professional, slot, patient: createUser(server) };
}

export function bookSlot(patient: TestUser, slot: { id: string }, fields = {}) {
  return patient.http
    .post('/appointments')
    .send({ slotId: slot.id, patientName: 'Ana', ...fields });
}

export function reschedule(patient: TestUser, appointment: { id: string }, slot: { id: string }) {
  return patient.http.put(`/appointments/${appointment.id}/slot`).send({ slotId: slot.id });
}

export function changeStatus(user: TestUser, appointment: { id: string }, status: string) {
  return user.http.patch(`/appointments/${appointment.id}`).send({ status });
}

/** Inserts an appointment in any status, on a new slot in the past or the future. */
export function createAppointment(
  server: TestServer,
  { row }: TestProfessional,
  patient: TestUser,
  status: AppointmentStatus,
  { hasStarted = status === 'completed' } = {},
) {
  const pastStart = addDays(new Date(), -1 - slotCount).toISOString();
  const { id: slotId, ...slot } = createSlot(server, row, hasStarted ? pastStart : undefined);
  return server.database.orm
    .insert(appointments)
    .values({
      ...slot,
      slotId,
      status,
      patientId: patient.id,
      patientName: 'Ana',
      professionalName: row.name,
      timeZone: row.timeZone,
    })
    .returning()
    .get();
}

/** Creates a review of a new completed appointment, and decides it if `doctorVerified` is set. */
export async function createReview(
  server: TestServer,
  professional: TestProfessional,
  patient: TestUser,
  { stars = 5, text = 'Atenciosa', doctorVerified = undefined as boolean | undefined } = {},
) {
  const appointmentId = createAppointment(server, professional, patient, 'completed').id;
  const { body } = await patient.http
    .post('/reviews')
    .send({ appointmentId, stars, text })
    .expect(201);
  if (doctorVerified !== undefined) {
    await professional.http.patch(`/reviews/${body.id}`).send({ doctorVerified }).expect(200);
  }
  return { id: body.id as string, appointmentId };
}

export async function listItems(user: TestUser, path: string) {
  return (await user.http.get(path).expect(200)).body.items;
}

/** Follows `nextCursor` to the end. `path` must already have a query string. */
export async function listIdsOfAllPages(
  user: TestUser,
  path: string,
  cursor = '',
): Promise<string[]> {
  const { body } = await user.http.get(`${path}${cursor && `&cursor=${cursor}`}`).expect(200);
  const ids: string[] = body.items.map(({ id }: { id: string }) => id);
  if (body.nextCursor) ids.push(...(await listIdsOfAllPages(user, path, body.nextCursor)));
  return ids;
}
