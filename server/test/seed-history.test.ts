import { describe, expect, it } from 'vitest';
import { seedDatabase } from '../dev/seed/seed-database.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/test-logins.js';
import type { AdherenceDay } from '../src/routines/step-logs.schema.js';
import { startTestServer } from './support/test-server.js';

async function getSeededResource(path: string) {
  const { app, http } = await startTestServer();
  await seedDatabase(app);
  const credentials = { phone: TEST_LOGINS.adultWithHistory.phone, password: TEST_PASSWORD };
  const { token } = (await http.post('/auth/login').send(credentials)).body;
  return (await http.get(path).auth(token, { type: 'bearer' })).body;
}

describe('seedHistory', () => {
  it('leaves a routine update unseen', async () => {
    expect((await getSeededResource('/routine')).hasUnseenUpdate).toBe(true);
  });

  it('logs steps on most days of three months', async () => {
    const days: AdherenceDay[] = (await getSeededResource('/steplogs/adherence')).days;

    expect(days.filter((day) => day.doneStepCount > 0).length).toBeGreaterThan(80);
  });
});
