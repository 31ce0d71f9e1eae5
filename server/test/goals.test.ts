import { describe, expect, it } from 'vitest';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const PROFILE = { budget: 'mid', city: null, sensitivities: [] };

async function startWithProfile(profile = {}) {
  return createUser(await startTestServer(), { profile });
}

describe('goals', () => {
  it('are saved by PUT /me/profile', async () => {
    const user = await startWithProfile();

    const { body } = await user.http
      .put('/me/profile')
      .send({ ...PROFILE, goals: ['spots', 'acne'] });

    expect(body.profile.goals).toEqual(['spots', 'acne']);
  });

  it('stay when PUT /me/profile omits them', async () => {
    const user = await startWithProfile({ goals: ['spots'] });

    const { body } = await user.http.put('/me/profile').send(PROFILE);

    expect(body.profile.goals).toEqual(['spots']);
  });

  it.each([[['acne', 'spots', 'pores']], [['acne', 'acne']], [['glow']]])(
    'rejects %j',
    async (goals) => {
      const user = await startWithProfile();

      await user.http.patch('/me/profile').send({ goals }).expect(400);
    },
  );

  it('rejects wrinkles for a minor', async () => {
    const user = createUser(await startTestServer(), { age: 17, hasConfirmedGuardian: true });

    const { body } = await user.http.patch('/me/profile').send({ goals: ['wrinkles'] });

    expect(body.message).toContain('goals: expected no wrinkles');
  });

  it('are exported with the answers on concerns', async () => {
    const choices = { goals: ['spots'], concernAnswers: { pores: false } };
    const user = await startWithProfile(choices);

    const { body } = await user.http.get('/me/export');

    expect(body.profile).toMatchObject(choices);
  });
});

describe('an answer on a concern', () => {
  it('keeps the answers on the other concerns', async () => {
    const user = await startWithProfile({ concernAnswers: { pores: false } });

    const { body } = await user.http.patch('/me/profile').send({ concernAnswers: { acne: true } });

    expect(body.profile.concernAnswers).toEqual({ pores: false, acne: true });
  });

  it('removes a goal that it rejects', async () => {
    const user = await startWithProfile({ goals: ['spots', 'acne'] });

    const { body } = await user.http
      .patch('/me/profile')
      .send({ concernAnswers: { spots: false } });

    expect(body.profile.goals).toEqual(['acne']);
  });

  it('is withdrawn when the rejected concern becomes a goal', async () => {
    const user = await startWithProfile({ concernAnswers: { spots: false } });

    const { body } = await user.http.patch('/me/profile').send({ goals: ['spots'] });

    expect(body.profile).toMatchObject({
      goals: ['spots'],
      concernAnswers: expect.not.objectContaining({ spots: false }),
    });
  });
});
