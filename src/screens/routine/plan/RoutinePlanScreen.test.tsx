import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { createRoutine, createStep } from '@test/routines';
import { RoutinePlanScreen } from './RoutinePlanScreen';

const treatment = createStep({
  category: 'treatment',
  active: 'niacinamide',
  startDate: '2027-01-15',
});
const spots = {
  concern: 'spots',
  isGoal: true,
  steps: [treatment],
  advisedActives: ['vitamin_c'],
  gap: null,
};

function renderPlan(coverage = spots) {
  fakeApi({
    'GET /me': createAccount(),
    'GET /routine': createRoutine({ upcomingSteps: [treatment] }),
    'GET /routine/concerns': { concerns: [coverage] },
  });
  renderScreen(RoutinePlanScreen);
}

describe('RoutinePlanScreen', () => {
  it('shows the current week', async () => {
    renderPlan();

    expect(await screen.findByRole('heading', { name: 'Semana 2 de 8' })).toBeOnTheScreen();
  });

  it('lists the start, each active and both analyses by date', async () => {
    renderPlan();

    const dates = await screen.findAllByText(/^\d+ de \p{L}+$/u);

    expect(dates.map(({ props }) => props.children)).toEqual([
      '1 de janeiro',
      '15 de janeiro',
      '29 de janeiro',
      '26 de fevereiro',
    ]);
  });

  it('dates the first signs of a goal from the start of its active', async () => {
    renderPlan();

    expect(await screen.findByText('Primeiros sinais por volta de 12 de março')).toBeOnTheScreen();
  });

  it('shows why the routine lacks the active that the advice named', async () => {
    renderPlan({ ...spots, gap: { reason: 'no_product' } });

    expect(
      await screen.findByText(/citou vitamina C, que a rotina não tem. Nenhum produto/),
    ).toBeOnTheScreen();
  });
});
