import { describe, expect, it } from 'vitest';
import { createProfessional, listItems, RECIFE, startBookingScenario } from './support/booking.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const changeDetails = (professional, changes: object) =>
  professional.http.patch('/me/listing').send(changes);

async function createAccepting(server, healthPlans: string[], columns = {}) {
  const professional = createProfessional(server, columns);
  await changeDetails(professional, { healthPlans }).expect(200);
  return professional.row.id;
}

describe('PATCH /me/listing', () => {
  it('shows the details to patients', async () => {
    const { professional, patient } = await startBookingScenario();
    const details = {
      streetAddress: 'Rua da Aurora, 10',
      practicePhone: '+558132221234',
      feeCents: 25_000,
      healthPlans: ['Amil'],
      biography: 'Primeiro parágrafo.\n\nSegundo <b>parágrafo</b>.',
      focusAreas: ['Acne'],
    };

    await changeDetails(professional, details).expect(200);

    expect((await patient.http.get(`/professionals/${professional.row.id}`)).body).toMatchObject(
      details,
    );
  });

  it('keeps the fields that the request omits', async () => {
    const professional = createProfessional(await startTestServer(), {
      biography: 'Olá',
      focusAreas: ['Acne'],
    });

    const { body } = await changeDetails(professional, { feeCents: 100 });

    expect(body).toMatchObject({ biography: 'Olá', focusAreas: ['Acne'] });
  });

  it('clears a field that is blank', async () => {
    const professional = createProfessional(await startTestServer(), {
      biography: 'Olá',
      practicePhone: '+558132221234',
    });

    const { body } = await changeDetails(professional, { biography: ' ', practicePhone: '' });

    expect(body).toMatchObject({ biography: null, practicePhone: null });
  });

  it("ignores the operator's fields", async () => {
    const { professional } = await startBookingScenario();
    const { name, registration, rqe } = professional.row;

    const { body } = await changeDetails(professional, { name: 'X', registration: 'X', rqe: '9' });

    expect(body).toMatchObject({ name, registration, rqe });
  });

  it.each([
    ['(81) 3222-1234', '+558132221234'],
    ['81 99123-4567', '+5581991234567'],
    ['0800 123 4567', '+558001234567'],
    ['3222-1234', undefined],
    ['(81) 3222-1234 / 3222-9999', undefined],
  ])('reads the phone %j as %s', async (practicePhone, expectedPhone) => {
    const { professional } = await startBookingScenario();

    expect((await changeDetails(professional, { practicePhone })).body.practicePhone).toBe(
      expectedPhone,
    );
  });

  it('gives a well-known health plan its usual spelling, once', async () => {
    const { professional } = await startBookingScenario();

    const { body } = await changeDetails(professional, {
      healthPlans: ['sul america saude', 'SULAMÉRICA', 'bradesco', 'Sassepe'],
    });

    expect(body.healthPlans).toEqual(['SulAmérica', 'Bradesco Saúde', 'Sassepe']);
  });

  it('rejects an account that is no professional', async () => {
    const user = createUser(await startTestServer());

    expect((await changeDetails(user, { feeCents: 100 })).status).toBe(403);
  });
});

describe('the health plan filter', () => {
  it.each([
    ['Sassepe', 'SASSEPE', 1],
    ['Bradesco Saúde', 'bradesco', 1],
    ['Unimed Recife', 'Unimed', 0],
    ['Amil', '%', 0],
  ])('finds a professional who accepts %j by %j %i times', async (accepted, healthPlan, count) => {
    const server = await startTestServer();
    await createAccepting(server, ['Cassi', accepted]);

    const path = `/professionals?healthPlan=${encodeURIComponent(healthPlan)}`;

    expect(await listItems(createUser(server), path)).toHaveLength(count);
  });
});

describe('GET /health-plans', () => {
  it('lists the most accepted nearby plans first, counting every spelling', async () => {
    const server = await startTestServer();
    await createAccepting(server, ['Sassepe', 'Unimed']);
    await createAccepting(server, ['SASSEPE']);
    await createAccepting(server, ['Amil'], { lat: RECIFE.lat - 5 });

    const plans = await listItems(createUser(server), '/health-plans');

    expect(plans.slice(0, 3)).toEqual([
      { name: expect.stringMatching(/sassepe/i), professionalCount: 2 },
      { name: 'Unimed', professionalCount: 1 },
      { name: 'Amil', professionalCount: 0 },
    ]);
  });
});
