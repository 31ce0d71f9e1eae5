import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { findAndPressButton, findAndPressControl } from '@test/forms';
import { OWN_PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { BlockDaysScreen } from './BlockDaysScreen';

function renderForm() {
  const requests = fakeApi({
    'GET /me/listing/agenda/summary': {
      freeSlotCount: 20,
      appointmentCount: 2,
      blockedDayCount: 0,
    },
    'POST /me/listing/blocked-days': ({ body }) =>
      body.cancelAppointments
        ? { cancelledCount: 2, keptCount: 0 }
        : { cancelledCount: 0, keptCount: 2 },
    'POST /me/listing/slot-removals': { removedCount: 20 },
  });
  renderScreen(BlockDaysScreen, { params: { professional: OWN_PROFESSIONAL, date: '2027-03-10' } });
  return () => requests.flatMap(({ body }) => body ?? []);
}

it('blocks a date range and keeps its appointments by default', async () => {
  const getBodies = renderForm();
  await findAndPressButton(/Último dia/);
  await findAndPressControl('radio', 'sexta-feira, 12 de março');

  await findAndPressButton('Bloquear 3 dias');
  await screen.findByText('3 dias bloqueados. 2 consultas continuam marcadas.');

  expect(getBodies()).toEqual([
    { from: '2027-03-10', to: '2027-03-12', cancelAppointments: false },
  ]);
});

it('cancels the appointments only after a confirmation', async () => {
  const getBodies = renderForm();
  await findAndPressControl('checkbox', /^Cancelar também/);

  await findAndPressButton('Bloquear 1 dia');
  expect(getBodies()).toEqual([]);
  await findAndPressButton('Bloquear e cancelar');

  expect(await screen.findByText('1 dia bloqueado. 2 consultas canceladas.')).toBeTruthy();
});

it('removes the free slots of the range after a confirmation', async () => {
  const getBodies = renderForm();
  await findAndPressButton('Remover horários');

  await findAndPressButton('Remover 20 horários');
  await findAndPressButton('Sim, remover');
  await screen.findByText('20 horários removidos.');

  expect(getBodies()).toEqual([{ from: '2027-03-10', to: '2027-03-10' }]);
});
