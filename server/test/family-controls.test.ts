import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';
import { createAnalysis, requestFakeAnalysis } from './support/analyses.js';
import { countRows } from './support/auth.js';
import { bookSlot, createAppointment } from './support/booking.js';
import { issueCode } from './support/clinic-codes.js';
import {
  createLinkedMinor,
  decideRequest,
  type Family,
  listEventKinds,
  listMinorIds,
  listTextsTo,
  readBody,
  setControls,
  startFamily,
} from './support/family.js';
import { listReadUrls } from './support/openapi-requests.js';
import { startWithRoutine } from './support/routines.js';
import { setCurrentTime } from './support/test-server.js';
import { createUser } from './support/users.js';

describe('store links', () => {
  /** The GET routes whose response to the minor holds a store's address. */
  async function listUrlsWithLinks(age: number, changes: object) {
    const { server, products } = await startWithRoutine();
    const family = await startFamily({ age }, server);
    const { minor } = family;
    createAnalysis(server, minor, { severities: { acne: 30 } });
    await minor.http.post('/routine/build').send({}).expect(200);
    await minor.http.put(`/me/favorites/${products.cleanser.id}`);
    await setControls(family, changes).expect(204);

    const urls = [];
    for (const url of listReadUrls(server)) {
      if ((await minor.http.get(url)).text.includes('loja.example.com')) urls.push(url);
    }
    return urls;
  }

  it.each([
    [15, {}],
    [17, { areStoreLinksAllowed: false }],
  ])('are in no response at age %i with the controls %j', async (age, changes) => {
    expect(await listUrlsWithLinks(age, changes)).toEqual([]);
  });

  it.each([
    [15, { areStoreLinksAllowed: true }],
    [17, {}],
  ])('are in the product and the shopping plan at age %i with %j', async (age, changes) => {
    expect(await listUrlsWithLinks(age, changes)).toEqual([
      expect.stringContaining('/products/'),
      '/routine/shopping-plan?',
    ]);
  });
});

describe('a change of the controls', () => {
  it('shows the minor the new controls and what changed', async () => {
    const family = await startFamily();

    await setControls(family, { areStoreLinksAllowed: true, dailyLimitMinutes: 45 }).expect(204);

    expect(await readBody(family.minor, '/supervision')).toMatchObject({
      controls: { needsApproval: true, areStoreLinksAllowed: true, dailyLimitMinutes: 45 },
      events: [{ kind: 'time_limit_set', minuteCount: 45 }, { kind: 'store_links_allowed' }],
    });
  });

  it('adds nothing to the history when it repeats the values in force', async () => {
    const family = await startFamily();

    await setControls(family, { areStoreLinksAllowed: false, nickname: 'Ju' }).expect(204);

    expect(await listEventKinds(family.minor)).toEqual([]);
  });

  it('leaves a sibling as it is', async () => {
    const family = await startFamily();
    const sibling = createLinkedMinor(family.server, family.guardian);

    await setControls(family, { dailyLimitMinutes: 45 }).expect(204);

    expect((await readBody(sibling, '/supervision')).controls.dailyLimitMinutes).toBeNull();
  });

  it.each([0, 4, 721, 1.5])('rejects a limit of %d minutes', async (dailyLimitMinutes) => {
    expect((await setControls(await startFamily(), { dailyLimitMinutes })).status).toBe(400);
  });
});

describe("the guardian's withdrawal of the analysis consent", () => {
  async function startWithdrawn() {
    const family = await startFamily();
    createAnalysis(family.server, family.minor);
    const { body: appointment } = await bookSlot(family.minor, family.slot, {
      shareAnalysis: true,
    });
    await decideRequest(family, appointment, { shareAnalysis: true }).expect(204);
    await setControls(family, { isAnalysisAllowed: false }).expect(204);
    return { ...family, appointment };
  }

  it('blocks a new analysis', async () => {
    const { minor } = await startWithdrawn();

    expect((await requestFakeAnalysis(minor)).body.errorCode).toBe('consent_required');
  });

  it("ends the professional's access", async () => {
    const { professional, appointment } = await startWithdrawn();

    const response = await professional.http.get(`/me/listing/visits/${appointment.id}/analysis`);

    expect(response.status).toBe(404);
  });

  it('cannot be undone by the minor', async () => {
    const { minor } = await startWithdrawn();

    expect((await minor.http.put('/me/analysis-consent')).body.errorCode).toBe('guardian_required');
  });

  it('blocks a clinic code, which stays unused', async () => {
    const family = await startWithdrawn();
    const { phone, birthDate } = family.minor;
    const code = issueCode(family.server, { phone, birthDate });
    const redeemCode = () => family.minor.http.post('/me/clinic-code').send({ code });

    await redeemCode().expect(403);
    await setControls(family, { isAnalysisAllowed: true }).expect(204);

    expect((await redeemCode()).ok).toBe(true);
  });

  it('leaves the consent to the minor once the guardian allows it again', async () => {
    const family = await startWithdrawn();

    await setControls(family, { isAnalysisAllowed: true }).expect(204);

    expect((await readBody(family.minor, '/me')).analysisConsentAt).toBeNull();
    await family.minor.http.put('/me/analysis-consent').expect(200);
  });
});

describe("the guardian's export", () => {
  const announceExport = ({ guardian, minorPath }: Family) =>
    guardian.http.post(`${minorPath}/export`).expect(204);

  it("holds the minor's analyses", async () => {
    const family = await startFamily();
    const analysis = createAnalysis(family.server, family.minor);
    await announceExport(family);

    const file = await readBody(family.guardian, `${family.minorPath}/export`);

    expect(file).toMatchObject({ user: { id: family.minor.id }, analyses: [{ id: analysis.id }] });
  });

  it('notifies the minor once, by SMS and in the app', async () => {
    const family = await startFamily();

    await announceExport(family);
    await announceExport(family);

    expect(await readBody(family.minor, '/supervision')).toMatchObject({
      lastExportAt: expect.any(String),
      events: [{ kind: 'data_exported', isNew: true }],
    });
    expect(await listTextsTo(family.server, family.minor)).toEqual([
      expect.stringContaining('baixou uma copia'),
    ]);
  });

  it('cannot be downloaded without the notice', async () => {
    const { guardian, minorPath } = await startFamily();

    const response = await guardian.http.get(`${minorPath}/export`);

    expect(response.body.errorCode).toBe('export_not_announced');
  });

  it('needs a new notice after 10 minutes', async () => {
    const family = await startFamily();
    await announceExport(family);

    setCurrentTime(addMinutes(new Date(), 10));

    expect((await family.guardian.http.get(`${family.minorPath}/export`)).status).toBe(409);
  });
});

describe.each([
  [
    'the guardian',
    ({ guardian, minorPath }: Family) => guardian.http.delete(`${minorPath}/account`),
  ],
  ['the minor', ({ minor }: Family) => minor.http.delete('/me')],
])("after %s deletes the minor's account", (actor, deleteAccount) => {
  async function startDeleted() {
    const family = await startFamily();
    const { body: request } = await bookSlot(family.minor, family.slot).expect(201);
    await setControls(family, { dailyLimitMinutes: 30 }).expect(204);
    await family.minor.http
      .post('/supervision/usage')
      .send({ epochMinutes: [Math.floor(Date.now() / 60_000)] });
    await deleteAccount(family).expect(204);
    return { ...family, request };
  }

  it('no record of the supervision remains', async () => {
    const { server, guardian } = await startDeleted();

    const tables = ['guardians', 'usage_days', 'family_events', 'appointments'];

    expect(tables.map((table) => countRows(server, table))).toEqual([0, 0, 0, 0]);
    expect((await readBody(guardian, '/me')).hasFamily).toBe(false);
  });

  it('no control, decision or export works', async () => {
    const family = await startDeleted();

    await setControls(family, { areStoreLinksAllowed: true }).expect(404);
    await decideRequest(family, family.request).expect(404);
    await family.guardian.http.post(`${family.minorPath}/export`).expect(404);
  });

  it('the held slot is free', async () => {
    const { server, slot } = await startDeleted();

    expect((await bookSlot(createUser(server), slot)).status).toBe(201);
  });

  it('only the other party gets an SMS about it', async () => {
    const { server, guardian, minor } = await startDeleted();
    const isNotified = async (user) =>
      (await listTextsTo(server, user)).some((text) => text.includes('excluiu'));

    expect([await isNotified(minor), await isNotified(guardian)]).toEqual([
      actor === 'the guardian',
      actor === 'the minor',
    ]);
  });
});

describe("after the guardian deletes the guardian's own account", () => {
  async function startDeleted(age: number) {
    const family = await startFamily({ age });
    const { server, minor, professional } = family;
    createAnalysis(server, minor);
    const appointment = createAppointment(server, professional, minor, 'confirmed');
    await setControls(family, { dailyLimitMinutes: 30, areStoreLinksAllowed: age < 16 }).expect(
      204,
    );
    await family.guardian.http.delete('/me').expect(204);
    return { ...family, appointment };
  }

  it.each([14, 17])('a minor of %i is pending, notified, and keeps all data', async (age) => {
    const { server, minor } = await startDeleted(age);

    expect(await readBody(minor, '/me/export')).toMatchObject({
      user: { status: 'pending_guardian' },
      guardian: null,
      analyses: [{}],
      appointments: [{ status: 'confirmed' }],
    });
    expect(await listTextsTo(server, minor)).toEqual([expect.stringContaining('indique um')]);
  });

  it.each([
    [14, { needsApproval: true, areStoreLinksAllowed: false, dailyLimitMinutes: null }],
    [17, { needsApproval: false, areStoreLinksAllowed: true, dailyLimitMinutes: null }],
  ])("the controls at age %i return to that age's defaults", async (age, controls) => {
    const { minor } = await startDeleted(age);

    expect((await readBody(minor, '/supervision')).controls).toMatchObject(controls);
  });

  it("the professional gets no phone, and never the minor's", async () => {
    const { professional, appointment } = await startDeleted(14);

    const visit = await readBody(professional, `/me/listing/visits/${appointment.id}`);

    expect(visit).toMatchObject({ patientPhone: null, minor: { age: 14, guardianName: null } });
  });

  it('a new guardian can take over', async () => {
    const { server, minor } = await startDeleted(14);
    const newGuardian = createUser(server);
    const { phone } = newGuardian;

    await minor.http.put('/guardian').send({ name: 'Paulo', phone, acknowledged: true });
    await minor.http.post('/guardian/confirm').send({ code: server.smsSender.getLastCode(phone) });

    expect(await listMinorIds(newGuardian)).toEqual([minor.id]);
  });
});
