import { describe, expect, it } from 'vitest';
import { seedDatabase } from '../dev/seed/seed-database.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/test-logins.js';
import {
  createMalformedRequests,
  findRecordIds,
  operationsWithInput,
} from './support/openapi-requests.js';
import { startTestServer, type TestServer } from './support/test-server.js';

const encodeCursor = (sortKey: unknown) =>
  Buffer.from(JSON.stringify(sortKey)).toString('base64url');

const WRONG_TYPES = [undefined, null, true, [], [[]], {}, { toString: 1 }];
const NUMBERS = [-1, 0, 1.5, 2 ** 53, 1e308, 'NaN', 'Infinity'];
const TEXTS = ['', ' ', '\u0000', '\ud800', '🧴', 'a'.repeat(5000), `"'(*%_\\ OR`, '__proto__'];
const TIMES = ['2027-02-30', '0000-01-01', '9999-12-31', '9999-12-31T23:59:59.999Z', '24:00'];
const CURSORS = [[], ['x', 'x'], [-1], [1e308, 'x'], [-1, -1, -1]].map(encodeCursor);
const MALFORMED_VALUES = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...TEXTS,
  ...TIMES,
  ...CURSORS,
  'constructor',
  '00:00',
];

async function findServerErrors(server: TestServer, token: string) {
  const serverErrors = [];
  for (const operation of operationsWithInput) {
    const recordIds = findRecordIds(server, operation.path);
    for (const value of MALFORMED_VALUES) {
      for (const { field, url, body } of createMalformedRequests(operation, value, recordIds)) {
        // Without this, the limits on wrong codes and passwords would reject most requests.
        server.database.connection.exec('delete from attempts');
        const response = await fetch(`${server.url}${url}`, {
          method: operation.method.toUpperCase(),
          headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
        });
        await response.arrayBuffer();
        // A 401 would mean that the remaining requests no longer reach their handlers.
        if (response.status >= 500 || response.status === 401) {
          serverErrors.push(
            `${operation.method} ${operation.path} ${field}=${JSON.stringify(value)}`,
          );
        }
      }
    }
  }
  return serverErrors;
}

describe('malformed values in every field of the OpenAPI file', () => {
  it.each(['adultWithHistory', 'professional', 'pendingMinor'] as const)(
    'cause no server error for the %s login',
    async (login) => {
      const server = await startTestServer();
      await seedDatabase(server.app);
      const credentials = { phone: TEST_LOGINS[login].phone, password: TEST_PASSWORD };
      const { token } = (await server.http.post('/auth/login').send(credentials)).body;

      expect(await findServerErrors(server, token)).toEqual([]);
    },
    600_000,
  );
});
