import { beforeEach, describe, expect, it } from 'vitest';
import {
  bookSlot,
  changeStatus,
  createAppointment,
  insertProfessional,
  createProfessional,
  listItems,
  startBookingScenario,
  type TestProfessional,
} from './support/booking.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const PATTERN = {
  startDate: '2027-03-02',
  weekCount: 2,
  weekdays: [3],
  startTime: '09:00',
  endTime: '10:15',
  minutes: 30,
};

const startProfessional = async () => createProfessional(await startTestServer());

const addSlot = (professional: TestProfessional, fields: object) =>
  professional.http.post('/me/listing/slots').send({ date: '2027-03-10', minutes: 30, ...fields });

const addPattern = (professional: TestProfessional, fields = {}) =>
  professional.http.post('/me/listing/slot-patterns').send({ ...PATTERN, ...fields });

async function listLocalStarts(professional: TestProfessional) {
  const slots = await listItems(professional, `/professionals/${professional.row.id}/slots`);
  return slots.map((slot: Record<string, string>) => `${slot.localDate} ${slot.localTime}`);
}

// A Monday, 09:00 in Recife.
beforeEach(() => setCurrentTime('2027-03-01T12:00:00Z'));

describe('POST /me/listing/slots', () => {
  it.each([
    ['08:30', 30, 201],
    ['08:31', 30, 409],
    ['09:00', 15, 409],
    ['09:59', 30, 409],
    ['10:00', 30, 201],
    ['07:00', 240, 409],
  ])(
    'for %s and %i minutes beside a 09:00-10:00 slot returns %i',
    async (time, minutes, status) => {
      const professional = await startProfessional();
      await addSlot(professional, { time: '09:00', minutes: 60 }).expect(201);

      expect((await addSlot(professional, { time, minutes })).status).toBe(status);
    },
  );

  it.each([
    [{ date: '2027-03-01', time: '08:59' }, 'slot_in_past'],
    [{ date: '2027-09-01', time: '09:00' }, 'slot_too_far_ahead'],
    [{ date: '2027-02-30', time: '09:00' }, 'invalid_request'],
    [{ time: '24:00' }, 'invalid_request'],
  ])('rejects %o with %s', async (fields, errorCode) => {
    expect((await addSlot(await startProfessional(), fields)).body.errorCode).toBe(errorCode);
  });
});

describe('POST /me/listing/slot-patterns', () => {
  it('adds the whole slots that fit on the chosen weekdays', async () => {
    const professional = await startProfessional();

    await addPattern(professional).expect(201, { createdCount: 4, skippedCount: 0 });

    expect(await listLocalStarts(professional)).toEqual([
      '2027-03-03 09:00',
      '2027-03-03 09:30',
      '2027-03-10 09:00',
      '2027-03-10 09:30',
    ]);
  });

  it('skips the slots that would overlap an existing one', async () => {
    const professional = await startProfessional();
    await addSlot(professional, { time: '09:15' });

    expect((await addPattern(professional)).body).toEqual({ createdCount: 2, skippedCount: 2 });
  });

  it('skips the times that have passed today', async () => {
    const professional = await startProfessional();

    await addPattern(professional, { startDate: '2027-03-01', weekdays: [1], weekCount: 1 });

    expect(await listLocalStarts(professional)).toEqual(['2027-03-01 09:30']);
  });

  it.each([
    [{ endTime: '08:00' }, 'empty_pattern'],
    [{ startDate: '2027-08-20', weekCount: 4 }, 'slot_too_far_ahead'],
    [{ weekdays: [1, 2, 3, 4, 5], weekCount: 12, endTime: '23:00' }, 'pattern_too_large'],
  ])('adds nothing for %o, with %s', async (fields, errorCode) => {
    const professional = await startProfessional();

    expect((await addPattern(professional, fields)).body.errorCode).toBe(errorCode);
    expect(await listLocalStarts(professional)).toEqual([]);
  });
});

describe('DELETE /me/listing/slots/:id', () => {
  it('removes a free slot', async () => {
    const { professional, slot } = await startBookingScenario();

    await professional.http.delete(`/me/listing/slots/${slot.id}`).expect(204);

    expect(await listLocalStarts(professional)).toEqual([]);
  });

  it('rejects a slot that a pending appointment holds', async () => {
    const { professional, slot, patient } = await startBookingScenario();
    await bookSlot(patient, slot).expect(201);

    expect((await professional.http.delete(`/me/listing/slots/${slot.id}`)).body.errorCode).toBe(
      'slot_taken',
    );
  });

  it("keeps the slot's cancelled appointment in the patient's history", async () => {
    const { professional, slot, patient } = await startBookingScenario();
    await changeStatus(patient, (await bookSlot(patient, slot)).body, 'cancelled');

    await professional.http.delete(`/me/listing/slots/${slot.id}`).expect(204);

    expect(await listItems(patient, '/appointments')).toMatchObject([{ startsAt: slot.startsAt }]);
  });

  it("does not find another professional's slot", async () => {
    const { server, slot } = await startBookingScenario();

    expect(
      (await createProfessional(server).http.delete(`/me/listing/slots/${slot.id}`)).status,
    ).toBe(404);
  });
});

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
    const { professional, patient } = await startBookingScenario();
    await addSlot(professional, { date: '2027-03-01', time: '15:00' });
    const { body: slot } = await addSlot(professional, { date: '2027-03-01', time: '14:00' });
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
});
