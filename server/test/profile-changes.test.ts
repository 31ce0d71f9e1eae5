import { EventEmitter2 } from '@nestjs/event-emitter';
import { describe, expect, it, vi } from 'vitest';
import { PROFILE_UPDATED } from '../src/accounts/users/users.events.js';
import { startTestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

function patchProfile(user: TestUser, changes: object) {
  return user.http.patch('/me/profile').send(changes);
}

describe('PATCH /me/profile', () => {
  it('changes only the field that it names', async () => {
    const user = createUser(await startTestServer(), {
      profile: { climate: 'dry', sex: 'female', sensitivities: ['lanolin'], toneOverride: 5 },
    });
    const { profile } = (await user.http.get('/me')).body;

    const response = await patchProfile(user, { budget: 'low' });

    expect(response.body.profile).toEqual({ ...profile, budget: 'low' });
  });

  it('adds and removes sensitivities, and keeps the others', async () => {
    const user = createUser(await startTestServer(), {
      profile: { sensitivities: ['fragrance', 'lanolin'] },
    });

    const response = await patchProfile(user, {
      addedSensitivities: ['sulfates'],
      removedSensitivities: ['fragrance'],
    });

    expect(response.body.profile.sensitivities).toEqual(['sulfates', 'lanolin']);
  });

  it.each([
    ['resets the climate of a removed city', 'humid', { city: null }, 'temperate'],
    ['keeps a chosen climate when the city is removed', 'dry', { city: null }, 'dry'],
    ['takes the climate of a new city', 'dry', { city: 'Curitiba, PR' }, 'cold'],
    ['keeps a chosen climate when the city is repeated', 'dry', { city: 'recife, pe' }, 'dry'],
    ['prefers a named climate', 'humid', { city: 'Curitiba, PR', climate: 'dry' }, 'dry'],
  ])('%s', async (_name, climate, changes, expectedClimate) => {
    const user = createUser(await startTestServer(), { profile: { city: 'Recife, PE', climate } });

    const response = await patchProfile(user, changes);

    expect(response.body.profile.climate).toBe(expectedClimate);
  });

  it.each([
    [{ budgett: 'low' }, 400],
    [{ skinAnswers: { tone: 7 } }, 400],
    [{ city: 'Atlântida, XX' }, 422],
  ])('rejects %j with %i', async (changes, status) => {
    const user = createUser(await startTestServer());

    expect((await patchProfile(user, changes)).status).toBe(status);
  });

  it('rejects the pregnancy answer from a minor', async () => {
    const user = createUser(await startTestServer(), { age: 17, hasConfirmedGuardian: true });

    expect((await patchProfile(user, { isPregnantOrBreastfeeding: true })).status).toBe(400);
  });

  it('returns 404 without a profile', async () => {
    const user = createUser(await startTestServer(), { profile: null });

    expect((await patchProfile(user, { budget: 'low' })).status).toBe(404);
  });

  it.each([
    [{ budget: 'low' }, 1],
    [{ skinAnswers: { tone: 2 } }, 1],
    [{ skinAnswers: { tone: 5 } }, 0],
    [{ hasSeenSkinQuestions: true }, 0],
  ])('with %j on tone 5 emits PROFILE_UPDATED %i times', async (changes, eventCount) => {
    const server = await startTestServer();
    const user = createUser(server, { profile: { toneOverride: 5 } });
    const listener = vi.fn();
    server.app.get(EventEmitter2).on(PROFILE_UPDATED, listener);

    await patchProfile(user, changes).expect(200);

    expect(listener).toHaveBeenCalledTimes(eventCount);
  });
});
