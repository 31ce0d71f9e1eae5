import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_SESSION } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import {
  createErrorResponse,
  createPage,
  failToConnect,
  fakeApi,
  type FakeRoutes,
  waitUntilAborted,
} from '@test/fakeApi';
import { createProductSummary } from '@test/products';
import { renderScreen } from '@test/renderScreen';
import { createRoutine, createStep, createStepLog } from '@test/routines';
import { clearStepLogQueue, enqueueStepLog, getQueuedStepLogs } from '@/store/stepLogQueue';
import { RoutineScreen } from './RoutineScreen';

const SUNDAY_MORNING = '2027-01-10T08:00:00-03:00';
const SUNDAY_NIGHT = '2027-01-10T22:30:00-03:00';

function renderRoutine(routes: FakeRoutes = {}, now = SUNDAY_MORNING) {
  jest.setSystemTime(new Date(now));
  const requests = fakeApi({
    'GET /routine': createRoutine(),
    'GET /steplogs': createPage([]),
    'GET /steplogs/due-steps': { days: [] },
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

  it('opens the analysis flow when there is no analysis', async () => {
    const { navigations } = renderRoutine({
      ...noRoutine,
      'GET /analysis': createPage([]),
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Analisar minha pele' }));

    expect(navigations).toMatchObject([{ name: 'AnalysisFlow' }]);
  });

  it('builds the routine when there is an analysis', async () => {
    renderRoutine({
      ...noRoutine,
      'GET /analysis': createPage([createAnalysis()]),
      'POST /routine/build': createRoutine(),
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Montar rotina' }));

    expect(await findStepCard('Proteção solar')).toBeOnTheScreen();
  });
});

describe('steps', () => {
  it.each([
    [SUNDAY_MORNING, 'Manhã'],
    [SUNDAY_NIGHT, 'Noite'],
  ])('selects the current period at %s', async (now, name) => {
    renderRoutine({}, now);

    expect(await screen.findByRole('tab', { name })).toBeSelected();
  });

  it('shows the main reason of a step', async () => {
    const step = createStep({
      reasons: [{ code: 'concern', concern: 'wrinkles', active: 'retinol' }],
    });

    renderRoutine({ 'GET /routine': createRoutine({ steps: [step] }) });

    expect(await screen.findByText('Aurela · Retinol para linhas de expressão')).toBeOnTheScreen();
  });

  it('shows the amount and the weekdays of a step that is not daily', async () => {
    const step = createStep({ period: 'pm', category: 'serum', weekdays: [1, 4] });

    renderRoutine({ 'GET /routine': createRoutine({ steps: [step] }) }, SUNDAY_NIGHT);

    expect(await screen.findByText('3 a 4 gotas · Noites de seg e qui')).toBeOnTheScreen();
  });

  it('shows the reason for a step without a product', async () => {
    const step = createStep({ product: null, reasons: [{ code: 'none_within_budget' }] });
    renderRoutine({ 'GET /routine': createRoutine({ steps: [step] }) });

    expect(await screen.findByText(/passam do seu orçamento/)).toBeOnTheScreen();
  });
});

describe('step logs', () => {
  it('checks a step before the server has its step log', async () => {
    renderRoutine();

    fireEvent.press(await findCheckbox('Limpeza'));

    expect(await findCheckbox('Limpeza')).toBeChecked();
  });

  it('plays the light haptic effect when a step is checked', async () => {
    const { adapters } = renderRoutine();

    fireEvent.press(await findCheckbox('Limpeza'));

    expect(adapters.haptics.play).toHaveBeenCalledWith('light');
  });

  it('unchecks a step whose saved step log is done', async () => {
    renderRoutine({ 'GET /steplogs': createPage([createStepLog()]) });
    await screen.findByRole('checkbox', { checked: true });

    fireEvent.press(await findCheckbox('Limpeza'));

    expect(await findCheckbox('Limpeza')).not.toBeChecked();
  });

  it('dates a night step log at 00:30 as the previous day', async () => {
    renderRoutine({}, '2027-01-11T00:30:00-03:00');

    fireEvent.press(await findCheckbox('Sérum'));

    expect(getQueuedStepLogs(TEST_SESSION.userId)).toMatchObject([
      { date: '2027-01-10', period: 'pm', category: 'serum', done: true },
    ]);
  });

  it('completes the period without a step that is not due', async () => {
    const steps = [
      createStep({ period: 'pm', category: 'cleanser' }),
      createStep({ period: 'pm', category: 'serum', order: 2, weekdays: [1, 4] }),
    ];
    renderRoutine({ 'GET /routine': createRoutine({ steps }) }, SUNDAY_NIGHT);

    fireEvent.press(await findCheckbox('Limpeza'));

    expect(screen.getByRole('heading', { name: 'Noite concluída' })).toBeOnTheScreen();
  });
});

describe('week strip', () => {
  const FRIDAY = '2027-01-08';
  const cleanser = { period: 'pm', category: 'cleanser' } as const;
  const serum = { period: 'pm', category: 'serum' } as const;
  const dailySerumFromToday = createStep({ ...serum, order: 2, scheduledSince: '2027-01-10' });
  const routes = {
    'GET /routine': createRoutine({ steps: [createStep(cleanser), dailySerumFromToday] }),
    'GET /steplogs': createPage([createStepLog({ date: FRIDAY, ...cleanser })]),
    'GET /steplogs/due-steps': { days: [{ date: FRIDAY, steps: [cleanser, serum] }] },
  };

  it('keeps a past day incomplete after a three-nights product is swapped for a daily one', async () => {
    renderRoutine(routes, SUNDAY_NIGHT);

    expect(await screen.findByLabelText(/8 de janeiro: 1 de 2 passos/)).toBeOnTheScreen();
  });

  it('counts a queued step log on a past day', async () => {
    renderRoutine(routes, SUNDAY_NIGHT);
    await screen.findByLabelText(/8 de janeiro: 1 de 2 passos/);

    act(() => enqueueStepLog(createStepLog({ date: FRIDAY, ...serum })));

    expect(screen.getByLabelText(/8 de janeiro: concluído/)).toBeOnTheScreen();
  });
});

describe('moving a step', () => {
  const moveDown = { nativeEvent: { actionName: 'moveDown' } };

  it("saves the order chosen with a screen reader's action", async () => {
    const { requests } = renderRoutine({ 'PUT /routine/am/order': waitUntilAborted });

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

  it('shows the connection error while offline', async () => {
    renderRoutine();
    const card = await findStepCard('Limpeza');
    fakeApi({ 'PUT /routine/am/order': failToConnect, 'GET /routine': failToConnect });

    fireEvent(card, 'accessibilityAction', moveDown);

    expect(await screen.findByText(/Isso precisa de conexão/)).toBeOnTheScreen();
  });

  it('restores the order after a connection error', async () => {
    renderRoutine();
    const card = await findStepCard('Limpeza');
    fakeApi({ 'PUT /routine/am/order': failToConnect, 'GET /routine': failToConnect });

    fireEvent(card, 'accessibilityAction', moveDown);
    await screen.findByText(/Isso precisa de conexão/);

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

  it('shows the error for product_not_eligible', async () => {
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
