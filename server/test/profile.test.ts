import { EventEmitter2 } from '@nestjs/event-emitter';
import { describe, expect, it } from 'vitest';
import { ANALYSIS_CONSENT_REVOKED, PROFILE_UPDATED } from '../src/accounts/users/users.events.js';
import { setCurrentTime, startTestServer, type TestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

function saveProfile(user: TestUser, fields: object = {}) {
  return user.http
    .put('/me/profile')
    .send({ budget: 'low', city: 'Curitiba, PR', sensitivities: [], ...fields });
}

function recordEvents(server: TestServer, eventName: string): string[] {
  const userIds: string[] = [];
  server.app.get(EventEmitter2).on(eventName, (userId: string) => userIds.push(userId));
  return userIds;
}

describe('GET /me', () => {
  it('omits the password hash', async () => {
    const user = createUser(await startTestServer(), { passwordHash: 'secret-hash' });

    const response = await user.http.get('/me').expect(200);

    expect(response.text).not.toContain('secret-hash');
  });
});

describe('PUT /me/profile', () => {
  it('creates a profile from the required fields', async () => {
    const user = createUser(await startTestServer(), { profile: null });

    await saveProfile(user, { city: 'curitiba, pr', sensitivities: ['fragrance'] });

    expect((await user.http.get('/me')).body.profile).toEqual({
      budget: 'low',
      city: 'Curitiba, PR',
      lat: expect.closeTo(-25.4, 1),
      lng: expect.closeTo(-49.3, 1),
      climate: 'cold',
      sex: null,
      sensitivities: ['fragrance'],
      isPregnantOrBreastfeeding: false,
      toneOverride: null,
      skinTypeOverride: null,
      skinAnswers: null,
      goals: [],
      concernAnswers: {},
    });
  });

  it.each([
    { climate: 'dry' },
    { sex: 'female' },
    { isPregnantOrBreastfeeding: true },
    { toneOverride: 5 },
    { skinTypeOverride: 'sensitive' },
  ])('saves the optional field %j', async (fields) => {
    const user = createUser(await startTestServer());

    const response = await saveProfile(user, fields);

    expect(response.body.profile).toMatchObject(fields);
  });

  it('clears the coordinates when the city is null', async () => {
    const user = createUser(await startTestServer());

    const response = await saveProfile(user, { city: null });

    expect(response.body.profile).toMatchObject({ city: null, lat: null, lng: null });
  });

  it('defaults the climate to temperate without a city', async () => {
    const user = createUser(await startTestServer());

    const response = await saveProfile(user, { city: null });

    expect(response.body.profile.climate).toBe('temperate');
  });

  it('stores a repeated sensitivity once', async () => {
    const user = createUser(await startTestServer());

    const response = await saveProfile(user, { sensitivities: ['lanolin', 'lanolin'] });

    expect(response.body.profile.sensitivities).toEqual(['lanolin']);
  });

  it('rejects an unknown city', async () => {
    const user = createUser(await startTestServer());

    const response = await saveProfile(user, { city: 'Atlântida, XX' });

    expect(response.body).toMatchObject({ statusCode: 422, errorCode: 'unknown_city' });
  });

  it.each([
    ['budget', 'free'],
    ['sensitivities', ['gluten']],
    ['toneOverride', 7],
    ['climate', null],
    ['city', undefined],
  ])('names the field when %s is %j', async (field, value) => {
    const user = createUser(await startTestServer());

    const response = await saveProfile(user, { [field]: value });

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining(field),
    });
  });

  it('rejects the pregnancy answer from a minor', async () => {
    const user = createUser(await startTestServer(), { age: 17, hasConfirmedGuardian: true });

    const response = await saveProfile(user, { isPregnantOrBreastfeeding: true });

    expect(response.status).toBe(400);
  });

  it("leaves another user's profile unchanged when the body names that user", async () => {
    const server = await startTestServer();
    const otherUser = createUser(server, { profile: { budget: 'high' } });

    await saveProfile(createUser(server), { budget: 'low', userId: otherUser.id }).expect(200);

    expect((await otherUser.http.get('/me')).body.profile.budget).toBe('high');
  });

  it('emits PROFILE_UPDATED', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    const userIds = recordEvents(server, PROFILE_UPDATED);

    await saveProfile(user);

    expect(userIds).toEqual([user.id]);
  });

  it('keeps the previous profile when a listener throws', async () => {
    const server = await startTestServer();
    const user = createUser(server, { profile: { budget: 'high' } });
    server.app.get(EventEmitter2).on(PROFILE_UPDATED, () => {
      throw new Error('Listener failure.');
    });

    await saveProfile(user, { budget: 'low' }).expect(500);

    expect((await user.http.get('/me')).body.profile.budget).toBe('high');
  });
});

describe('PUT /me/language', () => {
  it('stores the language', async () => {
    const user = createUser(await startTestServer());

    await user.http.put('/me/language').send({ language: 'en' });

    expect((await user.http.get('/me')).body.language).toBe('en');
  });

  it('rejects an unsupported language', async () => {
    const user = createUser(await startTestServer());

    const response = await user.http.put('/me/language').send({ language: 'es' });

    expect(response.status).toBe(400);
  });
});

describe('PUT /me/time-zone', () => {
  it('stores the canonical name', async () => {
    const user = createUser(await startTestServer());

    await user.http.put('/me/time-zone').send({ timeZone: 'america/manaus' }).expect(200);

    expect((await user.http.get('/me')).body.timeZone).toBe('America/Manaus');
  });

  it.each(['America/Atlantis', 'Brasília', ''])('rejects "%s"', async (timeZone) => {
    const user = createUser(await startTestServer());

    const response = await user.http.put('/me/time-zone').send({ timeZone });

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_request' });
  });
});

describe('analysis consent', () => {
  const withoutConsent = { analysisConsentAt: null, analysisConsentVersion: null };

  it('stores the time and the text version', async () => {
    setCurrentTime('2027-02-01T12:00:00.000Z');
    const user = createUser(await startTestServer(), withoutConsent);

    await user.http.put('/me/analysis-consent');

    expect((await user.http.get('/me/export')).body.user).toMatchObject({
      analysisConsentAt: '2027-02-01T12:00:00.000Z',
      analysisConsentVersion: '1',
    });
  });

  it('keeps the first time when the consent is given again', async () => {
    const analysisConsentAt = '2026-12-01T12:00:00.000Z';
    const user = createUser(await startTestServer(), { analysisConsentAt });

    const response = await user.http.put('/me/analysis-consent');

    expect(response.body.analysisConsentAt).toBe(analysisConsentAt);
  });

  it('is cleared by a revocation', async () => {
    const user = createUser(await startTestServer());

    await user.http.delete('/me/analysis-consent');

    expect((await user.http.get('/me')).body.analysisConsentAt).toBeNull();
  });

  it("survives another user's revocation", async () => {
    const server = await startTestServer();
    const user = createUser(server);

    await createUser(server).http.delete('/me/analysis-consent').expect(200);

    expect((await user.http.get('/me')).body.analysisConsentAt).toBe(user.analysisConsentAt);
  });

  it('emits ANALYSIS_CONSENT_REVOKED on a revocation', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    const userIds = recordEvents(server, ANALYSIS_CONSENT_REVOKED);

    await user.http.delete('/me/analysis-consent');

    expect(userIds).toEqual([user.id]);
  });
});
