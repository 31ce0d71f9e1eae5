import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis, createConcern } from '@test/analyses';
import { createErrorResponse, failToConnect, fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import type { Analysis } from '@/api/analysis';
import { colors } from '@/theme';
import { AnalysisResultScreen } from './AnalysisResultScreen';

jest.mock('@/components/analysis/result/useCountUp', () => ({
  useCountUp: (target: number) => target,
}));

async function showResult(analysis: Analysis, routes: Parameters<typeof fakeApi>[0] = {}) {
  fakeApi({
    'GET /me': createAccount(),
    'GET /analysis': { items: [analysis], nextCursor: null },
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
    await showResult(createAnalysis({ skinType: 'combination', tone: 4, texture: 72 }));

    expect(screen.getByRole('heading', { name: 'Pele mista' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Tom IV')).toBeOnTheScreen();
    expect(screen.getByLabelText('Textura: 72 de 100')).toBeOnTheScreen();
  });

  it('states the level, zones, advice and confidence of a concern in words', async () => {
    await showResult(
      createAnalysis({ concerns: [createConcern({ advice: 'Não esprema.', confidence: 'low' })] }),
    );

    expect(getButton(/Cravos e espinhas/)).toHaveTextContent(
      /Moderado · 46.*Bochechas e queixo\. Não esprema\..*Estimativa aproximada/,
    );
  });

  it('maps the zones of the chosen concern', async () => {
    const spots = createConcern({ key: 'spots', zones: [{ zone: 'left_cheek', intensity: 40 }] });
    await showResult(createAnalysis({ concerns: [createConcern(), spots] }));

    fireEvent.press(getButton(/Manchas aparentes/));

    expect(
      screen.getByRole('img', { name: /Manchas aparentes: bochecha esquerda/ }),
    ).toBeOnTheScreen();
  });

  it('says that clear skin needs no attention', async () => {
    await showResult(createAnalysis({ concerns: [] }));

    expect(screen.getByRole('heading', { name: 'Nada pede atenção agora' })).toBeOnTheScreen();
  });

  it('keeps the disclaimer and the warning about changing marks for clear skin', async () => {
    await showResult(createAnalysis({ concerns: [] }));

    expect(screen.getByText(/Não substitui um dermatologista/)).toBeOnTheScreen();
    expect(screen.getByText(/muda, coça ou sangra/)).toBeOnTheScreen();
  });

  it.each([
    ['moderate', 'Montar rotina'],
    ['high', 'Ver profissional'],
  ] as const)('makes a %s concern lead to "%s"', async (level, primaryLabel) => {
    await showResult(createAnalysis({ concerns: [createConcern({ level })] }));

    expect(getButton(primaryLabel)).toHaveStyle({ backgroundColor: colors.text });
  });

  it('names the covered zones', async () => {
    await showResult(createAnalysis({ coveredZones: ['forehead', 'chin'] }));

    expect(screen.getByText('Ficaram fora da análise: testa e queixo.')).toBeOnTheScreen();
  });

  it('names the concerns that a clinic did not measure', async () => {
    await showResult(
      createAnalysis({ source: 'clinic', severities: { wrinkles: null, pores: null } }),
    );

    expect(await screen.findByText('Linhas de expressão e poros aparentes.')).toBeOnTheScreen();
  });

  it('offers no zone map for the concern of a clinic', async () => {
    await showResult(
      createAnalysis({
        source: 'clinic',
        concerns: [createConcern({ zones: [], confidence: null })],
      }),
    );

    expect(screen.getByText('Cravos e espinhas')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Cravos e espinhas/ })).toBeNull();
  });

  it('does not mention fine lines to a minor', async () => {
    await showResult(createAnalysis({ severities: { wrinkles: null } }), {
      'GET /me': createAccount({ age: 15 }),
    });

    expect(screen.queryByText(/linhas de expressão/i)).toBeNull();
  });

  it('acknowledges the corrections of tone and skin type', async () => {
    const profile = {
      ...createAccount().profile!,
      toneOverride: 5,
      skinTypeOverride: 'dry' as const,
    };

    await showResult(createAnalysis(), { 'GET /me': createAccount({ profile }) });

    expect(await screen.findByText(/Você corrigiu para pele seca e tom V\./)).toBeOnTheScreen();
  });

  it('says that the routine follows a newer analysis', async () => {
    const analysis = createAnalysis({ createdAt: '2027-01-01T12:00:00.000Z' });
    const newer = createAnalysis({ id: 'analysis-2', createdAt: '2027-01-09T12:00:00.000Z' });

    await showResult(analysis, { 'GET /analysis': { items: [newer, analysis], nextCursor: null } });

    expect(await screen.findByText(/A rotina usa a mais recente/)).toBeOnTheScreen();
  });

  it('explains the limits of the method', async () => {
    await showResult(createAnalysis());

    fireEvent.press(getButton('Como estimamos'));

    expect(await screen.findByText(/não foi validado por dermatologistas/)).toBeOnTheScreen();
  });

  it('opens the Routine tab once the routine is built', async () => {
    const { navigations } = await showResult(createAnalysis(), {
      'POST /routine/build': { version: 1 },
    });

    fireEvent.press(getButton('Montar rotina'));

    await waitFor(() =>
      expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Routine' } }]),
    );
  });

  it('says that building the routine needs a connection', async () => {
    await showResult(createAnalysis(), { 'POST /routine/build': failToConnect });

    fireEvent.press(getButton('Montar rotina'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/precisa de conexão/);
  });

  it('opens the Professionals tab', async () => {
    const { navigations } = await showResult(createAnalysis());

    fireEvent.press(getButton('Ver profissional'));

    expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Professionals' } }]);
  });

  it('offers a retry when the result cannot be loaded', async () => {
    fakeApi({ 'GET /analysis/analysis-1': createErrorResponse(500, 'internal_error') });

    renderScreen(AnalysisResultScreen, { params: { analysisId: 'analysis-1' } });

    expect(await screen.findByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
  });
});
