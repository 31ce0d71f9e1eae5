import { SchedulerRegistry } from '@nestjs/schedule';
import { addDays } from 'date-fns';
import { expect, it } from 'vitest';
import { seedDatabase } from '../dev/seed/seed-database.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/test-logins.js';
import { listReadUrls } from './support/openapi-requests.js';
import { setCurrentTime, startTestServer, type TestServer } from './support/test-server.js';

function countChangedRows({ database }: TestServer) {
  return database.connection.prepare('select total_changes()').pluck().get();
}

it.each(['adultWithHistory', 'professional'] as const)(
  'writes nothing on any GET route for the %s login',
  async (login) => {
    const server = await startTestServer();
    await seedDatabase(server.app);
    const credentials = { phone: TEST_LOGINS[login].phone, password: TEST_PASSWORD };
    const { token } = (await server.http.post('/auth/login').send(credentials).expect(200)).body;
    // Every routine and every pending appointment is now out of date, and no job updates them.
    const scheduler = server.app.get(SchedulerRegistry);
    for (const name of scheduler.getIntervals()) scheduler.deleteInterval(name);
    server.database.connection.exec(
      'update products set retired_at = 1 where id in (select product_id from routine_steps)',
    );
    setCurrentTime(addDays(new Date(), 10));
    const initialCount = countChangedRows(server);

    const statuses = new Set<number>();
    for (const url of listReadUrls(server)) {
      statuses.add((await server.http.get(url).auth(token, { type: 'bearer' })).status);
    }

    expect([200, 403, 404]).toEqual(expect.arrayContaining([...statuses]));
    expect(countChangedRows(server)).toBe(initialCount);
  },
);
