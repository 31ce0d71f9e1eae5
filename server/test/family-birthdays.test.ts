import { describe, expect, it } from 'vitest';
import { BirthDateService } from '../src/accounts/supervision/birth-date.service.js';
import { createAnalysis } from './support/analyses.js';
import { countRows, GUARDIAN, isTextStored, requestSignUp } from './support/auth.js';
import {
  bookSlot,
  createAppointment,
  createProfessional,
  createSlot,
  listItems,
} from './support/booking.js';
import {
  BIRTHDAY,
  BIRTHDAY_EVE,
  decideRequest,
  type Family,
  listMinorIds,
  listTextsTo,
  readBody,
  runJob,
  setControls,
  startFamily,
  startFamilyBeforeBirthday,
} from './support/family.js';
import { createProduct } from './support/products.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser, getBirthDateForAge, type TestUser } from './support/users.js';

async function hasStoreLink({ server, minor }: Family) {
  const { offers } = await readBody(minor, `/products/${createProduct(server).id}`);
  return offers[0].url !== null;
}

/** Each uses one control, and returns whether it had its effect. */
const CONTROLS: Record<string, (family: Family) => Promise<boolean>> = {
  isVisible: async ({ guardian }) => (await listMinorIds(guardian)).length === 1,
  approvesBookings: async ({ minor, slot }) =>
    (await bookSlot(minor, slot)).body.status === 'awaiting_guardian',
  hearsOfBookings: async ({ server, guardian, minor, slot }) => {
    await bookSlot(minor, slot).expect(201);
    return (await listTextsTo(server, guardian)).length === 1;
  },
  approvesSharing: async ({ server, professional, minor }) => {
    createAnalysis(server, minor);
    const { id } = createAppointment(server, professional, minor, 'confirmed');
    const response = minor.http.patch(`/appointments/${id}/details`).send({ shareAnalysis: true });
    return !(await response.expect(200)).body.shareAnalysis;
  },
  hasNoLinksByDefault: async (family) => !(await hasStoreLink(family)),
  switchesLinksOff: async (family) => {
    await setControls(family, { areStoreLinksAllowed: false });
    return !(await hasStoreLink(family));
  },
  setsLimit: async (family) => {
    await setControls(family, { dailyLimitMinutes: 30 });
    return (await readBody(family.minor, '/supervision')).controls.dailyLimitMinutes === 30;
  },
  withdrawsConsent: async (family) => {
    await setControls(family, { isAnalysisAllowed: false });
    return (await readBody(family.minor, '/me')).analysisConsentAt === null;
  },
  exports: async ({ guardian, minorPath }) => {
    await guardian.http.post(`${minorPath}/export`);
    return (await guardian.http.get(`${minorPath}/export`)).ok;
  },
  deletes: async ({ guardian, minor, minorPath }) => {
    await guardian.http.delete(`${minorPath}/account`);
    return (await minor.http.get('/me')).status === 401;
  },
  limitsSpecialties: async ({ server, minor }) => {
    const { row } = createProfessional(server, { specialty: 'plastic_surgery' });
    return (await bookSlot(minor, createSlot(server, row))).status === 403;
  },
  replacesPhone: async ({ server, professional, minor }) => {
    const { id } = createAppointment(server, professional, minor, 'confirmed');
    return (await readBody(professional, `/me/listing/visits/${id}`)).patientPhone !== minor.phone;
  },
};

const UNDER_16 = Object.keys(CONTROLS);
const UNDER_18 = [
  'isVisible',
  'hearsOfBookings',
  'switchesLinksOff',
  'setsLimit',
  'limitsSpecialties',
  'replacesPhone',
];

describe('the controls that have an effect', () => {
  it.each([
    ['on the 13th birthday', 13, BIRTHDAY, UNDER_16],
    ['on the eve of the 16th', 16, BIRTHDAY_EVE, UNDER_16],
    ['on the 16th birthday', 16, BIRTHDAY, UNDER_18],
    ['on the eve of the 18th', 18, BIRTHDAY_EVE, UNDER_18],
    ['on the 18th birthday', 18, BIRTHDAY, []],
  ])('%s', async (_, age, now, expected) => {
    setCurrentTime(now);
    const server = await startTestServer();
    const effectiveControls = [];

    for (const [name, useControl] of Object.entries(CONTROLS)) {
      const family = await startFamily({ birthDate: `${2027 - age}-03-20` }, server);
      if (await useControl(family)) effectiveControls.push(name);
    }

    expect(effectiveControls).toEqual(expected);
  });
});

describe('the 13th birthday', () => {
  it.each([
    [BIRTHDAY_EVE, 422],
    [BIRTHDAY, 200],
  ])('gives a sign-up at %s the status %i', async (now, status) => {
    setCurrentTime(now);
    const server = await startTestServer();

    const response = await requestSignUp(server, { birthDate: '2014-03-20', guardian: GUARDIAN });

    expect(response.status).toBe(status);
  });
});

describe('the 16th birthday', () => {
  it("keeps the guardian's limit and store links, and ends the block on analyses", async () => {
    const family = await startFamilyBeforeBirthday(16);
    const kept = { areStoreLinksAllowed: false, dailyLimitMinutes: 30 };
    await setControls(family, { ...kept, isAnalysisAllowed: false }).expect(204);

    setCurrentTime(BIRTHDAY);

    expect((await readBody(family.minor, '/supervision')).controls).toMatchObject(kept);
    await family.minor.http.put('/me/analysis-consent').expect(200);
  });

  it('passes an open request on to the professional', async () => {
    const family = await startFamilyBeforeBirthday(16);
    const { body: request } = await bookSlot(family.minor, family.slot).expect(201);
    setCurrentTime(BIRTHDAY);

    await decideRequest(family, request, { isApproved: false }).expect(403);
    runJob(family.server, 'releaseOutgrownRequests');

    const tasks = await listItems(family.professional, '/me/listing/pending-visits');
    expect(tasks).toMatchObject([{ id: request.id, status: 'pending' }]);
  });

  it('ends an export that was announced before it', async () => {
    const { guardian, minorPath } = await startFamilyBeforeBirthday(16);
    await guardian.http.post(`${minorPath}/export`).expect(204);

    setCurrentTime(BIRTHDAY);

    expect((await guardian.http.get(`${minorPath}/export`)).body.errorCode).toBe('minor_decides');
  });
});

describe('the 18th birthday', () => {
  async function startSupervised() {
    const family = await startFamilyBeforeBirthday(18);
    await setControls(family, { areStoreLinksAllowed: false, dailyLimitMinutes: 5 }).expect(204);
    await family.minor.http
      .post('/supervision/usage')
      .send({ epochMinutes: [Date.now() / 60_000] });
    return family;
  }

  it('ends the controls and hides the guardian before any job', async () => {
    const family = await startSupervised();

    setCurrentTime(BIRTHDAY);

    expect(await hasStoreLink(family)).toBe(true);
    expect((await readBody(family.minor, '/me')).guardian).toBeNull();
    expect((await readBody(family.guardian, '/me')).hasFamily).toBe(false);
  });

  it.each([
    [BIRTHDAY_EVE, 1],
    [BIRTHDAY, 0],
  ])("at %s leaves %i rows of the guardian's details after the job", async (now, rowCount) => {
    const { server } = await startSupervised();
    setCurrentTime(now);

    runJob(server, 'eraseSupervisionOfAdults');

    expect([countRows(server, 'guardians'), countRows(server, 'usage_days')]).toEqual([
      rowCount,
      rowCount,
    ]);
    expect(isTextStored(server, 'Marta Souza')).toBe(rowCount === 1);
  });
});

describe('a corrected birth date', () => {
  const correctAge = ({ app }: Family['server'], user: TestUser, age: number) =>
    app.get(BirthDateService).correctBirthDate(user.id, getBirthDateForAge(age));

  it("makes an adult a pending minor, without an adult's answers", async () => {
    const server = await startTestServer();
    const profile = { isPregnantOrBreastfeeding: true, goals: ['wrinkles', 'acne'] };

    const account = correctAge(server, createUser(server, { profile }), 15);

    expect(account).toMatchObject({
      status: 'pending_guardian',
      profile: { isPregnantOrBreastfeeding: false, goals: ['acne'] },
    });
  });

  it("needs the guardian's code when an acknowledged 17 becomes 15", async () => {
    const server = await startTestServer();
    const minor = createUser(server, { age: 17 });
    await minor.http.put('/guardian').send(GUARDIAN).expect(200);

    expect(correctAge(server, minor, 15).status).toBe('pending_guardian');
  });

  it('erases the link of a minor who is an adult', async () => {
    const { server, minor } = await startFamily();

    correctAge(server, minor, 19);

    expect(countRows(server, 'guardians')).toBe(0);
  });

  it('removes a guardian who is a minor from every link', async () => {
    const { server, guardian, minor } = await startFamily();

    correctAge(server, guardian, 16);

    expect((await readBody(minor, '/me')).status).toBe('pending_guardian');
  });

  it('is rejected under 13, and under 18 for a professional', async () => {
    const { server, minor, professional } = await startFamily();

    expect(() => correctAge(server, minor, 12)).toThrow('the minimum age is 13');
    expect(() => correctAge(server, professional, 17)).toThrow('a professional must be 18');
  });
});
