import { describe, expect, it } from 'vitest';
import { retireProfessional } from '../src/booking/management/retirement.js';
import { CANCELLATION_BATCH_SIZE } from '../src/booking/appointments/appointment-changes.js';
import { appointments } from '../src/booking/appointments/appointments.tables.js';
import { professionals } from '../src/booking/professionals/professionals.tables.js';
import { reviews } from '../src/booking/reviews/reviews.tables.js';
import { slots } from '../src/booking/slots/slots.tables.js';
import {
  bookSlot,
  changeStatus,
  createAppointment,
  createReview,
  insertProfessional,
  listItems,
  startBookingScenario,
} from './support/booking.js';
import { createKeyHeader } from './support/idempotency.js';
import { sendQueuedMessages } from './support/test-server.js';
import { createUser } from './support/users.js';

describe('GET /me/export', () => {
  it("holds the patient's own appointments and reviews", async () => {
    const { server, professional, patient } = await startBookingScenario();
    const { id, appointmentId } = await createReview(server, professional, patient, {
      text: 'Ótima',
    });
    await createReview(server, professional, createUser(server));

    expect((await patient.http.get('/me/export')).body).toMatchObject({
      appointments: [{ id: appointmentId, patientName: 'Ana' }],
      reviews: [{ id, text: 'Ótima' }],
    });
  });

  it("holds the professional's record and agenda, without the patients' details", async () => {
    const { professional, slot, patient } = await startBookingScenario();
    await bookSlot(patient, slot, { patientName: 'Beatriz', note: 'Retorno' });

    const { body, text } = await professional.http.get('/me/export').expect(200);

    expect(body).toMatchObject({
      listing: professional.row,
      listingSlots: [slot],
      listingAppointments: [{ slotId: slot.id, status: 'pending' }],
    });
    expect(text).not.toMatch(/Beatriz|Retorno/);
  });
});

describe('DELETE /me by a patient', () => {
  it('erases the appointments', async () => {
    const { server, slot, patient } = await startBookingScenario();
    await bookSlot(patient, slot);

    await patient.http.delete('/me').expect(204);

    expect(server.database.orm.select().from(appointments).all()).toEqual([]);
  });

  it("erases the professional's stored responses, which hold the patient's name", async () => {
    const { professional, slot, patient } = await startBookingScenario();
    const keyHeader = createKeyHeader();
    const { body: appointment } = await bookSlot(patient, slot, { patientName: 'Zuleide' });
    await changeStatus(professional, appointment, 'confirmed').set(keyHeader).expect(200);

    await patient.http.delete('/me').expect(204);

    const replay = await changeStatus(professional, appointment, 'confirmed').set(keyHeader);
    expect(replay.text).not.toContain('Zuleide');
  });

  it('frees the future slots', async () => {
    const { server, slot, patient } = await startBookingScenario();
    await bookSlot(patient, slot);

    await patient.http.delete('/me').expect(204);

    await bookSlot(createUser(server), slot).expect(201);
  });

  it('notifies the professional of each cancelled appointment', async () => {
    const { server, professional, patient } = await startBookingScenario();
    createAppointment(server, professional, patient, 'confirmed');
    createAppointment(server, professional, patient, 'completed');

    await patient.http.delete('/me').expect(204);

    expect(await sendQueuedMessages(server)).toMatchObject([{ to: professional.phone }]);
  });

  it('keeps a published review with no link to the appointment, and deletes the others', async () => {
    const { server, professional, patient } = await startBookingScenario();
    await createReview(server, professional, patient, {
      stars: 4,
      text: 'Boa',
      doctorVerified: true,
    });
    await createReview(server, professional, patient, { doctorVerified: false });
    await createReview(server, professional, patient);

    await patient.http.delete('/me').expect(204);

    expect(server.database.orm.select().from(reviews).all()).toMatchObject([
      {
        stars: 4,
        text: 'Boa',
        appointmentId: null,
        createdAt: expect.stringMatching(/-01T00:00:00.000Z$/),
      },
    ]);
  });
});

describe('DELETE /me by a professional', () => {
  it('erases the professional and the slots, also after retirement', async () => {
    const { server, professional, patient } = await startBookingScenario();
    createAppointment(server, professional, patient, 'completed');
    retireProfessional(server.database, professional.phone);

    await professional.http.delete('/me').expect(204);

    expect(server.database.orm.select().from(professionals).all()).toEqual([]);
    expect(server.database.orm.select().from(slots).all()).toEqual([]);
  });

  it('cancels more upcoming appointments than one batch holds', async () => {
    const { server, professional, patient } = await startBookingScenario();
    const count = 2 * CANCELLATION_BATCH_SIZE + 1;
    for (let index = 0; index < count; index++)
      createAppointment(server, professional, patient, 'confirmed');

    await professional.http.delete('/me').expect(204);

    const rows = server.database.orm.select().from(appointments).all();
    expect(rows.map(({ status }) => status)).toEqual(Array(count).fill('cancelled'));
  });

  it("keeps the patients' appointments of a long agenda, and none of its slots", async () => {
    const { server, professional, patient } = await startBookingScenario();
    for (let index = 0; index < 300; index++)
      createAppointment(server, professional, patient, 'cancelled');

    await professional.http.delete('/me').expect(204);

    expect(server.database.orm.select().from(slots).all()).toEqual([]);
    expect(server.database.orm.select().from(appointments).all()).toHaveLength(300);
  });

  it("keeps the patients' appointments, with the upcoming ones cancelled", async () => {
    const { server, professional, patient } = await startBookingScenario();
    createAppointment(server, professional, patient, 'confirmed');
    createAppointment(server, professional, patient, 'completed');

    await professional.http.delete('/me').expect(204);

    const history = { professional: null, professionalName: professional.row.name };
    expect(await listItems(patient, '/appointments')).toMatchObject([
      { status: 'cancelled', ...history },
      { status: 'completed', ...history },
    ]);
  });

  it('notifies the patient of each cancelled appointment', async () => {
    const { server, professional, patient } = await startBookingScenario();
    createAppointment(server, professional, patient, 'confirmed');
    createAppointment(server, professional, patient, 'completed');

    await professional.http.delete('/me').expect(204);

    expect(await sendQueuedMessages(server)).toMatchObject([{ to: patient.phone }]);
  });

  it('keeps a professional whose phone the account never verified', async () => {
    const { server } = await startBookingScenario();
    const user = createUser(server, { phoneVerifiedAt: null });
    const { id } = insertProfessional(server, { phone: user.phone });

    await user.http.delete('/me').expect(204);

    expect((await createUser(server).http.get(`/professionals/${id}`)).status).toBe(200);
  });
});
