import { addHours } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { CANCELLATION_BATCH_SIZE } from '../src/booking/appointments/appointment-changes.js';
import {
  bookSlot,
  changeStatus,
  createProfessional,
  createSlot,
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

  it('rejects an overlap with a slot that began on the previous UTC date', async () => {
    const professional = await startProfessional();
    await addSlot(professional, { time: '20:00', minutes: 120 });

    expect((await addSlot(professional, { time: '21:30' })).body.errorCode).toBe('slot_overlap');
  });

  it.each([
    ['free', 201],
    ['held', 409],
  ])('over a %s slot that has started returns %i', async (state, status) => {
    const { professional, patient } = await startBookingScenario();
    const { body: slot } = await addSlot(professional, {
      date: '2027-03-01',
      time: '10:00',
      minutes: 60,
    });
    if (state === 'held')
      await changeStatus(professional, (await bookSlot(patient, slot)).body, 'confirmed');

    setCurrentTime('2027-03-01T13:10:00Z');

    expect((await addSlot(professional, { date: '2027-03-01', time: '10:30' })).status).toBe(
      status,
    );
  });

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

    await addPattern(professional).expect(201);

    expect(await listLocalStarts(professional)).toEqual([
      '2027-03-03 09:00',
      '2027-03-03 09:30',
      '2027-03-10 09:00',
      '2027-03-10 09:30',
    ]);
  });

  it('counts overlaps apart from the slots that already exist', async () => {
    const professional = await startProfessional();
    await addSlot(professional, { date: '2027-03-03', time: '09:00' });
    await addSlot(professional, { date: '2027-03-10', time: '09:15' });

    expect((await addPattern(professional)).body).toMatchObject({
      createdCount: 1,
      skippedCount: 3,
      duplicateCount: 1,
      overlapCount: 2,
      overlapDates: ['2027-03-10'],
    });
  });

  it('returns the same result from its preview, which adds nothing', async () => {
    const professional = await startProfessional();

    const preview = await professional.http.post('/me/listing/slot-patterns/preview').send(PATTERN);

    expect(preview.body).toMatchObject({ createdCount: 4, times: ['09:00', '09:30'] });
    expect((await addPattern(professional)).body).toEqual(preview.body);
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

describe('POST /me/listing/slot-removals', () => {
  const removeSlots = (professional: TestProfessional, body: object) =>
    professional.http.post('/me/listing/slot-removals').send(body);

  it('removes the free slots of a date range in one request', async () => {
    const professional = await startProfessional();
    await addPattern(professional);

    await removeSlots(professional, { from: '2027-03-03', to: '2027-03-09' }).expect({
      removedCount: 2,
    });

    expect(await listLocalStarts(professional)).toEqual(['2027-03-10 09:00', '2027-03-10 09:30']);
  });

  it("keeps held slots and other professionals' slots", async () => {
    const { server, professional, slot, patient } = await startBookingScenario();
    await bookSlot(patient, slot);
    const otherSlots = [professional, createProfessional(server)].map(({ row }) =>
      createSlot(server, row),
    );

    const response = await removeSlots(professional, {
      slotIds: [slot, ...otherSlots].map(({ id }) => id),
    });

    expect(response.body).toEqual({ removedCount: 1 });
  });
});

describe('blocked days', () => {
  const DAY = { from: '2027-03-10', to: '2027-03-10' };

  const blockDays = (professional: TestProfessional, body: object = DAY) =>
    professional.http.post('/me/listing/blocked-days').send(body);

  async function startWithAppointment() {
    const server = await startTestServer();
    const [professional, patient] = [createProfessional(server), createUser(server)];
    const { body: slot } = await addSlot(professional, { time: '09:00' });
    return { professional, patient, appointment: (await bookSlot(patient, slot)).body };
  }

  it('hide the free slots of their local dates only', async () => {
    const professional = await startProfessional();
    await addSlot(professional, { date: '2027-03-09', time: '23:30' });
    await addSlot(professional, { time: '00:00' });
    await addSlot(professional, { time: '23:30' });
    await addSlot(professional, { date: '2027-03-11', time: '00:00' });

    await blockDays(professional).expect(201);

    expect(await listLocalStarts(professional)).toEqual(['2027-03-09 23:30', '2027-03-11 00:00']);
  });

  it('offer their slots again once unblocked', async () => {
    const professional = await startProfessional();
    await addPattern(professional);
    await blockDays(professional, { from: '2027-03-01', to: '2027-03-31' });

    await professional.http.delete('/me/listing/blocked-days').query(DAY).expect(204);

    expect(await listLocalStarts(professional)).toEqual(['2027-03-10 09:00', '2027-03-10 09:30']);
  });

  it('reject a booking from a screen that still shows the slot', async () => {
    const server = await startTestServer();
    const professional = createProfessional(server);
    const { body: slot } = await addSlot(professional, { time: '09:00' });
    await blockDays(professional);

    expect((await bookSlot(createUser(server), slot)).body.errorCode).toBe('slot_unavailable');
  });

  it('reject a new slot', async () => {
    const professional = await startProfessional();
    await blockDays(professional);

    expect((await addSlot(professional, { time: '09:00' })).body.errorCode).toBe('day_blocked');
  });

  it('are skipped by a pattern', async () => {
    const professional = await startProfessional();
    await blockDays(professional);

    expect((await addPattern(professional)).body).toMatchObject({
      createdCount: 2,
      blockedCount: 2,
    });
  });

  it.each([
    [false, 'pending', { cancelledCount: 0, keptCount: 1 }],
    [true, 'cancelled', { cancelledCount: 1, keptCount: 0 }],
  ])(
    'with cancelAppointments %s leave an appointment %s',
    async (cancelAppointments, status, counts) => {
      const { professional, patient } = await startWithAppointment();

      await blockDays(professional, { ...DAY, cancelAppointments }).expect(counts);

      expect(await listItems(patient, '/appointments')).toMatchObject([{ status }]);
    },
  );

  it.each([CANCELLATION_BATCH_SIZE, 2 * CANCELLATION_BATCH_SIZE + 1])(
    'cancel all of %i appointments',
    async (count) => {
      const server = await startTestServer();
      const professional = createProfessional(server);
      for (let index = 0; index < count; index++) {
        const startsAt = addHours('2027-03-10T12:00:00.000Z', index).toISOString();
        const slot = createSlot(server, professional.row, startsAt);
        await bookSlot(createUser(server), slot).expect(201);
      }

      const response = await blockDays(professional, {
        ...DAY,
        to: '2027-03-20',
        cancelAppointments: true,
      });

      expect(response.body).toEqual({ cancelledCount: count, keptCount: 0 });
    },
  );

  it('cancel no appointment of another date', async () => {
    const { professional, patient } = await startWithAppointment();

    await blockDays(professional, {
      from: '2027-03-02',
      to: '2027-03-09',
      cancelAppointments: true,
    });

    expect(await listItems(patient, '/appointments')).toMatchObject([{ status: 'pending' }]);
  });

  it('do not offer a slot that the patient cancels later', async () => {
    const { professional, patient, appointment } = await startWithAppointment();
    await blockDays(professional);

    await changeStatus(patient, appointment, 'cancelled');

    expect(await listLocalStarts(professional)).toEqual([]);
  });

  it.each([
    { from: '2027-03-10', to: '2027-03-09' },
    { from: '2027-03-10', to: '2028-03-10' },
    { from: '2027-02-30', to: '2027-03-10' },
  ])('reject the range %o', async (range) => {
    expect((await blockDays(await startProfessional(), range)).status).toBe(400);
  });
});
