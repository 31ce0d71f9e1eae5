import { describe, expect, it } from 'vitest';
import { createAnalysis, requestFakeAnalysis } from './support/analyses.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

const CLINIC_COLUMNS = { source: 'clinic', skinType: 'dry', tone: 2 } as const;

function saveAnswers(user: TestUser, skinAnswers: object) {
  return user.http.patch('/me/profile').send({ skinAnswers }).expect(200);
}

function replaceProfile(user: TestUser, fields: object = {}) {
  const profile = { budget: 'low', city: null, sensitivities: [], ...fields };
  return user.http.put('/me/profile').send(profile).expect(200);
}

async function getSkin(user: TestUser) {
  return (await user.http.get('/me')).body.skin;
}

describe('Account.skin', () => {
  it('is empty without answers or an analysis', async () => {
    const user = createUser(await startTestServer());

    expect(await getSkin(user)).toMatchObject({ skinType: null, tone: null });
  });

  it("takes an answered trait from the answers, and a skipped one from the photo's guess", async () => {
    const user = createUser(await startTestServer());
    await requestFakeAnalysis(user);

    await saveAnswers(user, { tone: 6 });

    expect(await getSkin(user)).toEqual({
      skinType: 'combination',
      skinTypeSource: 'photo',
      tone: 6,
      toneSource: 'answers',
    });
  });

  it('keeps the first guess after a photo that guesses otherwise', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    createAnalysis(server, user, { skinType: 'oily', tone: 1 });

    await requestFakeAnalysis(user).expect(201);

    expect(await getSkin(user)).toMatchObject({ skinType: 'oily', tone: 1 });
  });

  it('prefers a clinic analysis to earlier answers', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    setCurrentTime('2027-02-01T12:00:00Z');
    await saveAnswers(user, { tone: 6, midday: 'full_shine' });

    createAnalysis(server, user, { ...CLINIC_COLUMNS, createdAt: '2027-02-02T12:00:00.000Z' });

    expect(await getSkin(user)).toMatchObject({ skinType: 'dry', tone: 2, toneSource: 'clinic' });
  });

  it("keeps the clinic's skin type when only the tone is answered again", async () => {
    const server = await startTestServer();
    const user = createUser(server);
    setCurrentTime('2027-02-01T12:00:00Z');
    await saveAnswers(user, { tone: 6, midday: 'full_shine' });
    createAnalysis(server, user, { ...CLINIC_COLUMNS, createdAt: '2027-02-02T12:00:00.000Z' });
    setCurrentTime('2027-02-03T12:00:00Z');

    await saveAnswers(user, { tone: 3 });

    expect(await getSkin(user)).toMatchObject({ skinType: 'dry', tone: 3 });
  });

  it("returns to the photo's guess when the clinic analysis is deleted", async () => {
    const server = await startTestServer();
    const user = createUser(server);
    const clinicAnalysis = createAnalysis(server, user, CLINIC_COLUMNS);
    await requestFakeAnalysis(user);

    await user.http.delete(`/analysis/${clinicAnalysis.id}`).expect(204);

    expect(await getSkin(user)).toMatchObject({ tone: 4, toneSource: 'photo' });
  });

  it('counts an override as an answer', async () => {
    const user = createUser(await startTestServer());

    await replaceProfile(user, { skinTypeOverride: 'dry' });

    expect(await getSkin(user)).toMatchObject({ skinType: 'dry', skinTypeSource: 'answers' });
  });

  it('prefers new answers to an override', async () => {
    const user = createUser(await startTestServer(), { profile: { skinTypeOverride: 'dry' } });

    await saveAnswers(user, { midday: 'full_shine' });

    expect((await getSkin(user)).skinType).toBe('oily');
  });

  it('stays sensitive when the question about stinging is skipped', async () => {
    const profile = { skinTypeOverride: 'sensitive' } as const;
    const user = createUser(await startTestServer(), { profile });

    await saveAnswers(user, { midday: 'full_shine' });

    expect((await getSkin(user)).skinType).toBe('sensitive');
  });

  it('keeps the answers when PUT replaces the profile', async () => {
    const user = createUser(await startTestServer());
    await saveAnswers(user, { tone: 6, stinging: 'often' });

    await replaceProfile(user, { toneOverride: null, skinTypeOverride: null });

    expect(await getSkin(user)).toMatchObject({ skinType: 'sensitive', tone: 6 });
  });

  it("keeps the clinic's tone when PUT repeats an earlier override", async () => {
    const server = await startTestServer();
    const user = createUser(server);
    setCurrentTime('2027-02-01T12:00:00Z');
    await replaceProfile(user, { toneOverride: 5 });
    setCurrentTime('2027-02-02T12:00:00Z');
    createAnalysis(server, user, CLINIC_COLUMNS);

    await replaceProfile(user, { toneOverride: 5 });

    expect((await getSkin(user)).tone).toBe(2);
  });
});

describe('a new analysis', () => {
  it('returns the answered type and tone with their sources', async () => {
    const user = createUser(await startTestServer());
    await saveAnswers(user, { tone: 6, midday: 'dry' });

    const response = await requestFakeAnalysis(user);

    expect(response.body).toMatchObject({
      skinType: 'dry',
      skinTypeSource: 'answers',
      tone: 6,
      toneSource: 'answers',
    });
  });

  it('lowers an uncertain oiliness for skin answered as dry', async () => {
    const server = await startTestServer();
    const [dryUser, otherUser] = [createUser(server), createUser(server)];
    await saveAnswers(dryUser, { midday: 'dry' });

    const dry = await requestFakeAnalysis(dryUser, 'uncertain');
    const unanswered = await requestFakeAnalysis(otherUser, 'uncertain');

    expect(dry.body.oiliness).toBeLessThan(unanswered.body.oiliness - 15);
  });
});

describe('Account.areSkinQuestionsDue', () => {
  it.each([
    ['2027-03-29T11:59:00Z', false],
    ['2027-03-29T12:00:00Z', true],
  ])('at %s, after questions skipped on 1 February, is %s', async (now, isDue) => {
    setCurrentTime(now);
    const profile = { skinQuestionsSeenAt: '2027-02-01T12:00:00.000Z' };
    const user = createUser(await startTestServer(), { profile });

    expect((await user.http.get('/me')).body.areSkinQuestionsDue).toBe(isDue);
  });

  it.each([
    [{ hasSeenSkinQuestions: true }, false],
    [{ skinAnswers: { tone: 3 } }, true],
  ])('after the changes %j is %s', async (changes, isDue) => {
    const user = createUser(await startTestServer());

    const response = await user.http.patch('/me/profile').send(changes);

    expect(response.body.areSkinQuestionsDue).toBe(isDue);
  });
});
