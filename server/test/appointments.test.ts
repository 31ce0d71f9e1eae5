import { describe, expect, it } from 'vitest';
import {
  MAX_DAILY_APPOINTMENT_COUNT,
  MAX_PENDING_APPOINTMENT_COUNT,
} from '../src/booking/appointments/booking-limits.js';
import {
  bookSlot,
  changeStatus,
  createAppointment,
  createProfessional,
  createSlot,
  listIdsOfAllPages,
  listItems,
  startBookingScenario,
} from './support/booking.js';
import { sendQueuedMessages, setCurrentTime } from './support/test-server.js';
import { createUser } from './support/users.js';

describe('POST /appointments', () => {
  it('creates a pending appointment', async () => {
    const { slot, patient } = await startBookingScenario();

    const { body } = await bookSlot(patient, slot, { note: ' Retorno ' }).expect(201);

    expect(body).toMatchObject({ slotId: slot.id, status: 'pending', note: 'Retorno' });
  });

  it('returns one 201 and 199 409s for 200 parallel bookings of one slot', async () => {
    const { server, slot } = await startBookingScenario();
    const patients = Array.from({ length: 200 }, () => createUser(server));

    const responses = await Promise.all(patients.map((patient) => bookSlot(patient, slot)));

    const outcomes = responses.map(
      ({ status, body }) => `${status} ${body.errorCode ?? body.status}`,
    );
    expect(outcomes.sort()).toEqual(['201 pending', ...Array(199).fill('409 slot_unavailable')]);
  });

  it('returns the same appointment for a retry, and sends no second SMS', async () => {
    const { server, slot, patient } = await startBookingScenario();
    const first = await bookSlot(patient, slot);

    const retry = await bookSlot(patient, slot).expect(201);

    expect(retry.body.id).toBe(first.body.id);
    expect(await sendQueuedMessages(server)).toHaveLength(1);
  });

  it("stores the note of the holder's repeated request", async () => {
    const { slot, patient } = await startBookingScenario();
    await bookSlot(patient, slot, { note: 'Primeira' });

    await bookSlot(patient, slot, { note: 'Segunda' });

    expect(await listItems(patient, '/appointments')).toMatchObject([{ note: 'Segunda' }]);
  });

  it.each([
    ['12:30', undefined],
    ['12:31', 'appointment_overlap'],
    ['13:00', 'appointment_overlap'],
    ['13:29', 'appointment_overlap'],
    ['13:30', undefined],
  ])("at %s beside the patient's 13:00-13:30 appointment returns %s", async (time, errorCode) => {
    setCurrentTime('2027-03-01T12:00:00Z');
    const { server, professional, patient } = await startBookingScenario();
    await bookSlot(patient, createSlot(server, professional.row, '2027-03-02T13:00:00.000Z'));
    const slot = createSlot(server, createProfessional(server).row, `2027-03-02T${time}:00.000Z`);

    expect((await bookSlot(patient, slot)).body.errorCode).toBe(errorCode);
  });

  it('accepts the time of an appointment that the patient cancelled', async () => {
    const { server, slot, patient } = await startBookingScenario();
    await changeStatus(patient, (await bookSlot(patient, slot)).body, 'cancelled');
    const otherSlot = createSlot(server, createProfessional(server).row, slot.startsAt);

    expect((await bookSlot(patient, otherSlot)).status).toBe(201);
  });

  it('rejects a slot that has started', async () => {
    const { server, professional, patient } = await startBookingScenario();
    const slot = createSlot(server, professional.row, new Date().toISOString());

    expect((await bookSlot(patient, slot)).body.errorCode).toBe('slot_unavailable');
  });

  it("rejects the professional's own slot", async () => {
    const { professional, slot } = await startBookingScenario();

    expect((await bookSlot(professional, slot)).body.errorCode).toBe('own_slot');
  });

  it('rejects a blank name', async () => {
    const { slot, patient } = await startBookingScenario();

    expect((await bookSlot(patient, slot, { patientName: '  ' })).status).toBe(400);
  });

  it.each([
    ['pending', MAX_PENDING_APPOINTMENT_COUNT, 'too_many_pending_requests'],
    ['cancelled', MAX_DAILY_APPOINTMENT_COUNT, 'too_many_requests'],
  ] as const)('limits the %s appointments of a patient to %i', async (status, limit, errorCode) => {
    const { server, professional, slot, patient } = await startBookingScenario();
    for (let count = 1; count < limit; count++)
      createAppointment(server, professional, patient, status);
    await bookSlot(patient, slot).expect(201);

    const response = await bookSlot(patient, createSlot(server, professional.row));

    expect(response.body.errorCode).toBe(errorCode);
  });
});

describe('PATCH /appointments/:id', () => {
  it.each([
    ['patient', 'pending', 'cancelled'],
    ['patient', 'confirmed', 'cancelled'],
    ['professional', 'pending', 'confirmed'],
    ['professional', 'pending', 'declined'],
    ['professional', 'pending', 'cancelled'],
    ['professional', 'confirmed', 'cancelled'],
    ['professional', 'confirmed', 'completed'],
    ['professional', 'confirmed', 'no_show'],
  ] as const)('stores the change by the %s from %s to %s', async (party, from, to) => {
    const scenario = await startBookingScenario();
    const { server, professional, patient } = scenario;
    const appointment = createAppointment(server, professional, patient, from, {
      hasStarted: to === 'completed' || to === 'no_show',
    });

    await changeStatus(scenario[party], appointment, to).expect(200);

    expect(await listItems(patient, '/appointments')).toMatchObject([{ status: to }]);
  });

  it.each([
    ['patient', 'pending', 'confirmed', 403, 'professional_only'],
    ['patient', 'completed', 'cancelled', 409, 'invalid_transition'],
    ['professional', 'cancelled', 'confirmed', 409, 'invalid_transition'],
    ['professional', 'confirmed', 'completed', 409, 'visit_not_started'],
    ['professional', 'confirmed', 'no_show', 409, 'visit_not_started'],
  ] as const)(
    'rejects the change by the %s from %s to %s with %i %s',
    async (party, from, to, statusCode, errorCode) => {
      const scenario = await startBookingScenario();
      const { server, professional, patient } = scenario;
      const appointment = createAppointment(server, professional, patient, from);

      const response = await changeStatus(scenario[party], appointment, to);

      expect(response.body).toMatchObject({ statusCode, errorCode });
    },
  );

  it.each([
    ['patient', 'cancelled'],
    ['professional', 'declined'],
  ] as const)('frees the slot when the %s sets %s', async (party, status) => {
    const scenario = await startBookingScenario();
    const { body: appointment } = await bookSlot(scenario.patient, scenario.slot);

    await changeStatus(scenario[party], appointment, status).expect(200);

    expect((await bookSlot(createUser(scenario.server), scenario.slot)).status).toBe(201);
  });

  it.each(['patient', 'professional'] as const)(
    'rejects a cancellation by the %s once the appointment has started',
    async (party) => {
      const scenario = await startBookingScenario();
      const { server, professional, patient } = scenario;
      const appointment = createAppointment(server, professional, patient, 'confirmed', {
        hasStarted: true,
      });

      const response = await changeStatus(scenario[party], appointment, 'cancelled');

      expect(response.body.errorCode).toBe('visit_started');
    },
  );

  it('does not find an appointment for a user who is not a party to it', async () => {
    const { server, slot, patient } = await startBookingScenario();
    const { body: appointment } = await bookSlot(patient, slot);

    expect((await changeStatus(createProfessional(server), appointment, 'cancelled')).status).toBe(
      404,
    );
  });
});

describe('GET /appointments', () => {
  it('pages the upcoming appointments earliest first', async () => {
    const { server, professional, patient } = await startBookingScenario();
    const [confirmed, pending] = (['confirmed', 'pending', 'cancelled'] as const).map(
      (status) => createAppointment(server, professional, patient, status).id,
    );

    expect(await listIdsOfAllPages(patient, '/appointments?period=upcoming&limit=1')).toEqual([
      confirmed,
      pending,
    ]);
  });

  it('pages the past appointments latest first', async () => {
    const { server, professional, patient } = await startBookingScenario();
    const [completed, cancelled] = (['completed', 'cancelled', 'pending'] as const).map(
      (status) => createAppointment(server, professional, patient, status).id,
    );

    expect(await listIdsOfAllPages(patient, '/appointments?period=past&limit=1')).toEqual([
      cancelled,
      completed,
    ]);
  });

  it("returns the practice's address and phone", async () => {
    const { server, patient } = await startBookingScenario();
    const practice = { streetAddress: 'Rua da Aurora, 10', practicePhone: '+558132221234' };
    createAppointment(server, createProfessional(server, practice), patient, 'confirmed');

    expect(await listItems(patient, '/appointments')).toMatchObject([{ professional: practice }]);
  });

  it("omits another patient's appointments", async () => {
    const { server, professional, patient } = await startBookingScenario();
    createAppointment(server, professional, createUser(server), 'pending');

    expect(await listItems(patient, '/appointments')).toEqual([]);
  });

  it.each([
    [29, 1],
    [31, 0],
  ])('%i minutes into a 30-minute appointment lists %i upcoming', async (elapsedMinutes, count) => {
    setCurrentTime('2027-03-01T12:00:00Z');
    const { server, professional, patient } = await startBookingScenario();
    const slot = createSlot(server, professional.row, '2027-03-01T13:00:00.000Z');
    await changeStatus(professional, (await bookSlot(patient, slot)).body, 'confirmed');

    setCurrentTime(`2027-03-01T13:${elapsedMinutes}:00Z`);

    expect(await listItems(patient, '/appointments?period=upcoming')).toHaveLength(count);
  });
});
