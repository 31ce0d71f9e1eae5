import { describe, expect, it, jest } from '@jest/globals';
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
import type { Analysis } from '@/api/analysis';
import { colors } from '@/theme';
import { AnalysisResultScreen } from './AnalysisResultScreen';

jest.mock('@/components/analysis/result/useCountUp', () => ({
  useCountUp: (target: number) => target,
}));

async function renderResult(analysis: Analysis, routes: FakeRoutes = {}) {
  fakeApi({
    'GET /me': createAccount(),
    'GET /analysis': createPage([analysis]),
    [`GET /analysis/${analysis.id}`]: analysis,
    ...routes,
  });
  const result = renderScreen(AnalysisResultScreen, { params: { analysisId: analysis.id } });
  await screen.findByText('72');
  await waitFor(() => expect(result.queryClient.isFetching()).toBe(0));
  return result;
}

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

describe('AnalysisResultScreen', () => {
  it('shows the skin type, tone and texture', async () => {
    await renderResult(createAnalysis({ skinType: 'combination', tone: 4, texture: 72 }));

    expect(screen.getByRole('heading', { name: 'Pele mista' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Tom IV')).toBeOnTheScreen();
    expect(screen.getByLabelText('Textura: 72 de 100')).toBeOnTheScreen();
  });

  it('shows the level, zones, advice and confidence of a concern as text', async () => {
    await renderResult(
      createAnalysis({ concerns: [createConcern({ advice: 'Não esprema.', confidence: 'low' })] }),
    );

    expect(getButton(/Cravos e espinhas/)).toHaveTextContent(
      /Moderado · 46.*Bochechas e queixo\. Não esprema\..*Estimativa aproximada/,
    );
  });

  it('shows the zone map of the selected concern', async () => {
    const spots = createConcern({ key: 'spots', zones: [{ zone: 'left_cheek', intensity: 40 }] });
    await renderResult(createAnalysis({ concerns: [createConcern(), spots] }));

    fireEvent.press(getButton(/Manchas aparentes/));

    expect(
      screen.getByRole('img', { name: /Manchas aparentes: bochecha esquerda/ }),
    ).toBeOnTheScreen();
  });

  it('shows the empty state when there is no concern', async () => {
    await renderResult(createAnalysis({ concerns: [] }));

    expect(screen.getByRole('heading', { name: 'Nada pede atenção agora' })).toBeOnTheScreen();
  });

  it('keeps the disclaimer and the warning about changing marks for clear skin', async () => {
    await renderResult(createAnalysis({ concerns: [] }));

    expect(screen.getByText(/Não substitui um dermatologista/)).toBeOnTheScreen();
    expect(screen.getByText(/muda, coça ou sangra/)).toBeOnTheScreen();
  });

  it.each([
    ['moderate', 'Montar rotina'],
    ['high', 'Ver profissional'],
  ] as const)('for a %s concern shows "%s" as the primary button', async (level, primaryLabel) => {
    await renderResult(createAnalysis({ concerns: [createConcern({ level })] }));

    expect(getButton(primaryLabel)).toHaveStyle({ backgroundColor: colors.text });
  });

  it('lists the covered zones', async () => {
    await renderResult(createAnalysis({ coveredZones: ['forehead', 'chin'] }));

    expect(screen.getByText('Ficaram fora da análise: testa e queixo.')).toBeOnTheScreen();
  });

  it('lists the concerns that a clinic did not measure', async () => {
    await renderResult(
      createAnalysis({ source: 'clinic', severities: { wrinkles: null, pores: null } }),
    );

    expect(await screen.findByText('Linhas de expressão e poros aparentes.')).toBeOnTheScreen();
  });

  it('offers no zone map for the concern of a clinic', async () => {
    await renderResult(
      createAnalysis({
        source: 'clinic',
        concerns: [createConcern({ zones: [], confidence: null })],
      }),
    );

    expect(screen.getByText('Cravos e espinhas')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Cravos e espinhas/ })).toBeNull();
  });

  it('omits wrinkles for a minor', async () => {
    await renderResult(createAnalysis({ severities: { wrinkles: null } }), {
      'GET /me': createAccount({ age: 15 }),
    });

    expect(screen.queryByText(/linhas de expressão/i)).toBeNull();
  });

  it('shows the tone and skin type overrides', async () => {
    const profile = {
      ...createAccount().profile!,
      toneOverride: 5,
      skinTypeOverride: 'dry' as const,
    };

    await renderResult(createAnalysis(), { 'GET /me': createAccount({ profile }) });

    expect(await screen.findByText(/Você corrigiu para pele seca e tom V\./)).toBeOnTheScreen();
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

  it('opens the Routine tab once the routine is built', async () => {
    const { navigations } = await renderResult(createAnalysis(), {
      'POST /routine/build': { version: 1 },
    });

    fireEvent.press(getButton('Montar rotina'));

    await waitFor(() =>
      expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Routine' } }]),
    );
  });

  it('shows the connection error when building the routine offline', async () => {
    await renderResult(createAnalysis(), { 'POST /routine/build': failToConnect });

    fireEvent.press(getButton('Montar rotina'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/precisa de conexão/);
  });

  it('opens the Professionals tab', async () => {
    const { navigations } = await renderResult(createAnalysis());

    fireEvent.press(getButton('Ver profissional'));

    expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Professionals' } }]);
  });

  it('offers a retry when the result cannot be loaded', async () => {
    fakeApi({ 'GET /analysis/analysis-1': createErrorResponse(500, 'internal_error') });

    renderScreen(AnalysisResultScreen, { params: { analysisId: 'analysis-1' } });

    expect(await screen.findByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
  });
});
