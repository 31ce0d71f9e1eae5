import { describe, expect, it } from 'vitest';
import { createFakeReading } from '../dev/fake-skin-model.js';
import { createProduct } from './support/products.js';
import { EchoSkinModel, uploadReading } from './support/readings.js';
import { findStep, getRoutine } from './support/routines.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

/** An exact reading, so that the last photo sets the severity. `null` hides the concern. */
function createReading(acne: number | null, overrides = {}) {
  const reading = createFakeReading({ acne: acne ?? 0 });
  if (acne !== null) return { ...reading, ...overrides };
  return {
    ...reading,
    scores: { ...reading.scores, acne: null },
    hiddenScores: { acne: 'covered' },
  };
}

/** Builds a routine from a first analysis, with an acne product and a sunscreen in two shades. */
async function startWithAnalysis(acne: number | null) {
  const server = await startTestServer({ skinModel: new EchoSkinModel() });
  for (const category of ['cleanser', 'toner', 'moisturizer']) createProduct(server, { category });
  createProduct(server, {
    category: 'treatment',
    concerns: ['acne'],
    ingredients: ['Aqua', 'Salicylic Acid'],
  });
  createProduct(server, { name: 'Light', category: 'sunscreen', minTone: 1, maxTone: 3 });
  createProduct(server, { name: 'Deep', category: 'sunscreen', minTone: 4, maxTone: 6 });
  const user = createUser(server);
  const analyze = async (reading: object) => (await uploadReading(user, reading).expect(201)).body;
  const refine = ({ id }, reading: object) =>
    uploadReading(user, reading).field('refinesAnalysisId', id).expect(201);
  const analysis = await analyze(createReading(acne));
  const routine = (await user.http.post('/routine/build').send({}).expect(200)).body;
  return { user, analyze, refine, analysis, routine };
}

function listProductIds({ steps, upcomingSteps }) {
  return [...steps, ...upcomingSteps].map(({ productId }) => productId);
}

describe('the routine after a retake', () => {
  it("keeps the sunscreen's shade when the photo guesses another tone", async () => {
    const { user, analyze } = await startWithAnalysis(30);

    await analyze(createReading(30, { tone: 1 }));

    expect(findStep(await getRoutine(user), 'am', 'sunscreen').product.name).toBe('Deep');
  });

  it('keeps its version when the analysis copies a newly answered skin type', async () => {
    const { user, analyze } = await startWithAnalysis(30);
    await user.http
      .patch('/me/profile')
      .send({ skinAnswers: { midday: 'full_shine' } })
      .expect(200);

    await analyze(createReading(30));

    expect((await getRoutine(user)).version).toBe(1);
  });

  it('keeps its version across model versions', async () => {
    const { user, analyze } = await startWithAnalysis(30);

    await analyze(createReading(70, { modelVersion: 'next' }));

    expect((await getRoutine(user)).version).toBe(1);
  });

  it('counts slow drift from the first analysis of a new model version', async () => {
    const { user, analyze } = await startWithAnalysis(30);

    for (const acne of [50, 58, 66]) await analyze(createReading(acne, { modelVersion: 'next' }));

    expect((await getRoutine(user)).updates[0].skinChanges).toMatchObject([{ from: 50, to: 66 }]);
  });

  it.each([
    [[34], false],
    [[35], true],
    [[25, 40], true],
    [[36, 25], true],
  ])('has a step for a hidden concern that later reads %j: %s', async (severities, expected) => {
    const { user, analyze } = await startWithAnalysis(null);

    for (const acne of severities) await analyze(createReading(acne));

    const { steps, upcomingSteps } = await getRoutine(user);
    const categories = [...steps, ...upcomingSteps].map(({ category }) => category);
    expect(categories.includes('treatment')).toBe(expected);
  });

  it('keeps the step of a concern that later photos hide', async () => {
    const { user, analyze } = await startWithAnalysis(null);
    await analyze(createReading(40));
    const routine = await getRoutine(user);

    await analyze(createReading(null));

    expect(listProductIds(await getRoutine(user))).toEqual(listProductIds(routine));
  });
});

describe('the routine after new answers', () => {
  it("takes the answered tone's sunscreen", async () => {
    const { user } = await startWithAnalysis(30);

    await user.http
      .patch('/me/profile')
      .send({ skinAnswers: { tone: 2 } })
      .expect(200);

    expect(findStep(await getRoutine(user), 'am', 'sunscreen').product.name).toBe('Light');
  });
});

describe('the routine after a refinement', () => {
  it.each([
    ['starts a version for a change that the refinement shows', [12, 40]],
    ['starts one version for a change that every photo shows', [30, 60, 40]],
  ])('%s', async (_name, [first, ...others]) => {
    const { user, analyze, refine } = await startWithAnalysis(10);
    const analysis = await analyze(createReading(first));

    for (const acne of others) await refine(analysis, createReading(acne));

    expect(await getRoutine(user)).toMatchObject({
      version: 2,
      updates: [{ skinChanges: [{ from: 10, to: 40 }] }],
    });
  });

  it('undoes the version, the banner and the products of a change that it takes back', async () => {
    const { user, analyze, refine, routine } = await startWithAnalysis(10);

    await refine(await analyze(createReading(40)), createReading(12));

    const refinedRoutine = await getRoutine(user);
    expect(refinedRoutine).toMatchObject({ version: 1, hasUnseenUpdate: false });
    expect(listProductIds(refinedRoutine)).toEqual(listProductIds(routine));
  });

  it.each([null, 10])(
    'adds the step that a first analysis with acne at %s lacked',
    async (acne) => {
      const { user, refine, analysis } = await startWithAnalysis(acne);

      await refine(analysis, createReading(40));

      const { version, steps, upcomingSteps } = await getRoutine(user);
      expect(version).toBe(1);
      expect([...steps, ...upcomingSteps].map(({ category }) => category)).toContain('treatment');
    },
  );
});
