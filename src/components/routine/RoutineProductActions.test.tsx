import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { createRoutine } from '@test/routines';
import { RoutineProductActions } from './RoutineProductActions';

const placement = {
  periods: ['pm'],
  replacedProductNames: ['Gel Salicílico'],
  weekdays: [1, 4],
  startDate: '2027-01-24',
};

function renderActions(id: string, routes = {}) {
  fakeApi({
    'GET /routine': createRoutine(),
    'GET /owned-products': { products: [] },
    'GET /routine/placements/retinol': { placements: [placement], rejectionReason: null },
    ...routes,
  });
  renderScreen(() => <RoutineProductActions product={{ id, name: 'Retinol' }} />);
}

describe('RoutineProductActions', () => {
  it('shows what a placement replaces, its nights and its start', async () => {
    renderActions('retinol');

    await findAndPressButton('Usar na rotina');

    expect(
      await screen.findByText(
        'No lugar de Gel Salicílico. Só nas noites de seg e qui. Começa em 24 de janeiro.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows why a product cannot be placed', async () => {
    renderActions('retinol', {
      'GET /routine/placements/retinol': { placements: [], rejectionReason: 'budget' },
    });

    await findAndPressButton('Usar na rotina');

    expect(await screen.findByText(/passa do seu orçamento/)).toBeOnTheScreen();
  });

  it('offers a placement after the product is marked as owned', async () => {
    renderActions('retinol', { 'PUT /owned-products/catalog/retinol': { id: 'retinol' } });
    await screen.findByRole('button', { name: 'Usar na rotina' });

    await findAndPressButton('Já tenho');

    expect(await screen.findByRole('radio', { name: /À noite/ })).toBeOnTheScreen();
  });

  it('shows the periods of a product that is in the routine', async () => {
    renderActions('cleanser');

    expect(await screen.findByText('Está na sua rotina: de manhã e à noite.')).toBeOnTheScreen();
  });
});
