import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import { createErrorResponse, createPage, failToConnect, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createAnalysisOn, setCurrentDay } from '@test/history';
import { renderScreen } from '@test/renderScreen';
import { createRoutine } from '@test/routines';
import type { Analysis } from '@/api/analysis';
import { ProgressScreen } from './ProgressScreen';

// The canvas is mounted only after a layout event, which Jest never sends.
jest.mock('@shopify/react-native-skia', () => ({}));

function renderProgress(history: Analysis[], routes = {}) {
  const requests = fakeApi({
    'GET /me': createAccount(),
    'GET /analysis': createPage(history),
    'GET /routine': createRoutine(),
    ...routes,
  });
  return { requests, ...renderScreen(ProgressScreen) };
}

beforeEach(() => setCurrentDay(20));

describe('chart', () => {
  it('names the products that started in its range, with their dates', async () => {
    const productStarts = [{ date: '2027-01-05', name: 'Sérum Retinol' }];

    renderProgress([createAnalysisOn(9), createAnalysisOn(1)], {
      'GET /routine': createRoutine({ productStarts }),
    });

    expect(await screen.findByText('5 jan Sérum Retinol')).toBeOnTheScreen();
  });

  it('summarizes the main concern in text', async () => {
    renderProgress([
      createAnalysisOn(15, { severities: { acne: 38 } }),
      createAnalysisOn(8, { severities: { acne: 70 } }),
      createAnalysisOn(1, { severities: { acne: 62 } }),
    ]);

    expect(
      await screen.findByText(
        /De 62 \(1 jan\) para 38 \(15 jan\), com mínimo de 38 e máximo de 70/,
      ),
    ).toBeOnTheScreen();
  });

  it('shows a higher texture as an improvement', async () => {
    renderProgress([createAnalysisOn(15, { texture: 80 }), createAnalysisOn(1, { texture: 60 })]);

    await userEvent.press(await screen.findByRole('radio', { name: 'Textura' }));

    expect(screen.getByText('Melhora de 20 pontos')).toBeOnTheScreen();
  });

  it('summarizes only the analyses of one model version', async () => {
    renderProgress([
      createAnalysisOn(15, { severities: { acne: 38 } }),
      createAnalysisOn(1, { modelVersion: '0', severities: { acne: 90 } }),
    ]);

    expect(await screen.findByText(/ponto de partida: 38 em 15 jan/)).toBeOnTheScreen();
    expect(screen.queryByText(/Melhor(a|ou)/)).toBeNull();
  });

  it('omits a severity that was not measured', async () => {
    renderProgress([
      createAnalysisOn(15, { severities: { acne: 38 } }),
      createAnalysisOn(1, { severities: { acne: null } }),
    ]);

    expect(await screen.findByText(/ponto de partida: 38 em 15 jan/)).toBeOnTheScreen();
  });

  it("offers no wrinkles metric for a minor's analyses", async () => {
    renderProgress([createAnalysisOn(15, { severities: { wrinkles: null } })]);

    await screen.findByRole('radio', { name: 'Olheiras' });

    expect(screen.queryByRole('radio', { name: 'Linhas de expressão' })).toBeNull();
  });

  it('selects the previous point on the decrement action', async () => {
    renderProgress([createAnalysisOn(15), createAnalysisOn(1, { severities: { acne: 62 } })]);
    const chart = await screen.findByRole('adjustable');

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({
      text: 'Cravos e espinhas · 1 jan: 62, entre 38 e 54',
    });
  });
});

describe('timeline', () => {
  it('opens a past result', async () => {
    const { navigations } = renderProgress([createAnalysisOn(15), createAnalysisOn(1)]);

    await findAndPressButton(/^1 de janeiro/);

    expect(navigations).toEqual([{ name: 'AnalysisResult', params: { analysisId: 'analysis-1' } }]);
  });

  it("marks a clinic's analysis", async () => {
    renderProgress([createAnalysisOn(15), createAnalysisOn(1, { source: 'clinic' })]);

    expect(await screen.findByRole('button', { name: /^1 de janeiro/ })).toHaveTextContent(
      /Clínica/,
    );
  });

  it('adds the time to two analyses of one day', async () => {
    const createdAt = new Date(2027, 0, 15, 22, 30).toISOString();

    renderProgress([createAnalysis({ id: 'evening', createdAt }), createAnalysisOn(15)]);

    expect(await screen.findByText('15 de janeiro, 22:30')).toBeOnTheScreen();
  });

  it('numbers two analyses of one minute', async () => {
    const createdAt = new Date(2027, 0, 15, 9, 0, 40).toISOString();

    renderProgress([createAnalysis({ id: 'second', createdAt }), createAnalysisOn(15)]);

    expect(await screen.findByText('15 de janeiro, 09:00 (2)')).toBeOnTheScreen();
    expect(screen.getByText('15 de janeiro, 09:00 (1)')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function requestDeletion() {
    await findAndPressButton('Editar');
    await findAndPressButton('Excluir a análise de 1 de janeiro');
  }

  it('deletes an analysis after confirmation', async () => {
    const { requests } = renderProgress([createAnalysisOn(15), createAnalysisOn(1)], {
      'DELETE /analysis/analysis-1': null,
    });
    await requestDeletion();

    await findAndPressButton('Excluir análise');

    await screen.findByText('Análise excluída.');
    expect(requests.map(({ route }) => route)).toContain('DELETE /analysis/analysis-1');
  });

  it('reports success for an analysis that was already deleted', async () => {
    renderProgress([createAnalysisOn(15), createAnalysisOn(1)], {
      'DELETE /analysis/analysis-1': createErrorResponse(404, 'not_found'),
    });
    await requestDeletion();

    await findAndPressButton('Excluir análise');

    expect(await screen.findByText('Análise excluída.')).toBeOnTheScreen();
  });

  it('warns that the routine is deleted with the only analysis', async () => {
    renderProgress([createAnalysisOn(1)]);

    await requestDeletion();

    expect(await screen.findByText(/a sua rotina também é apagada/)).toBeOnTheScreen();
  });

  it('shows the connection error while offline', async () => {
    renderProgress([createAnalysisOn(1)], { 'DELETE /analysis/analysis-1': failToConnect });
    await requestDeletion();

    await findAndPressButton('Excluir análise');

    expect(await screen.findByText(/precisa de conexão/)).toBeOnTheScreen();
  });
});

describe('without analyses', () => {
  it('offers the first analysis', async () => {
    const { navigations } = renderProgress([]);

    await findAndPressButton('Fazer minha análise');

    expect(navigations).toEqual([{ name: 'AnalysisFlow' }]);
  });

  it('loads the history again on retry', async () => {
    renderProgress([], { 'GET /analysis': createErrorResponse(500, 'internal_error') });
    await screen.findByRole('button', { name: 'Tentar de novo' });
    fakeApi({
      'GET /me': createAccount(),
      'GET /analysis': createPage([createAnalysisOn(1)]),
      'GET /routine': createRoutine(),
    });

    await findAndPressButton('Tentar de novo');

    expect(await screen.findByText('1 de janeiro')).toBeOnTheScreen();
  });
});
