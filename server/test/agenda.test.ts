import { beforeEach, describe, expect, it } from 'vitest';
import {
  bookSlot,
  createAppointment,
  createProfessional,
  createReview,
  createSlot,
  insertProfessional,
  listItems,
  startBookingScenario,
} from './support/booking.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

// A Monday, 09:00 in Recife.
beforeEach(() => setCurrentTime('2027-03-01T12:00:00Z'));

describe('the professional area', () => {
  it.each(['', '/agenda?date=2027-03-10', '/pending-visits', '/pending-reviews'])(
    "rejects GET /me/listing%s for an account that has not verified the professional's phone",
    async (path) => {
      const server = await startTestServer();
      const user = createUser(server, { phoneVerifiedAt: null });
      insertProfessional(server, { phone: user.phone });

      expect((await user.http.get(`/me/listing${path}`)).body.errorCode).toBe('listing_required');
    },
  );

  it('rejects to add a slot for an account that is no professional', async () => {
    const user = createUser(await startTestServer());

    const response = await user.http
      .post('/me/listing/slots')
      .send({ date: '2027-03-10', time: '09:00', minutes: 30 });

    expect(response.status).toBe(403);
  });

  it("returns a day's free slots and appointments, with the patient's name, phone and note", async () => {
    const { server, professional, patient } = await startBookingScenario();
    createSlot(server, professional.row, '2027-03-01T18:00:00.000Z');
    const slot = createSlot(server, professional.row, '2027-03-01T17:00:00.000Z');
    await bookSlot(patient, slot, { patientName: 'Bia', note: 'Retorno' });

    const { body } = await professional.http.get('/me/listing/agenda?date=2027-03-01');

    expect(body.entries).toMatchObject([
      {
        slot: { localTime: '14:00', taken: true },
        visit: { patientName: 'Bia', patientPhone: patient.phone, note: 'Retorno' },
      },
      { slot: { localTime: '15:00', taken: false }, visit: null },
    ]);
  });

  it('lists only its own pending and started appointments as awaiting action', async () => {
    const { server, professional, patient } = await startBookingScenario();
    const started = createAppointment(server, professional, patient, 'confirmed', {
      hasStarted: true,
    });
    const pending = createAppointment(server, professional, patient, 'pending');
    createAppointment(server, professional, patient, 'confirmed');
    createAppointment(server, createProfessional(server), patient, 'pending');

    expect(await listItems(professional, '/me/listing/pending-visits')).toMatchObject([
      { id: started.id },
      { id: pending.id },
    ]);
  });

  it('counts those appointments and the pending reviews as tasks', async () => {
    const { server, professional, patient } = await startBookingScenario();
    createAppointment(server, professional, patient, 'confirmed', { hasStarted: true });
    createAppointment(server, professional, patient, 'pending');
    createAppointment(server, professional, patient, 'confirmed');
    await createReview(server, professional, patient);

    expect((await professional.http.get('/me/listing')).body.taskCount).toBe(3);
  });

  it('returns a week with its blocked dates, and without their free slots', async () => {
    const server = await startTestServer();
    const professional = createProfessional(server);
    for (const day of ['02', '03', '07', '08']) {
      createSlot(server, professional.row, `2027-03-${day}T15:00:00.000Z`);
    }
    await professional.http
      .post('/me/listing/blocked-days')
      .send({ from: '2027-03-03', to: '2027-03-03' });

    const { body } = await professional.http.get('/me/listing/agenda?date=2027-03-01&dayCount=7');

    expect(body).toMatchObject({
      entries: [{ slot: { localDate: '2027-03-02' } }, { slot: { localDate: '2027-03-07' } }],
      blockedDates: ['2027-03-03'],
    });
  });

  it('summarizes what a date range holds from now on', async () => {
    const server = await startTestServer();
    const professional = createProfessional(server);
    const [, , , slot] = ['01T11', '01T15', '02T15', '02T16', '03T15'].map((start) =>
      createSlot(server, professional.row, `2027-03-${start}:00:00.000Z`),
    );
    await bookSlot(createUser(server), slot);

    const { body } = await professional.http.get(
      '/me/listing/agenda/summary?from=2027-03-01&to=2027-03-02',
    );

    expect(body).toEqual({ freeSlotCount: 2, appointmentCount: 1, blockedDayCount: 0 });
  });
});

describe('GET /me/listing/visits/:id', () => {
  it.each([
    ['confirmed', 200],
    ['no_show', 200],
    ['cancelled', 404],
  ] as const)('for a %s appointment returns %i', async (status, statusCode) => {
    const { server, professional, patient } = await startBookingScenario();
    const { id } = createAppointment(server, professional, patient, status);

    expect((await professional.http.get(`/me/listing/visits/${id}`)).status).toBe(statusCode);
  });

  it("does not find another professional's appointment", async () => {
    const { server, professional, patient } = await startBookingScenario();
    const { id } = createAppointment(server, professional, patient, 'confirmed');

    expect((await createProfessional(server).http.get(`/me/listing/visits/${id}`)).status).toBe(
      404,
    );
  });
});
