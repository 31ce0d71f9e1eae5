import { describe, expect, it } from 'vitest';
import { createFakeReading } from '../dev/fake-skin-model.js';
import { fillHiddenConcerns } from '../src/analysis/hidden-concerns.js';
import { createAnalysis, listAnalysisIds, requestFakeAnalysis } from './support/analyses.js';
import { EchoSkinModel, uploadReading } from './support/readings.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

function refineAnalysis(user: TestUser, analysis: { id: string }, resultName = 'uncertain') {
  return requestFakeAnalysis(user, resultName).field('refinesAnalysisId', analysis.id);
}

async function analyze(user: TestUser, resultName = 'uncertain') {
  return (await requestFakeAnalysis(user, resultName).expect(201)).body;
}

function getAcneRangeWidth({ ranges }) {
  return ranges.acne.high - ranges.acne.low;
}

describe('the estimate of a new analysis', () => {
  it('has a narrower range after an earlier analysis', async () => {
    const user = createUser(await startTestServer());
    const first = await analyze(user);

    expect(getAcneRangeWidth(await analyze(user))).toBeLessThan(getAcneRangeWidth(first));
  });

  it('ignores a deleted analysis', async () => {
    const user = createUser(await startTestServer());
    const first = await analyze(user);
    await user.http.delete(`/analysis/${first.id}`).expect(204);

    expect((await analyze(user)).ranges).toEqual(first.ranges);
  });

  it("ignores another user's analyses", async () => {
    const server = await startTestServer();
    const otherAnalysis = await analyze(createUser(server));

    expect((await analyze(createUser(server))).ranges).toEqual(otherAnalysis.ranges);
  });

  it('leaves the earlier analysis unchanged', async () => {
    const user = createUser(await startTestServer());
    const first = await analyze(user);

    await analyze(user, 'acne_increased');

    expect((await user.http.get(`/analysis/${first.id}`)).body).toEqual(first);
  });

  it('keeps the severity of a large but uncertain change', async () => {
    const user = createUser(await startTestServer());
    const first = await analyze(user);

    expect(await analyze(user, 'uncertain_acne_increased')).toMatchObject({
      severities: { acne: first.severities.acne },
      unconfirmedConcerns: ['acne'],
    });
  });

  it('does not confirm a change with the same photo', async () => {
    const user = createUser(await startTestServer({ skinModel: new EchoSkinModel() }));
    const breakout = createFakeReading({ acne: 74, uncertainty: 6 });
    await uploadReading(user, createFakeReading({ uncertainty: 6 })).expect(201);
    await uploadReading(user, breakout).expect(201);

    const response = await uploadReading(user, breakout);

    expect(response.body.unconfirmedConcerns).toEqual(['acne']);
  });

  it('names what the light hid', async () => {
    const user = createUser(await startTestServer());

    expect(await analyze(user, 'overhead_light')).toMatchObject({
      severities: { dark_circles: null },
      hiddenScores: [{ key: 'dark_circles', reason: 'overhead_light' }],
    });
  });

  it("stores no wrinkles in a minor's reading", async () => {
    const user = createUser(await startTestServer(), { age: 17, hasConfirmedGuardian: true });
    await analyze(user);

    const { analysisReadings } = (await user.http.get('/me/export')).body;

    expect(analysisReadings).toMatchObject([{ reading: { scores: { wrinkles: null } } }]);
  });
});

describe('POST /analysis with refinesAnalysisId', () => {
  it('narrows the range of the same analysis', async () => {
    const user = createUser(await startTestServer());
    const first = await analyze(user);

    const { body: refined } = await refineAnalysis(user, first).expect(201);

    expect(refined).toMatchObject({ id: first.id, createdAt: first.createdAt, photoCount: 2 });
    expect(getAcneRangeWidth(refined)).toBeLessThan(getAcneRangeWidth(first));
    expect(await listAnalysisIds(user)).toEqual([first.id]);
  });

  it('measures a concern that the first light hid', async () => {
    const user = createUser(await startTestServer());

    const response = await refineAnalysis(user, await analyze(user, 'overhead_light'));

    expect(response.body.hiddenScores).toEqual([]);
  });

  it('confirms a large change', async () => {
    const user = createUser(await startTestServer());
    await analyze(user);
    const unconfirmed = await analyze(user, 'uncertain_acne_increased');

    const response = await refineAnalysis(user, unconfirmed, 'uncertain_acne_increased');

    expect(response.body.severities.acne).toBeGreaterThan(unconfirmed.severities.acne + 15);
  });

  it('changes nothing for a photo that the analysis already has', async () => {
    const user = createUser(await startTestServer({ skinModel: new EchoSkinModel() }));
    const reading = createFakeReading({ uncertainty: 6 });
    const { body: first } = await uploadReading(user, reading);

    const response = await uploadReading(user, reading).field('refinesAnalysisId', first.id);

    expect(response.body).toEqual(first);
  });

  it('changes nothing when the photo needs a retake', async () => {
    const user = createUser(await startTestServer());
    const first = await analyze(user);

    await refineAnalysis(user, first, 'poor_light').expect(422);

    expect((await user.http.get(`/analysis/${first.id}`)).body).toEqual(first);
  });

  it('accepts two of four parallel photos', async () => {
    const user = createUser(await startTestServer());
    const first = await analyze(user);

    const responses = await Promise.all([1, 2, 3, 4].map(() => refineAnalysis(user, first)));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 201, 409, 409]);
  });

  it.each([
    ['2027-02-01T12:15:00Z', 201],
    ['2027-02-01T12:15:01Z', 409],
  ])('at %s, for an analysis of 12:00, returns %i', async (now, status) => {
    setCurrentTime('2027-02-01T12:00:00Z');
    const user = createUser(await startTestServer());
    const first = await analyze(user);
    setCurrentTime(now);

    expect((await refineAnalysis(user, first)).status).toBe(status);
  });

  it('rejects a photo that another model version read', async () => {
    const user = createUser(await startTestServer({ skinModel: new EchoSkinModel() }));
    const { body: first } = await uploadReading(user, createFakeReading());
    const reading = { ...createFakeReading(), modelVersion: 'next' };

    const response = await uploadReading(user, reading).field('refinesAnalysisId', first.id);

    expect(response.body).toMatchObject({ statusCode: 409, errorCode: 'refinement_closed' });
  });

  it("rejects a clinic's analysis", async () => {
    const server = await startTestServer();
    const user = createUser(server);

    const response = await refineAnalysis(user, createAnalysis(server, user, { source: 'clinic' }));

    expect(response.status).toBe(409);
  });

  it("returns 404 for another user's analysis", async () => {
    const server = await startTestServer();
    const otherAnalysis = await analyze(createUser(server));

    expect((await refineAnalysis(createUser(server), otherAnalysis)).status).toBe(404);
  });

  it('rejects an id that is not a UUID', async () => {
    const user = createUser(await startTestServer());

    expect((await refineAnalysis(user, { id: 'latest' })).status).toBe(400);
  });
});

describe('POST /analysis with photoSource', () => {
  it.each([
    ['camera', [58, 46]],
    ['gallery', [52, 52]],
  ])('%s returns the cheek intensities %j', async (photoSource, intensities) => {
    const user = createUser(await startTestServer());

    const response = await requestFakeAnalysis(user).field('photoSource', photoSource);

    const cheeks = response.body.concerns[0].zones.filter(({ zone }) => zone.endsWith('cheek'));
    expect(cheeks.map(({ intensity }) => intensity)).toEqual(intensities);
  });

  it('gallery marks an analysis from the camera as possibly mirrored', async () => {
    const user = createUser(await startTestServer());

    const response = await refineAnalysis(user, await analyze(user)).field(
      'photoSource',
      'gallery',
    );

    expect(response.body.mayBeMirrored).toBe(true);
  });
});

describe('fillHiddenConcerns', () => {
  it.each([
    ['the last earlier severity', [20, 30, null, 40], 30],
    ['the first later severity', [null, null, null, 40, 50], 40],
    ['null', [null, null, null], undefined],
  ])('gives the third analysis %s', async (_name, severities, expectedSeverity) => {
    const server = await startTestServer();
    const user = createUser(server);
    const rows = severities.map((acne, index) =>
      createAnalysis(server, user, {
        createdAt: `2027-01-0${index + 1}T12:00:00.000Z`,
        severities: { acne },
        hiddenScores: acne === null ? { acne: 'covered' } : {},
      }),
    );

    const { concerns } = fillHiddenConcerns(server.database, rows[2]);

    expect(concerns.acne?.severity).toBe(expectedSeverity);
  });
});

describe('a consent to an earlier text', () => {
  const options = { analysisConsentVersion: '0' };

  it('allows no new analysis', async () => {
    const user = createUser(await startTestServer(), options);

    expect((await requestFakeAnalysis(user)).body.errorCode).toBe('consent_required');
  });

  it('is reported as no consent', async () => {
    const user = createUser(await startTestServer(), options);

    expect((await user.http.get('/me')).body.analysisConsentAt).toBeNull();
  });

  it('leaves stored analyses readable', async () => {
    const server = await startTestServer();
    const user = createUser(server, options);
    const { id } = createAnalysis(server, user);

    expect(await listAnalysisIds(user)).toEqual([id]);
  });

  it('is replaced by a new consent', async () => {
    const user = createUser(await startTestServer(), options);

    await user.http.put('/me/analysis-consent').expect(200);

    expect((await requestFakeAnalysis(user)).status).toBe(201);
  });
});
