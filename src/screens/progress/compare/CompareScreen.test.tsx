import { beforeEach, describe, expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import { createPage, fakeApi } from '@test/fakeApi';
import { findAndPressButton, findAndPressControl } from '@test/forms';
import { createAnalysisOn, setCurrentDay } from '@test/history';
import { renderScreen } from '@test/renderScreen';
import type { Analysis } from '@/api/analysis';
import { CompareScreen } from './CompareScreen';

function renderComparison(history: Analysis[], adherenceDays: object[] = []) {
  fakeApi({
    'GET /me': createAccount(),
    'GET /analysis': createPage(history),
    'GET /steplogs/adherence': { days: adherenceDays },
  });
  renderScreen(CompareScreen);
}

async function selectDate(side: 'Antes' | 'Depois', name: RegExp) {
  await userEvent.press(await screen.findByRole('button', { name: new RegExp(`^${side}:`) }));
  await screen.findByRole('heading', { name: `Data de ${side.toLowerCase()}` });
  await findAndPressControl('radio', name);
}

beforeEach(() => setCurrentDay(20));

describe('CompareScreen', () => {
  it('starts with the first and the latest analysis', async () => {
    renderComparison([createAnalysisOn(15), createAnalysisOn(8), createAnalysisOn(1)]);

    expect(await screen.findByText('Em 14 dias')).toBeOnTheScreen();
  });

  it.each([
    [{ texture: 90 }, 'Textura: de 72 para 90. Melhora de 18 pontos'],
    [{ severities: { acne: 64 } }, 'Cravos e espinhas: de 46 para 64. Piora de 18 pontos'],
    [{ oiliness: 40 }, 'Oleosidade: de 58 para 40. Queda de 18 pontos'],
    [{ texture: 77 }, 'Textura: de 72 para 77. Sem mudança clara'],
  ])('describes a change to %j', async (scores, expectedLabel) => {
    renderComparison([createAnalysisOn(15, scores), createAnalysisOn(1)]);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('lists a concern that only one analysis measured', async () => {
    renderComparison([createAnalysisOn(15), createAnalysisOn(1, { severities: { pores: null } })]);

    expect(await screen.findByText(/Sem comparação.*poros aparentes/)).toBeOnTheScreen();
  });

  it.each([
    [{ source: 'clinic', modelVersion: null }, /Uma análise é da clínica/],
    [{ modelVersion: '0' }, /versões diferentes/],
  ] as const)('gives no verdict when the earlier analysis has %j', async (method, expectedText) => {
    renderComparison([createAnalysisOn(15, { texture: 99 }), createAnalysisOn(1, method)]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/melhor(a|ou)/i)).toBeNull();
  });

  it('starts with the first analysis of the latest model version', async () => {
    const earlierVersion = createAnalysisOn(1, { modelVersion: '0' });

    renderComparison([createAnalysisOn(15), createAnalysisOn(8), earlierVersion]);

    expect(await screen.findByText('Em 7 dias')).toBeOnTheScreen();
  });

  it('gives no verdict for differences within the noise', async () => {
    renderComparison([createAnalysisOn(15, { texture: 77 }), createAnalysisOn(1)]);

    expect(await screen.findByRole('heading', { name: 'Nenhuma mudança clara' })).toBeOnTheScreen();
  });

  it('shows the map of the chosen concern on the chosen date', async () => {
    renderComparison([createAnalysisOn(15), createAnalysisOn(1)]);

    await findAndPressControl('radio', 'Olheiras');
    await findAndPressButton('Antes');

    expect(screen.getByRole('img', { name: 'Mapa do rosto: Olheiras, antes' })).toBeOnTheScreen();
  });

  it('counts adherence only between the two dates', async () => {
    renderComparison(
      [createAnalysisOn(15), createAnalysisOn(10)],
      [
        { date: '2027-01-09', dueStepCount: 8, doneStepCount: 0 },
        { date: '2027-01-10', dueStepCount: 8, doneStepCount: 6 },
      ],
    );

    expect(await screen.findByText('75%')).toBeOnTheScreen();
  });

  it('shows no percentage when no step was due', async () => {
    renderComparison([createAnalysisOn(15), createAnalysisOn(10)], []);

    expect(await screen.findByText(/Não havia passos de rotina/)).toBeOnTheScreen();
  });

  it('swaps the dates when the new "before" follows "after"', async () => {
    renderComparison([createAnalysisOn(15), createAnalysisOn(8), createAnalysisOn(1)]);
    await selectDate('Depois', /, 8 de janeiro/);
    await selectDate('Antes', /15 de janeiro/);

    expect(screen.getByRole('button', { name: /^Antes: 8 jan/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Depois: 15 jan/ })).toBeOnTheScreen();
  });

  it('offers both times on a day with two analyses', async () => {
    const createdAt = new Date(2027, 0, 8, 22, 30).toISOString();
    const evening = createAnalysis({ id: 'evening', createdAt });
    renderComparison([createAnalysisOn(15), evening, createAnalysisOn(8), createAnalysisOn(1)]);
    await selectDate('Antes', /, 8 de janeiro/);

    await userEvent.press(screen.getByRole('radio', { name: '22:30' }));

    expect(screen.getByRole('button', { name: /^Antes: 8 jan, 22:30/ })).toBeOnTheScreen();
  });

  it('offers a new analysis when there is only one', async () => {
    renderComparison([createAnalysisOn(1)]);

    expect(await screen.findByRole('button', { name: 'Analisar de novo' })).toBeOnTheScreen();
  });
});
