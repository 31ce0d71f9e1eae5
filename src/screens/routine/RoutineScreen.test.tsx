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
import { findAndPressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { createRoutine, createStep, createStepLog } from '@test/routines';
import { clearStepLogQueue, enqueueStepLog, getQueuedStepLogs } from '@/store/stepLogQueue';
import { RoutineScreen } from './RoutineScreen';

const SUNDAY_MORNING = '2027-01-10T08:00:00-03:00';
const SUNDAY_NIGHT = '2027-01-10T22:30:00-03:00';

function renderRoutine(routes: FakeRoutes = {}, now = SUNDAY_MORNING, params = {}) {
  jest.setSystemTime(new Date(now));
  const requests = fakeApi({
    'GET /routine': createRoutine(),
    'GET /routine/concerns': { concerns: [] },
    'GET /steplogs': createPage([]),
    'GET /steplogs/due-steps': { days: [] },
    ...routes,
  });
  return { requests, ...renderScreen(RoutineScreen, { params }) };
}

const findCheckbox = (category: string) =>
  screen.findByRole('checkbox', { name: new RegExp(`Produto ${category}`) });

const listStepNames = () =>
  screen.getAllByText(/Produto /).map(({ props }) => props.children.replace('Aurela · ', ''));

afterEach(() => {
  act(() => clearStepLogQueue(TEST_SESSION.userId));
});

it('does not repeat the category above a name that starts with it', async () => {
  const step = createStep({ category: 'serum' });
  const product = { ...step.product, name: 'Sérum Niacinamida' };

  renderRoutine({ 'GET /routine': createRoutine({ steps: [{ ...step, product }] }) });

  expect(await screen.findByRole('checkbox')).toHaveTextContent('Sérum NiacinamidaAurela');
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

  it('opens the setup when there is an analysis', async () => {
    const { navigations } = renderRoutine({
      ...noRoutine,
      'GET /analysis': createPage([createAnalysis()]),
    });

    await findAndPressButton('Montar rotina');

    expect(navigations).toMatchObject([{ name: 'RoutineSetup' }]);
  });
});

describe('steps', () => {
  it.each([
    [SUNDAY_MORNING, 'Manhã'],
    [SUNDAY_NIGHT, 'Noite'],
  ])('selects the current period at %s', async (now, name) => {
    renderRoutine({}, now);

    expect(await screen.findByRole('button', { name })).toBeSelected();
  });

  it('selects the period of an opened reminder', async () => {
    renderRoutine({}, SUNDAY_MORNING, { period: 'pm' });

    expect(await screen.findByRole('button', { name: 'Noite' })).toBeSelected();
  });

  it("names tonight's active", async () => {
    const step = createStep({ period: 'pm', category: 'serum', active: 'retinol' });

    renderRoutine({ 'GET /routine': createRoutine({ steps: [step] }) }, SUNDAY_NIGHT);

    expect(await screen.findByRole('heading', { name: 'Noite de retinol' })).toBeOnTheScreen();
  });

  it('shows when a resting step returns', async () => {
    const step = createStep({ period: 'pm', category: 'serum', weekdays: [1, 4] });

    renderRoutine({ 'GET /routine': createRoutine({ steps: [step] }) }, SUNDAY_NIGHT);

    expect(await screen.findByText('Pausa hoje · volta seg')).toBeOnTheScreen();
  });

  it('shows the reasons of a step in its details', async () => {
    const step = createStep({
      reasons: [{ code: 'concern', concern: 'wrinkles', active: 'retinol' }],
    });
    renderRoutine({ 'GET /routine': createRoutine({ steps: [step] }) });

    await findAndPressButton('Detalhes de Produto cleanser');

    expect(await screen.findByText('Retinol para linhas de expressão')).toBeOnTheScreen();
  });

  it('warns on the row of an owned product that breaks an exclusion', async () => {
    const conflicts = [{ cause: 'sensitivity', group: 'fragrance' }];
    const step = createStep({
      product: null,
      ownedProduct: { id: 'own', name: 'Sabonete', conflicts },
    });

    renderRoutine({ 'GET /routine': createRoutine({ steps: [step] }) });

    expect(await screen.findByRole('checkbox', { name: 'Sabonete' })).toHaveTextContent(
      /Contém fragrância/,
    );
  });

  it.each([
    [
      '2027-01-10',
      ['Produto cleanser', 'Produto serum', 'Produto moisturizer', 'Produto sunscreen'],
    ],
    [
      '2027-01-11',
      ['Produto cleanser', 'Produto moisturizer', 'Produto sunscreen', 'Produto serum'],
    ],
  ])(
    'places a cached upcoming step of %s by the date of the phone',
    async (startDate, expectedNames) => {
      const upcomingSteps = [createStep({ category: 'serum', order: 2, startDate })];
      renderRoutine({ 'GET /routine': createRoutine({ upcomingSteps }) });

      await findCheckbox('cleanser');

      expect(listStepNames()).toEqual(expectedNames);
    },
  );

  it('marks a cost that includes a price over 7 days old', async () => {
    renderRoutine({ 'GET /routine': createRoutine({ priceStaleAt: '2027-01-09T12:00:00.000Z' }) });

    expect(await screen.findByText(/Inclui preço com mais de 7 dias/)).toBeOnTheScreen();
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

    fireEvent.press(await findCheckbox('cleanser'));

    expect(await findCheckbox('cleanser')).toBeChecked();
  });

  it('plays the light haptic effect when a step is checked', async () => {
    const { adapters } = renderRoutine();

    fireEvent.press(await findCheckbox('cleanser'));

    expect(adapters.haptics.play).toHaveBeenCalledWith('light');
  });

  it('unchecks a step whose saved step log is done', async () => {
    renderRoutine({ 'GET /steplogs': createPage([createStepLog()]) });
    await screen.findByRole('checkbox', { checked: true });

    fireEvent.press(await findCheckbox('cleanser'));

    expect(await findCheckbox('cleanser')).not.toBeChecked();
  });

  it('logs an uncheck as later than its check after the clock is set back', async () => {
    const savedLog = createStepLog({ loggedAt: '2027-01-10T13:00:00.000Z' });
    renderRoutine({ 'GET /steplogs': createPage([savedLog]) }, '2027-01-10T08:00:00-03:00');

    fireEvent.press(await screen.findByRole('checkbox', { checked: true }));

    expect(getQueuedStepLogs(TEST_SESSION.userId)).toMatchObject([
      { done: false, loggedAt: '2027-01-10T13:00:00.001Z' },
    ]);
  });

  it('dates a night step log at 00:30 as the previous day', async () => {
    renderRoutine({}, '2027-01-11T00:30:00-03:00');

    fireEvent.press(await findCheckbox('serum'));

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

    fireEvent.press(await findCheckbox('cleanser'));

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

    fireEvent(await findCheckbox('cleanser'), 'accessibilityAction', moveDown);

    await waitFor(() => expect(listStepNames()[1]).toBe('Produto cleanser'));
    await waitFor(() =>
      expect(requests.at(-1)?.body).toEqual({
        categories: ['moisturizer', 'cleanser', 'sunscreen'],
      }),
    );
  });

  it('offers no move past the sunscreen', async () => {
    renderRoutine();

    expect((await findCheckbox('moisturizer')).props.accessibilityActions).toEqual([
      { name: 'moveUp', label: 'Subir' },
    ]);
  });

  it('shows the connection error while offline', async () => {
    renderRoutine();
    const card = await findCheckbox('cleanser');
    fakeApi({ 'PUT /routine/am/order': failToConnect, 'GET /routine': failToConnect });

    fireEvent(card, 'accessibilityAction', moveDown);

    expect(await screen.findByText(/Isso precisa de conexão/)).toBeOnTheScreen();
  });

  it('restores the order after a connection error', async () => {
    renderRoutine();
    const card = await findCheckbox('cleanser');
    fakeApi({ 'PUT /routine/am/order': failToConnect, 'GET /routine': failToConnect });

    fireEvent(card, 'accessibilityAction', moveDown);
    await screen.findByText(/Isso precisa de conexão/);

    await waitFor(() => expect(listStepNames()[0]).toBe('Produto cleanser'));
  });
});

describe('removing a step', () => {
  const serum = createStep({ category: 'serum', isRemovable: true });
  const removedSteps = [
    { period: 'am', category: 'serum', product: serum.product, ownedProduct: null },
  ];

  it('is not offered for a required step', async () => {
    renderRoutine();

    await findAndPressButton('Detalhes de Produto sunscreen');

    await screen.findByRole('button', { name: 'Trocar' });
    expect(screen.queryByRole('button', { name: 'Tirar da rotina' })).toBeNull();
  });

  it('offers to add the step back', async () => {
    renderRoutine({
      'GET /routine': createRoutine({ steps: [serum] }),
      'DELETE /routine/am/steps/serum': createRoutine({ removedSteps }),
    });
    await findAndPressButton('Detalhes de Produto serum');

    await findAndPressButton('Tirar da rotina');

    expect(
      await screen.findByRole('button', { name: 'Recolocar Produto serum' }),
    ).toBeOnTheScreen();
  });
});
