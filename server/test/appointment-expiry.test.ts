import { describe, expect, it } from 'vitest';
import { AppointmentsService } from '../src/booking/appointments/appointments.service.js';
import { MAX_PENDING_APPOINTMENT_COUNT } from '../src/booking/appointments/booking.service.js';
import { createAnalysis } from './support/analyses.js';
import {
  bookSlot,
  changeStatus,
  createAppointment,
  createProfessional,
  createSlot,
  listItems,
} from './support/booking.js';
import { sendQueuedMessages, setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const SLOT_START = '2027-03-01T13:00:00.000Z';

/** Books a slot with a shared analysis, and sets the clock to its start. No job has run. */
async function startExpiredAppointment() {
  setCurrentTime('2027-03-01T12:00:00Z');
  const server = await startTestServer();
  const professional = createProfessional(server);
  const patient = createUser(server);
  createAnalysis(server, patient);
  const slot = createSlot(server, professional.row, SLOT_START);
  const { body: appointment } = await bookSlot(patient, slot, { shareAnalysis: true }).expect(201);
  setCurrentTime(SLOT_START);
  return { server, professional, patient, appointment };
}

describe('a pending appointment whose slot has started', () => {
  it("is declined in the patient's past appointments", async () => {
    const { patient } = await startExpiredAppointment();

    expect(await listItems(patient, '/appointments?period=past')).toMatchObject([
      { status: 'declined', shareAnalysis: false },
    ]);
  });

  it('is not upcoming', async () => {
    const { patient } = await startExpiredAppointment();

    expect(await listItems(patient, '/appointments?period=upcoming')).toEqual([]);
  });

  it('is declined in the export', async () => {
    const { patient } = await startExpiredAppointment();

    const { body } = await patient.http.get('/me/export').expect(200);

    expect(body.appointments).toMatchObject([{ status: 'declined' }]);
  });

  it("no longer awaits the professional's action", async () => {
    const { professional } = await startExpiredAppointment();

    expect(await listItems(professional, '/me/listing/pending-visits')).toEqual([]);
  });

  it('is not on the agenda', async () => {
    const { professional } = await startExpiredAppointment();

    const response = await professional.http.get('/me/listing/agenda?date=2027-03-01');

    expect(response.body.entries).toEqual([]);
  });

  it('shares no analysis', async () => {
    const { professional, appointment } = await startExpiredAppointment();

    const response = await professional.http.get(`/me/listing/visits/${appointment.id}/analysis`);

    expect(response.body).toMatchObject({ statusCode: 404, errorCode: 'analysis_not_shared' });
  });

  it('cannot be confirmed', async () => {
    const { professional, appointment } = await startExpiredAppointment();

    const response = await changeStatus(professional, appointment, 'confirmed');

    expect(response.body).toMatchObject({ statusCode: 409, errorCode: 'invalid_transition' });
  });

  it('does not count towards the limit of pending appointments', async () => {
    const { server, professional, patient } = await startExpiredAppointment();
    for (let count = 1; count < MAX_PENDING_APPOINTMENT_COUNT; count++)
      createAppointment(server, professional, patient, 'pending');

    const response = await bookSlot(patient, createSlot(server, professional.row));

    expect(response.status).toBe(201);
  });

  it('causes one SMS to the patient, however often the job runs', async () => {
    const { server, patient } = await startExpiredAppointment();

    server.app.get(AppointmentsService).declineExpiredAppointments();
    server.app.get(AppointmentsService).declineExpiredAppointments();

    const messages = (await sendQueuedMessages(server)).filter(({ to }) => to === patient.phone);
    expect(messages).toMatchObject([{ text: expect.stringContaining('nao foi aceito') }]);
  });
});
