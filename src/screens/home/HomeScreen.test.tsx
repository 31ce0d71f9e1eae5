import { beforeEach, describe, expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createErrorResponse, createPage, fakeApi } from '@test/fakeApi';
import { createAnalysisOn, setCurrentDay } from '@test/history';
import { createAgenda, OWN_PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { createRoutine, createStep } from '@test/routines';
import type { Analysis } from '@/api/analysis';
import { HomeScreen } from './HomeScreen';

const SUNDAY = 10;

function renderHome(history: Analysis[], routes = {}) {
  fakeApi({
    'GET /me': createAccount(),
    'GET /analysis': createPage(history),
    'GET /routine': createRoutine(),
    'GET /steplogs': createPage([]),
    'GET /steplogs/adherence': { days: [] },
    'GET /steplogs/due-steps': { days: [] },
    'GET /appointments': createPage([]),
    ...routes,
  });
  return renderScreen(HomeScreen);
}

function createStepLogs(period: 'am' | 'pm') {
  return createRoutine()
    .steps.filter((step) => step.period === period)
    .map(({ category }) => ({ date: '2027-01-10', period, category, done: true }));
}

beforeEach(() => setCurrentDay(SUNDAY));

it("leads with today's agenda for a professional", async () => {
  renderHome([], {
    'GET /me': createAccount({ role: 'professional' }),
    'GET /me/listing': OWN_PROFESSIONAL,
    'GET /me/listing/agenda': createAgenda([]),
  });

  await screen.findByText('Sua agenda de hoje');

  expect(screen.queryByText('Conheça a sua pele')).toBeNull();
});

describe('latest analysis', () => {
  it('is replaced by a prompt before the first analysis', async () => {
    const { navigations } = renderHome([]);

    await userEvent.press(await screen.findByRole('button', { name: 'Fazer minha análise' }));

    expect(navigations).toEqual([{ name: 'AnalysisFlow' }]);
  });

  it('opens its result', async () => {
    const { navigations } = renderHome([createAnalysisOn(4)]);

    await userEvent.press(await screen.findByRole('button', { name: /há 6 dias/ }));

    expect(navigations).toEqual([{ name: 'AnalysisResult', params: { analysisId: 'analysis-4' } }]);
  });

  it.each([
    [{ severities: { acne: 30 } }, 'Cravos e espinhas: melhora de 16 pontos'],
    [{ texture: 50, severities: { acne: 30 } }, 'Textura: piora de 22 pontos'],
    [{ severities: { acne: 41 } }, 'Sem mudança clara desde a anterior'],
  ])('shows its largest change for %j', async (scores, expectedText) => {
    renderHome([createAnalysisOn(9, scores), createAnalysisOn(1)]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the main concern when there is no earlier analysis', async () => {
    renderHome([createAnalysisOn(9)]);

    expect(await screen.findByText('Em foco: cravos e espinhas')).toBeOnTheScreen();
  });

  it('shows the current skin type and tone with their sources', async () => {
    const skin = { skinType: 'dry', skinTypeSource: 'answers', tone: 2, toneSource: 'photo' };

    renderHome([createAnalysisOn(9, { skinType: 'oily' })], { 'GET /me': createAccount({ skin }) });

    expect(await screen.findByText('Pele seca')).toBeOnTheScreen();
    expect(screen.getByText('Tipo: suas respostas Tom II: estimado pela foto')).toBeOnTheScreen();
  });

  it('offers the skin questions while they are due and a trait is a guess', async () => {
    const { navigations } = renderHome([createAnalysisOn(9)], {
      'GET /me': createAccount({ areSkinQuestionsDue: true }),
    });

    await userEvent.press(await screen.findByRole('button', { name: /Confirme seu tipo/ }));

    expect(navigations).toEqual([{ name: 'SkinQuestions' }]);
  });

  it('shows a change that awaits confirmation', async () => {
    renderHome([createAnalysisOn(9, { unconfirmedConcerns: ['acne'] }), createAnalysisOn(1)]);

    expect(await screen.findByText('A confirmar: cravos e espinhas')).toBeOnTheScreen();
  });

  it('stays visible when the routine fails to load', async () => {
    renderHome([createAnalysisOn(9)], {
      'GET /routine': createErrorResponse(500, 'internal_error'),
    });

    await screen.findByRole('button', { name: 'Tentar de novo' });

    expect(screen.getByRole('button', { name: 'Analisar de novo' })).toBeOnTheScreen();
  });
});

describe('main action', () => {
  it('starts the current period on the day of an analysis', async () => {
    const { navigations } = renderHome([createAnalysisOn(SUNDAY)]);

    await userEvent.press(await screen.findByRole('button', { name: 'Começar a rotina da manhã' }));

    expect(navigations).toEqual([{ name: 'GuidedRoutine', params: { period: 'am' } }]);
  });

  it('opens the plan once the period is done', async () => {
    renderHome([createAnalysisOn(9)], { 'GET /steplogs': createPage(createStepLogs('am')) });

    expect(await screen.findByRole('button', { name: 'Ver meu plano' })).toBeOnTheScreen();
  });

  it('is a new analysis from the date that the plan sets', async () => {
    const plan = { startDate: '2026-12-13', nextAnalysisDate: '2027-01-10' };

    renderHome([createAnalysisOn(1)], { 'GET /routine': createRoutine({ plan }) });

    await screen.findByText('Já é hora de analisar de novo');
    expect(screen.queryByRole('button', { name: 'Começar a rotina da manhã' })).toBeNull();
  });
});

describe('checklist', () => {
  it('is replaced by the way to the setup until the routine is built', async () => {
    const { navigations } = renderHome([createAnalysisOn(9)], {
      'GET /routine': createErrorResponse(404, 'routine_not_found'),
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Montar rotina' }));

    expect(navigations).toEqual([{ name: 'RoutineSetup' }]);
  });

  it('omits a step on its rest night', async () => {
    setCurrentDay(SUNDAY, 21);
    const steps = [
      createStep({ period: 'pm', category: 'cleanser' }),
      createStep({ period: 'pm', category: 'treatment', weekdays: [1, 4] }),
    ];

    renderHome([createAnalysisOn(9)], { 'GET /routine': createRoutine({ steps }) });

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/^Limpeza/);
  });

  it('shows the day as complete when both periods are done', async () => {
    setCurrentDay(SUNDAY, 21);
    const stepLogs = [...createStepLogs('am'), ...createStepLogs('pm')];

    renderHome([createAnalysisOn(9)], { 'GET /steplogs': createPage(stepLogs) });

    expect(await screen.findByText('Tudo feito hoje')).toBeOnTheScreen();
  });

  it('does not show the day as complete when the morning is not done', async () => {
    setCurrentDay(SUNDAY, 21);
    renderHome([createAnalysisOn(9)], { 'GET /steplogs': createPage(createStepLogs('pm')) });

    await screen.findByText('3 de 3');

    expect(screen.queryByText('Tudo feito hoje')).toBeNull();
  });

  it('shows the banner of an unseen routine update', async () => {
    renderHome([createAnalysisOn(9)], { 'GET /routine': createRoutine({ hasUnseenUpdate: true }) });

    expect(await screen.findByText('Sua rotina foi atualizada')).toBeOnTheScreen();
  });

  it('counts a step once when several unseen updates changed it', async () => {
    const update = { isSeen: false, stepChanges: [{ periods: ['am'], category: 'sunscreen' }] };
    const routine = { ...createRoutine({ hasUnseenUpdate: true }), updates: [update, update] };

    renderHome([createAnalysisOn(9)], { 'GET /routine': routine });

    expect(await screen.findByText(/^1 passo mudou/)).toBeOnTheScreen();
  });
});
