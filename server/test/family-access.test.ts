import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { guardians } from '../src/accounts/users/guardians.tables.js';
import { createAnalysis } from './support/analyses.js';
import { GUARDIAN } from './support/auth.js';
import { bookSlot, createReview } from './support/booking.js';
import {
  createLinkedMinor,
  decideRequest,
  type Family,
  readBody,
  setControls,
  startFamily,
} from './support/family.js';
import { createKeyHeader, resolveWrite } from './support/idempotency.js';
import { listReadUrls, listWriteRequests } from './support/openapi-requests.js';
import { createUser, getBirthDateForAge, type TestUser } from './support/users.js';

const SECRET_TEXT = 'texto-do-adolescente';

const UUID = /[\da-f]{8}-[\da-f-]{27}/;

/** Every request of the OpenAPI file under `/family/`, addressed to the family's minor. */
function listFamilyRequests({ server, minor }: Family) {
  const reads = listReadUrls(server).map((url) => ({ method: 'get', url, body: undefined }));
  return [...reads, ...listWriteRequests(server)]
    .filter(({ url }) => url.startsWith('/family/'))
    .map((request) => ({ ...request, url: request.url.replace(UUID, minor.id) }));
}

async function listStatuses(family: Family, user: TestUser) {
  const statuses: number[] = [];
  for (const { method, url, body } of listFamilyRequests(family)) {
    statuses.push((await user.http[method](url).send(body)).status);
  }
  return statuses;
}

/** Replaces the guardian's account by another that has the record's phone. */
function createPhoneHolder({ server, guardian }: Family, options: object) {
  const { orm, connection } = server.database;
  connection.prepare('delete from users where id = ?').run(guardian.id);
  orm.update(guardians).set({ linkedAt: null }).where(eq(guardians.phone, guardian.phone)).run();
  return createUser(server, { phone: guardian.phone, ...options });
}

const OUTSIDERS: Record<string, (family: Family) => TestUser | Promise<TestUser>> = {
  'a stranger': ({ server }) => createUser(server),
  "another minor's guardian": ({ server }) => {
    const adult = createUser(server);
    createLinkedMinor(server, adult);
    return adult;
  },
  'the booked professional': ({ professional }) => professional,
  'the minor': ({ minor }) => minor,
  "an adult with the guardian's phone unverified": (family) =>
    createPhoneHolder(family, { phoneVerifiedAt: null }),
  "a minor with the guardian's phone": async (family) => {
    const sibling = createPhoneHolder(family, { birthDate: getBirthDateForAge(17) });
    await sibling.http.put('/guardian').send(GUARDIAN).expect(200);
    return sibling;
  },
  'a guardian who removed the link': async ({ guardian, minorPath }) => {
    await guardian.http.delete(`${minorPath}/link`).expect(204);
    return guardian;
  },
};

describe.each(Object.entries(OUTSIDERS))('%s', (_, getOutsider) => {
  it('gets 404 from every family route', async () => {
    const family = await startFamily();
    await bookSlot(family.minor, family.slot).expect(201);

    const statuses = await listStatuses(family, await getOutsider(family));

    expect(statuses.length).toBeGreaterThanOrEqual(9);
    expect(new Set(statuses)).toEqual(new Set([404]));
  });

  it('finds the minor in neither GET /family nor the export', async () => {
    const family = await startFamily();
    const outsider = await getOutsider(family);
    const paths = outsider === family.minor ? ['/family'] : ['/family', '/me/export'];

    const bodies = await Promise.all(paths.map((path) => readBody(outsider, path)));

    expect(JSON.stringify(bodies)).not.toContain(family.minor.id);
  });
});

it("does not decide another minor's request through one's own minor", async () => {
  const family = await startFamily();
  const otherFamily = await startFamily({}, family.server);
  const { body: request } = await bookSlot(otherFamily.minor, otherFamily.slot).expect(201);

  expect((await decideRequest(family, request)).status).toBe(404);
});

describe.each([14, 17])('the guardian of a minor of %i', (age) => {
  async function startWithPrivateData() {
    const family = await startFamily({ age });
    const { server, minor, professional, slot } = family;
    const analysis = createAnalysis(server, minor);
    await createReview(server, professional, minor, { text: SECRET_TEXT });
    const fields = { note: SECRET_TEXT, patientName: SECRET_TEXT, shareAnalysis: true };
    await bookSlot(minor, slot, fields).expect(201);
    const privatePattern = new RegExp(`${SECRET_TEXT}|${analysis.id}|severit|oiliness|"tone":\\d`);
    return { ...family, analysis, privatePattern };
  }

  it('reads no score or note from any GET route, the own export included', async () => {
    const { server, guardian, minor, analysis, privatePattern } = await startWithPrivateData();
    const urls = listReadUrls(server).map((url) =>
      url.startsWith('/family/') ? url.replace(UUID, minor.id) : url,
    );

    for (const url of [...urls, `/analysis/${analysis.id}`]) {
      const response = await guardian.http.get(url);
      if (response.ok) expect(response.text, url).not.toMatch(privatePattern);
    }
    expect(urls).toContain(`/family/minors/${minor.id}/appointments?`);
  });

  it('has no stored write response', async () => {
    const family = await startWithPrivateData();
    const responses = [];

    for (const { method, url, body } of listFamilyRequests(family)) {
      const keyHeader = createKeyHeader();
      if (method === 'get' || method === 'delete') continue;
      await family.guardian.http[method](url).set(keyHeader).send(body);
      responses.push((await resolveWrite(family.guardian, keyHeader)).response);
    }

    expect(new Set(responses)).toEqual(new Set([undefined]));
  });

  it('sees the professionals that the minor has booked', async () => {
    const { guardian, minorPath } = await startWithPrivateData();

    const { items } = await readBody(guardian, `${minorPath}/appointments?period=upcoming`);

    expect(items).toMatchObject([{ professional: { name: 'Dra. Helena Exemplo' } }]);
  });
});

describe('the history', () => {
  it('marks as new only what the other party did', async () => {
    const family = await startFamily({ age: 17 });
    await bookSlot(family.minor, family.slot).expect(201);
    await setControls(family, { dailyLimitMinutes: 45 }).expect(204);

    const [{ events }] = (await readBody(family.guardian, '/family')).minors;

    expect(events).toMatchObject([
      { kind: 'time_limit_set', minuteCount: 45, isNew: false },
      { kind: 'appointment_booked', professionalName: 'Dra. Helena Exemplo', isNew: true },
    ]);
  });

  it('does not mark a request as new', async () => {
    const { guardian, minor, slot } = await startFamily();
    await bookSlot(minor, slot).expect(201);

    const [{ events }] = (await readBody(guardian, '/family')).minors;

    expect(events).toMatchObject([{ kind: 'booking_requested', isNew: false }]);
  });

  it("lets the guardian mark only the guardian's news as seen", async () => {
    const family = await startFamily({ age: 17 });
    const { guardian, minor, minorPath } = family;
    await bookSlot(minor, family.slot).expect(201);
    await setControls(family, { dailyLimitMinutes: 45 }).expect(204);
    const ids = (await readBody(minor, '/supervision')).events.map(({ id }) => id);

    await guardian.http
      .post(`${minorPath}/seen-events`)
      .send({ ids: [...ids, randomUUID()] })
      .expect(204);

    expect((await readBody(guardian, '/family')).minors[0].events[1].isNew).toBe(false);
    expect((await readBody(minor, '/supervision')).events[0].isNew).toBe(true);
  });
});
