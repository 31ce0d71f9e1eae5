import { describe, expect, it } from 'vitest';
import { toLocalTime } from '../src/common/dates/local-time.js';
import { GUARDIAN } from './support/auth.js';
import {
  bookSlot,
  changeStatus,
  createAppointment,
  createProfessional,
  createSlot,
  listItems,
  reschedule,
  startBookingScenario,
} from './support/booking.js';
import { listTextsTo, readBody, startFamily } from './support/family.js';
import { createUser } from './support/users.js';

const ADULT_SPECIALTIES = ['plastic_surgery', 'allergy', 'aesthetics'] as const;

describe.each([14, 17])('a minor of %i', (age) => {
  async function startWithSurgeon() {
    const family = await startFamily({ age });
    const surgeon = createProfessional(family.server, {
      specialty: 'plastic_surgery',
      healthPlans: ['Plano do Cirurgião'],
    });
    return { ...family, surgeon, surgeonSlot: createSlot(family.server, surgeon.row) };
  }

  it('finds only dermatologists and general physicians', async () => {
    const { server, minor } = await startFamily({ age });
    for (const specialty of [...ADULT_SPECIALTIES, 'general_medicine'] as const) {
      createProfessional(server, { specialty });
    }

    const specialties = (await listItems(minor, '/professionals')).map((item) => item.specialty);

    expect(specialties.sort()).toEqual(['dermatology', 'general_medicine']);
  });

  it('finds nothing of another specialty, its health plans included', async () => {
    const { minor } = await startWithSurgeon();

    const plans = await listItems(minor, '/health-plans');

    expect(await listItems(minor, '/professionals?specialty=plastic_surgery')).toEqual([]);
    expect(plans.map(({ name }) => name)).not.toContain('Plano do Cirurgião');
  });

  it('gets no slot of another specialty', async () => {
    const { minor, surgeon } = await startWithSurgeon();

    const detail = await readBody(minor, `/professionals/${surgeon.row.id}`);

    expect(detail).toMatchObject({ isOffered: false, availableDates: [] });
    expect(await listItems(minor, `/professionals/${surgeon.row.id}/slots`)).toEqual([]);
  });

  it('cannot book another specialty', async () => {
    const { minor, surgeonSlot } = await startWithSurgeon();

    expect((await bookSlot(minor, surgeonSlot)).body.errorCode).toBe('specialty_not_offered');
  });

  it('can cancel an existing appointment of another specialty, and cannot move it', async () => {
    const { server, minor, surgeon, surgeonSlot } = await startWithSurgeon();
    const appointment = createAppointment(server, surgeon, minor, 'confirmed');

    await reschedule(minor, appointment, surgeonSlot).expect(403);

    expect((await changeStatus(minor, appointment, 'cancelled')).status).toBe(200);
  });

  it("shows the professional the age and the guardian in place of the minor's phone", async () => {
    const { server, guardian, minor, professional } = await startFamily({ age });
    const { id, startsAt, timeZone } = createAppointment(server, professional, minor, 'pending');
    const paths = [
      `/me/listing/visits/${id}`,
      '/me/listing/pending-visits',
      `/me/listing/agenda?date=${toLocalTime(startsAt, timeZone).localDate}`,
    ];

    const bodies = await Promise.all(paths.map((path) => readBody(professional, path)));

    expect(bodies[0]).toMatchObject({
      patientPhone: guardian.phone,
      isPhoneVerified: true,
      minor: { age, guardianName: 'Marta Souza' },
    });
    for (const body of bodies) expect(JSON.stringify(body)).toContain(guardian.phone);
    expect(JSON.stringify(bodies)).not.toContain(minor.phone);
  });
});

describe('a phone that no code has proved', () => {
  async function startWithAcknowledgement() {
    const scenario = await startBookingScenario();
    const minor = createUser(scenario.server, { age: 16 });
    await minor.http.put('/guardian').send(GUARDIAN).expect(200);
    const { body: appointment } = await bookSlot(minor, scenario.slot).expect(201);
    return { ...scenario, appointment };
  }

  it("is marked for the professional when it is a guardian's", async () => {
    const { professional, appointment } = await startWithAcknowledgement();

    const visit = await readBody(professional, `/me/listing/visits/${appointment.id}`);

    expect(visit).toMatchObject({ patientPhone: GUARDIAN.phone, isPhoneVerified: false });
  });

  it('receives no SMS about a booking', async () => {
    const { server } = await startWithAcknowledgement();

    expect(await listTextsTo(server, GUARDIAN)).toEqual([]);
  });

  it("is marked for the professional when it is a clinic patient's", async () => {
    const { server, professional, slot } = await startBookingScenario();
    const { body } = await bookSlot(createUser(server, { phoneVerifiedAt: null }), slot);

    const visit = await readBody(professional, `/me/listing/visits/${body.id}`);

    expect(visit).toMatchObject({ isPhoneVerified: false, minor: null });
  });
});
