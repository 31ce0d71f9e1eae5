import { EventEmitter2 } from '@nestjs/event-emitter';
import { describe, expect, it, vi } from 'vitest';
import { ANALYSIS_CREATED, ANALYSIS_DELETED } from '../src/analysis/analysis.events.js';
import { analyses } from '../src/analysis/analysis.tables.js';
import { RETAKE_REASONS } from '../src/skin-model/skin-model.js';
import { createAnalysis, listAnalysisIds, requestFakeAnalysis } from './support/analyses.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

describe('POST /analysis', () => {
  it('returns the measurements with the top concerns', async () => {
    const user = createUser(await startTestServer());

    const response = await requestFakeAnalysis(user, 'combination');

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      source: 'app',
      modelVersion: 'fake',
      skinType: 'combination',
      tone: 4,
      texture: 72,
      oiliness: 58,
      concerns: [
        { key: 'acne', severity: 46, level: 'moderate' },
        { key: 'pores', severity: 31, level: 'mild' },
        { key: 'dark_circles', confidence: 'high', zones: [{ zone: 'under_eye', intensity: 27 }] },
      ],
    });
  });

  it('returns all seven severities', async () => {
    const user = createUser(await startTestServer());

    const response = await requestFakeAnalysis(user);

    expect(response.body.severities).toEqual({
      acne: 46,
      spots: 12,
      redness: 9,
      wrinkles: 6,
      pores: 31,
      dehydration: 10,
      dark_circles: 27,
    });
  });

  it.each(RETAKE_REASONS)('returns 422 %s and saves nothing', async (reason) => {
    const user = createUser(await startTestServer());

    const response = await requestFakeAnalysis(user, reason);

    expect(response.body).toMatchObject({ statusCode: 422, errorCode: reason });
    expect(await listAnalysisIds(user)).toEqual([]);
  });

  it('rejects a user without the analysis consent', async () => {
    const user = createUser(await startTestServer(), { analysisConsentAt: null });

    const response = await requestFakeAnalysis(user);

    expect(response.body).toMatchObject({ statusCode: 403, errorCode: 'consent_required' });
  });

  it('rejects a minor whose guardian has not confirmed', async () => {
    const user = createUser(await startTestServer(), { age: 14 });

    const response = await requestFakeAnalysis(user);

    expect(response.body).toMatchObject({ statusCode: 403, errorCode: 'guardian_required' });
  });

  it('limits the analyses per hour of one account only', async () => {
    const server = await startTestServer({ environment: { ANALYSES_PER_HOUR: '1' } });
    const user = createUser(server);
    await requestFakeAnalysis(user);

    const response = await requestFakeAnalysis(user);
    const otherResponse = await requestFakeAnalysis(createUser(server));

    expect([response.status, otherResponse.status]).toEqual([429, 201]);
  });

  it('saves nothing when a listener of the event throws', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    server.app.get(EventEmitter2).on(ANALYSIS_CREATED, () => {
      throw new Error('Injected failure.');
    });

    await requestFakeAnalysis(user).expect(500);

    expect(await listAnalysisIds(user)).toEqual([]);
  });
});

describe('GET /analysis/:id', () => {
  it.each([
    ['pt-BR', /Ácido salicílico/],
    ['en-US', /Salicylic acid/],
  ])('renders the advice for the language %s', async (language, expectedAdvice) => {
    const server = await startTestServer();
    const user = createUser(server);
    const { id } = createAnalysis(server, user, { severities: { acne: 50 } });

    const response = await user.http.get(`/analysis/${id}`).set('Accept-Language', language);

    expect(response.body.concerns[0].advice).toMatch(expectedAdvice);
  });

  it('removes retinol from earlier advice once the user is pregnant', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    const { id } = createAnalysis(server, user, { severities: { wrinkles: 50 } });
    const profile = { budget: 'mid', city: 'Recife, PE', sensitivities: [] };
    await user.http
      .put('/me/profile')
      .send({ ...profile, isPregnantOrBreastfeeding: true })
      .expect(200);

    const response = await user.http.get(`/analysis/${id}`).expect(200);

    expect(response.body.concerns[0].advice).not.toMatch(/retinol/i);
  });

  it('never advises retinol together with salicylic acid', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    const { id } = createAnalysis(server, user, { severities: { acne: 60, wrinkles: 50 } });

    const response = await user.http.get(`/analysis/${id}`);

    expect(response.text).toMatch(/salicílico/);
    expect(response.text).not.toMatch(/retinol/i);
  });

  it('returns no wrinkles concern or severity for a minor', async () => {
    const server = await startTestServer();
    const user = createUser(server, { age: 17, hasConfirmedGuardian: true });
    const { id } = createAnalysis(server, user, { severities: { wrinkles: 80 } });

    const response = await user.http.get(`/analysis/${id}`);

    expect(response.body).toMatchObject({ concerns: [], severities: { wrinkles: null } });
  });

  it('returns 404 for the analysis of another user', async () => {
    const server = await startTestServer();
    const { id } = createAnalysis(server, createUser(server));

    const response = await createUser(server).http.get(`/analysis/${id}`);

    expect(response.body).toMatchObject({ statusCode: 404, errorCode: 'not_found' });
  });
});

describe('GET /analysis', () => {
  it('lists only the analyses of the user, newest first', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    const newer = createAnalysis(server, user, { createdAt: '2026-03-02T12:00:00.000Z' });
    const older = createAnalysis(server, user, { createdAt: '2026-03-01T12:00:00.000Z' });
    createAnalysis(server, createUser(server));

    expect(await listAnalysisIds(user)).toEqual([newer.id, older.id]);
  });

  it('pages through analyses that share a timestamp', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    const createdAt = '2026-03-01T12:00:00.000Z';
    const ids = [1, 2, 3].map(() => createAnalysis(server, user, { createdAt }).id);

    const first = await user.http.get('/analysis').query({ limit: 2 });
    const second = await user.http.get('/analysis').query({ cursor: first.body.nextCursor });

    expect(first.body.items).toMatchObject([{ id: ids[2] }, { id: ids[1] }]);
    expect(second.body).toMatchObject({ items: [{ id: ids[0] }], nextCursor: null });
  });
});

describe('DELETE /analysis/:id', () => {
  it('deletes that analysis only', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    const [deleted, kept] = [createAnalysis(server, user), createAnalysis(server, user)];

    await user.http.delete(`/analysis/${deleted.id}`).expect(204);

    expect(await listAnalysisIds(user)).toEqual([kept.id]);
  });

  it('emits the event with the id of the user', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    const listener = vi.fn();
    server.app.get(EventEmitter2).on(ANALYSIS_DELETED, listener);

    await user.http.delete(`/analysis/${createAnalysis(server, user).id}`);

    expect(listener).toHaveBeenCalledExactlyOnceWith(user.id);
  });

  it('keeps the analysis of another user', async () => {
    const server = await startTestServer();
    const owner = createUser(server);
    const { id } = createAnalysis(server, owner);

    await createUser(server).http.delete(`/analysis/${id}`).expect(404);

    expect(await listAnalysisIds(owner)).toEqual([id]);
  });
});

describe('DELETE /analysis', () => {
  it('deletes every analysis of the user, and no other', async () => {
    const server = await startTestServer();
    const user = createUser(server, { analysisConsentAt: null });
    createAnalysis(server, user);
    createAnalysis(server, user);
    const otherAnalysis = createAnalysis(server, createUser(server));

    await user.http.delete('/analysis').expect(204);

    expect(server.database.orm.select().from(analyses).all()).toEqual([otherAnalysis]);
  });
});

describe('analyses in data rights', () => {
  it('exports the stored analyses of the user', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    const analysis = createAnalysis(server, user);
    createAnalysis(server, createUser(server));

    const response = await user.http.get('/me/export').expect(200);

    expect(response.body.analyses).toEqual([analysis]);
  });

  it('deletes the analyses with the account', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    createAnalysis(server, user);

    await user.http.delete('/me').expect(204);

    expect(server.database.orm.select().from(analyses).all()).toEqual([]);
  });
});
