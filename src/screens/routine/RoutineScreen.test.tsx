import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_SESSION } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import { createErrorResponse, failToConnect, fakeApi } from '@test/fakeApi';
import { createProductSummary } from '@test/products';
import { renderScreen } from '@test/renderScreen';
import { createRoutine, createStep, createStepLog } from '@test/routines';
import { clearStepLogQueue, getQueuedStepLogs } from '@/store/stepLogQueue';
import { RoutineScreen } from './RoutineScreen';

const SUNDAY_MORNING = '2027-01-10T08:00:00-03:00';
const SUNDAY_NIGHT = '2027-01-10T22:30:00-03:00';

function renderRoutine(routes: Parameters<typeof fakeApi>[0] = {}, now = SUNDAY_MORNING) {
  jest.useFakeTimers({ now: new Date(now) });
  const requests = fakeApi({
    'GET /routine': createRoutine(),
    'GET /steplogs': { items: [], nextCursor: null },
    ...routes,
  });
  return { requests, ...renderScreen(RoutineScreen) };
}

const findCheckbox = (category: string) =>
  screen.findByRole('checkbox', { name: `${category}: feito hoje` });

const findStepCard = (category: string) =>
  screen.findByRole('button', { name: new RegExp(`^${category}: .* Ver detalhes$`) });

afterEach(() => {
  act(() => clearStepLogQueue(TEST_SESSION.userId));
});

describe('without a routine', () => {
  const noRoutine = { 'GET /routine': createErrorResponse(404, 'routine_not_found') };

  it('leads to the camera when there is no analysis', async () => {
    const { navigations } = renderRoutine({
      ...noRoutine,
      'GET /analysis': { items: [], nextCursor: null },
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Analisar minha pele' }));

    expect(navigations).toMatchObject([{ name: 'AnalysisFlow' }]);
  });

  it('builds one when there is an analysis', async () => {
    renderRoutine({
      ...noRoutine,
      'GET /analysis': { items: [createAnalysis()], nextCursor: null },
      'POST /routine/build': createRoutine(),
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Montar rotina' }));

    expect(await findStepCard('Proteção solar')).toBeOnTheScreen();
  });
});

describe('the steps', () => {
  it.each([
    [SUNDAY_MORNING, 'Manhã'],
    [SUNDAY_NIGHT, 'Noite'],
  ])('open on the current period at %s', async (now, name) => {
    renderRoutine({}, now);

    expect(await screen.findByRole('tab', { name })).toBeSelected();
  });

  it('show the reason, the amount and the nights', async () => {
    const step = createStep({
      period: 'pm',
      category: 'serum',
      weekdays: [1, 4],
      reasons: [{ code: 'concern', concern: 'wrinkles', active: 'retinol' }],
    });
    renderRoutine(
      { 'GET /routine': createRoutine({ steps: [createStep({ period: 'pm' }), step] }) },
      SUNDAY_NIGHT,
    );

    expect(await screen.findByText('Aurela · Retinol para linhas de expressão')).toBeOnTheScreen();
    expect(screen.getByText('3 a 4 gotas · Noites de seg e qui')).toBeOnTheScreen();
  });

  it('say why a step has no product', async () => {
    const step = createStep({ product: null, reasons: [{ code: 'none_within_budget' }] });
    renderRoutine({ 'GET /routine': createRoutine({ steps: [step] }) });

    expect(await screen.findByText(/passam do seu orçamento/)).toBeOnTheScreen();
  });
});

describe('ticking', () => {
  it('shows a tick at once, before the server has it', async () => {
    const { adapters } = renderRoutine();

    fireEvent.press(await findCheckbox('Limpeza'));

    expect(await findCheckbox('Limpeza')).toBeChecked();
    expect(adapters.haptics.play).toHaveBeenCalledWith('light');
  });

  it('unticks a step that the server has as done', async () => {
    renderRoutine({ 'GET /steplogs': { items: [createStepLog()], nextCursor: null } });
    await screen.findByRole('checkbox', { checked: true });

    fireEvent.press(await findCheckbox('Limpeza'));

    expect(await findCheckbox('Limpeza')).not.toBeChecked();
  });

  it('counts a night tick at 00:30 for the evening before', async () => {
    renderRoutine({}, '2027-01-11T00:30:00-03:00');

    fireEvent.press(await findCheckbox('Sérum'));

    expect(getQueuedStepLogs(TEST_SESSION.userId)).toMatchObject([
      { date: '2027-01-10', period: 'pm', category: 'serum', done: true },
    ]);
  });

  it('finishes the night without the step that rests', async () => {
    const steps = [
      createStep({ period: 'pm', category: 'cleanser' }),
      createStep({ period: 'pm', category: 'serum', order: 2, weekdays: [1, 4] }),
    ];
    renderRoutine({ 'GET /routine': createRoutine({ steps }) }, SUNDAY_NIGHT);

    fireEvent.press(await findCheckbox('Limpeza'));

    expect(screen.getByRole('heading', { name: 'Noite concluída' })).toBeOnTheScreen();
  });
});

describe('moving a step', () => {
  const moveDown = { nativeEvent: { actionName: 'moveDown' } };

  it("saves the order chosen with a screen reader's action", async () => {
    const { requests } = renderRoutine({ 'PUT /routine/am/order': createRoutine() });

    fireEvent(await findStepCard('Limpeza'), 'accessibilityAction', moveDown);

    expect(await screen.findByText('2 · Limpeza')).toBeOnTheScreen();
    await waitFor(() =>
      expect(requests.at(-1)?.body).toEqual({
        categories: ['moisturizer', 'cleanser', 'sunscreen'],
      }),
    );
  });

  it('offers no move past the sunscreen', async () => {
    renderRoutine();

    expect((await findStepCard('Hidratação')).props.accessibilityActions).toEqual([
      { name: 'moveUp', label: 'Subir' },
    ]);
  });

  it('restores the order and says why when offline', async () => {
    renderRoutine();
    const card = await findStepCard('Limpeza');
    fakeApi({ 'PUT /routine/am/order': failToConnect, 'GET /routine': failToConnect });

    fireEvent(card, 'accessibilityAction', moveDown);

    expect(await screen.findByText(/Isso precisa de conexão/)).toBeOnTheScreen();
    expect(await screen.findByText('1 · Limpeza')).toBeOnTheScreen();
  });
});

describe('swapping', () => {
  const product = createProductSummary({ id: 'foam', name: 'Espuma Leve' });
  const alternatives = {
    'GET /routine/am/steps/cleanser/alternatives': {
      items: [{ product, priceDifferenceCents: -1250, reasons: [], periods: ['am'] }],
    },
  };

  async function openSwapSheet() {
    fireEvent.press(await screen.findByRole('button', { name: 'Trocar produto: Limpeza' }));
  }

  it('shows the price difference of each alternative', async () => {
    renderRoutine(alternatives);

    await openSwapSheet();

    expect(await screen.findByText(/R\$\s12,50 a menos/)).toBeOnTheScreen();
  });

  it('says when the server refuses the product', async () => {
    renderRoutine({
      ...alternatives,
      'PUT /routine/am/steps/cleanser': createErrorResponse(422, 'product_not_eligible'),
    });
    await openSwapSheet();

    fireEvent.press(await screen.findByRole('button', { name: /Espuma Leve/ }));

    expect(await screen.findByText(/não serve mais para este passo/)).toBeOnTheScreen();
  });

  it('applies the cheaper alternative from the total', async () => {
    const cheaperAlternative = {
      period: 'am',
      category: 'cleanser',
      product,
      savingCents: 1250,
    } as const;
    renderRoutine({
      'GET /routine': createRoutine({ cheaperAlternative }),
      'PUT /routine/am/steps/cleanser': createRoutine({ totalCents: 18_750 }),
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Usar a opção mais barata' }));

    expect(await screen.findByText(/R\$\s187,50/)).toBeOnTheScreen();
  });
});
