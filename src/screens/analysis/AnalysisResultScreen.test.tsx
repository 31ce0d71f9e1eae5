import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis, createConcern } from '@test/analyses';
import {
  createErrorResponse,
  createPage,
  failToConnect,
  fakeApi,
  type FakeRoutes,
} from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { createRoutine, createStep } from '@test/routines';
import type { Analysis } from '@/api/analysis';
import { colors } from '@/theme';
import { AnalysisResultScreen } from './AnalysisResultScreen';

const IN_TEN_MINUTES = '2027-01-10T13:10:00.000Z';

const WITH_ROUTINE = {
  'GET /routine': createRoutine(),
  'GET /routine/concerns': {
    concerns: [
      { concern: 'acne', steps: [createStep({ period: 'pm', category: 'serum' })], gap: null },
    ],
  },
};

async function renderResult(analysis: Analysis, routes: FakeRoutes = {}) {
  fakeApi({
    'GET /me': createAccount(),
    'GET /analysis': createPage([analysis]),
    [`GET /analysis/${analysis.id}`]: analysis,
    'GET /routine': createErrorResponse(404, 'routine_not_found'),
    ...routes,
  });
  const result = renderScreen(AnalysisResultScreen, { params: { analysisId: analysis.id } });
  await screen.findByText(/Não substitui/);
  await waitFor(() => expect(result.queryClient.isFetching()).toBe(0));
  return result;
}

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

describe('AnalysisResultScreen', () => {
  it('leads with the two most intense concerns', async () => {
    const concerns = ['spots', 'pores', 'redness'].map((key) => createConcern({ key }));

    await renderResult(createAnalysis({ concerns }));

    expect(screen.getByRole('heading', { name: 'Vamos cuidar das manchas' })).toBeOnTheScreen();
    expect(screen.getByText('Depois, poros aparentes.')).toBeOnTheScreen();
  });

  it('leads with a goal, and not with a rejected concern', async () => {
    const ranks = { spots: null, pores: 1, redness: 0 };
    const concerns = Object.entries(ranks).map(([key, rank]) => createConcern({ key, rank }));

    await renderResult(createAnalysis({ concerns }));

    expect(screen.getByRole('heading', { name: 'Vamos cuidar da vermelhidão' })).toBeOnTheScreen();
  });

  it("shows the account's current type and tone with their sources", async () => {
    const skin = { skinType: 'dry', skinTypeSource: 'answers', tone: 5, toneSource: 'clinic' };

    await renderResult(createAnalysis({ skinType: 'oily' }), {
      'GET /me': createAccount({ skin }),
    });

    expect(await screen.findByLabelText('Pele seca. Suas respostas. Alterar')).toBeOnTheScreen();
    expect(getButton('Tom V. Pela clínica. Alterar')).toBeOnTheScreen();
  });

  it('shows the texture with its range', async () => {
    await renderResult(createAnalysis({ texture: 72, ranges: { texture: { low: 65, high: 79 } } }));

    expect(screen.getByLabelText('Textura: 72, entre 65 e 79')).toBeOnTheScreen();
  });

  it.each([
    'Moderado · 46',
    'entre 38 e 54',
    'Principalmente nas bochechas e no queixo',
    'Limpe com suavidade e não esprema.',
  ])('shows "%s" for a concern', async (text) => {
    await renderResult(createAnalysis());

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('names no side for a photo that may be mirrored', async () => {
    await renderResult(createAnalysis({ mayBeMirrored: true, coveredZones: ['left_cheek'] }));

    expect(screen.getByText('Uma bochecha')).toBeOnTheScreen();
  });

  it('shows what the light hid in place of its score', async () => {
    await renderResult(
      createAnalysis({ hiddenScores: [{ key: 'texture', reason: 'side_light' }] }),
    );

    expect(screen.getByText(/A luz de lado/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Textura:/)).toBeNull();
  });

  it('opens the camera to refine a recent analysis', async () => {
    const { navigations } = await renderResult(createAnalysis({ refinableUntil: IN_TEN_MINUTES }));

    fireEvent.press(getButton('Melhorar a precisão'));

    expect(navigations).toEqual([
      { name: 'AnalysisFlow', params: { refinesAnalysisId: 'analysis-1' } },
    ]);
  });

  it('offers no refinement after the deadline', async () => {
    await renderResult(createAnalysis({ refinableUntil: '2027-01-10T12:15:00.000Z' }));

    expect(screen.queryByText('Melhorar a precisão')).toBeNull();
  });

  it.each([
    [IN_TEN_MINUTES, { refinesAnalysisId: 'analysis-1' }],
    [null, undefined],
  ])(
    'with refinableUntil %s asks for a confirming photo with %j',
    async (refinableUntil, params) => {
      const { navigations } = await renderResult(
        createAnalysis({ refinableUntil, unconfirmedConcerns: ['acne'] }),
      );

      fireEvent.press(getButton('Confirmar com outra foto'));

      expect(navigations).toEqual([{ name: 'AnalysisFlow', params }]);
    },
  );

  it('shows the empty state when there is no concern', async () => {
    await renderResult(createAnalysis({ concerns: [] }));

    expect(screen.getByRole('heading', { name: 'Nada pede atenção agora' })).toBeOnTheScreen();
  });

  it('names a hidden concern beside the empty state', async () => {
    const hiddenScores = [{ key: 'dark_circles', reason: 'overhead_light' }];

    await renderResult(createAnalysis({ concerns: [], hiddenScores }));

    expect(screen.getByText('Só não deu para avaliar olheiras.')).toBeOnTheScreen();
  });

  it('keeps the disclaimer and the warning about changing marks for clear skin', async () => {
    await renderResult(createAnalysis({ concerns: [] }));

    expect(screen.getByText(/Não substitui um dermatologista/)).toBeOnTheScreen();
    expect(screen.getByText(/muda, coça ou sangra/)).toBeOnTheScreen();
  });

  it.each([
    ['moderate', 'Montar rotina'],
    ['high', 'Ver profissionais'],
  ] as const)('for a %s concern shows "%s" as the primary button', async (level, primaryLabel) => {
    await renderResult(createAnalysis({ concerns: [createConcern({ level })] }));

    expect(getButton(primaryLabel)).toHaveStyle({ backgroundColor: colors.text });
  });

  it('lists the covered zones', async () => {
    await renderResult(createAnalysis({ coveredZones: ['forehead', 'chin'] }));

    expect(screen.getByText('Testa e queixo')).toBeOnTheScreen();
  });

  it('lists the concerns that a clinic did not measure', async () => {
    await renderResult(
      createAnalysis({ source: 'clinic', severities: { wrinkles: null, pores: null } }),
    );

    expect(await screen.findByText('Linhas de expressão e poros aparentes')).toBeOnTheScreen();
  });

  it('omits wrinkles for a minor', async () => {
    await renderResult(createAnalysis({ severities: { wrinkles: null } }), {
      'GET /me': createAccount({ age: 15 }),
    });

    expect(screen.queryByText(/linhas de expressão/i)).toBeNull();
  });

  it('keeps the type and tone of an earlier analysis that differ from the current ones', async () => {
    const analysis = createAnalysis({ createdAt: '2027-01-01T12:00:00.000Z', tone: 2 });
    const history = createPage([createAnalysis({ id: 'analysis-2' }), analysis]);

    await renderResult(analysis, { 'GET /analysis': history });

    expect(await screen.findByText(/ficou registrado: pele mista, tom II/)).toBeOnTheScreen();
  });

  it('shows a notice when a newer analysis exists', async () => {
    const analysis = createAnalysis({ createdAt: '2027-01-01T12:00:00.000Z' });
    const newer = createAnalysis({ id: 'analysis-2', createdAt: '2027-01-09T12:00:00.000Z' });

    await renderResult(analysis, { 'GET /analysis': createPage([newer, analysis]) });

    expect(await screen.findByText(/A rotina usa a mais recente/)).toBeOnTheScreen();
  });

  it('shows the limits of the method in its sheet', async () => {
    await renderResult(createAnalysis());

    fireEvent.press(getButton('Como estimamos'));

    expect(await screen.findByText(/não foi validado por dermatologistas/)).toBeOnTheScreen();
  });

  it('opens the setup of the first routine', async () => {
    const { navigations } = await renderResult(createAnalysis());

    fireEvent.press(getButton('Montar rotina'));

    expect(navigations).toEqual([{ name: 'RoutineSetup' }]);
  });

  it('opens the Routine tab when there is a routine', async () => {
    const { navigations } = await renderResult(createAnalysis(), WITH_ROUTINE);
    await screen.findByText(/^Na sua rotina/);

    fireEvent.press(getButton('Montar rotina'));

    expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Routine' } }]);
  });

  it("names the routine's product for a concern", async () => {
    await renderResult(createAnalysis(), WITH_ROUTINE);

    expect(await screen.findByText('Na sua rotina: Produto serum.')).toBeOnTheScreen();
  });

  it('saves the rejection of a concern', async () => {
    const account = createAccount();
    await renderResult(createAnalysis(), {
      'PATCH /me/profile': ({ body }) => ({ ...account, profile: { ...account.profile, ...body } }),
    });

    fireEvent.press(await screen.findByRole('radio', { name: 'Cravos e espinhas: Não' }));

    expect(await screen.findByText(/não terá um passo para isso/)).toBeOnTheScreen();
  });

  it('shows the connection error for an answer while offline', async () => {
    await renderResult(createAnalysis(), { 'PATCH /me/profile': failToConnect });

    fireEvent.press(await screen.findByRole('radio', { name: 'Cravos e espinhas: Não' }));

    expect(await screen.findByRole('alert')).toHaveTextContent(/precisa de conexão/);
  });

  it('opens the Professionals tab', async () => {
    const { navigations } = await renderResult(createAnalysis());

    fireEvent.press(getButton('Ver profissionais'));

    expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Professionals' } }]);
  });

  it('offers a retry when the result cannot be loaded', async () => {
    fakeApi({
      'GET /analysis': createPage([]),
      'GET /analysis/analysis-1': createErrorResponse(500, 'internal_error'),
    });

    renderScreen(AnalysisResultScreen, { params: { analysisId: 'analysis-1' } });

    expect(await screen.findByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
  });
});
