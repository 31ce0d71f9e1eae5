import { describe, expect, it } from 'vitest';
import { seedProfessionals } from '../dev/seed/seed-professionals.js';
import { TEST_LOGINS, type TestUserIds } from '../dev/test-logins.js';
import { listItems } from './support/booking.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

async function startSeededServer() {
  const server = await startTestServer();
  const patient = createUser(server);
  const professional = createUser(server, { phone: TEST_LOGINS.professional.phone });
  await seedProfessionals(server.app, {
    adultWithHistory: patient.id,
    newAdult: patient.id,
  } as TestUserIds);
  return { patient, professional };
}

describe('seedProfessionals', () => {
  it('gives the professional a started and a pending appointment', async () => {
    const { professional } = await startSeededServer();

    const appointments = await listItems(professional, '/me/listing/pending-visits');

    expect(appointments.slice(0, 2)).toMatchObject([
      { status: 'confirmed', hasStarted: true },
      { status: 'pending' },
    ]);
  });

  it('gives the professional a pending review', async () => {
    const { professional } = await startSeededServer();

    expect(await listItems(professional, '/me/listing/pending-reviews')).toHaveLength(1);
  });

  it('gives the patient a confirmed appointment as the next one', async () => {
    const { patient } = await startSeededServer();

    expect((await listItems(patient, '/appointments?period=upcoming'))[0].status).toBe('confirmed');
  });
});
